import { canReassignJob, isActiveStatus } from "@shayyal/backend/domain/job-status";
import { isolateLeftToRight } from "@shayyal/backend/domain/text";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { Banner } from "@/components/banner";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { Heading } from "@/components/heading";
import { MapScreen } from "@/components/map-screen";
import { PersonSummary } from "@/components/person-summary";
import { ScreenHeader } from "@/components/screen-header";
import { joinParts } from "@/i18n/format";
import { useDriverPosition } from "@/realtime/use-driver-position";
import { useLiveDocument } from "@/realtime/use-listener";
import { getStuckReason } from "@/screens/agent/stuck-jobs";
import { CallButton } from "@/screens/job/call-button";
import { CancelJobButton } from "@/screens/job/cancel-job-button";
import { JobOverview } from "@/screens/job/job-overview";
import { JobRoute } from "@/screens/job/job-route";
import { JobTimeline } from "@/screens/job/job-timeline";
import { useJobMap } from "@/screens/job/use-trip-map";
import { useClockValue } from "@/state/server-clock";

/** Reads the phone from the user document, because a job has it only while active. */
function PartyRow({ userId, party, roleLabel }) {
  const phone = useLiveDocument("users", userId).data?.phone;
  const detail = joinParts([
    roleLabel,
    ...[phone, party.plate].filter(Boolean).map(isolateLeftToRight)
  ]);
  return (
    <PersonSummary person={party} detail={detail}>
      <CallButton phone={phone} />
    </PersonSummary>
  );
}

function AgentJob({ job }) {
  const { t } = useTranslation();
  const tripMap = useJobMap(job);
  const positionStore = useDriverPosition(isActiveStatus(job.status) ? job.driverId : null);
  const stuckReason = useClockValue((nowMs) =>
    getStuckReason(job, positionStore.getState().position?.updatedAt, nowMs)
  );

  return (
    <MapScreen
      hasList
      map={{ ...tripMap, driverPosition: positionStore }}
      header={<ScreenHeader />}
      sheetHeader={
        <Heading>{joinParts([t(`service.${job.service}`), t(`status.${job.status}`)])}</Heading>
      }
      footer={
        <>
          {canReassignJob(job.status) && (
            <Button
              icon="user-round-cog"
              label={job.driverId ? t("agent.reassign") : t("agent.assign")}
              requiresNetwork
              onPress={() => router.navigate(`/reassign/${job.id}`)}
            />
          )}
          <CancelJobButton job={job} />
        </>
      }
    >
      <ScrollView contentContainerClassName="gap-3" showsVerticalScrollIndicator={false}>
        {stuckReason ? (
          <Banner tone="danger" icon="triangle-alert" message={t(`agent.stuck.${stuckReason}`)} />
        ) : null}
        <Card padding="dense" className="gap-3">
          <PartyRow userId={job.customerId} party={job.customer} roleLabel={t("job.customer")} />
          {job.driver ? (
            <PartyRow userId={job.driverId} party={job.driver} roleLabel={t("job.driver")} />
          ) : null}
        </Card>
        <JobOverview job={job} />
        <JobTimeline job={job} />
      </ScrollView>
    </MapScreen>
  );
}

export function AgentJobScreen() {
  return <JobRoute component={AgentJob} />;
}
