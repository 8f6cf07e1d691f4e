import { describe, expect, test } from "vitest";

import { MAX_OFFER_ETA_MIN } from "../../src/domain/limits.js";
import { getOfferPriceRange } from "../../src/domain/pricing.js";
import { buildOffer } from "./helpers/documents.js";
import { setUpRules } from "./helpers/rules-environment.js";

const { canDelete, canSet, deleteAsServer, mergeAsServer } = setUpRules();

const EXISTING_OFFER_PATH = "jobs/offeredJob/offers/idleDriver";

const canSendOffer = (overrides) =>
  canSet("idleDriver", "jobs/newJob/offers/idleDriver", buildOffer("newJob", overrides));

describe("the price of an offer", () => {
  test.each([
    { price: 79, isAllowed: false },
    { price: 80, isAllowed: true },
    { price: 240, isAllowed: true },
    { price: 241, isAllowed: false }
  ])("$price on an estimate of 160 is allowed: $isAllowed", async ({ price, isAllowed }) => {
    expect(await canSendOffer({ price })).toBe(isAllowed);
  });

  const { minPrice, maxPrice } = getOfferPriceRange(161);
  test.each([
    { price: minPrice - 1, isAllowed: false },
    { price: minPrice, isAllowed: true },
    { price: maxPrice, isAllowed: true },
    { price: maxPrice + 1, isAllowed: false }
  ])("$price on an odd estimate agrees with getOfferPriceRange", async ({ price, isAllowed }) => {
    await mergeAsServer({ "openRequests/newJob": { estMid: 161 } });

    expect(await canSendOffer({ price })).toBe(isAllowed);
  });
});

describe("an offer", () => {
  test.each([1, MAX_OFFER_ETA_MIN])("accepts an etaMin of %d", async (etaMin) => {
    expect(await canSendOffer({ etaMin })).toBe(true);
  });

  test.each([
    ["a fractional price", { price: 160.5 }],
    ["a price that is a string", { price: "160" }],
    ["an etaMin of 0", { etaMin: 0 }],
    ["an etaMin above the limit", { etaMin: MAX_OFFER_ETA_MIN + 1 }],
    ["a fractional etaMin", { etaMin: 1.5 }],
    ["another job's id", { jobId: "offeredJob" }],
    ["another driver's id", { driverId: "otherDriver" }],
    ["the status accepted", { status: "accepted" }],
    ["a client timestamp", { createdAt: new Date(0) }],
    ["a forged driverName", { driverName: "Someone Else" }],
    ["a forged ratingAvg", { ratingAvg: 5 }],
    ["a forged ratingCount", { ratingCount: 900 }],
    ["a forged capacity", { capacity: "large" }],
    ["a closeReason", { closeReason: "window_closed" }]
  ])("refuses %s", async (_, overrides) => {
    expect(await canSendOffer(overrides)).toBe(false);
  });

  test.each([
    ["after the offer window", { "openRequests/newJob": { offersCloseAt: new Date() } }],
    ["from a driver with an active job", { "users/idleDriver": { activeJobId: "activeJob" } }],
    ["from an offline driver", { "presence/idleDriver": { online: false } }],
    ["from a user who is not a driver", { "users/idleDriver": { role: "customer" } }],
    ["for a service that the vehicle lacks", { "openRequests/newJob": { service: "furniture" } }]
  ])("is refused %s", async (_, documents) => {
    await mergeAsServer(documents);

    expect(await canSendOffer()).toBe(false);
  });

  test("is refused once the request is no longer open", async () => {
    await deleteAsServer("openRequests/newJob");

    expect(await canSendOffer()).toBe(false);
  });

  test.each([
    { load: "small", isAllowed: true },
    { load: "medium", isAllowed: true },
    { load: "large", isAllowed: false }
  ])("of a medium vehicle for a $load load is allowed: $isAllowed", async ({ load, isAllowed }) => {
    await mergeAsServer({ "openRequests/newJob": { service: "cargo", details: { load } } });

    expect(await canSendOffer()).toBe(isAllowed);
  });

  test("cannot replace the driver's pending offer", async () => {
    expect(await canSet("idleDriver", EXISTING_OFFER_PATH, buildOffer("offeredJob"))).toBe(false);
  });

  test.each(["accepted", "rejected", "expired"])("cannot be withdrawn once %s", async (status) => {
    await mergeAsServer({ [EXISTING_OFFER_PATH]: { status } });

    expect(await canDelete("idleDriver", EXISTING_OFFER_PATH)).toBe(false);
  });
});
