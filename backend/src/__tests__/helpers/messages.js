/** Writes a message as the app does. */
export async function writeMessage({ firestore, clock }, threadId, senderId, body = "Hello") {
  const messageRef = await firestore.collection(`threads/${threadId}/messages`).add({
    threadId,
    senderId,
    body,
    quickReplyKey: null,
    sentAt: clock.getTimestamp(),
    deliveredAt: null
  });
  return messageRef.get();
}

export function runSupportTrigger({ functions }, messageSnapshot) {
  const params = { threadId: messageSnapshot.get("threadId") };
  return functions.updateSupportThread.run({ params, data: messageSnapshot });
}

/** Writes a message to the support thread of `ownerId` and runs its trigger. */
export async function sendSupportMessage(backend, ownerId, senderId, body) {
  const messageSnapshot = await writeMessage(backend, `support_${ownerId}`, senderId, body);
  await runSupportTrigger(backend, messageSnapshot);
  return messageSnapshot;
}
