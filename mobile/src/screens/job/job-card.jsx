import { Card } from "@/components/card";
import { Divider } from "@/components/divider";
import { Text } from "@/components/text";
import { formatPrice, formatPriceRange } from "@/i18n/format";
import { formatDateTime } from "@/i18n/format-time";
import { useLanguage } from "@/i18n/use-language";
import { JobRouteStops } from "@/screens/job/job-route-stops";
import { ServiceSummary } from "@/screens/job/service-summary";
import { StatusTag } from "@/screens/job/status-tag";

function formatJobPrice({ agreedPrice, estMin, estMax }) {
  return agreedPrice === null ? formatPriceRange(estMin, estMax) : formatPrice(agreedPrice);
}

export function JobCard({ job, onPress, children }) {
  // Re-renders the formatted values when the language changes.
  useLanguage();
  return (
    <Card testID={`job-${job.id}`} onPress={onPress} className="gap-3">
      <ServiceSummary
        service={job.service}
        caption={formatDateTime(job.scheduledAt ?? job.createdAt)}
      >
        <Text variant="subheading">{formatJobPrice(job)}</Text>
        <StatusTag status={job.status} />
      </ServiceSummary>
      <Divider />
      <JobRouteStops job={job} />
      {children}
    </Card>
  );
}
