import { getMessagesRef } from "../database.js";

/** Deletes a thread of any length. */
export function deleteMessages(firestore, threadId) {
  return firestore.recursiveDelete(getMessagesRef(firestore, threadId));
}
