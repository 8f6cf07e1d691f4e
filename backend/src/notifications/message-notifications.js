import { getJobRef, getUserRef } from "../database.js";
import { CHAT_RETENTION_MS, DAY_MS, SECOND_MS } from "../domain/limits.js";
import { LANGUAGES } from "../domain/service-area.js";
import { getMessageText, isSupportThreadId } from "../domain/threads.js";
import { getSupportThreadOwnerId } from "../support/support-threads.js";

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
  const job = (await getJobRef(firestore, threadId).get()).data();
  if (!job) return [];
  return senderId === job.customerId
    ? [{ userId: job.driverId, textKey: "userMessage", senderName: job.customer.name }]
    : [{ userId: job.customerId, textKey: "userMessage", senderName: job.driver.name }];
}

async function getSupportChatRecipients(firestore, { threadId, senderId }) {
  const ownerId = getSupportThreadOwnerId(threadId);
  if (senderId !== ownerId) return [{ userId: ownerId, textKey: "supportReply" }];

  const [sender, agents] = await Promise.all([
    getUserRef(firestore, senderId).get(),
    firestore.collection("users").where("role", "==", "agent").get()
  ]);
  return agents.docs
    .filter(({ id }) => id !== senderId)
    .map(({ id }) => ({ userId: id, textKey: "supportRequest", senderName: sender.get("name") }));
}

export async function getMessageNotifications({ firestore }, messageSnapshot) {
  const message = messageSnapshot.data();
  const recipients = isSupportThreadId(message.threadId)
    ? await getSupportChatRecipients(firestore, message)
    : await getJobChatRecipients(firestore, message);
  // Read after the job: a reassignment deletes the messages that the new driver must not see.
  if (!(await messageSnapshot.ref.get()).exists) return [];

  return recipients.map((recipient) => createNotification(message, recipient));
}
