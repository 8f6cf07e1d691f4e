import { getSignInCodeRef } from "../auth/sign-in-codes.js";
import {
  getPresenceRef,
  getUserRef,
  getVehicleRef,
  runTransaction,
  toRecord
} from "../database.js";
import { createError } from "../errors.js";
import { findUnfinishedJobId } from "../jobs/job-records.js";
import { eraseUserData } from "./erase-user-data.js";

/** Job creation and assignment read the user document too, so neither can overlap with this. */
function markUserDeleted(adapters, userId) {
  return runTransaction(adapters, async ({ firestore, transaction, now }) => {
    const userRef = getUserRef(firestore, userId);
    const user = toRecord(await transaction.get(userRef));
    if (!user || user.deletedAt) return;

    const jobId = await findUnfinishedJobId(adapters, user);
    if (jobId) {
      throw createError("active_job", `user ${userId} has unfinished job ${jobId}`, { jobId });
    }

    transaction.update(userRef, {
      name: null,
      phone: null,
      email: null,
      deletedAt: now,
      isErasurePending: true
    });
    transaction.delete(getPresenceRef(firestore, userId));
    transaction.delete(getVehicleRef(firestore, userId));
    if (user.email) transaction.delete(getSignInCodeRef(adapters, user.email));
  });
}

export async function deleteAccount(adapters, caller) {
  await markUserDeleted(adapters, caller.id);
  await eraseUserData(adapters, caller.id);
}
