import { isFinishedStatus } from "@shayyal/backend/domain/job-status";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { CardList } from "@/components/card-list";
import { PendingState } from "@/components/pending-state";
import { Section } from "@/components/section";
import { JobCard } from "@/screens/job/job-card";
import { useJobHistory } from "@/screens/job/use-job-history";
import { useJobCache } from "@/state/job-cache";

function getSectionName(job) {
  if (isFinishedStatus(job.status)) return "past";
  return job.status === "scheduled" ? "scheduled" : "active";
}

function openJob(job) {
  router.navigate(isFinishedStatus(job.status) ? `/jobs/${job.id}` : `/tracking/${job.id}`);
}

/** Lists `unfinishedJobs`, active before scheduled, and then the user's history by page. */
export function JobList({ unfinishedJobs = [], emptyState }) {
  const { t } = useTranslation();
  const history = useJobHistory();
  const lastFinishedJob = useJobCache((state) => state.lastFinishedJob);
  const pastJobs = history.data ?? (lastFinishedJob ? [lastFinishedJob] : []);
  const jobs = [
    ...unfinishedJobs.filter((job) => getSectionName(job) === "active"),
    ...unfinishedJobs.filter((job) => getSectionName(job) === "scheduled"),
    ...pastJobs
  ];
  const isComplete = history.data !== undefined && !history.hasNextPage && !history.isError;

  function renderJob({ item: job, index }) {
    const card = <JobCard job={job} onPress={() => openJob(job)} />;
    const sectionName = getSectionName(job);
    const startsSection = index === 0 || getSectionName(jobs[index - 1]) !== sectionName;
    return startsSection ? (
      <Section title={t(`jobs.section.${sectionName}`)}>{card}</Section>
    ) : (
      card
    );
  }

  function loadNextPage() {
    if (history.hasNextPage && !history.isFetching) history.fetchNextPage();
  }

  return (
    <CardList
      data={jobs}
      renderItem={renderJob}
      onEndReached={history.isError ? undefined : loadNextPage}
      ListEmptyComponent={isComplete ? emptyState : null}
      ListFooterComponentStyle={{ flexGrow: 1 }}
      ListFooterComponent={
        isComplete ? null : (
          <PendingState
            error={history.error}
            onRetry={history.isFetchNextPageError ? loadNextPage : history.refetch}
          />
        )
      }
    />
  );
}
