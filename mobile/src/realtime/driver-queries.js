import { getBoundingBox, roundToDecimals } from "@shayyal/backend/domain/geometry";
import { OFFER_WINDOW_MS, REQUEST_RADIUS_KM } from "@shayyal/backend/domain/limits";
import { collectionGroup, limit, orderBy, query, where } from "firebase/firestore";
import { useMemo } from "react";

import { getCollectionRef, getDatabase } from "@/api/documents";
import { useLiveQuery } from "@/realtime/use-listener";
import { getServerTimeMs } from "@/state/server-clock";

const MAX_REQUEST_COUNT = 50;
const MAX_OFFER_COUNT = 50;
// The query's centre moves in steps of about 1 km, so that it does not restart on every position.
const CENTER_DECIMALS = 2;
const CENTER_MARGIN_KM = 1;

/** Listens to the open requests for `services` in the box around the request radius. */
export function useOpenRequests(position, services) {
  const lat = roundToDecimals(position.lat, CENTER_DECIMALS);
  const lng = roundToDecimals(position.lng, CENTER_DECIMALS);
  const requestsQuery = useMemo(() => {
    const box = getBoundingBox({ lat, lng }, REQUEST_RADIUS_KM + CENTER_MARGIN_KM);
    return query(
      getCollectionRef("openRequests"),
      where("service", "in", services),
      where("pickupLat", ">=", box.minLat),
      where("pickupLat", "<=", box.maxLat),
      where("pickupLng", ">=", box.minLng),
      where("pickupLng", "<=", box.maxLng),
      limit(MAX_REQUEST_COUNT)
    );
  }, [lat, lng, services]);
  return useLiveQuery(requestsQuery);
}

/** Listens to the driver's offers that could still be pending at mount, and all later ones. */
export function useOwnOffers(driverId) {
  const offersQuery = useMemo(
    () =>
      query(
        collectionGroup(getDatabase(), "offers"),
        where("driverId", "==", driverId),
        where("createdAt", ">=", new Date(getServerTimeMs() - OFFER_WINDOW_MS)),
        orderBy("createdAt", "desc"),
        limit(MAX_OFFER_COUNT)
      ),
    [driverId]
  );
  return useLiveQuery(offersQuery);
}
