import { runTransaction } from "../database.js";
import { canCancelJob } from "../domain/job-status.js";
import { createError } from "../errors.js";
import { createStatusError, readJob, requirePartyRole } from "./job-records.js";
import { endJob } from "./job-transitions.js";

export function cancelJob(adapters, caller, { jobId, cancelNote }) {
  const isAgent = caller.role === "agent";
  if (isAgent && !cancelNote) {
    throw createError("cancel_note_required", "cancelNote is required of an agent");
  }
  return runTransaction(adapters, async (context) => {
    const job = await readJob(context, jobId);
    const role = isAgent ? "agent" : requirePartyRole(job, caller.id);
    if (job.cancelReason === role) return;
    if (!canCancelJob(job.status, role)) {
      throw createStatusError("cancel_not_allowed", job, `cancellation by the ${role}`);
    }
    endJob(context, job, "cancelled", { cancelReason: role, cancelNote: cancelNote || null });
  });
}
