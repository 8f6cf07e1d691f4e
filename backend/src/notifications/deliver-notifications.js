import { hash } from "node:crypto";

import { GrpcStatus, Timestamp } from "firebase-admin/firestore";
import * as logger from "firebase-functions/logger";

import { getUserRef } from "../database.js";
import { DAY_MS } from "../domain/limits.js";
import { ignoreErrorCode } from "../errors.js";
import { TEXTS_BY_LANGUAGE } from "./texts.js";

/** Longer than the 24 hours for which Eventarc can redeliver an event. */
const RECEIPT_TTL_MS = 2 * DAY_MS;

/** Returns true for exactly one of the deliveries of `eventId`. */
async function claimEvent({ firestore, clock }, eventId) {
  const expiresAt = Timestamp.fromMillis(clock.getTimeMs() + RECEIPT_TTL_MS);
  const writeResult = await firestore
    .doc(`pushReceipts/${hash("sha256", eventId)}`)
    .create({ expiresAt })
    .catch(ignoreErrorCode(GrpcStatus.ALREADY_EXISTS));
  return Boolean(writeResult);
}

async function sendNotification({ firestore, push }, notification) {
  const { userId, textKey, values, data, collapseId, ttlSeconds } = notification;
  try {
    const user = (await getUserRef(firestore, userId).get()).data();
    if (!user || user.deletedAt) return;
    const text = TEXTS_BY_LANGUAGE[user.language][textKey](values);
    await push.send(userId, { ...text, data, collapseId, ttlSeconds });
  } catch (error) {
    logger.error(`push of type ${data.type} to user ${userId} failed`, error);
  }
}

/**
 * Sends `notifications` at most once for `eventId`, each in its recipient's language.
 * A notification is `{userId, textKey, values, data, collapseId, ttlSeconds}`.
 * A failed send is logged, and does not affect the others.
 */
export async function deliverNotifications(adapters, eventId, notifications) {
  if (notifications.length === 0 || !(await claimEvent(adapters, eventId))) return;
  await Promise.all(notifications.map((notification) => sendNotification(adapters, notification)));
}
