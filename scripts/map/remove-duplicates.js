import { getDistanceKm } from "@shayyal/backend/domain/geometry";
import { getSearchTerms } from "@shayyal/backend/domain/search-text";

/** Sources disagree on the centre of a town by far more than on the position of a building. */
const SAME_NAME_RADIUS_KM = { area: 4, building: 0.15 };
/** Two towns this close are one town under two spellings. */
const SAME_TOWN_RADIUS_KM = 0.4;

const getExtent = ({ category }) =>
  ["town", "neighborhood"].includes(category) ? "area" : "building";

function getNameKeys(entry) {
  const names = [entry.names.ar, entry.names.en, ...entry.aliases].filter(Boolean);
  return names
    .flatMap((name) => getSearchTerms(name).keys)
    .map((key) => `${getExtent(entry)} ${key}`);
}

/** Returns `landmarks` without those that repeat one of `towns` or an earlier landmark. */
export function removeDuplicates(landmarks, towns) {
  const entriesByKey = new Map();

  function registerEntry(entry) {
    for (const key of getNameKeys(entry))
      entriesByKey.set(key, [...(entriesByKey.get(key) ?? []), entry]);
  }

  function isDuplicate(entry) {
    const hasEntryWithin = (others, radiusKm) =>
      others.some((other) => getDistanceKm(entry, other) < radiusKm);
    const sameNameEntries = getNameKeys(entry).flatMap((key) => entriesByKey.get(key) ?? []);
    return (
      hasEntryWithin(sameNameEntries, SAME_NAME_RADIUS_KM[getExtent(entry)]) ||
      (entry.category === "town" && hasEntryWithin(towns, SAME_TOWN_RADIUS_KM))
    );
  }

  towns.forEach(registerEntry);
  const uniqueLandmarks = [];
  for (const landmark of landmarks) {
    if (isDuplicate(landmark)) continue;
    registerEntry(landmark);
    uniqueLandmarks.push(landmark);
  }
  return uniqueLandmarks;
}
