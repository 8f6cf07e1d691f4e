import { getDropPoint, getPickupPoint } from "@shayyal/backend/domain/geometry";
import { hasArabicLetters } from "@shayyal/backend/domain/search-text";

import { i18n } from "@/i18n";
import { getAddress } from "@/maps/reverse-geocode";

// A landmark's name in the other script, which says nothing about the address's language.
const ISOLATED_NAME = /\u2068.*?\u2069/g;

/** The stored address is in the customer's language, and null after their account is deleted. */
export function localizeAddress({ address, ...point }) {
  if (address === null) return i18n.t("job.addressRemoved");
  const isArabic = hasArabicLetters(address.replace(ISOLATED_NAME, ""));
  return isArabic === (i18n.language === "ar") ? address : getAddress(point, i18n.language);
}

/** Returns the stop at a point: `{lat, lng, address}`. */
export function createStop({ lat, lng }) {
  return { lat, lng, address: getAddress({ lat, lng }, i18n.language) };
}

/** Returns the `pickup` and `drop` stops of `job`, in the app's language. */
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
