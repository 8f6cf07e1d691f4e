import { useEffect, useMemo, useState } from "react";

import { getDocumentRef } from "@/api/documents";
import { listenToDocument, listenToQuery } from "@/realtime/listeners";

function useListener(listen, reference) {
  const [result, setResult] = useState({});
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!reference) return undefined;
    return listen(
      reference,
      (data) => setResult({ reference, data }),
      (error) =>
        setResult((previous) => ({
          ...(previous.reference === reference && previous),
          reference,
          error
        }))
    );
  }, [listen, reference, retryCount]);

  function retry() {
    setResult({});
    setRetryCount(retryCount + 1);
  }

  return { ...result, retry };
}

/** Returns `{data, error, retry}`. `data` is undefined while loading and null if missing. */
export function useLiveDocument(collectionId, documentId) {
  const documentRef = useMemo(
    () => (documentId ? getDocumentRef(collectionId, documentId) : null),
    [collectionId, documentId]
  );
  const result = useListener(listenToDocument, documentRef);
  return result.reference === documentRef ? result : { retry: result.retry };
}

/** Returns `{data, error, retry}` for a memoised `query`. `data` stays while a new query loads. */
export function useLiveQuery(query) {
  return useListener(listenToQuery, query);
}
