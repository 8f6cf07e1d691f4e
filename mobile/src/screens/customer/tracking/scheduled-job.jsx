import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/button";
import { Heading } from "@/components/heading";
import { MapScreen } from "@/components/map-screen";
import { navigateBack } from "@/components/navigation";
import { PushBanner } from "@/components/push-banner";
import { Text } from "@/components/text";
import { formatDateTime, formatTime } from "@/i18n/format-time";
import { CancelJobButton } from "@/screens/job/cancel-job-button";
import { JobOverview } from "@/screens/job/job-overview";
import { useJobMap } from "@/screens/job/use-trip-map";

export function ScheduledJob({ job, header }) {
  const { t } = useTranslation();
  const map = useJobMap(job);
  return (
    <MapScreen
      map={map}
      header={header}
      sheetHeader={
        <View>
          <Heading>{formatDateTime(job.scheduledAt)}</Heading>
          <Text variant="caption" tone="tertiary">
            {t("schedule.searchStarts", { time: formatTime(job.nextDeadlineAt) })}
          </Text>
        </View>
      }
      footer={
        <>
          <Button label={t("common.done")} onPress={navigateBack} />
          <CancelJobButton job={job} />
        </>
      }
    >
      <PushBanner />
      <JobOverview job={job} />
    </MapScreen>
  );
}
