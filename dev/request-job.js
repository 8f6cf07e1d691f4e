import { randomUUID } from "node:crypto";

const RAMALLAH_TO_BIRZEIT_TOW = {
  service: "tow",
  details: { vehicleType: "car", rolls: true },
  pickupLat: 31.9038,
  pickupLng: 35.2034,
  pickupAddress: "Ramallah",
  dropLat: 31.9696,
  dropLng: 35.1941,
  dropAddress: "Birzeit"
};

/** Creates a job as the customer `client` at the server's price, and returns its id. */
export async function requestJob(client, fields = {}) {
  const request = { jobId: randomUUID(), ...RAMALLAH_TO_BIRZEIT_TOW, ...fields };
  try {
    // A wrong price is refused together with the right one.
    await client.callFunction("createJob", { ...request, expectedPrice: 1 });
  } catch (error) {
    if (error.details?.reason !== "price_changed") throw error;
    await client.callFunction("createJob", {
      ...request,
      expectedPrice: error.details.estimate.estMid
    });
  }
  return request.jobId;
}
