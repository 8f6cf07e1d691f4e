import { useEffect, useState } from "react";

import { getPresenceRef } from "@/api/presence";
import { listenToDocument } from "@/realtime/listeners";

/**
 * Returns a Map from each of `driverIds` to the time of its last position. The Map changes in
 * place and causes no render: read it from `useClockValue`.
 */
export function usePresenceTimes(driverIds) {
  const [timesByDriverId] = useState(() => new Map());
  const [listeners] = useState(() => new Map());

  // Only the difference changes, because each new listener costs a read.
  useEffect(() => {
    for (const [driverId, stopListening] of listeners) {
      if (driverIds.includes(driverId)) continue;
      stopListening();
      listeners.delete(driverId);
      timesByDriverId.delete(driverId);
    }
    for (const driverId of driverIds) {
      if (listeners.has(driverId)) continue;
      const recordTime = (presence) => timesByDriverId.set(driverId, presence?.updatedAt);
      listeners.set(driverId, listenToDocument(getPresenceRef(driverId), recordTime));
    }
  }, [driverIds, listeners, timesByDriverId]);

  useEffect(
    () => () => {
      listeners.forEach((stopListening) => stopListening());
      listeners.clear();
    },
    [listeners]
  );

  return timesByDriverId;
}
