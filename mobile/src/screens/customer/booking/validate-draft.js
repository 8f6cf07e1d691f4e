import { noteSchema } from "@shayyal/backend/domain/field-schemas";
import { DETAILS_SCHEMAS } from "@shayyal/backend/domain/job-schemas";
import { isTripTooShort } from "@shayyal/backend/domain/route";

/** Returns the reason code of the first invalid value in `draft`, or null. */
export function getDraftError({ service, details, note, pickup, drop }) {
  if (pickup && drop && isTripTooShort(pickup, drop)) return "trip_too_short";
  const error =
    DETAILS_SCHEMAS[service].safeParse(details).error ?? noteSchema.safeParse(note).error;
  return error?.issues[0].message ?? null;
}
