import { isActiveStatus } from "@shayyal/backend/domain/job-status";
import { getSupportThreadId } from "@shayyal/backend/domain/threads";

import { createLatestMessagesQuery } from "@/api/messages";
import { callFunction } from "@/api/requests";
import { listenToQuery } from "@/realtime/listeners";
import { isIncomingMessage, setLatestMessages } from "@/state/chat-store";
import { useJobCache } from "@/state/job-cache";
import { combineCleanups, runForValue } from "@/sync/lifecycle";

/** Keeps the unread count of a thread, and tells the server which messages reached this device. */
export function watchThread(threadId, userId) {
  let acknowledgedMessageId;

  function handleMessages(messages) {
    setLatestMessages(threadId, messages, userId);
    const undelivered = messages.find(
      (message) => !message.deliveredAt && isIncomingMessage(message, userId)
    );
    if (!undelivered || undelivered.id === acknowledgedMessageId) return;

    acknowledgedMessageId = undelivered.id;
    callFunction("markMessagesDelivered", { threadId }).catch(() => {
      // The next snapshot, which a reconnect also causes, tries again.
      acknowledgedMessageId = undefined;
    });
  }

  return listenToQuery(createLatestMessagesQuery(threadId), handleMessages);
}

export function syncInbox(user) {
  const selectActiveJobIds = ({ unfinishedJobs }) =>
    unfinishedJobs
      .filter((job) => isActiveStatus(job.status))
      .map((job) => job.id)
      .join(",");
  const watchJobThreads = (jobIds) =>
    combineCleanups(...jobIds.split(",").map((jobId) => watchThread(jobId, user.id)));

  return combineCleanups(
    watchThread(getSupportThreadId(user.id), user.id),
    runForValue(useJobCache, selectActiveJobIds, watchJobThreads)
  );
}
