import { systemClock } from "@shayyal/backend/adapters/system-clock";
import { getPresenceRef, runTransaction, toRecord } from "@shayyal/backend/database";
import { emailSchema } from "@shayyal/backend/domain/field-schemas";
import { findUnfinishedJobId } from "@shayyal/backend/jobs/job-records";
import { closeDriverOffers } from "@shayyal/backend/jobs/offers";
import { FieldValue } from "firebase-admin/firestore";

async function readUserByEmail({ firestore, transaction }, emailText) {
  const { success, data: email } = emailSchema.safeParse(emailText);
  if (!success) throw new Error(`"${emailText}" is not a valid email address`);

  const users = await transaction.get(firestore.collection("users").where("email", "==", email));
  if (users.empty) throw new Error(`No profile has email ${email}. Sign up in the app first.`);
  if (users.size > 1) throw new Error(`${users.size} profiles have email ${email}, expected 1`);
  return users.docs[0];
}

/** Makes the user an agent. An unfinished job refuses it: an agent could not finish the job. */
export function grantAgentRole(firestore, email) {
  return runTransaction({ firestore, clock: systemClock }, async (context) => {
    const { transaction } = context;
    const user = await readUserByEmail(context, email);
    if (user.get("role") === "agent") return;

    const jobId = await findUnfinishedJobId(context, toRecord(user));
    if (jobId) throw new Error(`${email} has unfinished job ${jobId}`);

    closeDriverOffers(context, user.id);
    transaction.delete(getPresenceRef(firestore, user.id));
    transaction.update(user.ref, { role: "agent", previousRole: user.get("role") });
  });
}

/** Restores the role that the agent had before the grant, and returns the user's role. */
export function revokeAgentRole(firestore, email) {
  return firestore.runTransaction(async (transaction) => {
    const user = await readUserByEmail({ firestore, transaction }, email);
    if (user.get("role") !== "agent") return user.get("role");

    const role = user.get("previousRole") ?? "customer";
    transaction.update(user.ref, { role, previousRole: FieldValue.delete() });
    return role;
  });
}
