import { CHAT_RETENTION_MS, DAY_MS, SECOND_MS } from "../domain/limits.js";
import { LANGUAGES } from "../domain/service-area.js";
import { getMessageText, getSupportThreadId, isSupportThreadId } from "../domain/threads.js";

/** In code points. Keeps any message within the 4 KB payload limit of FCM and APNs. */
const MAX_PREVIEW_LENGTH = 200;

function truncatePreview(text) {
  const codePoints = [...text];
  if (codePoints.length <= MAX_PREVIEW_LENGTH) return text;
  return `${codePoints.slice(0, MAX_PREVIEW_LENGTH).join("")}…`;
}

function createNotification(message, { userId, textKey, senderName }) {
  const { threadId } = message;
  const isSupport = isSupportThreadId(threadId);
  const previews = Object.fromEntries(
    LANGUAGES.map((language) => [language, truncatePreview(getMessageText(message, language))])
  );
  return {
    userId,
    textKey,
    values: { senderName, previews },
    data: { type: "message", threadId, ...(!isSupport && { jobId: threadId }) },
    collapseId: `chat_${threadId}`,
    ttlSeconds: (isSupport ? DAY_MS : CHAT_RETENTION_MS) / SECOND_MS
  };
}

async function getJobChatRecipients(firestore, { threadId, senderId }) {
  const job = (await firestore.doc(`jobs/${threadId}`).get()).data();
  if (senderId === job.customerId) {
    return [{ userId: job.driverId, textKey: "userMessage", senderName: job.customer.name }];
  }
  if (senderId === job.driverId) {
    return [{ userId: job.customerId, textKey: "userMessage", senderName: job.driver.name }];
  }
  // The sender was replaced by a reassignment, which deleted the message.
  return [];
}

async function getSupportChatRecipients(firestore, { threadId, senderId }) {
  if (threadId !== getSupportThreadId(senderId)) {
    const thread = await firestore.doc(`supportThreads/${threadId}`).get();
    return thread.exists ? [{ userId: thread.get("userId"), textKey: "supportReply" }] : [];
  }
  const [sender, agents] = await Promise.all([
    firestore.doc(`users/${senderId}`).get(),
    firestore.collection("users").where("role", "==", "agent").get()
  ]);
  return agents.docs
    .filter(({ id }) => id !== senderId)
    .map(({ id }) => ({ userId: id, textKey: "supportRequest", senderName: sender.get("name") }));
}

export async function getMessageNotifications({ firestore }, message) {
  const recipients = isSupportThreadId(message.threadId)
    ? await getSupportChatRecipients(firestore, message)
    : await getJobChatRecipients(firestore, message);
  // A null name means that the sender's account, and with it the message, has been deleted.
  return recipients
    .filter(({ senderName }) => senderName !== null)
    .map((recipient) => createNotification(message, recipient));
}
