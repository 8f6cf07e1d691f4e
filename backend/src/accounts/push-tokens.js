import { hash } from "node:crypto";

import { runTransaction } from "../database.js";
import { readProfile } from "./profile.js";

/** The id derives from the token alone, so a device belongs to the last user who registered it. */
const getPushTokenRef = (firestore, token) => firestore.doc(`pushTokens/${hash("sha256", token)}`);

export function registerPushToken(adapters, caller, { token, platform }) {
  return runTransaction(adapters, async (context) => {
    const { firestore, transaction, now } = context;
    const { id: userId } = await readProfile(context, caller.id);
    const tokenSnapshot = await transaction.get(getPushTokenRef(firestore, token));
    if (tokenSnapshot.get("userId") === userId) return;
    transaction.set(tokenSnapshot.ref, { userId, token, platform, updatedAt: now });
  });
}

export function unregisterPushToken(adapters, caller, { token }) {
  return runTransaction(adapters, async ({ firestore, transaction }) => {
    const tokenSnapshot = await transaction.get(getPushTokenRef(firestore, token));
    if (tokenSnapshot.get("userId") === caller.id) transaction.delete(tokenSnapshot.ref);
  });
}
