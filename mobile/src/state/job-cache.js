import { isActiveStatus, isFinishedStatus } from "@shayyal/backend/domain/job-status";

import { createPersistedStore } from "@/state/persisted-store";

/** The user's unfinished jobs, newest first, and the job that ended last. */
export const useJobCache = createPersistedStore("jobs", {
  unfinishedJobs: [],
  lastFinishedJob: null
});

export function setUnfinishedJobs(jobs) {
  useJobCache.setState({
    unfinishedJobs: [...jobs].sort((first, second) => second.createdAt - first.createdAt)
  });
}

/** Keeps `job` for offline use if no cached job ended after it. */
export function cacheFinishedJob(job) {
  const lastEndedAt = useJobCache.getState().lastFinishedJob?.endedAt ?? 0;
  if (isFinishedStatus(job.status) && job.endedAt >= lastEndedAt) {
    useJobCache.setState({ lastFinishedJob: job });
  }
}

export const selectActiveJob = (state) =>
  state.unfinishedJobs.find((job) => isActiveStatus(job.status));
export const useActiveJob = () => useJobCache(selectActiveJob);
export const useUnfinishedJobs = () => useJobCache((state) => state.unfinishedJobs);

export function useCachedJob(jobId) {
  return useJobCache((state) =>
    [...state.unfinishedJobs, state.lastFinishedJob].find((job) => job?.id === jobId)
  );
}
