import { serverTimestamp } from "firebase/firestore";
import { describe, expect, test } from "vitest";

import { buildHeartbeat, buildPresence, buildVehicle } from "./helpers/documents.js";
import { setUpRules } from "./helpers/rules-environment.js";

const { canGet, canSet, canUpdate, deleteAsServer, mergeAsServer } = setUpRules();

const canGoOnline = (userId, overrides) =>
  canSet(userId, `presence/${userId}`, buildPresence(userId, overrides), { merge: true });
const canGoOffline = (userId) =>
  canUpdate(userId, `presence/${userId}`, { online: false, updatedAt: serverTimestamp() });
const canSendHeartbeat = (overrides) =>
  canUpdate("idleDriver", "presence/idleDriver", buildHeartbeat(overrides));

const INVALID_FIELDS = [
  ["another driver's id", { driverId: "otherDriver" }],
  ["an online flag that is a string", { online: "true" }],
  ["a latitude below -90", { lat: -90.1 }],
  ["a latitude that is NaN", { lat: NaN }],
  ["a longitude above 180", { lng: 180.1 }],
  ["a longitude that is a string", { lng: "35.2" }],
  ["a negative heading", { heading: -1 }],
  ["a heading above 360", { heading: 361 }],
  ["a client timestamp", { updatedAt: new Date("2100-01-01") }],
  ["a missing timestamp", { updatedAt: undefined }],
  ["an activeCustomerId", { activeCustomerId: "otherCustomer" }]
];

describe("going online", () => {
  test.each(INVALID_FIELDS)("refuses %s", async (_, overrides) => {
    expect(await canGoOnline("newDriver", overrides)).toBe(false);
  });

  test("needs a vehicle", async () => {
    await deleteAsServer("vehicles/newDriver");

    expect(await canGoOnline("newDriver")).toBe(false);
  });

  test("needs the driver role", async () => {
    await mergeAsServer({ "vehicles/customer": buildVehicle("customer") });

    expect(await canGoOnline("customer")).toBe(false);
  });

  test("can be repeated during a job", async () => {
    expect(await canGoOnline("assignedDriver")).toBe(true);
  });

  test("cannot remove activeCustomerId by replacing the document", async () => {
    const presence = buildPresence("assignedDriver");

    expect(await canSet("assignedDriver", "presence/assignedDriver", presence)).toBe(false);
  });
});

describe("a heartbeat", () => {
  test.each([0, 360])("accepts the heading %d", async (heading) => {
    expect(await canSendHeartbeat({ heading })).toBe(true);
  });

  test.each(INVALID_FIELDS)("refuses %s", async (_, overrides) => {
    expect(await canSendHeartbeat(overrides)).toBe(false);
  });
});

describe("going offline", () => {
  test("is allowed for an idle driver", async () => {
    expect(await canGoOffline("idleDriver")).toBe(true);
  });

  test("is refused during a job", async () => {
    expect(await canGoOffline("assignedDriver")).toBe(false);
  });

  test("ends access to open requests", async () => {
    await mergeAsServer({ "presence/idleDriver": { online: false } });

    expect(await canGet("idleDriver", "openRequests/newJob")).toBe(false);
  });
});

test("a driver can read their presence before it exists", async () => {
  expect(await canGet("newDriver", "presence/newDriver")).toBe(true);
});

test("a customer loses the driver's position when the job ends", async () => {
  await mergeAsServer({ "presence/assignedDriver": { activeCustomerId: null } });

  expect(await canGet("customer", "presence/assignedDriver")).toBe(false);
});
