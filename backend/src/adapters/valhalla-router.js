import { readFile } from "node:fs/promises";

import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon";
import pTimeout from "p-timeout";

import { SECOND_MS } from "../domain/limits.js";
import { roundRoute } from "../domain/route.js";
import { getZonesPath } from "./map-directory.js";
import { loadValhallaActor } from "./valhalla-actor.js";

const ROUTE_TIMEOUT_MS = 5 * SECOND_MS;
/** Scales Valhalla's free-flow times. It is not calibrated against recorded trips. */
const TRAFFIC_FACTOR = 1.4;

function isInZone({ lat, lng }, ring) {
  return booleanPointInPolygon([lng, lat], { type: "Polygon", coordinates: [ring] });
}

/** Returns the `zones` that contain none of `endpoints`. */
export function getExcludedZones(endpoints, zones) {
  return zones.filter((ring) => !endpoints.some((point) => isInZone(point, ring)));
}

export function createRouteRequest(endpoints, excludedZones) {
  return {
    locations: endpoints.map(({ lat, lng }) => ({ lat, lon: lng })),
    costing: "truck",
    directions_type: "none",
    exclude_polygons: excludedZones
  };
}

/** Returns whether the bounding box of two opposite `corners` overlaps that of one of `zones`. */
function isNearZone(corners, zones) {
  const lats = corners.map(({ lat }) => lat);
  const lngs = corners.map(({ lng }) => lng);
  return zones.some(
    (ring) =>
      ring.some(([lng]) => lng >= Math.min(...lngs)) &&
      ring.some(([lng]) => lng <= Math.max(...lngs)) &&
      ring.some(([, lat]) => lat >= Math.min(...lats)) &&
      ring.some(([, lat]) => lat <= Math.max(...lats))
  );
}

function getTripCorners({ summary }) {
  return [
    { lat: summary.min_lat, lng: summary.min_lon },
    { lat: summary.max_lat, lng: summary.max_lon }
  ];
}

async function findTrip({ actor, zones }, endpoints) {
  const excludedZones = getExcludedZones(endpoints, zones);
  // Excluding a zone costs several times more than a route across town, so a trip that seems to
  // be clear of every zone is first tried without them.
  if (!isNearZone(endpoints, excludedZones)) {
    const { trip } = await actor.route(createRouteRequest(endpoints, []));
    if (!isNearZone(getTripCorners(trip), excludedZones)) return trip;
  }
  const { trip } = await actor.route(createRouteRequest(endpoints, excludedZones));
  return trip;
}

async function loadMap(mapDirectory) {
  const actor = await loadValhallaActor(mapDirectory);
  const zones = JSON.parse(await readFile(getZonesPath(mapDirectory), "utf8"));
  return { actor, zones };
}

/**
 * Returns a router that loads `mapDirectory` on its first request. `getRoute` rejects on a missing
 * map, an endpoint off the road network, a Valhalla error or a timeout.
 */
export function createValhallaRouter({ mapDirectory }) {
  let mapPromise;

  async function computeRoute(origin, destination) {
    mapPromise ??= loadMap(mapDirectory);
    const trip = await findTrip(await mapPromise, [origin, destination]);
    const durationMin = (trip.summary.time / 60) * TRAFFIC_FACTOR;
    return {
      ...roundRoute({ distanceKm: trip.summary.length, durationMin }),
      polyline: trip.legs[0].shape
    };
  }

  return {
    getRoute: (origin, destination) =>
      pTimeout(computeRoute(origin, destination), { milliseconds: ROUTE_TIMEOUT_MS })
  };
}
