import { serverTimestamp, setDoc, updateDoc } from "firebase/firestore";

import { getDocumentRef } from "@/api/documents";
import { withTimeout } from "@/api/requests";

export const getPresenceRef = (driverId) => getDocumentRef("presence", driverId);

export function setDriverOnline(driverId, position) {
  const presence = { driverId, online: true, ...position, updatedAt: serverTimestamp() };
  return withTimeout(setDoc(getPresenceRef(driverId), presence, { merge: true }));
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
