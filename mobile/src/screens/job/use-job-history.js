import { MINUTE_MS } from "@shayyal/backend/domain/limits";
import { useInfiniteQuery } from "@tanstack/react-query";

import { fetchHistoryPage, HISTORY_QUERY_KEY } from "@/api/jobs";
import { useProfile } from "@/state/session-store";

const selectJobs = (data) => data.pages.flatMap((page) => page.jobs);

/** Returns the query for the user's finished jobs, newest first. */
export function useJobHistory() {
  const profile = useProfile();
  return useInfiniteQuery({
    queryKey: [HISTORY_QUERY_KEY, "pages"],
    queryFn: ({ pageParam }) => fetchHistoryPage(profile, pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: selectJobs,
    // The end of a job invalidates the query, so it rarely needs another refresh.
    staleTime: 30 * MINUTE_MS
  });
}
