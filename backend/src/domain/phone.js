// The es6 entry omits the transpiler helpers that the default one repeats in each module.
import { parsePhoneNumberFromString } from "libphonenumber-js/min/es6";

import { MAX_PHONE_INPUT_LENGTH } from "./limits.js";
import { SERVICE_AREA } from "./service-area.js";
import { normalizeDigits } from "./text.js";

function parseInCountry(text, countryCode) {
  const phone = parsePhoneNumberFromString(normalizeDigits(text), countryCode);
  return phone?.isValid() ? phone.number : null;
}

/** Returns `text` in E.164 format, or null if it is not a valid phone number. */
export function parsePhone(text) {
  if (text.length > MAX_PHONE_INPUT_LENGTH) return null;
  const { countryCode, foreignMobile } = SERVICE_AREA;
  const phone = parseInCountry(text, countryCode);
  // The small metadata set checks a number's length, but not its operator prefix.
  if (!foreignMobile.pattern.test(phone)) return phone;
  const foreignPhone = parseInCountry(text, foreignMobile.countryCode);
  return foreignPhone === phone ? null : foreignPhone;
}
