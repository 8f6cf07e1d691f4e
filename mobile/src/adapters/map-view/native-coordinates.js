export const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

const toPoint = ({ latitude, longitude }) => ({ lat: latitude, lng: longitude });

export function toNativeRegion(region) {
  return { ...toCoordinate(region), latitudeDelta: region.latSpan, longitudeDelta: region.lngSpan };
}

/** Resolves to the `{ lat, lng }` under `position`, or to null if `map` unmounts first. */
export function getMapPoint(map, position) {
  return map.coordinateForPoint(position).then(toPoint, () => null);
}

/** Resolves to the `{ x, y }` of `point` in `map`, or to null if `map` unmounts first. */
export function getScreenPosition(map, point) {
  return map.pointForCoordinate(toCoordinate(point)).catch(() => null);
}
