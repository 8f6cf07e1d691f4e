import { Timestamp } from "firebase-admin/firestore";

import { toRecord } from "../database.js";
import { getBoundingBox, getDistanceKm, getPickupPoint } from "../domain/geometry.js";
import { CANCELLED_DRIVER_EXCLUSION_MS, MAX_DISPATCH_RADIUS_KM } from "../domain/limits.js";
import { isPresenceAvailable, readQualifiedDrivers } from "./driver-availability.js";

// These searches run outside transactions, where they would lock every presence in range.

const RADIUS_STEPS_KM = [0.3, 1, 3, 9, 25, 75];
/** Trades round trips against reads of candidates that turn out not to be needed. */
const MIN_BATCH_SIZE = 4;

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

/** Returns the `candidates` who can take `job`, in order, with their display details. */
async function selectQualified({ firestore }, job, candidates) {
  const distancesKm = new Map(candidates.map(({ driverId, distanceKm }) => [driverId, distanceKm]));
  const driverIds = [...distancesKm.keys()];
  const drivers = await readQualifiedDrivers(firestore, driverIds, job);
  return drivers.map(({ id, name, ratingAvg, ratingCount, vehicle }) => ({
    driverId: id,
    distanceKm: distancesKm.get(id),
    name,
    ratingAvg,
    ratingCount,
    capacity: vehicle.capacity,
    plate: vehicle.plate
  }));
}

/**
 * Returns the nearest `maxCount` drivers within `radiusKm` who can take `job`, nearest first.
 * The search widens only until it has enough, so it reads no distant driver needlessly.
 */
export async function findEligibleDrivers(adapters, job, radiusKm, options = {}) {
  const { maxCount = Infinity, excludedDriverIds = [] } = options;
  const cancellingIds = await findCancellingDriverIds(adapters, job.customerId);
  const excludedIds = new Set([...excludedDriverIds, ...cancellingIds]);
  const drivers = [];
  for (const stepKm of [...RADIUS_STEPS_KM.filter((step) => step < radiusKm), radiusKm]) {
    const candidates = await findCandidates(adapters, job, stepKm, excludedIds);
    candidates.forEach(({ driverId }) => excludedIds.add(driverId));
    while (candidates.length > 0) {
      const batch = candidates.splice(0, Math.max(MIN_BATCH_SIZE, maxCount - drivers.length));
      drivers.push(...(await selectQualified(adapters, job, batch)));
      if (drivers.length >= maxCount) return drivers.slice(0, maxCount);
    }
  }
  return drivers;
}

/** Returns the first result of `findEligibleDrivers` in the dispatch radius, or null. */
export async function findNearestDriver(adapters, job, excludedDriverIds) {
  const options = { maxCount: 1, excludedDriverIds };
  const [driver = null] = await findEligibleDrivers(adapters, job, MAX_DISPATCH_RADIUS_KM, options);
  return driver;
}
