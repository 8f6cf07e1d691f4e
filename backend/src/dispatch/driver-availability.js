import { getPresenceRef, getUserRef, getVehicleRef, toRecord } from "../database.js";
import { MAX_PRESENCE_AGE_MS } from "../domain/limits.js";
import { canVehicleServe } from "../domain/services.js";
import { createError } from "../errors.js";

/** Leaves out `photoUrl`, which is up to 150 kB. */
const VEHICLE_READ_OPTIONS = { fieldMask: ["services", "capacity", "plate"] };

/** Returns whether `presence` shows a driver who is online, idle and recently located. */
export function isPresenceAvailable(presence, nowMs) {
  if (!presence?.online || presence.activeCustomerId) return false;
  return nowMs - presence.updatedAt.toMillis() <= MAX_PRESENCE_AGE_MS;
}

/**
 * Returns the users among `driverIds` whose account and vehicle allow them to take `job`, each
 * with its `vehicle`. `reader` is `firestore` or a transaction.
 */
export async function readQualifiedDrivers({ firestore, reader }, driverIds, job) {
  if (driverIds.length === 0) return [];
  const [users, vehicles] = await Promise.all([
    reader.getAll(...driverIds.map((id) => getUserRef(firestore, id))),
    reader.getAll(...driverIds.map((id) => getVehicleRef(firestore, id)), VEHICLE_READ_OPTIONS)
  ]);
  return users
    .map((user, index) => ({ ...toRecord(user), vehicle: vehicles[index].data() }))
    .filter((driver) => driver.role === "driver" && !driver.deletedAt && !driver.activeJobId)
    .filter(({ vehicle }) => vehicle && canVehicleServe(vehicle, job));
}

/** Reads the driver in a transaction. Returns null unless they can take `job` now. */
export async function readAvailableDriver({ firestore, transaction, now }, driverId, job) {
  const [presence, [driver]] = await Promise.all([
    transaction.get(getPresenceRef(firestore, driverId)),
    readQualifiedDrivers({ firestore, reader: transaction }, [driverId], job)
  ]);
  return driver && isPresenceAvailable(presence.data(), now.toMillis()) ? driver : null;
}

export async function requireAvailableDriver(context, driverId, job) {
  const driver = await readAvailableDriver(context, driverId, job);
  if (!driver) {
    throw createError("driver_unavailable", `driver ${driverId} cannot take job ${job.id}`);
  }
  return driver;
}
