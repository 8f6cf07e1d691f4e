import { timingSafeEqual } from "node:crypto";

import { eraseUserData } from "../accounts/erase-user-data.js";
import { getUserRef, runTransaction } from "../database.js";
import { MAX_CODE_ATTEMPTS } from "../domain/limits.js";
import { createError, ignoreErrorCode } from "../errors.js";
import { getRateLimitRef } from "../rate-limits.js";
import { getResendLimit, getSignInCodeRef, hashCode } from "./sign-in-codes.js";

const createExpiredError = () => createError("code_expired", "email has no valid sign-in code");
const createAttemptsError = () =>
  createError("too_many_attempts", `code was wrong ${MAX_CODE_ATTEMPTS} times`);

/** Throws unless `codeHash` is that of the stored code. A mismatch uses up one attempt. */
async function checkCode(adapters, codeRef, codeHash) {
  // A mismatch is returned, not thrown, because throwing would roll back its count.
  const mismatch = await runTransaction(adapters, async ({ transaction, now }) => {
    const storedCode = (await transaction.get(codeRef)).data();
    if (!storedCode || storedCode.expiresAt <= now) throw createExpiredError();
    if (storedCode.attemptCount >= MAX_CODE_ATTEMPTS) throw createAttemptsError();
    if (timingSafeEqual(Buffer.from(storedCode.codeHash), Buffer.from(codeHash))) return null;

    const attemptCount = storedCode.attemptCount + 1;
    transaction.update(codeRef, { attemptCount });
    return { remainingAttempts: MAX_CODE_ATTEMPTS - attemptCount };
  });
  if (mismatch?.remainingAttempts === 0) throw createAttemptsError();
  if (mismatch) throw createError("wrong_code", "code differs from the one sent", mismatch);
}

async function getOrCreateUserId(adapters, email) {
  const { auth, firestore } = adapters;
  const authUser = await auth.getUserByEmail(email).catch(ignoreErrorCode("auth/user-not-found"));
  if (authUser) {
    const userSnapshot = await getUserRef(firestore, authUser.uid).get();
    if (!userSnapshot.get("deletedAt")) return authUser.uid;
    // An interrupted deletion still holds the email.
    await eraseUserData(adapters, authUser.uid);
  }
  const newUser = await auth
    .createUser({ email, emailVerified: true })
    .catch(ignoreErrorCode("auth/email-already-exists"));
  return (newUser ?? (await auth.getUserByEmail(email))).uid;
}

export async function verifyCode(adapters, _caller, { email, code }) {
  const codeRef = getSignInCodeRef(adapters, email);
  const codeHash = hashCode(adapters, { email, code });
  await checkCode(adapters, codeRef, codeHash);

  // The token comes first, so that a failure to create it leaves the code usable.
  const token = await adapters.auth.createCustomToken(await getOrCreateUserId(adapters, email));

  await runTransaction(adapters, async ({ firestore, transaction }) => {
    const codeSnapshot = await transaction.get(codeRef);
    if (codeSnapshot.get("codeHash") !== codeHash) throw createExpiredError();
    transaction.delete(codeRef);
    transaction.delete(getRateLimitRef(firestore, getResendLimit(adapters, email)));
  });
  return { token };
}
