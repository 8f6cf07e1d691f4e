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

/** Returns the Valhalla request that avoids each of `zones` that contains neither endpoint. */
export function createRouteRequest(origin, destination, zones) {
  const endpoints = [origin, destination];
  return {
    locations: endpoints.map(({ lat, lng }) => ({ lat, lon: lng })),
    costing: "truck",
    directions_type: "none",
    exclude_polygons: zones.filter((ring) => !endpoints.some((point) => isInZone(point, ring)))
  };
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
    const { actor, zones } = await mapPromise;
    const { trip } = await actor.route(createRouteRequest(origin, destination, zones));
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
