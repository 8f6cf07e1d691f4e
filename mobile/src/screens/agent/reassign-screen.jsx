import { isolateText } from "@shayyal/backend/domain/text";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { callFunction } from "@/api/requests";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { CardList } from "@/components/card-list";
import { ConfirmationSheet } from "@/components/confirmation-sheet";
import { navigateBack } from "@/components/navigation";
import { PendingState } from "@/components/pending-state";
import { PersonSummary } from "@/components/person-summary";
import { Screen } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { StateMessage } from "@/components/state-message";
import { Text } from "@/components/text";
import { formatDistance, formatPrice } from "@/i18n/format";
import { JobRoute } from "@/screens/job/job-route";

function AssignmentSheet({ job, driver, onError, onClose }) {
  const { t } = useTranslation();
  const assignment = useMutation({
    mutationFn: () => callFunction("reassignJob", { jobId: job.id, driverId: driver.driverId }),
    onError: () => onError(),
    onSuccess() {
      onClose();
      navigateBack();
    }
  });
  return (
    <ConfirmationSheet
      title={t("agent.assignTitle", { name: isolateText(driver.name) })}
      body={t("agent.assignBody", { price: formatPrice(job.agreedPrice ?? job.estMid) })}
      confirm={{
        variant: "primary",
        label: t("agent.assignConfirm"),
        isBusy: assignment.isPending,
        onPress: assignment.mutate
      }}
      error={assignment.error}
      onClose={onClose}
    />
  );
}

function DriverChoice({ job }) {
  const { t } = useTranslation();
  const [selectedDriver, setSelectedDriver] = useState(null);
  const { data, error, refetch, isFetching } = useQuery({
    queryKey: ["eligibleDrivers", job.id],
    queryFn: () => callFunction("listEligibleDrivers", { jobId: job.id }),
    gcTime: 0
  });

  function renderDriver({ item: driver }) {
    return (
      <Card padding="dense" onPress={() => setSelectedDriver(driver)}>
        <PersonSummary person={driver} detail={t(`capacity.${driver.capacity}`)}>
          <Text variant="subheading" tone="cyan">
            {formatDistance(driver.distanceKm)}
          </Text>
        </PersonSummary>
      </Card>
    );
  }

  const emptyState = (
    <StateMessage
      icon="radar"
      tone="warning"
      service={job.service}
      title={t("agent.noDriversTitle")}
      body={t("agent.noDriversBody")}
    >
      <Button
        variant="secondary"
        icon="rotate-ccw"
        label={t("common.tryAgain")}
        isBusy={isFetching}
        onPress={refetch}
      />
    </StateMessage>
  );

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t("agent.chooseDriver")} subtitle={t("agent.nearestFirst")} />}
    >
      <CardList
        data={data?.drivers}
        keyExtractor={(driver) => driver.driverId}
        renderItem={renderDriver}
        ListEmptyComponent={data ? emptyState : <PendingState error={error} onRetry={refetch} />}
      />
      {selectedDriver ? (
        <AssignmentSheet
          job={job}
          driver={selectedDriver}
          onError={refetch}
          onClose={() => setSelectedDriver(null)}
        />
      ) : null}
    </Screen>
  );
}

export function ReassignScreen() {
  return <JobRoute component={DriverChoice} />;
}
