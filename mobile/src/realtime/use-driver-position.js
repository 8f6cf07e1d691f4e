import { useEffect, useMemo } from "react";
import { createStore } from "zustand";

import { getPresenceRef } from "@/api/presence";
import { listenToDocument } from "@/realtime/listeners";

/**
 * Returns a store whose `position` is the driver's presence. A store, not state, so that an
 * update re-renders the components that subscribe to it and not the screen.
 */
export function useDriverPosition(driverId) {
  const store = useMemo(() => createStore(() => ({ driverId, position: null })), [driverId]);

  useEffect(() => {
    if (!driverId) return undefined;
    return listenToDocument(getPresenceRef(driverId), (position) => store.setState({ position }));
  }, [driverId, store]);

  return store;
}
