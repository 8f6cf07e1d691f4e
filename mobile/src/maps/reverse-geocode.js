import { COORDINATE_DECIMALS } from "@shayyal/backend/domain/gazetteer-row";
import { getBoundingBox, getDistanceKm } from "@shayyal/backend/domain/geometry";
import { hasArabicLetters } from "@shayyal/backend/domain/search-text";
import { isolateLeftToRight, isolateText } from "@shayyal/backend/domain/text";

import { getGazetteer } from "./gazetteer";

const LANDMARK_RADIUS_KM = 0.3;
const TOWN_RADIUS_KM = 3;
const MIN_POPULATION = 500;
const ADDRESS_WORDING = {
  ar: { near: "قرب", separator: "، " },
  en: { near: "Near", separator: ", " }
};

/** A city reaches farther from its centre than a village. Landmarks have no population. */
const getRelativeSize = ({ population }) => Math.cbrt(Math.max(population, MIN_POPULATION));

/** Returns the entry within `radiusKm` of `point` that is nearest for its size, or null. */
function findNearestEntry(entries, point, radiusKm) {
  const { minLat, maxLat, minLng, maxLng } = getBoundingBox(point, radiusKm);
  let nearest = { entry: null, relativeDistance: Infinity };
  for (const entry of entries) {
    const { lat, lng } = entry;
    if (lat < minLat || lat > maxLat || lng < minLng || lng > maxLng) continue;
    const distanceKm = getDistanceKm(point, entry);
    const relativeDistance = distanceKm / getRelativeSize(entry);
    if (distanceKm <= radiusKm && relativeDistance < nearest.relativeDistance) {
      nearest = { entry, relativeDistance };
    }
  }
  return nearest.entry;
}

export function findNearestTown(point) {
  return findNearestEntry(getGazetteer().towns, point, TOWN_RADIUS_KM);
}

/** Returns the name of the town within 3 km of `point`, or null. */
export function getTownName(point, language) {
  return findNearestTown(point)?.names[language] ?? null;
}

export function formatCoordinates({ lat, lng }) {
  return isolateLeftToRight(
    [lat, lng].map((value) => value.toFixed(COORDINATE_DECIMALS)).join(", ")
  );
}

/** Returns the name of `landmark`, followed by its town if it has one. */
export function getLandmarkAddress(landmark, language) {
  const name = landmark.names[language];
  const isOtherScript = hasArabicLetters(name) !== (language === "ar");
  return [isOtherScript ? isolateText(name) : name, getTownName(landmark, language)]
    .filter(Boolean)
    .join(ADDRESS_WORDING[language].separator);
}

/** Returns the landmark within 300 m of `point`, else the town within 3 km, else the coordinates. */
export function getAddress(point, language) {
  const landmark = findNearestEntry(getGazetteer().landmarks, point, LANDMARK_RADIUS_KM);
  if (landmark)
    return `${ADDRESS_WORDING[language].near} ${getLandmarkAddress(landmark, language)}`;
  return getTownName(point, language) ?? formatCoordinates(point);
}
