import { sendMessage } from "@/api/messages";
import { scheduleRetry } from "@/realtime/retry";
import { markMessageFailed, removeQueuedMessage, useOutboxStore } from "@/state/outbox-store";

/** Sends the user's queued messages one at a time, so that the server stamps them in order. */
export function syncOutbox(user) {
  let isSending = false;
  let isStopped = false;
  let cancelRetry;

  function sendNextMessage() {
    const { messages } = useOutboxStore.getState();
    const message = messages.find(
      ({ status, senderId }) => status === "waiting" && senderId === user.id
    );
    if (message && !isSending) attemptSend(message, 1);
  }

  async function attemptSend(message, attemptCount) {
    isSending = true;
    try {
      const isStored = await sendMessage(message);
      isSending = false;
      // Either change of the store triggers the next send.
      if (isStored) removeQueuedMessage(message.id);
      else markMessageFailed(message.id);
    } catch {
      if (!isStopped)
        cancelRetry = scheduleRetry(attemptCount, () => attemptSend(message, attemptCount + 1));
    }
  }

  const unsubscribe = useOutboxStore.subscribe(sendNextMessage);
  sendNextMessage();
  return () => {
    isStopped = true;
    cancelRetry?.();
    unsubscribe();
  };
}
