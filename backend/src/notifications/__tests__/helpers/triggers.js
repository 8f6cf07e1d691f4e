import { randomUUID } from "node:crypto";

import { getJobRef } from "../../../database.js";
import { removeDirectionMarks } from "../../../domain/text.js";
import { createNotificationTriggers } from "../../triggers.js";

/** Runs a trigger on `data` and returns what it sent, by recipient, without direction marks. */
export async function runTrigger(backend, triggerName, data, eventId = randomUUID()) {
  const pushesByUserId = {};
  async function send(userId, payload) {
    const [title, body] = [payload.title, payload.body].map(removeDirectionMarks);
    pushesByUserId[userId] = { ...payload, title, body };
  }
  const triggers = createNotificationTriggers({ ...backend, push: { send } });
  await triggers[triggerName].run({ id: eventId, data });
  return pushesByUserId;
}

/** Returns the snapshots of a job `before` and `after` `action`. */
export async function captureJobChange({ firestore }, jobId, action) {
  const before = await getJobRef(firestore, jobId).get();
  await action();
  return { before, after: await getJobRef(firestore, jobId).get() };
}

export async function getJobPushes(backend, jobId, action) {
  return runTrigger(backend, "notifyJobChange", await captureJobChange(backend, jobId, action));
}

export function getTitles(pushesByUserId) {
  return Object.fromEntries(
    Object.entries(pushesByUserId).map(([userId, { title }]) => [userId, title])
  );
}
