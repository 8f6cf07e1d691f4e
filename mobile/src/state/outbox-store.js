import { randomUUID } from "expo-crypto";

import { createPersistedStore } from "@/state/persisted-store";

/** Messages that the server has not acknowledged, oldest first. `status` is "waiting" or "failed". */
export const useOutboxStore = createPersistedStore("outbox", { messages: [] });

function updateMessages(transform) {
  useOutboxStore.setState((state) => ({ messages: transform(state.messages) }));
}

/** The id is fixed here, so that a resend cannot create a second message. */
export function enqueueMessage({ threadId, senderId, body, quickReplyKey = null }) {
  const message = { id: randomUUID(), threadId, senderId, body, quickReplyKey, status: "waiting" };
  updateMessages((messages) => [...messages, message]);
}

export function removeQueuedMessage(messageId) {
  updateMessages((messages) => messages.filter((message) => message.id !== messageId));
}

export function markMessageFailed(messageId) {
  updateMessages((messages) =>
    messages.map((message) =>
      message.id === messageId ? { ...message, status: "failed" } : message
    )
  );
}
