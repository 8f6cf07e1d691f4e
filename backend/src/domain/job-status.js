/** Statuses in which a job occupies its driver. */
export const ACTIVE_STATUSES = ["assigned", "en_route", "arrived", "in_progress"];
export const UNFINISHED_STATUSES = ["scheduled", "searching", ...ACTIVE_STATUSES];
export const FINISHED_STATUSES = ["completed", "cancelled", "expired"];
/** The statuses from assignment to completion, in order. */
export const PROGRESS_STATUSES = [...ACTIVE_STATUSES, "completed"];

const CANCELLABLE_STATUSES_BY_ROLE = {
  customer: ["scheduled", "searching", "assigned", "en_route"],
  driver: ["assigned", "en_route"],
  agent: UNFINISHED_STATUSES
};
// At in_progress the load is on the truck, so the driver cannot be replaced.
const REASSIGNABLE_STATUSES = ["searching", "assigned", "en_route", "arrived"];

export const isActiveStatus = (status) => ACTIVE_STATUSES.includes(status);
export const isFinishedStatus = (status) => FINISHED_STATUSES.includes(status);
export const canCancelJob = (status, role) => CANCELLABLE_STATUSES_BY_ROLE[role].includes(status);
export const canReassignJob = (status) => REASSIGNABLE_STATUSES.includes(status);

/** Returns the status that the driver sets after `status`, or null if the job is not active. */
export function getNextStatus(status) {
  return isActiveStatus(status) ? PROGRESS_STATUSES[PROGRESS_STATUSES.indexOf(status) + 1] : null;
}
