import { runTransaction } from "../database.js";
import { getNextStatus } from "../domain/job-status.js";
import { createStatusError, readJob, requirePartyRole } from "./job-records.js";
import { endJob, setJobStatus } from "./job-transitions.js";

export function updateJobStatus(adapters, caller, { jobId, status }) {
  return runTransaction(adapters, async (context) => {
    const job = await readJob(context, jobId);
    requirePartyRole(job, caller.id);
    if (job.status === status) return;
    if (getNextStatus(job.status) !== status) {
      throw createStatusError("invalid_transition", job, `a change to ${status}`);
    }

    if (status === "completed") endJob(context, job, status, { completedAt: context.now });
    else setJobStatus(context, job, status);
  });
}
