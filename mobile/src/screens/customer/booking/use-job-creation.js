import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useEffect } from "react";

import { createJob } from "@/api/jobs";
import { markDraftSent, useBookingStore } from "@/state/booking-store";
import { useCachedJob } from "@/state/job-cache";

/** Returns the mutation that submits the draft at its `expectedPrice` argument and opens the job. */
export function useJobCreation() {
  const jobId = useBookingStore((state) => state.jobId);
  const cachedJob = useCachedJob(jobId);
  const creation = useMutation({
    mutationFn: (expectedPrice) => createJob(useBookingStore.getState(), expectedPrice)
  });
  // A call that timed out may still have created the job.
  const isCreated = creation.isSuccess || (creation.isError && Boolean(cachedJob));

  useEffect(() => {
    if (!isCreated) return;
    markDraftSent();
    router.dismissTo("/customer");
    router.navigate(`/tracking/${jobId}`);
  }, [isCreated, jobId]);

  return creation;
}
