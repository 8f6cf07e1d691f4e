import { FieldValue, GrpcStatus } from "firebase-admin/firestore";
import * as logger from "firebase-functions/logger";

import { deleteMessages } from "../chat/delete-messages.js";
import { forEachDocument, getSupportThreadRef, getUserRef } from "../database.js";
import { getSupportThreadId } from "../domain/threads.js";
import { ignoreErrorCode } from "../errors.js";
import { roundCoordinates } from "../jobs/job-records.js";

const PAGE_SIZE = 100;
/** About 1 km. */
const ANONYMIZED_COORDINATE_DECIMALS = 2;

const deleteDocument = (snapshot) => snapshot.ref.delete();
const clearComment = (ratingSnapshot) => ratingSnapshot.ref.update({ comment: "" });

/** The chat and the cancel note can name either party, whoever wrote them. */
async function anonymizeJob(jobSnapshot, fields) {
  const isChatRetained = Boolean(jobSnapshot.get("nextDeadlineAt"));
  if (isChatRetained) await deleteMessages(jobSnapshot.ref.firestore, jobSnapshot.id);
  await jobSnapshot.ref.update({ ...fields, cancelNote: null });
}

const anonymizeDriver = (jobSnapshot) =>
  anonymizeJob(jobSnapshot, { "driver.name": null, "driver.plate": null });

const anonymizeCustomer = (jobSnapshot) =>
  anonymizeJob(jobSnapshot, {
    ...roundCoordinates(jobSnapshot.data(), ANONYMIZED_COORDINATE_DECIMALS),
    "customer.name": null,
    pickupAddress: null,
    dropAddress: null,
    polyline: null,
    note: ""
  });

/** Removes what remains of a user who is marked deleted. Every step is safe to repeat. */
export async function eraseUserData({ firestore, auth }, userId) {
  const userRef = getUserRef(firestore, userId);
  const supportThreadId = getSupportThreadId(userId);
  const operationsByQuery = [
    [firestore.collection("pushTokens").where("userId", "==", userId), deleteDocument],
    [userRef.collection("savedAddresses"), deleteDocument],
    [firestore.collection("jobs").where("customerId", "==", userId), anonymizeCustomer],
    [firestore.collection("jobs").where("driverId", "==", userId), anonymizeDriver],
    [firestore.collectionGroup("offers").where("driverId", "==", userId), deleteDocument],
    [firestore.collectionGroup("messages").where("senderId", "==", userId), deleteDocument],
    [firestore.collection("ratings").where("fromId", "==", userId), clearComment],
    [firestore.collection("ratings").where("toId", "==", userId), clearComment]
  ];
  for (const [query, operation] of operationsByQuery) {
    await forEachDocument(query, PAGE_SIZE, operation);
  }
  await deleteMessages(firestore, supportThreadId);
  await getSupportThreadRef(firestore, supportThreadId).delete();

  // The Auth user is deleted last, so that `verifyCode` can find and finish a failed erasure.
  await auth.deleteUser(userId).catch(ignoreErrorCode("auth/user-not-found"));
  await userRef
    .update({ isErasurePending: FieldValue.delete() })
    .catch(ignoreErrorCode(GrpcStatus.NOT_FOUND));
}

/** Completes the deletions that failed half way and that their users did not retry. */
export function resumePendingErasures(adapters) {
  const query = adapters.firestore.collection("users").where("isErasurePending", "==", true);
  return forEachDocument(query, PAGE_SIZE, ({ id: userId }) =>
    eraseUserData(adapters, userId).catch((error) =>
      logger.error(`eraseUserData failed for user ${userId}`, error)
    )
  );
}
