// The es6 entry omits the transpiler helpers that the default one repeats in each module.
import { parsePhoneNumberFromString } from "libphonenumber-js/min/es6";

import { MAX_PHONE_INPUT_LENGTH } from "./limits.js";
import { SERVICE_AREA } from "./service-area.js";
import { normalizeDigits } from "./text.js";

/** Returns `text` in E.164 format, or null if it is not a valid phone number. */
export function parsePhone(text) {
  if (text.length > MAX_PHONE_INPUT_LENGTH) return null;
  const phone = parsePhoneNumberFromString(normalizeDigits(text), SERVICE_AREA.countryCode);
  return phone?.isValid() ? phone.number : null;
}
