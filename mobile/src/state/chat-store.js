import { getSupportThreadId, isSupportThreadId } from "@shayyal/backend/domain/threads";
import { create } from "zustand";

import { createPersistedStore } from "@/state/persisted-store";

/** `incomingTimes` and `drafts` are keyed by thread id. */
export const useChatStore = create(() => ({ openThreadId: null, incomingTimes: {}, drafts: {} }));

/** The `sentAt` of the newest message that the user has seen, by thread id. */
export const useReadMarkerStore = createPersistedStore("readMarkers", {});

/** In a support thread all agents are on one side. */
export function isIncomingMessage({ threadId, senderId }, userId) {
  const isAgentView = isSupportThreadId(threadId) && threadId !== getSupportThreadId(userId);
  return isAgentView ? threadId === getSupportThreadId(senderId) : senderId !== userId;
}

/** Records the times of the incoming `messages`, which are newest first. */
export function setLatestMessages(threadId, messages, userId) {
  // On a device that has never opened the thread, all up to the user's last message was read.
  const lastOwnMessage = messages.find((message) => !isIncomingMessage(message, userId));
  if (lastOwnMessage && !(threadId in useReadMarkerStore.getState())) {
    markThreadRead(threadId, lastOwnMessage.sentAt);
  }
  const times = messages
    .filter((message) => isIncomingMessage(message, userId))
    .map((message) => message.sentAt);
  useChatStore.setState((state) => ({
    incomingTimes: { ...state.incomingTimes, [threadId]: times }
  }));
}

export function markThreadRead(threadId, sentAt) {
  useReadMarkerStore.setState((markers) => ({
    [threadId]: Math.max(markers[threadId] ?? 0, sentAt)
  }));
}

export function setMessageDraft(threadId, text) {
  useChatStore.setState((state) => ({ drafts: { ...state.drafts, [threadId]: text } }));
}

export function useUnreadCount(threadId) {
  // An open thread counts as read, so that its messages do not re-render the screens under it.
  const isOpen = useChatStore((state) => state.openThreadId === threadId);
  const readAt = useReadMarkerStore((markers) => (isOpen ? Infinity : (markers[threadId] ?? 0)));
  return useChatStore(
    (state) => state.incomingTimes[threadId]?.filter((sentAt) => sentAt > readAt).length ?? 0
  );
}
