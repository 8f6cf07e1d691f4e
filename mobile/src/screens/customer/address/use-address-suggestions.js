import { isTripTooShort } from "@shayyal/backend/domain/route";
import { useMemo } from "react";

import { i18n } from "@/i18n";
import { formatDistance, joinParts } from "@/i18n/format";
import { useLanguage } from "@/i18n/use-language";
import { findNearestLandmarks } from "@/maps/address-search";
import { useSavedAddresses } from "@/realtime/customer-queries";
import { SAVED_ADDRESS_ICONS, useSearchOrigin } from "@/screens/customer/address/address-target";
import { getJobStops, localizeAddress } from "@/screens/job/job-stops";
import { useJobHistory } from "@/screens/job/use-job-history";
import { useBookingStore } from "@/state/booking-store";

const MAX_GROUP_SIZE = 4;
const CATEGORY_ICONS = {
  coordinates: "locate-fixed",
  town: "building",
  neighborhood: "map-pin",
  garage: "wrench",
  fuel: "fuel",
  health: "hospital",
  education: "graduation-cap",
  worship: "landmark",
  shop: "store",
  food: "utensils",
  landmark: "flag"
};

/** Converts a gazetteer result to a row: `{id, icon, title, subtitle, stop}`. */
export function toSuggestion({ id, name, townName, category, lat, lng, address, distanceKm }) {
  return {
    id,
    icon: CATEGORY_ICONS[category],
    title: name,
    subtitle: joinParts([townName, formatDistance(distanceKm)]),
    stop: { lat, lng, address }
  };
}

function getSavedSuggestions(savedAddresses) {
  return Object.entries(SAVED_ADDRESS_ICONS).flatMap(([id, icon]) => {
    const saved = savedAddresses.find((savedAddress) => savedAddress.id === id);
    if (!saved) return [];
    const stop = { lat: saved.lat, lng: saved.lng, address: localizeAddress(saved) };
    return { id, icon, title: i18n.t(`stop.${id}`), subtitle: stop.address, stop };
  });
}

/** Returns past drop-offs, without those at one of `knownPoints` or at each other. */
function getRecentSuggestions(jobs, knownPoints) {
  const suggestions = [];
  for (const job of jobs) {
    if (suggestions.length === MAX_GROUP_SIZE) break;
    const { drop } = getJobStops(job);
    const listedPoints = [...knownPoints, ...suggestions.map(({ stop }) => stop)];
    if (listedPoints.some((point) => isTripTooShort(point, drop))) continue;
    suggestions.push({ id: job.id, icon: "clock", title: drop.address, stop: drop });
  }
  return suggestions;
}

/** Returns the non-empty groups of likely drop-offs, each `{name, items}`. */
export function useAddressSuggestions() {
  const { language } = useLanguage();
  const origin = useSearchOrigin();
  const isTow = useBookingStore((state) => state.service === "tow");
  const savedAddresses = useSavedAddresses().data;
  const pastJobs = useJobHistory().data;

  return useMemo(() => {
    const garages = isTow
      ? findNearestLandmarks(origin, { category: "garage", language, limit: MAX_GROUP_SIZE })
      : [];
    return [
      { name: "saved", items: getSavedSuggestions(savedAddresses ?? []) },
      {
        name: "recent",
        items: getRecentSuggestions(pastJobs ?? [], [origin, ...(savedAddresses ?? [])])
      },
      { name: "garages", items: garages.map(toSuggestion) }
    ].filter((group) => group.items.length > 0);
  }, [language, origin, isTow, savedAddresses, pastJobs]);
}
