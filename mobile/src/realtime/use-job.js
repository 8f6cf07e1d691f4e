import { jobIdSchema } from "@shayyal/backend/domain/field-schemas";
import { useEffect } from "react";

import { isRefusedByRules } from "@/api/requests";
import { useLiveDocument } from "@/realtime/use-listener";
import { cacheFinishedJob, useCachedJob } from "@/state/job-cache";
import { useProfile } from "@/state/session-store";

/** Returns the live job, or the cached one until it loads. `isUnavailable` means no access. */
export function useJob(jobId) {
  const isAgent = useProfile().role === "agent";
  // The id can come from a deep link.
  const isValidId = jobIdSchema.safeParse(jobId).success;
  const { data, error, retry } = useLiveDocument("jobs", isValidId ? jobId : null);
  const cachedJob = useCachedJob(jobId);

  useEffect(() => {
    if (data && !isAgent) cacheFinishedJob(data);
  }, [data, isAgent]);

  const isUnavailable = !isValidId || data === null || isRefusedByRules(error);
  return { job: isUnavailable ? undefined : (data ?? cachedJob), isUnavailable, error, retry };
}
