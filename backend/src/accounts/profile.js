import { getUserRef, runTransaction, toRecord } from "../database.js";
import { createError, ignoreErrorCode } from "../errors.js";

/** Returns the user in `userSnapshot`, or throws if the profile is missing or deleted. */
export function requireProfile(userSnapshot) {
  const user = toRecord(userSnapshot);
  if (!user || user.deletedAt) {
    throw createError("profile_required", `user ${userSnapshot.id} has no profile`);
  }
  return user;
}

/** Reads a profile in a transaction, which then cannot commit after that account's deletion. */
export async function readProfile({ firestore, transaction }, userId) {
  return requireProfile(await transaction.get(getUserRef(firestore, userId)));
}

export async function createProfile(adapters, caller, profile) {
  // An ID token stays valid for up to an hour after its account is deleted.
  const authUser = await adapters.auth
    .getUser(caller.id)
    .catch(ignoreErrorCode("auth/user-not-found"));
  if (!authUser) throw createError("unauthenticated", `Auth user ${caller.id} does not exist`);

  await runTransaction(adapters, async ({ firestore, transaction, now }) => {
    const userRef = getUserRef(firestore, caller.id);
    const user = (await transaction.get(userRef)).data();
    if (user) {
      const isRepeat = Object.entries(profile).every(([field, value]) => user[field] === value);
      if (isRepeat) return;
      throw createError("profile_exists", `user ${caller.id} already has a profile`);
    }
    transaction.create(userRef, {
      ...profile,
      email: authUser.email ?? null,
      ratingAvg: 0,
      ratingCount: 0,
      activeJobId: null,
      createdAt: now,
      deletedAt: null
    });
  });
}
