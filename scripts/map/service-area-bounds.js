import { SERVICE_AREA } from "@shayyal/backend/domain/service-area";

export function isInServiceArea({ lat, lng }) {
  const { minLat, maxLat, minLng, maxLng } = SERVICE_AREA.bounds;
  return lat >= minLat && lat <= maxLat && lng >= minLng && lng <= maxLng;
}
