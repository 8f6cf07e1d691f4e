// Jobs as the functions store them, in one commit: the calls that lead there take seconds a test.
import { randomUUID } from "node:crypto";

import {
  adminFirestore,
  createCustomer,
  createDriver,
  DROP,
  getTimestampAgo,
  PICKUP,
  writeDocuments
} from "./backend";

const TOW_REQUEST = {
  service: "tow",
  details: { vehicleType: "car", rolls: true },
  note: "",
  scheduledAt: null,
  pickupLat: PICKUP.lat,
  pickupLng: PICKUP.lng,
  dropLat: DROP.lat,
  dropLng: DROP.lng,
  distanceKm: 10,
  durationMin: 20,
  isApproximate: true,
  estMin: 144,
  estMid: 160,
  estMax: 184
};

const createParty = (name, phone) => ({ name, phone, ratingAvg: 0, ratingCount: 0 });

function createJobDocument(customer, status) {
  const now = getTimestampAgo(0);
  return {
    ...TOW_REQUEST,
    pickupAddress: "Ramallah",
    dropAddress: "Birzeit",
    polyline: null,
    priceBreakdown: [
      { type: "base", quantity: 1, unitPrice: 100, amount: 100 },
      { type: "distance", quantity: 10, unitPrice: 6, amount: 60 }
    ],
    customerId: customer.id,
    customer: createParty("Layla Haddad", null),
    driverId: null,
    driver: null,
    agreedPrice: null,
    isAutoAssigned: false,
    status,
    statusHistory: [{ status, at: now }],
    cancelReason: null,
    cancelNote: null,
    ratedBy: [],
    createdAt: now,
    searchStartedAt: now,
    assignedAt: null,
    completedAt: null,
    endedAt: null,
    nextDeadlineAt: null
  };
}

/** Returns the id of a 10 km tow, estimated at ₪160, whose offer window has just opened. */
export async function createSearchingJob(customer, requestFields) {
  const jobId = randomUUID();
  const offersCloseAt = getTimestampAgo(-90_000);
  const job = { ...createJobDocument(customer, "searching"), nextDeadlineAt: offersCloseAt };
  await writeDocuments(adminFirestore, [
    [`jobs/${jobId}`, { ...job, ...requestFields }],
    [`openRequests/${jobId}`, { ...TOW_REQUEST, ...requestFields, offersCloseAt }]
  ]);
  return jobId;
}

async function createJobWithDriver(status) {
  const [customer, driver] = await Promise.all([createCustomer(), createDriver()]);
  const jobId = randomUUID();
  const job = createJobDocument(customer, status);
  const isActive = status === "assigned";
  const endedAt = isActive ? null : job.createdAt;
  const assignment = {
    customer: createParty("Layla Haddad", isActive ? "+970599000201" : null),
    driverId: driver.id,
    driver: {
      ...createParty("Samer Khalil", isActive ? "+970599000202" : null),
      plate: "6-4821-93",
      capacity: "medium"
    },
    agreedPrice: 170,
    assignedAt: job.createdAt
  };
  await writeDocuments(adminFirestore, [
    [`jobs/${jobId}`, { ...job, ...assignment, completedAt: endedAt, endedAt }],
    [`users/${driver.id}`, { activeJobId: isActive ? jobId : null }],
    [`presence/${driver.id}`, { activeCustomerId: isActive ? customer.id : null }]
  ]);
  return { customer, driver, jobId };
}

// Both return a new `customer` and `driver`, and the `jobId` of their tow at ₪170.
export const createAssignedJob = () => createJobWithDriver("assigned");
export const createCompletedJob = () => createJobWithDriver("completed");
