import { i18n } from "@/i18n";

export const CANCEL_REASONS_BY_ROLE = {
  customer: ["changed_plans", "waited_too_long", "wrong_details", "found_other_help"],
  driver: ["vehicle_problem", "road_closed", "customer_unreachable", "load_mismatch"]
};
const CANCEL_REASONS = Object.values(CANCEL_REASONS_BY_ROLE).flat();

/** `cancelNote` is one of the app's reason keys, or an agent's own words. */
export function formatCancelNote({ cancelNote }) {
  if (!cancelNote) return "";
  const reason = CANCEL_REASONS.includes(cancelNote)
    ? i18n.t(`cancel.reason.${cancelNote}`)
    : cancelNote;
  return i18n.t("cancel.reasonValue", { reason });
}
