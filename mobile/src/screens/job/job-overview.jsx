import { IconText } from "@/components/icon-text";
import { formatDetails, formatDistance, joinParts } from "@/i18n/format";
import { JobCard } from "@/screens/job/job-card";
import { RequestNotes } from "@/screens/job/request-notes";

/** A job card with everything that the customer entered. */
export function JobOverview({ job }) {
  return (
    <JobCard job={job}>
      <IconText
        icon="route"
        text={joinParts([formatDistance(job.distanceKm), formatDetails(job)])}
      />
      <RequestNotes request={{ note: job.note }} />
    </JobCard>
  );
}
