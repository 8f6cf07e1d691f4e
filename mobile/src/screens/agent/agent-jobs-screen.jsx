import { router } from "expo-router";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CardList } from "@/components/card-list";
import { Heading } from "@/components/heading";
import { IconText } from "@/components/icon-text";
import { PendingState } from "@/components/pending-state";
import { Screen } from "@/components/screen";
import { StateMessage } from "@/components/state-message";
import { Tag } from "@/components/tag";
import { joinParts } from "@/i18n/format";
import { useAllActiveJobs, useSearchingJobs } from "@/realtime/agent-queries";
import { usePresenceTimes } from "@/realtime/use-presence-times";
import { getStuckReason } from "@/screens/agent/stuck-jobs";
import { JobCard } from "@/screens/job/job-card";
import { getServerTimeMs, useClockValue } from "@/state/server-clock";

function AgentJobCard({ job, stuckReason }) {
  const { t } = useTranslation();
  return (
    <JobCard job={job} onPress={() => router.navigate(`/dispatch/${job.id}`)}>
      <IconText
        icon="user"
        variant="caption"
        text={joinParts([job.customer.name, job.driver?.name])}
      />
      {stuckReason ? (
        <View className="flex-row">
          <Tag tone="danger" label={t(`agent.stuck.${stuckReason}`)} />
        </View>
      ) : null}
    </JobCard>
  );
}

const renderRow = ({ item }) => <AgentJobCard job={item.job} stuckReason={item.stuckReason} />;

/** Returns a row for each of `jobs`, stuck ones first. */
function usePrioritizedRows(jobs) {
  const presenceTimes = usePresenceTimes(
    useMemo(() => jobs.flatMap((job) => job.driverId ?? []), [jobs])
  );
  const getReason = (job, nowMs) => getStuckReason(job, presenceTimes.get(job.driverId), nowMs);
  // Re-renders only when a job becomes stuck or recovers.
  useClockValue((nowMs) => jobs.map((job) => getReason(job, nowMs)).join());

  const rows = jobs.map((job) => ({
    id: job.id,
    job,
    stuckReason: getReason(job, getServerTimeMs())
  }));
  return [...rows.filter((row) => row.stuckReason), ...rows.filter((row) => !row.stuckReason)];
}

export function AgentJobsScreen() {
  const { t } = useTranslation();
  const searching = useSearchingJobs();
  const active = useAllActiveJobs();
  const rows = usePrioritizedRows(
    useMemo(
      () => [...(searching.data ?? []), ...(active.data ?? [])],
      [searching.data, active.data]
    )
  );
  const pendingQuery = [searching, active].find(({ data }) => data === undefined);

  function loadMore() {
    searching.loadMore();
    active.loadMore();
  }

  return (
    <Screen hasTabBar isScrollable={false} header={<Heading>{t("agent.jobsTitle")}</Heading>}>
      <CardList
        data={rows}
        renderItem={renderRow}
        onEndReached={loadMore}
        ListFooterComponentStyle={{ flexGrow: 1 }}
        ListFooterComponent={
          pendingQuery ? (
            <PendingState error={pendingQuery.error} onRetry={pendingQuery.retry} />
          ) : null
        }
        ListEmptyComponent={
          pendingQuery ? null : (
            <StateMessage
              icon="circle-check"
              tone="success"
              service="cargo"
              title={t("agent.noJobsTitle")}
              body={t("agent.noJobsBody")}
            />
          )
        }
      />
    </Screen>
  );
}
