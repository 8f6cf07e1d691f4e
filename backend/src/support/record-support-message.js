import {
  getMessagesRef,
  getSupportThreadRef,
  getUserRef,
  runTransaction,
  toRecord
} from "../database.js";
import { isSupportThreadId } from "../domain/threads.js";
import { createEmptyThread, getSupportThreadOwnerId } from "./support-threads.js";

// Triggers arrive in any order and more than once, so each field follows from `sentAt` values and
// never from the order of arrival. `answeredAt` is the last time that an agent replied or closed.

const isAfter = (time, otherTime) => !otherTime || time > otherTime;

function applyUserMessage(thread, { sentAt }) {
  if (!isAfter(sentAt, thread.closedAt)) return thread;
  const isFirstMessage = !thread.openedAt || sentAt < thread.openedAt;
  return { ...thread, status: "open", openedAt: isFirstMessage ? sentAt : thread.openedAt };
}

function applyAgentMessage(thread, { sentAt }) {
  return isAfter(sentAt, thread.answeredAt) ? { ...thread, answeredAt: sentAt } : thread;
}

/** Takes no locks: a message that these queries miss has a trigger of its own still to come. */
async function summarizeMessages(firestore, threadId, answeredAt) {
  const messages = getMessagesRef(firestore, threadId).orderBy("sentAt");
  const unansweredMessages = answeredAt ? messages.startAfter(answeredAt) : messages;
  const [lastMessage, firstUnansweredMessage] = await Promise.all([
    messages.limitToLast(1).get(),
    unansweredMessages.limit(1).get()
  ]);
  return {
    lastMessageBody: lastMessage.docs[0]?.get("body") ?? null,
    waitingSince: firstUnansweredMessage.docs[0]?.get("sentAt") ?? null
  };
}

/** Creates, reopens or updates the support thread of a new `message`. Ignores job chats. */
export async function recordSupportMessage(adapters, threadId, message) {
  if (!isSupportThreadId(threadId)) return;
  await runTransaction(adapters, async ({ firestore, transaction, now }) => {
    const [userSnapshot, threadSnapshot] = await transaction.getAll(
      getUserRef(firestore, getSupportThreadOwnerId(threadId)),
      getSupportThreadRef(firestore, threadId)
    );
    const user = toRecord(userSnapshot);
    if (!user || user.deletedAt) return;

    const applyMessage = message.senderId === user.id ? applyUserMessage : applyAgentMessage;
    const thread = applyMessage(threadSnapshot.data() ?? createEmptyThread(user, now), message);
    transaction.set(threadSnapshot.ref, {
      ...thread,
      ...(await summarizeMessages(firestore, threadId, thread.answeredAt)),
      userName: user.name,
      updatedAt: now
    });
  });
}
