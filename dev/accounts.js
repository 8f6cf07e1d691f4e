import { readFile } from "node:fs/promises";

import { SERVICES } from "@shayyal/backend/domain/services";
import { PHOTO_URL_PREFIX } from "@shayyal/backend/domain/vehicle-schema";

import { adminAuth, adminFirestore } from "./admin.js";

export const getVehiclePhotoUrl = (service) => new URL(`assets/${service}.jpg`, import.meta.url);

async function createVehicle(
  driverId,
  { services = SERVICES, plate = "6-4821-93", capacity = "medium" }
) {
  const photoUrl = PHOTO_URL_PREFIX + (await readFile(getVehiclePhotoUrl(services[0]), "base64"));
  await adminFirestore
    .doc(`vehicles/${driverId}`)
    .set({ driverId, services, plate, capacity, photoUrl });
}

/** Creates a finished account on the emulators and, if `vehicle` is given, its vehicle. */
export async function createAccount({ id, vehicle, ...profile }) {
  const email = profile.email ?? `${id}@example.com`;
  await adminAuth.createUser({ uid: id, email });
  await adminFirestore.doc(`users/${id}`).set({
    email,
    phone: "+970599000000",
    language: "en",
    ratingAvg: 0,
    ratingCount: 0,
    activeJobId: null,
    createdAt: new Date(),
    deletedAt: null,
    ...profile
  });
  if (vehicle) await createVehicle(id, vehicle);
}
