import { readProfile } from "../accounts/profile.js";
import { getSupportThreadRef, runTransaction } from "../database.js";
import { getSupportThreadId } from "../domain/threads.js";
import { createError } from "../errors.js";
import { readJob, requirePartyRole } from "../jobs/job-records.js";

/** The inverse of `getSupportThreadId`. */
export const getSupportThreadOwnerId = (threadId) => threadId.slice(getSupportThreadId("").length);

/** Returns a thread with no messages. Agents see it once `openedAt` is set. */
export function createEmptyThread(user, now) {
  return {
    userId: user.id,
    userName: user.name,
    userRole: user.role,
    jobId: null,
    status: "open",
    lastMessageBody: null,
    openedAt: null,
    waitingSince: null,
    answeredAt: null,
    closedAt: null,
    updatedAt: now
  };
}

/** Links the caller's thread to `jobId`. Null keeps the link while the thread is open. */
export async function openSupportThread(adapters, caller, { jobId }) {
  const threadId = getSupportThreadId(caller.id);
  await runTransaction(adapters, async (context) => {
    const { firestore, transaction, now } = context;
    const user = await readProfile(context, caller.id);
    if (jobId) requirePartyRole(await readJob(context, jobId), user.id);

    const threadRef = getSupportThreadRef(firestore, threadId);
    const thread = (await transaction.get(threadRef)).data();
    if (!thread) {
      transaction.create(threadRef, { ...createEmptyThread(user, now), jobId });
      return;
    }
    // Only a conversation in progress keeps its job. `openedAt` is null until the user writes.
    const isLinkKept = thread.jobId === jobId || (jobId === null && thread.openedAt !== null);
    if (!isLinkKept) transaction.update(threadRef, { jobId, updatedAt: now });
  });
  return { threadId };
}

export function closeSupportThread(adapters, _caller, { threadId }) {
  return runTransaction(adapters, async ({ firestore, transaction, now }) => {
    const threadRef = getSupportThreadRef(firestore, threadId);
    const thread = (await transaction.get(threadRef)).data();
    if (!thread) throw createError("thread_not_found", `no support thread has id ${threadId}`);
    if (thread.status === "closed") return;
    transaction.update(threadRef, {
      status: "closed",
      openedAt: null,
      waitingSince: null,
      answeredAt: now,
      closedAt: now,
      updatedAt: now
    });
  });
}
