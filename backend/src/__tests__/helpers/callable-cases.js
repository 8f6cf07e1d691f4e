import { buildJobRequest } from "./jobs.js";

const jobId = "6f1c1a52-7a3b-4c58-9d2e-0b8a4f6e1c37";
const ALL_ROLES = ["customer", "driver", "agent"];

/** A valid input for every callable, and the roles that may call those that need a profile. */
export const CALLABLE_CASES = [
  { name: "requestCode", isPublic: true, input: { email: "layla@example.com", language: "en" } },
  { name: "verifyCode", isPublic: true, input: { email: "layla@example.com", code: "123456" } },
  {
    name: "createProfile",
    input: { name: "Layla", phone: "0599123456", role: "customer", language: "en" }
  },
  { name: "deleteAccount", input: {} },
  { name: "getServerTime", input: {} },
  { name: "unregisterPushToken", input: { token: "abc" } },
  { name: "registerPushToken", roles: ALL_ROLES, input: { token: "abc", platform: "ios" } },
  {
    name: "getRoute",
    roles: ALL_ROLES,
    input: { origin: { lat: 31.9, lng: 35.2 }, destination: { lat: 32, lng: 35.2 } }
  },
  { name: "createJob", roles: ["customer"], input: buildJobRequest({ jobId }) },
  {
    name: "acceptOffer",
    roles: ["customer"],
    input: { jobId, driverId: "driver", expectedPrice: 170 }
  },
  { name: "updateJobStatus", roles: ["driver"], input: { jobId, status: "en_route" } },
  { name: "cancelJob", roles: ALL_ROLES, input: { jobId, cancelNote: "changed_plans" } },
  { name: "listEligibleDrivers", roles: ["agent"], input: { jobId } },
  { name: "reassignJob", roles: ["agent"], input: { jobId, driverId: "driver" } },
  { name: "rateJob", roles: ["customer", "driver"], input: { jobId, stars: 5, comment: "" } },
  { name: "markMessagesDelivered", roles: ALL_ROLES, input: { threadId: jobId } },
  { name: "openSupportThread", roles: ALL_ROLES, input: { jobId } },
  { name: "closeSupportThread", roles: ["agent"], input: { threadId: "support_customer" } }
];
