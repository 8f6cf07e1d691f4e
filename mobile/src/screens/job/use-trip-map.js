import { createStopMarker } from "@/screens/job/job-stops";

import { getDropPoint, getPickupPoint } from "@shayyal/backend/domain/geometry";
import { getRoutePoints } from "@shayyal/backend/domain/route";
import { useMemo } from "react";

/** Returns the map props that show a whole trip. An undefined `polyline` is still loading. */
export function useTripMap(pickup, drop, polyline) {
  return useMemo(() => {
    const ends = [
      { lat: pickup.lat, lng: pickup.lng },
      { lat: drop.lat, lng: drop.lng }
    ];
    const route = polyline === undefined ? null : getRoutePoints(polyline, ...ends);
    return {
      markers: [createStopMarker("pickup", ends[0]), createStopMarker("drop", ends[1])],
      route,
      isRouteApproximate: polyline === null,
      focusPoints: [...ends, ...(route ?? [])]
    };
  }, [pickup.lat, pickup.lng, drop.lat, drop.lng, polyline]);
}

export const useJobMap = (job) => useTripMap(getPickupPoint(job), getDropPoint(job), job.polyline);
