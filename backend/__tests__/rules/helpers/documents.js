import { serverTimestamp } from "firebase/firestore";

import { HOUR_MS } from "../../../src/domain/limits.js";
import { INITIAL_PRICING } from "../../../src/domain/pricing.js";
import { PHOTO_URL_PREFIX } from "../../../src/domain/vehicle-schema.js";

// Each builder returns a document that the rules accept. A negative test overrides one property.

export const buildSavedAddress = (overrides) => ({
  lat: 31.9,
  lng: 35.2,
  address: "Al-Manara, Ramallah",
  updatedAt: serverTimestamp(),
  ...overrides
});

export const buildVehicle = (driverId, overrides) => ({
  driverId,
  services: ["tow", "cargo"],
  plate: "6-1234-H",
  capacity: "medium",
  photoUrl: `${PHOTO_URL_PREFIX}/9j/4AAQ+A==`,
  ...overrides
});

export const buildHeartbeat = (overrides) => ({
  lat: 31.9,
  lng: 35.2,
  heading: 90.5,
  updatedAt: serverTimestamp(),
  ...overrides
});

export const buildPresence = (driverId, overrides) =>
  buildHeartbeat({ driverId, online: true, ...overrides });

export const buildOffer = (jobId, overrides) => ({
  jobId,
  driverId: "idleDriver",
  price: 160,
  etaMin: 12,
  status: "pending",
  createdAt: serverTimestamp(),
  driverName: "Samir Odeh",
  ratingAvg: 4.5,
  ratingCount: 8,
  capacity: "medium",
  ...overrides
});

export const buildMessage = (threadId, senderId, overrides) => ({
  threadId,
  senderId,
  body: "I am by the blue gate",
  quickReplyKey: null,
  sentAt: serverTimestamp(),
  deliveredAt: null,
  ...overrides
});

const buildUser = (role, overrides) => ({
  role,
  name: "Samir Odeh",
  phone: "+970599123456",
  email: "samir@example.com",
  language: "ar",
  ratingAvg: 4.5,
  ratingCount: 8,
  createdAt: serverTimestamp(),
  deletedAt: null,
  activeJobId: null,
  ...overrides
});

export const USERS = {
  customer: buildUser("customer"),
  assignedDriver: buildUser("driver", { activeJobId: "activeJob" }),
  idleDriver: buildUser("driver"),
  newDriver: buildUser("driver"),
  otherCustomer: buildUser("customer"),
  otherDriver: buildUser("driver"),
  agent: buildUser("agent")
};

const searchingJob = { customerId: "customer", driverId: null, status: "searching" };
const openRequest = {
  service: "tow",
  details: { vehicleType: "car", rolls: true },
  estMid: 160,
  // Rules compare with the emulator's clock, which a test cannot inject.
  offersCloseAt: new Date(Date.now() + HOUR_MS)
};

/**
 * The database before each test, by path. `customer` owns three jobs: `activeJob` with
 * `assignedDriver`, `offeredJob` with an offer from `idleDriver`, and `newJob` with no offer.
 * `newDriver` has never been online. `otherCustomer` and `otherDriver` are party to nothing.
 */
export const SEED_DOCUMENTS = {
  ...Object.fromEntries(Object.entries(USERS).map(([userId, user]) => [`users/${userId}`, user])),
  "users/customer/savedAddresses/home": buildSavedAddress(),
  "vehicles/assignedDriver": buildVehicle("assignedDriver"),
  "vehicles/idleDriver": buildVehicle("idleDriver"),
  "vehicles/newDriver": buildVehicle("newDriver"),
  "vehicles/otherDriver": buildVehicle("otherDriver"),
  "presence/assignedDriver": buildPresence("assignedDriver", { activeCustomerId: "customer" }),
  "presence/idleDriver": buildPresence("idleDriver"),
  "presence/otherDriver": buildPresence("otherDriver"),
  "jobs/activeJob": { customerId: "customer", driverId: "assignedDriver", status: "assigned" },
  "jobs/newJob": searchingJob,
  "jobs/offeredJob": searchingJob,
  "jobs/offeredJob/offers/idleDriver": buildOffer("offeredJob"),
  "openRequests/newJob": openRequest,
  "openRequests/offeredJob": openRequest,
  "threads/activeJob/messages/first": buildMessage("activeJob", "customer"),
  "threads/support_customer/messages/first": buildMessage("support_customer", "customer"),
  "supportThreads/support_customer": { userId: "customer", status: "open" },
  "ratings/pastJob_customer": { fromId: "customer", toId: "assignedDriver", stars: 5 },
  "pricingConfig/tow": INITIAL_PRICING.tow,
  "signInCodes/hash": { attemptCount: 0 },
  "rateLimits/hash": { count: 1 },
  "pushReceipts/hash": { expiresAt: serverTimestamp() },
  "pushTokens/hash": { userId: "customer", token: "token", platform: "ios" }
};
