import { serverTimestamp, setDoc, updateDoc } from "firebase/firestore";

import { getDocumentRef } from "@/api/documents";
import { getErrorReason, withTimeout } from "@/api/requests";

export const getPresenceRef = (driverId) => getDocumentRef("presence", driverId);

export async function setDriverOnline(driverId, position) {
  const presence = { driverId, online: true, ...position, updatedAt: serverTimestamp() };
  try {
    await withTimeout(setDoc(getPresenceRef(driverId), presence, { merge: true }));
  } catch (error) {
    // The SDK still holds the write, and would put the driver online after they saw it fail.
    // The write queued behind it undoes that, and times out here for the same reason.
    if (getErrorReason(error) === "timeout") setDriverOffline(driverId).catch(() => {});
    throw error;
  }
}

export function setDriverOffline(driverId) {
  return withTimeout(
    updateDoc(getPresenceRef(driverId), { online: false, updatedAt: serverTimestamp() })
  );
}

/** Never writes `online`: a heartbeat replayed after a reconnect must not undo going offline. */
export function writeHeartbeat(driverId, position) {
  return updateDoc(getPresenceRef(driverId), { ...position, updatedAt: serverTimestamp() });
}
