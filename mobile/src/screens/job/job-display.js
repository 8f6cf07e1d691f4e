import { getDropPoint, getPickupPoint } from "@shayyal/backend/domain/geometry";
import { hasArabicLetters } from "@shayyal/backend/domain/search-text";

import { i18n } from "@/i18n";
import { formatPrice, formatPriceRange } from "@/i18n/format";
import { getAddress } from "@/maps/reverse-geocode";

export const CANCEL_REASONS_BY_ROLE = {
  customer: ["changed_plans", "waited_too_long", "wrong_details", "found_other_help"],
  driver: ["vehicle_problem", "road_closed", "customer_unreachable", "load_mismatch"]
};
const CANCEL_REASONS = Object.values(CANCEL_REASONS_BY_ROLE).flat();

/** The stored address is in the customer's language, and null after their account is deleted. */
export function localizeAddress({ address, ...point }) {
  if (address === null) return i18n.t("job.addressRemoved");
  const isInReaderLanguage = hasArabicLetters(address) === (i18n.language === "ar");
  return isInReaderLanguage ? address : getAddress(point, i18n.language);
}

/** Returns the `pickup` and `drop` of `job`, each `{lat, lng, address}` in the app's language. */
export function getJobStops(job) {
  const toStop = (point, address) => ({
    ...point,
    address: localizeAddress({ ...point, address })
  });
  return {
    pickup: toStop(getPickupPoint(job), job.pickupAddress),
    drop: toStop(getDropPoint(job), job.dropAddress)
  };
}

/** Returns the map marker of the "pickup" or "drop" at `point`. */
export function createStopMarker(type, point, options) {
  return { id: type, type, point, accessibilityLabel: i18n.t(`stop.${type}`), ...options };
}

export function formatJobPrice(job) {
  return job.agreedPrice === null
    ? formatPriceRange(job.estMin, job.estMax)
    : formatPrice(job.agreedPrice);
}

/** `cancelNote` is one of the app's reason keys, or an agent's own words. */
export function formatCancelNote({ cancelNote }) {
  if (!cancelNote) return "";
  const reason = CANCEL_REASONS.includes(cancelNote)
    ? i18n.t(`cancel.reason.${cancelNote}`)
    : cancelNote;
  return i18n.t("cancel.reasonValue", { reason });
}

/** Returns the display details of the party that a user with `role` deals with. */
export const getCounterpart = (job, role) => (role === "driver" ? job.customer : job.driver);
export const isRatingDue = (job, userId) =>
  job.status === "completed" && !job.ratedBy.includes(userId);
