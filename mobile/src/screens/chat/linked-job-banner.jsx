import { useTranslation } from "react-i18next";

import { Banner } from "@/components/banner";
import { joinParts } from "@/i18n/format";
import { formatDateTime } from "@/i18n/format-time";
import { useJob } from "@/realtime/use-job";

/** Returns one line on the job that a support thread is about, or null without one. */
export function useLinkedJobSummary(jobId) {
  const { t } = useTranslation();
  const { job } = useJob(jobId);
  if (!job) return null;
  return joinParts([
    t(`service.${job.service}`),
    t(`status.${job.status}`),
    formatDateTime(job.createdAt)
  ]);
}

export function LinkedJobBanner({ jobId, action }) {
  const summary = useLinkedJobSummary(jobId);
  if (!summary) return null;
  return <Banner tone="cyan" icon="truck" message={summary} action={action} />;
}
