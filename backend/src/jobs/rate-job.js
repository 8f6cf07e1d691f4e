import { readProfile } from "../accounts/profile.js";
import { getJobRef, getUserRef, runTransaction } from "../database.js";
import { createStatusError, readJob, requirePartyRole } from "./job-records.js";

function addRating({ ratingAvg, ratingCount }, stars) {
  // The sum of stars is an integer, so rounding it keeps floating-point error from accumulating.
  const starSum = Math.round(ratingAvg * ratingCount) + stars;
  return { ratingAvg: starSum / (ratingCount + 1), ratingCount: ratingCount + 1 };
}

export function rateJob(adapters, caller, { jobId, stars, comment }) {
  return runTransaction(adapters, async (context) => {
    const { firestore, transaction, now } = context;
    const job = await readJob(context, jobId);
    const { id: fromId } = await readProfile(context, caller.id);
    const toId = requirePartyRole(job, fromId) === "customer" ? job.driverId : job.customerId;
    if (job.status !== "completed") throw createStatusError("job_not_completed", job, "a rating");
    if (job.ratedBy.includes(fromId)) return;

    const ratedUserRef = getUserRef(firestore, toId);
    const ratedUser = (await transaction.get(ratedUserRef)).data();
    transaction.update(ratedUserRef, addRating(ratedUser, stars));
    transaction.update(getJobRef(firestore, jobId), { ratedBy: [...job.ratedBy, fromId] });
    transaction.create(firestore.doc(`ratings/${jobId}_${fromId}`), {
      jobId,
      fromId,
      toId,
      stars,
      // A comment can name its subject, and a deleted user's data is not erased a second time.
      comment: ratedUser.deletedAt ? "" : comment,
      createdAt: now
    });
  });
}
