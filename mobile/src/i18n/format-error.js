import { getErrorReason } from "@/api/requests";
import { i18n } from "@/i18n";
import { formatCountdown } from "@/i18n/format-time";

export function formatReason(reason, values) {
  return i18n.t([`errors.${reason}`, "errors.unknown"], values);
}

export function formatError(error) {
  const { remainingAttempts, retryAfterSeconds = 0 } = error.details ?? {};
  return formatReason(getErrorReason(error), {
    remainingAttempts,
    retryAfter: formatCountdown(retryAfterSeconds)
  });
}

/** Translates a zod issue or a form field's error, whose message is a reason code. */
export function formatIssue(issue) {
  return issue ? formatReason(issue.message) : undefined;
}
