import { create } from "zustand";

/** `resumeCount` rises each time that the network returns or the app comes to the front. */
export const useConnectionStore = create(() => ({
  isOffline: false,
  isInForeground: true,
  resumeCount: 0
}));

export const useIsOffline = () => useConnectionStore((state) => state.isOffline);

export function subscribeToResume(onResume) {
  return useConnectionStore.subscribe((state, previousState) => {
    if (state.resumeCount !== previousState.resumeCount) onResume();
  });
}
