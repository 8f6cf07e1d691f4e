import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/card";
import { CountBadge } from "@/components/count-badge";
import { ListRow } from "@/components/list-row";
import { joinParts } from "@/i18n/format";
import { requestAgain } from "@/screens/customer/booking/request-again";
import { getJobStops } from "@/screens/job/job-stops";
import { useJobHistory } from "@/screens/job/use-job-history";
import { useUnreadCount } from "@/state/chat-store";

/** One tap to `currentJob` or, without one, to a repeat of the last job. */
export function JobShortcut({ currentJob }) {
  const { t } = useTranslation();
  const lastJob = useJobHistory().data?.[0];
  const unreadCount = useUnreadCount(currentJob?.id);
  const job = currentJob ?? lastJob;
  if (!job) return null;

  const subtitle = joinParts([
    t(`service.${job.service}`),
    t("home.toAddress", { address: getJobStops(job).drop.address })
  ]);
  return (
    <Card padding="rows" isHighlighted={job === currentJob}>
      {job === currentJob ? (
        <ListRow
          icon="truck"
          title={t("home.currentJob", { status: t(`status.${job.status}`) })}
          subtitle={subtitle}
          trailing={unreadCount > 0 ? <CountBadge count={unreadCount} /> : undefined}
          onPress={() => router.navigate(`/tracking/${job.id}`)}
        />
      ) : (
        <ListRow
          icon="rotate-ccw"
          tone="lavender"
          title={t("home.requestAgain")}
          subtitle={subtitle}
          onPress={() => requestAgain(job)}
        />
      )}
    </Card>
  );
}
