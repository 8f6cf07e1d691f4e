import { z } from "zod/v3";

import { withNormalizedText } from "./field-schemas.js";
import { MAX_PHOTO_URL_LENGTH, MAX_PLATE_LENGTH, MIN_PLATE_LENGTH } from "./limits.js";
import { SERVICES, SIZE_CLASSES } from "./services.js";
import { collapseWhitespace, normalizeDigits } from "./text.js";

export const PHOTO_URL_PREFIX = "data:image/jpeg;base64,";

export const vehicleSchema = z.object({
  services: z.array(z.enum(SERVICES)).min(1, "service_required").max(SERVICES.length),
  plate: withNormalizedText(
    (text) => collapseWhitespace(normalizeDigits(text)).toUpperCase(),
    z.string().min(MIN_PLATE_LENGTH, "invalid_plate").max(MAX_PLATE_LENGTH, "invalid_plate")
  ),
  capacity: z.enum(SIZE_CLASSES),
  photoUrl: z
    .string({ message: "photo_required" })
    .startsWith(PHOTO_URL_PREFIX, "photo_required")
    .max(MAX_PHOTO_URL_LENGTH, "photo_too_large")
});
