import { RouteStops } from "@/components/route-stops";
import { getJobStops } from "@/screens/job/job-stops";

export function JobRouteStops({ job }) {
  const { pickup, drop } = getJobStops(job);
  return <RouteStops pickup={{ title: pickup.address }} drop={{ title: drop.address }} />;
}
