import { getSupportThreadId, isSupportThreadId } from "@shayyal/backend/domain/threads";
import { create } from "zustand";

import { createPersistedStore } from "@/state/persisted-store";

/** `unansweredTimes` and `drafts` are keyed by thread id. */
export const useChatStore = create(() => ({ openThreadId: null, unansweredTimes: {}, drafts: {} }));

/** The `sentAt` of the newest message that the user has seen, by thread id. */
export const useReadMarkerStore = createPersistedStore("readMarkers", {});

/** In a support thread all agents are on one side. */
export function isIncomingMessage({ threadId, senderId }, userId) {
  const isAgentView = isSupportThreadId(threadId) && threadId !== getSupportThreadId(userId);
  return isAgentView ? threadId === getSupportThreadId(senderId) : senderId !== userId;
}

/** Records the incoming messages since the user last wrote. `messages` is newest first. */
export function setLatestMessages(threadId, messages, userId) {
  const ownIndex = messages.findIndex((message) => !isIncomingMessage(message, userId));
  const unansweredMessages = ownIndex === -1 ? messages : messages.slice(0, ownIndex);
  const times = unansweredMessages.map((message) => message.sentAt);
  useChatStore.setState((state) => ({
    unansweredTimes: { ...state.unansweredTimes, [threadId]: times }
  }));
}

export function markThreadRead(threadId, sentAt) {
  useReadMarkerStore.setState({ [threadId]: sentAt });
}

export function setMessageDraft(threadId, text) {
  useChatStore.setState((state) => ({ drafts: { ...state.drafts, [threadId]: text } }));
}

export function useUnreadCount(threadId) {
  const readAt = useReadMarkerStore((markers) => markers[threadId] ?? 0);
  return useChatStore(
    (state) => state.unansweredTimes[threadId]?.filter((sentAt) => sentAt > readAt).length ?? 0
  );
}
