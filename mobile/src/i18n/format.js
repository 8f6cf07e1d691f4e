import { roundToDecimals } from "@shayyal/backend/domain/geometry";
import { SERVICE_AREA } from "@shayyal/backend/domain/service-area";
import { isolateText } from "@shayyal/backend/domain/text";

import { i18n } from "@/i18n";

// Keeps a compound name such as "عبد الرحمن" or "Abu Ahmad" whole.
const FIRST_NAME = /(?:(?:عبد|[أا]بو|[أا]م|abd|abdul|abdel|abu|umm?) )?\S+|$/i;
const currency = SERVICE_AREA.currencySymbol;

export const joinParts = (parts) => parts.filter(Boolean).join(" · ");
export const formatFirstName = (name) =>
  isolateText(name?.match(FIRST_NAME)[0] ?? i18n.t("common.deletedUser"));
export const formatPrice = (amount) => i18n.t("units.price", { amount, currency });
export const formatPriceRange = (min, max) => i18n.t("units.priceRange", { min, max, currency });
export const formatDistance = (distanceKm) =>
  i18n.t("units.kilometers", { value: roundToDecimals(distanceKm, 1) });

export function formatRating({ ratingAvg, ratingCount }) {
  return ratingCount === 0
    ? i18n.t("rating.new")
    : i18n.t("rating.summary", { average: ratingAvg.toFixed(1), ratingCount });
}

/** Describes the `details` of a draft, an open request or a job. */
export function formatDetails({ service, details }) {
  if (service === "cargo") return i18n.t(`loadSummary.${details.load}`);
  if (service === "tow") {
    return joinParts([
      i18n.t(`vehicleType.${details.vehicleType}`),
      details.rolls ? i18n.t("details.rolls") : i18n.t("details.doesNotRoll")
    ]);
  }
  const floor =
    details.floor === 0
      ? i18n.t("details.groundFloor")
      : i18n.t("details.floorNumber", { floor: details.floor });
  const elevator = details.elevator ? i18n.t("details.withElevator") : i18n.t("details.noElevator");
  return joinParts([
    i18n.t("details.roomCount", { count: details.rooms }),
    floor,
    details.floor > 0 && elevator
  ]);
}
