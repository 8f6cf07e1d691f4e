import { getPickupPoint } from "@shayyal/backend/domain/geometry";
import { deleteDoc, serverTimestamp, setDoc } from "firebase/firestore";

import { getDocumentRef } from "@/api/documents";
import { createReasonError, isRefusedByRules, withTimeout } from "@/api/requests";
import { fetchRoute } from "@/api/routes";

const getOfferRef = (jobId, driverId) => getDocumentRef("jobs", jobId, "offers", driverId);

export async function sendOffer({ request, driver, vehicle, position, price }) {
  const routeToPickup = await fetchRoute(position, getPickupPoint(request));
  const offer = {
    jobId: request.id,
    driverId: driver.id,
    price,
    etaMin: routeToPickup.durationMin,
    status: "pending",
    createdAt: serverTimestamp(),
    driverName: driver.name,
    ratingAvg: driver.ratingAvg,
    ratingCount: driver.ratingCount,
    capacity: vehicle.capacity
  };
  try {
    await withTimeout(setDoc(getOfferRef(request.id, driver.id), offer));
  } catch (error) {
    if (!isRefusedByRules(error)) throw error;
    throw createReasonError(
      "offer_refused",
      `the rules refused price ${price} on job ${request.id}`
    );
  }
}

export function withdrawOffer(jobId, driverId) {
  return withTimeout(deleteDoc(getOfferRef(jobId, driverId)));
}
