import { isolateLeftToRight } from "@shayyal/backend/domain/text";

import { i18n } from "@/i18n";
import { formatDuration } from "@/i18n/format-time";
import { getJobStops } from "@/screens/job/job-stops";

/** Describes an active `job` for a relative. `route` to `nextStop` is undefined until known. */
export function getShareText(job, { nextStop, route }) {
  const { pickup, drop } = getJobStops(job);
  const summary = i18n.t("share.summary", {
    service: i18n.t(`service.${job.service}`),
    driver: job.driver.name,
    plate: isolateLeftToRight(job.driver.plate),
    pickup: pickup.address,
    drop: drop.address
  });
  if (!route) return summary;
  return `${summary}\n${i18n.t(`share.eta.${nextStop}`, { duration: formatDuration(route.durationMin) })}`;
}
