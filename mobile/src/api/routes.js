import { getFallbackRoute } from "@shayyal/backend/domain/route";

import { callFunction } from "@/api/requests";

const toPoint = ({ lat, lng }) => ({ lat, lng });

/** Returns the road route, or the approximate straight-line route if the request fails. */
export async function fetchRoute(origin, destination) {
  try {
    const route = await callFunction("getRoute", {
      origin: toPoint(origin),
      destination: toPoint(destination)
    });
    return { ...route, isApproximate: false };
  } catch {
    return getFallbackRoute(origin, destination);
  }
}
