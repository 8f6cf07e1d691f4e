import { ACTIVE_STATUSES } from "@shayyal/backend/domain/job-status";
import { orderBy, query, where } from "firebase/firestore";

import { getCollectionRef } from "@/api/documents";
import { usePagedLiveQuery } from "@/realtime/use-paged-live-query";

// `openedAt` is null until the user writes, and a range filter leaves such threads out.
const createOpenThreadsQuery = () =>
  query(
    getCollectionRef("supportThreads"),
    where("status", "==", "open"),
    where("openedAt", ">", new Date(0)),
    orderBy("openedAt")
  );

const createJobsQuery = (statuses) =>
  query(getCollectionRef("jobs"), where("status", "in", statuses), orderBy("searchStartedAt"));
const createSearchingJobsQuery = () => createJobsQuery(["searching"]);
const createActiveJobsQuery = () => createJobsQuery(ACTIVE_STATUSES);

export const useOpenThreads = () => usePagedLiveQuery(createOpenThreadsQuery);
// Separate queries: searches are the newest jobs, and would fall off a shared first page.
export const useSearchingJobs = () => usePagedLiveQuery(createSearchingJobsQuery);
export const useAllActiveJobs = () => usePagedLiveQuery(createActiveJobsQuery);
