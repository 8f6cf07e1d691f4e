import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { createLatestMessagesQuery, fetchMessagesFrom, MESSAGE_PAGE_SIZE } from "@/api/messages";
import { listenToQuery } from "@/realtime/listeners";

/** Keeps the loaded messages that are older than `latestPage`, unless a gap lies between them. */
function mergeLatestPage({ messages = [], hasOlder }, latestPage) {
  if (latestPage.length < MESSAGE_PAGE_SIZE) return { messages: latestPage, hasOlder: false };
  const overlapIndex = messages.findIndex((message) => message.id === latestPage.at(-1).id);
  if (overlapIndex >= 0)
    return { messages: [...latestPage, ...messages.slice(overlapIndex + 1)], hasOlder };
  return { messages: latestPage, hasOlder: true };
}

/** `olderPage` starts at the oldest loaded message. */
function mergeOlderPage(thread, olderPage) {
  const overlapIndex = olderPage.findIndex((message) => message.id === thread.messages.at(-1)?.id);
  if (overlapIndex === -1) return thread;
  return {
    messages: [...thread.messages, ...olderPage.slice(overlapIndex + 1)],
    hasOlder: olderPage.length === MESSAGE_PAGE_SIZE
  };
}

/** Returns the thread's `messages`, newest first: a live first page, and older pages on request. */
export function useThreadMessages(threadId) {
  const [thread, setThread] = useState({});
  const [retryCount, setRetryCount] = useState(0);
  const olderPageRequest = useMutation({
    mutationFn: fetchMessagesFrom,
    onSuccess: (olderPage) => setThread((current) => mergeOlderPage(current, olderPage))
  });

  useEffect(
    () =>
      listenToQuery(
        createLatestMessagesQuery(threadId),
        (latestPage) => setThread((current) => mergeLatestPage(current, latestPage)),
        (error) => setThread((current) => ({ ...current, error }))
      ),
    [threadId, retryCount]
  );

  function loadOlder() {
    if (thread.hasOlder && !olderPageRequest.isPending)
      olderPageRequest.mutate(thread.messages.at(-1));
  }

  return {
    ...thread,
    olderPageError: olderPageRequest.error,
    loadOlder,
    retry: () => setRetryCount(retryCount + 1)
  };
}
