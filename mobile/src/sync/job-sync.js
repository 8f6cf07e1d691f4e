import { UNFINISHED_STATUSES } from "@shayyal/backend/domain/job-status";

import { createOwnJobsQuery, HISTORY_QUERY_KEY } from "@/api/jobs";
import { queryClient } from "@/api/query-client";
import { listenToQuery } from "@/realtime/listeners";
import { setUnfinishedJobs, useJobCache } from "@/state/job-cache";

function handleJobsChange(jobs) {
  const jobIds = jobs.map((job) => job.id);
  const hasJobEnded = useJobCache.getState().unfinishedJobs.some((job) => !jobIds.includes(job.id));
  setUnfinishedJobs(jobs);
  if (hasJobEnded) queryClient.invalidateQueries({ queryKey: [HISTORY_QUERY_KEY] });
}

export function syncJobs(user) {
  return listenToQuery(createOwnJobsQuery(user, UNFINISHED_STATUSES), handleJobsChange);
}
