import { getPresenceRef, getUserRef, getVehicleRef, toRecord } from "../database.js";
import { MAX_PRESENCE_AGE_MS } from "../domain/limits.js";
import { canVehicleServe } from "../domain/services.js";
import { createError } from "../errors.js";

/** Lets one request read a user, a vehicle and a presence without `photoUrl`, up to 150 kB. */
const DRIVER_READ_OPTIONS = {
  fieldMask: [
    ...["role", "name", "phone", "ratingAvg", "ratingCount", "activeJobId", "deletedAt"],
    ...["services", "capacity", "plate"],
    ...["online", "activeCustomerId", "updatedAt"]
  ]
};

/** Returns whether `presence` shows a driver who is online, idle and recently located. */
export function isPresenceAvailable(presence, nowMs) {
  if (!presence?.online || presence.activeCustomerId) return false;
  return nowMs - presence.updatedAt.toMillis() <= MAX_PRESENCE_AGE_MS;
}

/** Returns the user with its `vehicle`, or null unless both allow taking `job`. */
function toQualifiedDriver(userSnapshot, vehicleSnapshot, job) {
  const user = toRecord(userSnapshot);
  const vehicle = vehicleSnapshot.data();
  if (user?.role !== "driver" || user.deletedAt || user.activeJobId) return null;
  return vehicle && canVehicleServe(vehicle, job) ? { ...user, vehicle } : null;
}

/** Returns the users among `driverIds` who are qualified for `job`, each with its `vehicle`. */
export async function readQualifiedDrivers(firestore, driverIds, job) {
  const snapshots = await firestore.getAll(
    ...driverIds.map((id) => getUserRef(firestore, id)),
    ...driverIds.map((id) => getVehicleRef(firestore, id)),
    DRIVER_READ_OPTIONS
  );
  const users = snapshots.slice(0, driverIds.length);
  const vehicles = snapshots.slice(driverIds.length);
  return users.flatMap((user, index) => toQualifiedDriver(user, vehicles[index], job) ?? []);
}

/** Reads the driver in a transaction. Returns null unless they can take `job` now. */
export async function readAvailableDriver({ firestore, transaction, now }, driverId, job) {
  const [user, vehicle, presence] = await transaction.getAll(
    getUserRef(firestore, driverId),
    getVehicleRef(firestore, driverId),
    getPresenceRef(firestore, driverId),
    DRIVER_READ_OPTIONS
  );
  if (!isPresenceAvailable(presence.data(), now.toMillis())) return null;
  return toQualifiedDriver(user, vehicle, job);
}

export async function requireAvailableDriver(context, driverId, job) {
  const driver = await readAvailableDriver(context, driverId, job);
  if (!driver) {
    throw createError("driver_unavailable", `driver ${driverId} cannot take job ${job.id}`);
  }
  return driver;
}
