import { GrpcStatus, Timestamp } from "firebase-admin/firestore";

import { forEachDocument, getJobRef, getMessagesRef, toRecord } from "../database.js";
import { isSupportThreadId } from "../domain/threads.js";
import { createError, ignoreErrorCode } from "../errors.js";
import { requirePartyRole } from "../jobs/job-records.js";
import { getSupportThreadOwnerId } from "../support/support-threads.js";

const PAGE_SIZE = 100;

/** Returns a predicate for the senders who write to `caller`. Throws for a non-participant. */
async function getSenderFilter(firestore, caller, threadId) {
  const isOtherUser = (senderId) => senderId !== caller.id;
  if (isSupportThreadId(threadId)) {
    const ownerId = getSupportThreadOwnerId(threadId);
    if (caller.id === ownerId) return isOtherUser;
    if (caller.role === "agent") return (senderId) => senderId === ownerId;
    throw createError("forbidden", `user ${caller.id} does not own thread ${threadId}`);
  }
  const job = toRecord(await getJobRef(firestore, threadId).get());
  if (!job) throw createError("thread_not_found", `no thread has id ${threadId}`);
  requirePartyRole(job, caller.id);
  return isOtherUser;
}

export async function markMessagesDelivered({ firestore, clock }, caller, { threadId }) {
  const isCounterpart = await getSenderFilter(firestore, caller, threadId);
  const deliveredAt = Timestamp.fromMillis(clock.getTimeMs());
  const query = getMessagesRef(firestore, threadId).where("deliveredAt", "==", null);
  await forEachDocument(query, PAGE_SIZE, async (message) => {
    if (!isCounterpart(message.get("senderId"))) return;
    // A purge can delete the message after the query.
    await message.ref.update({ deliveredAt }).catch(ignoreErrorCode(GrpcStatus.NOT_FOUND));
  });
}
