import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/card";
import { Text } from "@/components/text";
import { formatDateTime } from "@/i18n/format-time";
import { formatCancelNote } from "@/screens/job/cancel-reasons";

export function JobTimeline({ job }) {
  const { t } = useTranslation();
  return (
    <Card className="gap-2">
      {job.statusHistory.map(({ status, at }, index) => {
        const isLatest = index === job.statusHistory.length - 1;
        return (
          <View key={index} accessible className="flex-row items-center gap-3">
            <View className={`h-2.5 w-2.5 rounded-full ${isLatest ? "bg-cyan" : "bg-track"}`} />
            <Text
              variant={isLatest ? "label" : "body"}
              tone={isLatest ? "primary" : "secondary"}
              className="flex-1"
            >
              {status === "cancelled" ? t(`cancel.by.${job.cancelReason}`) : t(`status.${status}`)}
            </Text>
            <Text variant="caption" tone="tertiary">
              {formatDateTime(at)}
            </Text>
          </View>
        );
      })}
      {job.cancelNote ? <Text tone="secondary">{formatCancelNote(job)}</Text> : null}
    </Card>
  );
}
