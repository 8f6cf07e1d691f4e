import { useFocusEffect } from "expo-router";
import { useCallback } from "react";

import { subscribeToResume } from "@/state/connection-store";
import { locateDevice, useLocationStore } from "@/state/location-store";

/** Returns the device's position or null. Reads it on focus and on each return from Settings. */
export function useDevicePosition() {
  useFocusEffect(
    useCallback(() => {
      locateDevice({ canPrompt: true });
      return subscribeToResume(locateDevice);
    }, [])
  );
  return useLocationStore((state) => state.position);
}
