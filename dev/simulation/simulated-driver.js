import { setTimeout as sleep } from "node:timers/promises";

import { getBearingDegrees, getDropPoint, getPickupPoint } from "@shayyal/backend/domain/geometry";
import { ACTIVE_STATUSES } from "@shayyal/backend/domain/job-status";
import { IDLE_PRESENCE_INTERVAL_MS } from "@shayyal/backend/domain/limits";
import { getFallbackRoute, getRoutePoints } from "@shayyal/backend/domain/route";
import { QUICK_REPLIES } from "@shayyal/backend/domain/threads";
import { collection, query, where } from "firebase/firestore";

import { createClient } from "../client.js";
import { handleNewDocuments } from "./handle-new-documents.js";

// A leg takes 24 s whatever its length, so that a whole job takes about a minute.
const STEPS_PER_LEG = 12;
const STEP_MS = 2000;
const STATUS_DELAY_MS = 5000;

/** Runs a driver who offers on every request, drives each job that they get, and returns to base. */
export async function startSimulatedDriver({
  account,
  position: basePosition,
  priceRatio,
  offerDelayMs
}) {
  const client = await createClient(account.id);
  let position = basePosition;
  let activeJobId = null;

  function fetchRoute(destination) {
    const origin = { lat: position.lat, lng: position.lng };
    return client
      .callFunction("getRoute", { origin, destination })
      .catch(() => getFallbackRoute(origin, destination));
  }

  async function offerOnRequest(request) {
    await sleep(offerDelayMs);
    const { durationMin } = await fetchRoute(getPickupPoint(request));
    await client.sendOffer(request.id, {
      price: Math.round(request.estMid * priceRatio),
      etaMin: durationMin
    });
  }

  async function driveLeg(jobId, destination) {
    const points = getRoutePoints((await fetchRoute(destination)).polyline, position, destination);
    for (let step = 1; step <= STEPS_PER_LEG && activeJobId === jobId; step += 1) {
      const point = points[Math.round((step / STEPS_PER_LEG) * (points.length - 1))];
      position = { ...point, heading: getBearingDegrees(position, point) };
      await client.reportPosition(position);
      await sleep(STEP_MS);
    }
  }

  async function driveJob(job) {
    const setStatus = (status) => client.callFunction("updateJobStatus", { jobId: job.id, status });
    activeJobId = job.id;
    await sleep(STATUS_DELAY_MS);
    await setStatus("en_route");
    await client.sendMessage(job.id, QUICK_REPLIES.on_my_way.en, "on_my_way");
    await driveLeg(job.id, getPickupPoint(job));
    await setStatus("arrived");
    await sleep(STATUS_DELAY_MS);
    await setStatus("in_progress");
    await driveLeg(job.id, getDropPoint(job));
    await setStatus("completed");
    position = basePosition;
    await client.reportPosition(position);
  }

  await client.reportPosition(position);
  setInterval(() => client.reportPosition(position), IDLE_PRESENCE_INTERVAL_MS);
  const jobs = collection(client.firestore, "jobs");
  handleNewDocuments(collection(client.firestore, "openRequests"), offerOnRequest);
  handleNewDocuments(
    query(jobs, where("driverId", "==", client.id), where("status", "in", ACTIVE_STATUSES)),
    driveJob
  );
}
