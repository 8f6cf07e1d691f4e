import { useLocalSearchParams } from "expo-router";

import { PendingScreen } from "@/components/pending-screen";
import { useJob } from "@/realtime/use-job";
import { NotFoundScreen } from "@/screens/root/not-found-screen";

/** Renders `component` with the live job of the route's `jobId`, once there is one to show. */
export function JobRoute({ component: Component }) {
  const { job, isUnavailable, error, retry } = useJob(useLocalSearchParams().jobId);
  if (job) return <Component key={job.id} job={job} />;
  if (isUnavailable) return <NotFoundScreen />;
  return <PendingScreen error={error} onRetry={retry} />;
}
