import { createPersistedStore } from "@/state/persisted-store";

/**
 * `isOnline` mirrors the presence document. `currentJobId` outlives its job until the driver
 * has seen how it ended.
 */
export const useDriverStore = createPersistedStore("driver", {
  isOnline: false,
  currentJobId: null,
  isAssignmentSeen: false
});

export function setCurrentJobId(jobId) {
  if (useDriverStore.getState().currentJobId === jobId) return;
  useDriverStore.setState({ currentJobId: jobId, isAssignmentSeen: false });
}

export function markAssignmentSeen() {
  useDriverStore.setState({ isAssignmentSeen: true });
}
