import { expect, test } from "vitest";

import {
  MAX_PHOTO_URL_LENGTH,
  MAX_PLATE_LENGTH,
  MIN_PLATE_LENGTH
} from "../../src/domain/limits.js";
import { SERVICES, SIZE_CLASSES } from "../../src/domain/services.js";
import { PHOTO_URL_PREFIX } from "../../src/domain/vehicle-schema.js";
import { buildVehicle } from "./helpers/documents.js";
import { setUpRules } from "./helpers/rules-environment.js";

const { canSet, deleteAsServer } = setUpRules();

const canSaveVehicle = (userId, overrides) =>
  canSet(userId, `vehicles/${userId}`, buildVehicle(userId, overrides));

test("a driver can create a first vehicle", async () => {
  await deleteAsServer("vehicles/newDriver");

  expect(await canSaveVehicle("newDriver")).toBe(true);
});

test("a customer cannot create a vehicle", async () => {
  expect(await canSaveVehicle("customer")).toBe(false);
});

test("a driver cannot change the vehicle during a job", async () => {
  expect(await canSaveVehicle("assignedDriver")).toBe(false);
});

test.each([
  ["every service", { services: SERVICES }],
  ["the shortest plate", { plate: "7".repeat(MIN_PLATE_LENGTH) }],
  ["the longest plate", { plate: "7".repeat(MAX_PLATE_LENGTH) }],
  ["the largest photo", { photoUrl: PHOTO_URL_PREFIX.padEnd(MAX_PHOTO_URL_LENGTH, "A") }],
  ...SIZE_CLASSES.map((capacity) => [`the capacity ${capacity}`, { capacity }])
])("a vehicle accepts %s", async (_, overrides) => {
  expect(await canSaveVehicle("idleDriver", overrides)).toBe(true);
});

test.each([
  ["another driver's id", { driverId: "otherDriver" }],
  ["no service", { services: [] }],
  ["an unknown service", { services: ["taxi"] }],
  ["a repeated service", { services: ["tow", "tow"] }],
  ["services that are a string", { services: "tow" }],
  ["a plate that is too short", { plate: "7".repeat(MIN_PLATE_LENGTH - 1) }],
  ["a plate that is too long", { plate: "7".repeat(MAX_PLATE_LENGTH + 1) }],
  ["an unknown capacity", { capacity: "huge" }],
  [
    "a photo that is too large",
    { photoUrl: PHOTO_URL_PREFIX.padEnd(MAX_PHOTO_URL_LENGTH + 1, "A") }
  ],
  ["a photo on a remote host", { photoUrl: `https://example.com/?${PHOTO_URL_PREFIX}AAAA` }],
  ["a missing photo", { photoUrl: undefined }],
  ["an unknown field", { isVerified: true }]
])("a vehicle refuses %s", async (_, overrides) => {
  expect(await canSaveVehicle("idleDriver", overrides)).toBe(false);
});
