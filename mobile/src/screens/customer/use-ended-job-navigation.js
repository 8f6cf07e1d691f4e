import { router, usePathname } from "expo-router";
import { useEffect, useRef } from "react";

import { useUnfinishedJobs } from "@/state/job-cache";

/** Opens a job when it ends, so that a customer without push does not keep waiting for it. */
export function useEndedJobNavigation() {
  const jobs = useUnfinishedJobs();
  const previousJobs = useRef(jobs);
  const pathname = usePathname();

  useEffect(() => {
    const endedJob = previousJobs.current.find(({ id }) => !jobs.some((job) => job.id === id));
    previousJobs.current = jobs;
    // The job's own screens show its end, and a support conversation is not interrupted.
    if (endedJob && !pathname.endsWith(endedJob.id) && pathname !== "/support") {
      router.navigate(`/tracking/${endedJob.id}`);
    }
  }, [jobs, pathname]);
}
