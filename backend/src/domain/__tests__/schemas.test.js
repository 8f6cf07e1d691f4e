import { expect, test } from "vitest";

import {
  codeSchema,
  emailSchema,
  messageBodySchema,
  nameSchema,
  optionalNoteSchema
} from "../field-schemas.js";
import { createOfferPriceSchema, DETAILS_SCHEMAS, ratingSchema } from "../job-schemas.js";
import { vehicleSchema } from "../vehicle-schema.js";

const SCHEMAS = {
  email: emailSchema,
  code: codeSchema,
  name: nameSchema,
  note: optionalNoteSchema,
  message: messageBodySchema,
  offerPrice: createOfferPriceSchema(160),
  ...DETAILS_SCHEMAS.furniture.shape,
  ...ratingSchema.shape,
  ...vehicleSchema.shape
};

const getReason = (field, input) => SCHEMAS[field].safeParse(input).error?.issues[0].message;

test.for([
  ["email", " Layla@Example.COM ", "layla@example.com"],
  ["email", "\u200Flayla٧@example.com", "layla7@example.com"],
  ["code", "٠١٢ ٣٤٥", "012345"],
  ["name", "\u200F ليلى   حداد ", "ليلى حداد"],
  ["note", null, ""],
  ["offerPrice", "٨٠", 80],
  ["offerPrice", " 240 ", 240],
  ["rooms", "١٠", 10],
  ["floor", "0", 0],
  ["floor", 50, 50],
  ["plate", " ab  ١٢٣ ", "AB 123"]
])("%s %j parses to %j", ([field, input, expected]) => {
  expect(SCHEMAS[field].parse(input)).toBe(expected);
});

test.for([
  ["email", "layla@example", "invalid_email"],
  ["code", "12345", "invalid_code"],
  ["code", "12345a", "invalid_code"],
  ["name", " L ", "invalid_name"],
  ["message", "  ", "message_empty"],
  ["offerPrice", 79, "offer_out_of_range"],
  ["offerPrice", 241, "offer_out_of_range"],
  ["offerPrice", "100.5", "offer_out_of_range"],
  ["offerPrice", "1e2", "offer_out_of_range"],
  ["rooms", 0, "invalid_rooms"],
  ["rooms", 11, "invalid_rooms"],
  ["floor", "", "invalid_floor"],
  ["floor", 51, "invalid_floor"],
  ["stars", 0, "stars_required"],
  ["stars", 6, "stars_required"],
  ["plate", "1", "invalid_plate"],
  ["services", [], "service_required"],
  ["photoUrl", "https://example.com/truck.jpg", "photo_required"]
])("%s %j is refused with %s", ([field, input, reason]) => {
  expect(getReason(field, input)).toBe(reason);
});

test.for([
  ["name", 60, "invalid_name"],
  ["note", 300, "note_too_long"],
  ["message", 1000, "message_too_long"],
  ["plate", 12, "invalid_plate"]
])("%s has at most %i characters", ([field, maxLength, reason]) => {
  expect(getReason(field, "a".repeat(maxLength))).toBeUndefined();
  expect(getReason(field, "a".repeat(maxLength + 1))).toBe(reason);
});
