import { limit, query } from "firebase/firestore";
import { useMemo, useState } from "react";

import { useLiveQuery } from "@/realtime/use-listener";

const PAGE_SIZE = 25;

/** Listens to the first page of `createQuery()`. `loadMore` extends it by one page. */
export function usePagedLiveQuery(createQuery) {
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  const result = useLiveQuery(
    useMemo(() => query(createQuery(), limit(rowLimit)), [createQuery, rowLimit])
  );

  function loadMore() {
    if (result.data?.length === rowLimit) setRowLimit(rowLimit + PAGE_SIZE);
  }

  return { ...result, loadMore };
}
