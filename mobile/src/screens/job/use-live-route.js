import { getDropPoint, getPickupPoint } from "@shayyal/backend/domain/geometry";
import { ETA_REFRESH_INTERVAL_MS } from "@shayyal/backend/domain/limits";
import { getRoutePoints } from "@shayyal/backend/domain/route";
import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useStore } from "zustand";

import { fetchRoute } from "@/api/routes";
import { createStopMarker } from "@/screens/job/job-stops";

const MAX_ROUTE_AGE_MS = 3 * ETA_REFRESH_INTERVAL_MS;

function isRecentRoadRoute({ data, dataUpdatedAt }) {
  return data?.isApproximate === false && Date.now() - dataUpdatedAt < MAX_ROUTE_AGE_MS;
}

/**
 * Returns the driver's `nextStop` ("pickup" or "drop"), the remaining `route` to it, refreshed
 * every 30 s, and the `map` props that show it. `positionStore` holds the driver's position.
 */
export function useLiveRoute(job, positionStore) {
  const nextStop = ["assigned", "en_route"].includes(job.status) ? "pickup" : "drop";
  const { lat, lng } = nextStop === "pickup" ? getPickupPoint(job) : getDropPoint(job);
  const hasPosition = useStore(positionStore, (state) => state.position !== null);

  const { data: route } = useQuery({
    queryKey: ["liveRoute", job.id, job.driverId, nextStop],
    enabled: hasPosition,
    staleTime: ETA_REFRESH_INTERVAL_MS,
    refetchInterval: ETA_REFRESH_INTERVAL_MS,
    async queryFn({ client, queryKey }) {
      const origin = positionStore.getState().position;
      const remainingRoute = await fetchRoute(origin, { lat, lng });
      if (remainingRoute.isApproximate && isRecentRoadRoute(client.getQueryState(queryKey))) {
        throw new Error("getRoute failed, so the previous road route stays");
      }
      return {
        ...remainingRoute,
        points: getRoutePoints(remainingRoute.polyline, origin, { lat, lng })
      };
    }
  });

  const map = useMemo(
    () => ({
      markers: [createStopMarker(nextStop, { lat, lng })],
      driverPosition: positionStore,
      route: route?.points ?? null,
      isRouteApproximate: route?.isApproximate,
      focusPoints: [{ lat, lng }, ...(route?.points ?? [])]
    }),
    [nextStop, lat, lng, positionStore, route]
  );

  return { nextStop, route, map };
}
