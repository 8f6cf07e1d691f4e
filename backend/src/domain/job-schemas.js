import { z } from "zod/v3";

import {
  addressSchema,
  createIntegerSchema,
  jobIdSchema,
  latitudeSchema,
  longitudeSchema,
  optionalNoteSchema,
  priceSchema
} from "./field-schemas.js";
import { MAX_FLOOR, MAX_ROOMS, MAX_STARS, MIN_ROOMS } from "./limits.js";
import { getOfferPriceRange } from "./pricing.js";
import { SERVICES, SIZE_CLASSES, VEHICLE_TYPES } from "./services.js";

export const DETAILS_SCHEMAS = {
  tow: z.object({ vehicleType: z.enum(VEHICLE_TYPES), rolls: z.boolean() }),
  cargo: z.object({ load: z.enum(SIZE_CLASSES) }),
  furniture: z.object({
    rooms: createIntegerSchema(MIN_ROOMS, MAX_ROOMS, "invalid_rooms"),
    floor: createIntegerSchema(0, MAX_FLOOR, "invalid_floor"),
    elevator: z.boolean()
  })
};

export const newJobSchema = z.discriminatedUnion(
  "service",
  SERVICES.map((service) =>
    z.object({
      jobId: jobIdSchema,
      service: z.literal(service),
      pickupLat: latitudeSchema,
      pickupLng: longitudeSchema,
      pickupAddress: addressSchema,
      dropLat: latitudeSchema,
      dropLng: longitudeSchema,
      dropAddress: addressSchema,
      details: DETAILS_SCHEMAS[service],
      note: optionalNoteSchema,
      scheduledAt: z.string().datetime({ offset: true }).nullable().default(null),
      expectedPrice: priceSchema
    })
  )
);

export const ratingSchema = z.object({
  stars: createIntegerSchema(1, MAX_STARS, "stars_required"),
  comment: optionalNoteSchema
});

export function createOfferPriceSchema(estMid) {
  const { minPrice, maxPrice } = getOfferPriceRange(estMid);
  return createIntegerSchema(minPrice, maxPrice, "offer_out_of_range");
}
