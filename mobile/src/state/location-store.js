import { STALE_POSITION_AGE_MS } from "@shayyal/backend/domain/limits";
import { create } from "zustand";

import { getAdapters } from "@/adapters/registry";

/** `access` is "undetermined", "denied", "disabled", "approximate" or "precise"; null until read. */
export const useLocationStore = create(() => ({
  access: null,
  position: null,
  positionTimeMs: 0,
  isFixLost: false
}));

export function setPosition({ lat, lng, heading }) {
  useLocationStore.setState(({ position }) => ({
    position: { lat, lng, heading: heading ?? position?.heading ?? 0 },
    positionTimeMs: Date.now(),
    isFixLost: false
  }));
}

export function markFixLost() {
  useLocationStore.setState({ isFixLost: true });
}

/** Returns what stops the app from knowing the exact position, or null. */
export function selectLocationProblem({ access, isFixLost }) {
  if (access === "precise") return isFixLost ? "noFix" : null;
  return access;
}

export const selectExactPosition = (state) =>
  selectLocationProblem(state) ? null : state.position;
export const selectIsLocating = (state) => !state.position && !selectLocationProblem(state);

export async function refreshLocationAccess({ canPrompt = false } = {}) {
  const { location } = getAdapters();
  let access = await location.getAccess();
  if (access === "undetermined" && canPrompt) access = await location.requestAccess();
  // A position that was read under another permission has another accuracy.
  if (access !== useLocationStore.getState().access)
    useLocationStore.setState({ access, position: null });
  return access;
}

/** Reads the permission and then one position. */
export async function locateDevice(options) {
  // An old position must not become the pickup while the new fix is pending.
  if (Date.now() - useLocationStore.getState().positionTimeMs > STALE_POSITION_AGE_MS) {
    useLocationStore.setState({ position: null });
  }
  const access = await refreshLocationAccess(options);
  if (access !== "precise" && access !== "approximate") return;
  await getAdapters().location.getPosition().then(setPosition, markFixLost);
}
