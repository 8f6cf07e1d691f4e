import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";

import { createJob } from "@/api/jobs";
import { markDraftSent, useBookingStore } from "@/state/booking-store";

/** Returns the mutation that submits the draft at its `expectedPrice` argument and opens the job. */
export function useJobCreation() {
  return useMutation({
    mutationFn: (expectedPrice) => createJob(useBookingStore.getState(), expectedPrice),
    onSuccess({ jobId }) {
      markDraftSent();
      router.dismissTo("/customer");
      router.navigate(`/tracking/${jobId}`);
    }
  });
}
