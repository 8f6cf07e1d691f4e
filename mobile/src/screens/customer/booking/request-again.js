import { router } from "expo-router";

import { getJobStops } from "@/screens/job/job-stops";
import { startDraft } from "@/state/booking-store";
import { getServerTimeMs } from "@/state/server-clock";

export function startDraftFromJob(job) {
  const { service, details, note } = job;
  const scheduledAt = job.scheduledAt > getServerTimeMs() ? job.scheduledAt : null;
  startDraft({ service, details, note, scheduledAt, ...getJobStops(job) });
}

/** Opens a fresh estimate for the trip of a past `job`. */
export function requestAgain(job) {
  startDraftFromJob(job);
  router.navigate("/booking/estimate");
}
