import { createJob, getJob } from "@shayyal/backend/__tests__/helpers/jobs";
import { test } from "@shayyal/backend/__tests__/helpers/test-backend";
import { expect } from "vitest";

import { setPrices } from "../prices.js";

test("setPrices keeps the prices that it is not given", async ({ backend }) => {
  await setPrices(backend.firestore, "furniture", { perRoom: "150" });
  await setPrices(backend.firestore, "furniture", { perKm: "8.25" });

  expect(await backend.getDocument("pricingConfig/furniture")).toEqual({
    service: "furniture",
    base: 200,
    perKm: 8.25,
    extras: { perRoom: 150, perFloorNoElevator: 30 }
  });
});

test("a new job of 10 km is estimated at the new prices", async ({ backend }) => {
  await setPrices(backend.firestore, "tow", { base: "١١٠", perKm: "6.5" });

  const job = await createJob(backend, { expectedPrice: 175 });

  expect((await getJob(backend, job)).estMid).toBe(175);
});

test("setPrices with no price only reads", async ({ backend }) => {
  expect(await setPrices(backend.firestore, "cargo", {})).toEqual({ base: 60, perKm: 5 });
  expect(await backend.getDocumentIds("pricingConfig")).toEqual([]);
});

test.for([
  ["taxi", { base: "100" }, 'service is "taxi"'],
  ["cargo", { perRoom: "100" }, "cargo has no price perRoom"],
  ["tow", { base: "0" }, 'base is "0"'],
  ["tow", { base: "99.5" }, 'base is "99.5"'],
  ["tow", { base: "10000" }, 'base is "10000"'],
  ["tow", { base: "110", perKm: "6.125" }, 'perKm is "6.125"'],
  ["tow", { perKm: "" }, 'perKm is ""'],
  ["tow", { nonRollingFee: "-5" }, 'nonRollingFee is "-5"']
])("setPrices refuses %s with %j", async ([service, textsByName, message], { backend }) => {
  await expect(setPrices(backend.firestore, service, textsByName)).rejects.toThrow(message);
  expect(await backend.getDocumentIds("pricingConfig")).toEqual([]);
});
