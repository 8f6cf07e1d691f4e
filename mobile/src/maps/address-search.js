import { getDistanceKm } from "@shayyal/backend/domain/geometry";
import { SERVICE_AREA } from "@shayyal/backend/domain/service-area";

import { getGazetteer } from "./gazetteer";
import { parseCoordinates } from "./parse-coordinates";
import {
  findNearestTown,
  formatCoordinates,
  getAddress,
  getLandmarkAddress,
  getTownName
} from "./reverse-geocode";
import { createSearchIndex } from "./search-index";

const MAX_RESULT_COUNT = 12;
const MAX_LINK_LENGTH = 2000;
const MAX_QUERY_LENGTH = 80;
const INDEX_CHUNK_DURATION_MS = 5;
/** One unit of rank weighs as much as a doubling of the distance. A lower rank is better. */
const MATCH_TYPE_RANKS = { exact: 0, partial: 3, nameTypo: 7.5, wordTypo: 13, twoEdits: 15 };

let searchIndex;
let indexPromise;

const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve, 0));

async function buildIndex() {
  searchIndex = createSearchIndex();
  let chunkEndMs = performance.now() + INDEX_CHUNK_DURATION_MS;
  for (const [id, entry] of getGazetteer().entries.entries()) {
    if (performance.now() >= chunkEndMs) {
      await yieldToEventLoop();
      chunkEndMs = performance.now() + INDEX_CHUNK_DURATION_MS;
    }
    searchIndex.addEntry(id, entry, entry.category === "town" ? null : findNearestTown(entry));
  }
}

/** Builds the index once, in chunks shorter than a frame. Towns are indexed first. */
export function prepareSearchIndex() {
  indexPromise ??= buildIndex();
  return indexPromise;
}

function createCandidate(id, origin) {
  const entry = getGazetteer().entries[id];
  return { id, entry, distanceKm: getDistanceKm(origin, entry) };
}

function getRank({ entry, distanceKm }, matchType) {
  // A town outranks the many landmarks that are named after it, and a city outranks a village.
  const prominence =
    entry.category === "town" ? 2 + Math.log10(Math.max(entry.population, 100)) : 0;
  return MATCH_TYPE_RANKS[matchType] + Math.log2(1 + distanceKm) - prominence;
}

function findRankedCandidates(query, origin) {
  const candidates = new Map();
  const matches = searchIndex?.findMatches(query, MAX_RESULT_COUNT) ?? {};
  for (const [matchType, ids] of Object.entries(matches)) {
    for (const id of ids) {
      if (candidates.has(id)) continue;
      const candidate = createCandidate(id, origin);
      candidates.set(id, { candidate, rank: getRank(candidate, matchType) });
    }
  }
  return [...candidates.values()]
    .sort((first, second) => first.rank - second.rank)
    .slice(0, MAX_RESULT_COUNT)
    .map(({ candidate }) => candidate);
}

function toEntryResult({ id, entry, distanceKm }, language) {
  const { category, lat, lng } = entry;
  const name = entry.names[language];
  const isTown = category === "town";
  return {
    id: String(id),
    name,
    townName: isTown ? null : getTownName(entry, language),
    category,
    lat,
    lng,
    distanceKm,
    address: isTown ? name : getLandmarkAddress(entry, language)
  };
}

function toCoordinatesResult(point, origin, language) {
  return {
    id: "coordinates",
    name: formatCoordinates(point),
    townName: getTownName(point, language),
    category: "coordinates",
    ...point,
    distanceKm: getDistanceKm(origin, point),
    address: getAddress(point, language)
  };
}

/**
 * Returns the best matches for a name, or the one point in pasted coordinates or a map link.
 * Until `prepareSearchIndex` resolves, it finds only the names that are indexed so far.
 */
export function searchAddresses(query, { origin, language }) {
  const searchOrigin = origin ?? SERVICE_AREA.center;
  const point = parseCoordinates(query.slice(0, MAX_LINK_LENGTH));
  if (point) return [toCoordinatesResult(point, searchOrigin, language)];
  return findRankedCandidates(query.slice(0, MAX_QUERY_LENGTH), searchOrigin).map((candidate) =>
    toEntryResult(candidate, language)
  );
}

/** Returns the `limit` entries of `category` that are nearest to `origin`. It needs no index. */
export function findNearestLandmarks(origin, { category, language, limit = MAX_RESULT_COUNT }) {
  return getGazetteer()
    .entries.flatMap((entry, id) =>
      entry.category === category ? createCandidate(id, origin) : []
    )
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .slice(0, limit)
    .map((candidate) => toEntryResult(candidate, language));
}
