import polylineCodec from "@mapbox/polyline";

import { getDistanceKm, roundToDecimals } from "./geometry.js";
import { MIN_TRIP_DISTANCE_KM } from "./limits.js";

const DETOUR_FACTOR = 1.3;
const FALLBACK_SPEED_KMH = 30;
const POLYLINE_PRECISION = 6;

/** Rounds a route to the precision that users see and that the price formula takes. */
export function roundRoute({ distanceKm, durationMin }) {
  return {
    distanceKm: roundToDecimals(distanceKm, 1),
    durationMin: Math.max(1, Math.round(durationMin))
  };
}

/** Returns the straight-line route that replaces a failed route request. */
export function getFallbackRoute(origin, destination) {
  const distanceKm = getDistanceKm(origin, destination) * DETOUR_FACTOR;
  const durationMin = (distanceKm / FALLBACK_SPEED_KMH) * 60;
  return { ...roundRoute({ distanceKm, durationMin }), polyline: null, isApproximate: true };
}

export function isTripTooShort(pickup, drop) {
  return getDistanceKm(pickup, drop) < MIN_TRIP_DISTANCE_KM;
}

export function decodePolyline(polyline) {
  return polylineCodec.decode(polyline, POLYLINE_PRECISION).map(([lat, lng]) => ({ lat, lng }));
}

/** Returns the points to draw: the decoded `polyline`, or a straight line if it is null. */
export function getRoutePoints(polyline, origin, destination) {
  return polyline ? decodePolyline(polyline) : [origin, destination];
}
