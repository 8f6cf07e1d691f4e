import { Card } from "@/components/card";
import { Divider } from "@/components/divider";
import { RouteStops } from "@/components/route-stops";
import { Text } from "@/components/text";
import { formatDateTime } from "@/i18n/format-time";
import { useLanguage } from "@/i18n/use-language";
import { formatJobPrice, getJobStops } from "@/screens/job/job-display";
import { ServiceSummary } from "@/screens/job/service-summary";
import { StatusTag } from "@/screens/job/status-tag";

export function JobCard({ job, onPress, children }) {
  // Re-renders the formatted values when the language changes.
  useLanguage();
  const { pickup, drop } = getJobStops(job);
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
      <RouteStops pickup={{ title: pickup.address }} drop={{ title: drop.address }} />
      {children}
    </Card>
  );
}
