// Metro does not tree-shake, and the `zod/v3` entry is a fraction of the size of `zod`.
import { z } from "zod/v3";

import {
  CODE_LENGTH,
  MAX_ADDRESS_LENGTH,
  MAX_EMAIL_LENGTH,
  MAX_MESSAGE_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MIN_NAME_LENGTH
} from "./limits.js";
import { LANGUAGES } from "./service-area.js";
import { collapseWhitespace, normalizeDigits, removeDirectionMarks } from "./text.js";

// The message of each issue that typed input can cause is a reason code, which the app translates.

/** Returns a schema that applies `normalize` to a string before `schema` validates it. */
export function withNormalizedText(normalize, schema) {
  return z.preprocess((value) => (typeof value === "string" ? normalize(value) : value), schema);
}

/** Returns a schema for an integer in [`min`, `max`], given as a number or as typed text. */
export function createIntegerSchema(min, max, reason) {
  const parseInteger = (text) => {
    const digits = normalizeDigits(text).trim();
    return /^\d+$/.test(digits) ? Number(digits) : text;
  };
  return withNormalizedText(
    parseInteger,
    z.number({ message: reason }).int(reason).min(min, reason).max(max, reason)
  );
}

export const emailSchema = withNormalizedText(
  (text) => normalizeDigits(text).trim().toLowerCase(),
  z.string().max(MAX_EMAIL_LENGTH, "invalid_email").pipe(z.string().email("invalid_email"))
);

export const codeSchema = withNormalizedText(
  (text) => normalizeDigits(text).replace(/[\s-]/g, ""),
  z.string().length(CODE_LENGTH, "invalid_code").regex(/^\d+$/, "invalid_code")
);

export const nameSchema = withNormalizedText(
  (text) => collapseWhitespace(removeDirectionMarks(text)),
  z.string().min(MIN_NAME_LENGTH, "invalid_name").max(MAX_NAME_LENGTH, "invalid_name")
);

export const noteSchema = z.string().trim().max(MAX_NOTE_LENGTH, "note_too_long");
export const optionalNoteSchema = noteSchema.nullish().transform((note) => note ?? "");

export const messageBodySchema = z
  .string()
  .trim()
  .min(1, "message_empty")
  .max(MAX_MESSAGE_LENGTH, "message_too_long");

export const languageSchema = z.enum(LANGUAGES);
export const addressSchema = z.string().trim().min(1).max(MAX_ADDRESS_LENGTH);
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const pointSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });
export const priceSchema = z.number().int().positive().safe();
export const jobIdSchema = z.string().uuid();
/** A user id or a thread id. Excludes slashes, and the ids that Firestore reserves. */
export const documentIdSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,149}$/);
