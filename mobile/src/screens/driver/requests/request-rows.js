import { getDistanceKm, getPickupPoint, roundToDecimals } from "@shayyal/backend/domain/geometry";
import { REQUEST_RADIUS_KM } from "@shayyal/backend/domain/limits";
import { canVehicleServe } from "@shayyal/backend/domain/services";

/** Returns the requests that the driver can offer on, oldest first so that new ones move no card. */
export function getRequestRows({ requests, offers, vehicle, position }) {
  return requests
    .flatMap((request) => {
      const distanceKm = getDistanceKm(position, getPickupPoint(request));
      const offer = offers.find(({ jobId }) => jobId === request.id);
      // A driver has one offer document for each job, so a closed offer cannot be sent again.
      const isOfferClosed = offer !== undefined && offer.status !== "pending";
      if (distanceKm > REQUEST_RADIUS_KM || isOfferClosed || !canVehicleServe(vehicle, request))
        return [];
      return { id: request.id, request, offer, pickupDistanceKm: roundToDecimals(distanceKm, 1) };
    })
    .sort((first, second) => first.request.offersCloseAt - second.request.offersCloseAt);
}
