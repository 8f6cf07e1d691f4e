import { router } from "expo-router";

import { getJobStops } from "@/screens/job/job-display";
import { startDraft } from "@/state/booking-store";

export function startDraftFromJob(job) {
  startDraft({ service: job.service, details: job.details, note: job.note, ...getJobStops(job) });
}

/** Opens a fresh estimate for the trip of a past `job`. */
export function requestAgain(job) {
  startDraftFromJob(job);
  router.navigate("/booking/estimate");
}
