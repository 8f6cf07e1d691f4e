import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/button";
import { useLocationRecoveryAction } from "@/components/location-banner";
import { Screen } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { StateMessage } from "@/components/state-message";
import { useAnnouncement } from "@/components/use-announcement";
import { SupportButton } from "@/screens/chat/support-button";
import { CallButton } from "@/screens/job/call-button";
import { useLocationStore } from "@/state/location-store";

function LocationPrompt({ job, access }) {
  const { t } = useTranslation();
  const recoveryAction = useLocationRecoveryAction(access);
  useAnnouncement(t("location.blockedTitle"));
  return (
    <Screen
      header={
        <ScreenHeader leading={null}>
          <CallButton phone={job.customer.phone} />
          <SupportButton jobId={job.id} />
        </ScreenHeader>
      }
      footer={<Button {...recoveryAction} />}
    >
      <StateMessage
        icon="locate-off"
        tone="danger"
        service={job.service}
        title={t("location.blockedTitle")}
        body={`${t(`location.problem.${access}`)} ${t("location.blockedBody")}`}
      />
    </Screen>
  );
}

/** Covers `children` while the driver has an active `job` and precise location is off. */
export function LocationBlocker({ job, children }) {
  const access = useLocationStore((state) => state.access);
  const isBlocked = job !== undefined && access !== null && access !== "precise";
  return (
    <View className="flex-1">
      <View aria-hidden={isBlocked} className="flex-1">
        {children}
      </View>
      {isBlocked && (
        <View className="absolute h-full w-full">
          <LocationPrompt job={job} access={access} />
        </View>
      )}
    </View>
  );
}
