import { z } from "zod/v3";

import { languageSchema, nameSchema, withNormalizedText } from "./field-schemas.js";
import { parsePhone } from "./phone.js";

/** The roles that a user can choose. Only an operator script grants the agent role. */
export const SIGN_UP_ROLES = ["customer", "driver"];

export const contactSchema = z.object({
  name: nameSchema,
  phone: withNormalizedText(parsePhone, z.string({ message: "invalid_phone" }))
});

export const newProfileSchema = contactSchema.extend({
  role: z.enum(SIGN_UP_ROLES),
  language: languageSchema
});
