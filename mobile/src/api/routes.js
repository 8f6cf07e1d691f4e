import { getFallbackRoute } from "@shayyal/backend/domain/route";

import { callFunction } from "@/api/requests";

const pickCoordinates = ({ lat, lng }) => ({ lat, lng });

/** Returns the road route, or the approximate straight-line route if the request fails. */
export async function fetchRoute(origin, destination) {
  try {
    const route = await callFunction("getRoute", {
      origin: pickCoordinates(origin),
      destination: pickCoordinates(destination)
    });
    return { ...route, isApproximate: false };
  } catch {
    return getFallbackRoute(origin, destination);
  }
}
