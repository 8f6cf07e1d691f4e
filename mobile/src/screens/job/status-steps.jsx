import { PROGRESS_STATUSES } from "@shayyal/backend/domain/job-status";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/text";
import { useAnnouncement } from "@/components/use-announcement";

function getBarClass(stepIndex, currentIndex) {
  if (stepIndex === currentIndex) return "bg-cyan";
  return stepIndex < currentIndex ? "bg-success" : "bg-track";
}

export function StatusSteps({ status }) {
  const { t } = useTranslation();
  const currentIndex = PROGRESS_STATUSES.indexOf(status);
  const label = t("job.statusStep", {
    status: t(`status.${status}`),
    step: currentIndex + 1,
    stepCount: PROGRESS_STATUSES.length
  });
  useAnnouncement(label);

  return (
    <View accessible role="progressbar" aria-label={label} className="flex-row gap-1.5">
      {PROGRESS_STATUSES.map((step, index) => (
        <View key={step} className="shrink grow gap-1">
          <View className={`h-1 rounded-full ${getBarClass(index, currentIndex)}`} />
          <Text
            variant="small"
            tone={index === currentIndex ? "primary" : "tertiary"}
            maxFontSizeMultiplier={1}
            numberOfLines={1}
          >
            {t(`status.${step}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
