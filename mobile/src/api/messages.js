import { doc, limit, orderBy, query, serverTimestamp, setDoc, startAt } from "firebase/firestore";

import { getCollectionRef, readDocument, readSnapshots, toRecord } from "@/api/documents";
import { isRefusedByRules } from "@/api/requests";

export const MESSAGE_PAGE_SIZE = 30;

const getMessagesRef = (threadId) => getCollectionRef("threads", threadId, "messages");

export function createLatestMessagesQuery(threadId) {
  return query(getMessagesRef(threadId), orderBy("sentAt", "desc"), limit(MESSAGE_PAGE_SIZE));
}

/** Returns the page that starts at `message`, newest first. */
export async function fetchMessagesFrom(message) {
  // Rounded up, because the stored time has microseconds.
  const cursor = startAt(new Date(Math.ceil(message.sentAt)));
  return (await readSnapshots(query(createLatestMessagesQuery(message.threadId), cursor))).map(
    toRecord
  );
}

async function isMessageStored(messageRef) {
  try {
    return (await readDocument(messageRef)) !== null;
  } catch (error) {
    if (isRefusedByRules(error)) return false;
    throw error;
  }
}

/**
 * Returns true once the server has the message, or false if the rules refuse it.
 * Stays pending while the device is offline.
 */
export async function sendMessage({ id, threadId, senderId, body, quickReplyKey }) {
  const messageRef = doc(getMessagesRef(threadId), id);
  try {
    await setDoc(messageRef, {
      threadId,
      senderId,
      body,
      quickReplyKey,
      sentAt: serverTimestamp(),
      deliveredAt: null
    });
    return true;
  } catch (error) {
    if (!isRefusedByRules(error)) throw error;
    // Messages are create-only, so a resend after a lost acknowledgement is refused too.
    return isMessageStored(messageRef);
  }
}
