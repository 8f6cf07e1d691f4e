import { deleteField, serverTimestamp } from "firebase/firestore";
import { describe, expect, test } from "vitest";

import { MAX_ADDRESS_LENGTH, MAX_NAME_LENGTH, MIN_NAME_LENGTH } from "../../src/domain/limits.js";
import { LANGUAGES } from "../../src/domain/service-area.js";
import { buildSavedAddress } from "./helpers/documents.js";
import { setUpRules } from "./helpers/rules-environment.js";

const { canSet, canUpdate } = setUpRules();

describe("a profile update", () => {
  const canUpdateProfile = (changes) => canUpdate("customer", "users/customer", changes);

  test.each([
    ["the shortest name", { name: "a".repeat(MIN_NAME_LENGTH) }],
    ["the longest Arabic name", { name: "ل".repeat(MAX_NAME_LENGTH) }],
    ["another country's phone number", { phone: "+14155552671" }],
    ...LANGUAGES.map((language) => [`the language ${language}`, { language }])
  ])("accepts %s", async (_, changes) => {
    expect(await canUpdateProfile(changes)).toBe(true);
  });

  test.each([
    ["a name that is too short", { name: "a".repeat(MIN_NAME_LENGTH - 1) }],
    ["a name that is too long", { name: "a".repeat(MAX_NAME_LENGTH + 1) }],
    ["a blank name", { name: "   " }],
    ["a name that is a list", { name: ["a", "b"] }],
    ["a removed name", { name: deleteField() }],
    ["a phone number in national format", { phone: "0599123456" }],
    ["a phone number with a suffix", { phone: "+970599123456,1" }],
    ["an unsupported language", { language: "fr" }],
    ["a role", { role: "driver" }],
    ["an email", { email: "other@example.com" }],
    ["a ratingAvg", { ratingAvg: 5 }],
    ["a ratingCount", { ratingCount: 100 }],
    ["an activeJobId", { activeJobId: "newJob" }],
    ["a deletedAt", { deletedAt: serverTimestamp() }],
    ["an unknown field", { isVerified: true }]
  ])("refuses %s", async (_, changes) => {
    expect(await canUpdateProfile(changes)).toBe(false);
  });
});

describe("a saved address", () => {
  const canSaveAddress = (addressId, overrides) =>
    canSet("customer", `users/customer/savedAddresses/${addressId}`, buildSavedAddress(overrides));

  test.each(["home", "work", "garage"])("accepts the id %s", async (addressId) => {
    expect(await canSaveAddress(addressId)).toBe(true);
  });

  test("refuses any other id", async () => {
    expect(await canSaveAddress("school")).toBe(false);
  });

  test("accepts the longest address", async () => {
    expect(await canSaveAddress("work", { address: "a".repeat(MAX_ADDRESS_LENGTH) })).toBe(true);
  });

  describe.each([
    ["create", "work"],
    ["update", "home"]
  ])("on %s", (_, addressId) => {
    test.each([
      ["an address that is too long", { address: "a".repeat(MAX_ADDRESS_LENGTH + 1) }],
      ["an empty address", { address: "" }],
      ["a latitude above 90", { lat: 90.1 }],
      ["a missing longitude", { lng: undefined }],
      ["a client timestamp", { updatedAt: new Date(0) }],
      ["an unknown field", { label: "Office" }]
    ])("refuses %s", async (_, overrides) => {
      expect(await canSaveAddress(addressId, overrides)).toBe(false);
    });
  });
});
