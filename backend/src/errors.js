import { HttpsError } from "firebase-functions/https";

const DEFAULT_CODE = "failed-precondition";
const CODES_BY_REASON = {
  unauthenticated: "unauthenticated",
  forbidden: "permission-denied",
  profile_exists: "already-exists",
  job_not_found: "not-found",
  thread_not_found: "not-found",
  wrong_code: "invalid-argument",
  trip_too_short: "invalid-argument",
  schedule_in_past: "invalid-argument",
  schedule_too_far: "invalid-argument",
  cancel_note_required: "invalid-argument",
  rate_limited: "resource-exhausted",
  too_many_attempts: "resource-exhausted",
  too_many_jobs: "resource-exhausted",
  mail_failed: "unavailable",
  route_unavailable: "unavailable"
};

/** Returns a callable's error. The app translates `reason`; `message` is for developers. */
export function createError(reason, message, details = {}) {
  return new HttpsError(CODES_BY_REASON[reason] ?? DEFAULT_CODE, message, { reason, ...details });
}

/** Returns a rejection handler that turns an error with `code` into null, and rethrows others. */
export const ignoreErrorCode = (code) => (error) => {
  if (error.code !== code) throw error;
  return null;
};
