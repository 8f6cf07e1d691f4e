import { createHmac } from "node:crypto";

import { CODE_RESEND_INTERVAL_MS } from "../domain/limits.js";

/** A keyed hash: emails, IP addresses and codes are few enough to reverse a plain one. */
export function computeHmac({ getCodeSecret }, text) {
  return createHmac("sha256", getCodeSecret()).update(text).digest("hex");
}

export const hashCode = (adapters, { email, code }) => computeHmac(adapters, `${code}:${email}`);

export const getSignInCodeRef = (adapters, email) =>
  adapters.firestore.doc(`signInCodes/${computeHmac(adapters, email)}`);

export const getResendLimit = (adapters, email) => ({
  name: "codeResend",
  key: computeHmac(adapters, email),
  maxCount: 1,
  windowMs: CODE_RESEND_INTERVAL_MS
});
