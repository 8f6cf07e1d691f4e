import { useNavigation } from "expo-router";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Vibration, View } from "react-native";

import { Button } from "@/components/button";
import { Heading } from "@/components/heading";
import { IconDisc } from "@/components/icon-disc";
import { Screen } from "@/components/screen";
import { StateMessage } from "@/components/state-message";
import { Text } from "@/components/text";
import { useAnnouncement } from "@/components/use-announcement";
import { formatFirstName } from "@/i18n/format";
import { JobOverview } from "@/screens/job/job-overview";
import { markAssignmentSeen, setCurrentJobId } from "@/state/driver-store";

const VIBRATION_PATTERN_MS = [0, 500, 250, 500];

/** Speaks `title` and vibrates, because a driver may not be looking at the phone. */
function useAlert(title, shouldVibrate = true) {
  useAnnouncement(title);
  useEffect(() => {
    if (shouldVibrate) Vibration.vibrate(VIBRATION_PATTERN_MS);
  }, [shouldVibrate]);
}

export function AssignmentNotice({ job, header }) {
  const { t } = useTranslation();
  useAlert(t("driver.assignedTitle"));
  return (
    <Screen
      hasTabBar
      header={header}
      footer={<Button label={t("driver.assignedAction")} onPress={markAssignmentSeen} />}
    >
      <View className="grow items-center justify-center gap-1">
        <IconDisc icon="circle-check" tone="success" size={72} />
        <Heading isCentered>{t("driver.assignedTitle")}</Heading>
        <Text tone="secondary" isCentered>
          {t(job.isAutoAssigned ? "driver.assignedAsNearest" : "driver.assignedBody", {
            name: formatFirstName(job.customer.name)
          })}
        </Text>
      </View>
      <JobOverview job={job} />
    </Screen>
  );
}

/** `cause` is the side that cancelled, or "reassigned". */
export function LostJobNotice({ cause, note = "", header, onDone }) {
  const { t } = useTranslation();
  const title = t(`driver.lostJob.${cause}`);
  useAlert(title, cause !== "driver");
  // Leaving by the tab bar also dismisses the notice, which would otherwise return at each start.
  const navigation = useNavigation();
  useEffect(() => navigation.addListener("blur", () => setCurrentJobId(null)), [navigation]);

  return (
    <Screen
      hasTabBar
      header={header}
      footer={<Button label={t("driver.seeRequests")} onPress={onDone} />}
    >
      <StateMessage
        icon="ban"
        tone="danger"
        title={title}
        body={`${note}\n${t("driver.lostJobBody")}`.trim()}
      />
    </Screen>
  );
}
