import { router } from "expo-router";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { getErrorReason } from "@/api/requests";
import { BrandHeader } from "@/components/brand-header";
import { Button } from "@/components/button";
import { ConfirmationSheet } from "@/components/confirmation-sheet";
import { ErrorBanner } from "@/components/error-banner";
import { useLocationRecoveryAction } from "@/components/location-banner";
import { PendingState } from "@/components/pending-state";
import { Screen } from "@/components/screen";
import { StateMessage } from "@/components/state-message";
import { useLiveDocument } from "@/realtime/use-listener";
import { NearbyRequests } from "@/screens/driver/requests/nearby-requests";
import { OnlineSwitch } from "@/screens/driver/requests/online-switch";
import { useOnlineToggle } from "@/screens/driver/requests/use-online-toggle";
import { subscribeToResume } from "@/state/connection-store";
import { useDriverStore } from "@/state/driver-store";
import { useActiveJob } from "@/state/job-cache";
import { locateDevice, selectLocationProblem, useLocationStore } from "@/state/location-store";
import { useProfile } from "@/state/session-store";

/** Asks for location, and calls `onResolved` once it works, as after a return from Settings. */
function LocationSheet({ onResolved, onClose }) {
  const { t } = useTranslation();
  const problem = useLocationStore(selectLocationProblem);
  const recoveryAction = useLocationRecoveryAction(problem);

  useEffect(() => subscribeToResume(locateDevice), []);
  useEffect(() => {
    if (!problem) onResolved();
  }, [problem, onResolved]);

  if (!problem) return null;
  return (
    <ConfirmationSheet
      title={t("location.requiredTitle")}
      body={`${t(`location.problem.${problem}`)} ${t("errors.location_required")}`}
      confirm={{ variant: "primary", requiresNetwork: false, ...recoveryAction }}
      onClose={onClose}
    />
  );
}

export function RequestsScreen() {
  const { t } = useTranslation();
  const { data: vehicle, error, retry } = useLiveDocument("vehicles", useProfile().id);
  const isOnline = useDriverStore((state) => state.isOnline);
  const activeJob = useActiveJob();
  const onlineMutation = useOnlineToggle();
  const needsLocation =
    onlineMutation.isError && getErrorReason(onlineMutation.error) === "location_required";
  const isListening = Boolean(vehicle) && isOnline && !activeJob;

  function renderIdleState() {
    if (activeJob) {
      return (
        <StateMessage
          icon="navigation"
          service={activeJob.service}
          title={t("driver.busyTitle")}
          body={t("driver.busyBody")}
        >
          <Button label={t("driver.openJob")} onPress={() => router.navigate("/driver/job")} />
        </StateMessage>
      );
    }
    if (vehicle === undefined) return <PendingState error={error} onRetry={retry} />;
    if (vehicle === null) {
      return (
        <StateMessage
          icon="plus"
          title={t("driver.noVehicleTitle")}
          body={t("driver.noVehicleBody")}
        >
          <Button label={t("driver.addVehicle")} onPress={() => router.navigate("/vehicle")} />
        </StateMessage>
      );
    }
    return (
      <StateMessage
        icon="power"
        tone="secondary"
        service={vehicle.services[0]}
        title={t("driver.offlineTitle")}
        body={t("driver.offlineBody")}
      >
        <Button
          label={t("driver.goOnline")}
          requiresNetwork
          isBusy={onlineMutation.isPending}
          onPress={() => onlineMutation.mutate(true)}
        />
      </StateMessage>
    );
  }

  return (
    <Screen
      hasTabBar
      isScrollable={!isListening}
      header={
        <BrandHeader>
          {vehicle ? (
            <OnlineSwitch
              isOnline={isOnline}
              isBusy={onlineMutation.isPending}
              onChange={onlineMutation.mutate}
            />
          ) : null}
        </BrandHeader>
      }
    >
      {needsLocation ? (
        <LocationSheet onResolved={onlineMutation.reset} onClose={onlineMutation.reset} />
      ) : (
        <ErrorBanner
          error={onlineMutation.error}
          action={{ label: t("common.ok"), onPress: onlineMutation.reset }}
        />
      )}
      {isListening ? <NearbyRequests vehicle={vehicle} /> : renderIdleState()}
    </Screen>
  );
}
