import { randomInt } from "node:crypto";

import { Timestamp } from "firebase-admin/firestore";
import * as logger from "firebase-functions/logger";

import {
  CODE_LENGTH,
  CODE_TTL_MS,
  HOUR_MS,
  MAX_CODES_PER_EMAIL_PER_HOUR,
  MAX_CODES_PER_IP_PER_HOUR
} from "../domain/limits.js";
import { createError } from "../errors.js";
import { consumeRateLimits, refundRateLimits } from "../rate-limits.js";
import { computeHmac, getResendLimit, getSignInCodeRef, hashCode } from "./sign-in-codes.js";

const generateCode = () => String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");

function getHourlyLimit(adapters, name, address, maxCount) {
  return { name, key: computeHmac(adapters, address), maxCount, windowMs: HOUR_MS };
}

export async function requestCode(adapters, { ipAddress = "unknown" }, { email, language }) {
  const emailLimits = [
    getHourlyLimit(adapters, "codesPerEmail", email, MAX_CODES_PER_EMAIL_PER_HOUR),
    getResendLimit(adapters, email)
  ];
  const ipLimit = getHourlyLimit(adapters, "codesPerIp", ipAddress, MAX_CODES_PER_IP_PER_HOUR);
  const requestTimeMs = await consumeRateLimits(adapters, [...emailLimits, ipLimit]);

  const code = generateCode();
  try {
    await adapters.mailer.sendSignInCode({ email, code, language });
  } catch (error) {
    // The message of an SMTP error can contain the recipient, so only its codes are logged.
    logger.error("sendSignInCode failed", { code: error.code, responseCode: error.responseCode });
    await refundRateLimits(adapters, emailLimits, requestTimeMs);
    throw createError("mail_failed", "the mail server did not accept the sign-in code");
  }

  // Stored only after sending: a refunded request must not grant further guesses.
  await getSignInCodeRef(adapters, email).set({
    codeHash: hashCode(adapters, { email, code }),
    attemptCount: 0,
    expiresAt: Timestamp.fromMillis(requestTimeMs + CODE_TTL_MS)
  });
}
