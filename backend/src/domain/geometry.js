const EARTH_RADIUS_KM = 6371.0088;

const toRadians = (degrees) => (degrees * Math.PI) / 180;
const toDegrees = (radians) => (radians * 180) / Math.PI;

/** Returns the great-circle distance between two `{lat, lng}` points. */
export function getDistanceKm(origin, destination) {
  const latitudeTerm = Math.sin(toRadians(destination.lat - origin.lat) / 2) ** 2;
  const longitudeTerm = Math.sin(toRadians(destination.lng - origin.lng) / 2) ** 2;
  const longitudeScale = Math.cos(toRadians(origin.lat)) * Math.cos(toRadians(destination.lat));
  const halfChord = Math.sqrt(latitudeTerm + longitudeScale * longitudeTerm);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, halfChord));
}

/** Returns the initial bearing from `origin` to `destination`, in [0, 360) degrees from north. */
export function getBearingDegrees(origin, destination) {
  const originLat = toRadians(origin.lat);
  const destinationLat = toRadians(destination.lat);
  const lngDelta = toRadians(destination.lng - origin.lng);
  const east = Math.sin(lngDelta) * Math.cos(destinationLat);
  const north =
    Math.cos(originLat) * Math.sin(destinationLat) -
    Math.sin(originLat) * Math.cos(destinationLat) * Math.cos(lngDelta);
  return (toDegrees(Math.atan2(east, north)) + 360) % 360;
}

/** Returns the box that contains the circle. The box does not wrap at the antimeridian. */
export function getBoundingBox(center, radiusKm) {
  const angularRadius = radiusKm / EARTH_RADIUS_KM;
  const latDelta = toDegrees(angularRadius);
  const lngRatio = Math.sin(angularRadius) / Math.cos(toRadians(center.lat));
  const lngDelta = toDegrees(Math.asin(Math.min(1, lngRatio)));
  return {
    minLat: center.lat - latDelta,
    maxLat: center.lat + latDelta,
    minLng: center.lng - lngDelta,
    maxLng: center.lng + lngDelta
  };
}

export function roundToDecimals(value, decimalCount) {
  const factor = 10 ** decimalCount;
  return Math.round(value * factor) / factor;
}

/** Returns the pickup of a job or an open request. */
export function getPickupPoint({ pickupLat, pickupLng }) {
  return { lat: pickupLat, lng: pickupLng };
}

/** Returns the drop-off of a job or an open request. */
export function getDropPoint({ dropLat, dropLng }) {
  return { lat: dropLat, lng: dropLng };
}
