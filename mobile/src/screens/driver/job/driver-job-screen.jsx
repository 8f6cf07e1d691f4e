import { isActiveStatus } from "@shayyal/backend/domain/job-status";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/button";
import { PendingState } from "@/components/pending-state";
import { Screen } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { StateMessage } from "@/components/state-message";
import { useJob } from "@/realtime/use-job";
import { SupportButton } from "@/screens/chat/support-button";
import { ActiveDriverJob } from "@/screens/driver/job/active-driver-job";
import { AssignmentNotice, LostJobNotice } from "@/screens/driver/job/job-notices";
import { formatCancelNote } from "@/screens/job/cancel-reasons";
import { CompletedJob } from "@/screens/job/completed-job";
import { setCurrentJobId, useDriverStore } from "@/state/driver-store";
import { useActiveJob } from "@/state/job-cache";

function returnToRequests() {
  setCurrentJobId(null);
  router.navigate("/driver");
}

function FinishedJob({ jobId, header }) {
  const { job, isUnavailable, error, retry } = useJob(jobId);
  const pageProps = { header, onDone: returnToRequests };

  if (isUnavailable) return <LostJobNotice cause="reassigned" {...pageProps} />;
  if (job?.status === "completed") return <CompletedJob job={job} hasTabBar {...pageProps} />;
  if (job && !isActiveStatus(job.status))
    return <LostJobNotice cause={job.cancelReason} note={formatCancelNote(job)} {...pageProps} />;
  return (
    <Screen hasTabBar header={header}>
      <PendingState error={error} onRetry={retry} />
    </Screen>
  );
}

export function DriverJobScreen() {
  const { t } = useTranslation();
  const activeJob = useActiveJob();
  const { currentJobId, isAssignmentSeen } = useDriverStore();
  const header = (
    <ScreenHeader leading={null} title={t("tabs.job")}>
      <SupportButton jobId={currentJobId} />
    </ScreenHeader>
  );

  if (activeJob && !isAssignmentSeen && activeJob.status === "assigned")
    return <AssignmentNotice job={activeJob} header={header} />;
  if (activeJob) return <ActiveDriverJob key={activeJob.id} job={activeJob} />;
  if (currentJobId) return <FinishedJob jobId={currentJobId} header={header} />;
  return (
    <Screen hasTabBar header={header}>
      <StateMessage icon="navigation" title={t("driver.noJobTitle")} body={t("driver.noJobBody")}>
        <Button variant="secondary" label={t("driver.seeRequests")} onPress={returnToRequests} />
      </StateMessage>
    </Screen>
  );
}
