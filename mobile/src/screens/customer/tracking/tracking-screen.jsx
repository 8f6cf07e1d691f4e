import { isActiveStatus } from "@shayyal/backend/domain/job-status";

import { navigateBack } from "@/components/navigation";
import { ActiveJob } from "@/screens/customer/tracking/active-job";
import { EndedJob } from "@/screens/customer/tracking/ended-job";
import { FindingDriver } from "@/screens/customer/tracking/finding-driver";
import { ScheduledJob } from "@/screens/customer/tracking/scheduled-job";
import { TrackingHeader } from "@/screens/customer/tracking/tracking-header";
import { CompletedJob } from "@/screens/job/completed-job";
import { JobRoute } from "@/screens/job/job-route";

function TrackedJob({ job }) {
  const header = <TrackingHeader jobId={job.id} />;

  if (job.status === "scheduled") return <ScheduledJob job={job} header={header} />;
  if (job.status === "searching") return <FindingDriver job={job} header={header} />;
  if (isActiveStatus(job.status)) return <ActiveJob job={job} />;
  if (job.status === "completed")
    return <CompletedJob job={job} header={header} onDone={navigateBack} />;
  return <EndedJob job={job} header={header} />;
}

/** Follows one job of the customer through all its statuses. */
export function TrackingScreen() {
  return <JobRoute component={TrackedJob} />;
}
