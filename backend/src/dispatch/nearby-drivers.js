import { Timestamp } from "firebase-admin/firestore";

import { toRecord } from "../database.js";
import { getBoundingBox, getDistanceKm, getPickupPoint } from "../domain/geometry.js";
import { CANCELLED_DRIVER_EXCLUSION_MS, MAX_DISPATCH_RADIUS_KM } from "../domain/limits.js";
import { isPresenceAvailable, readQualifiedDrivers } from "./driver-availability.js";

// These searches run outside transactions, where they would lock every presence in range.

const SEARCH_RADII_KM = [1, 3, 9, 25, 75, MAX_DISPATCH_RADIUS_KM];
/** Trades round trips against reads of candidates that turn out not to be needed. */
const CANDIDATE_BATCH_SIZE = 4;

/** Returns the ids of the drivers who recently cancelled a job of this customer. */
async function findCancellingDriverIds({ firestore, clock }, customerId) {
  const cutoff = Timestamp.fromMillis(clock.getTimeMs() - CANCELLED_DRIVER_EXCLUSION_MS);
  const cancelledJobs = await firestore
    .collection("jobs")
    .where("customerId", "==", customerId)
    .where("cancelReason", "==", "driver")
    .where("endedAt", ">", cutoff)
    .select("driverId")
    .get();
  return cancelledJobs.docs.map((job) => job.get("driverId"));
}

/** Returns the drivers with an available presence within `radiusKm`, nearest first. */
async function findCandidates({ firestore, clock }, job, radiusKm, excludedIds) {
  const pickup = getPickupPoint(job);
  const box = getBoundingBox(pickup, radiusKm);
  const presences = await firestore
    .collection("presence")
    .where("online", "==", true)
    .where("lat", ">=", box.minLat)
    .where("lat", "<=", box.maxLat)
    .where("lng", ">=", box.minLng)
    .where("lng", "<=", box.maxLng)
    .get();
  const nowMs = clock.getTimeMs();
  return presences.docs
    .map(toRecord)
    .filter((presence) => !excludedIds.has(presence.id) && isPresenceAvailable(presence, nowMs))
    .map((presence) => ({ driverId: presence.id, distanceKm: getDistanceKm(pickup, presence) }))
    .filter((candidate) => candidate.distanceKm <= radiusKm)
    .sort((first, second) => first.distanceKm - second.distanceKm);
}

async function filterQualified({ firestore }, job, candidates) {
  const driverIds = candidates.map((candidate) => candidate.driverId);
  const drivers = await readQualifiedDrivers({ firestore, reader: firestore }, driverIds, job);
  const qualifiedIds = new Set(drivers.map((driver) => driver.id));
  return candidates.filter((candidate) => qualifiedIds.has(candidate.driverId));
}

/** Returns `{ driverId, distanceKm }` of each driver in range who can take `job`, nearest first. */
export async function findEligibleDrivers(adapters, job, radiusKm) {
  const excludedIds = new Set(await findCancellingDriverIds(adapters, job.customerId));
  return filterQualified(adapters, job, await findCandidates(adapters, job, radiusKm, excludedIds));
}

/** Returns `{ driverId, distanceKm }` of the nearest driver who can take `job`, or null. */
export async function findNearestDriver(adapters, job, excludedDriverIds = []) {
  const cancellingIds = await findCancellingDriverIds(adapters, job.customerId);
  const excludedIds = new Set([...excludedDriverIds, ...cancellingIds]);
  for (const radiusKm of SEARCH_RADII_KM) {
    const candidates = await findCandidates(adapters, job, radiusKm, excludedIds);
    for (let index = 0; index < candidates.length; index += CANDIDATE_BATCH_SIZE) {
      const batch = candidates.slice(index, index + CANDIDATE_BATCH_SIZE);
      const [nearestDriver] = await filterQualified(adapters, job, batch);
      if (nearestDriver) return nearestDriver;
    }
    candidates.forEach((candidate) => excludedIds.add(candidate.driverId));
  }
  return null;
}
