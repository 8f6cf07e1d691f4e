import { HttpsError, onCall } from "firebase-functions/https";

import { requireProfile } from "./accounts/profile.js";
import { getUserRef } from "./database.js";
import { createError } from "./errors.js";

export const PUBLIC_ACCESS = "public";
/** Any signed-in user, with or without a profile. */
export const SIGNED_IN_ACCESS = "signedIn";

const REASON_CODE_PATTERN = /^[a-z]+(_[a-z]+)+$/;

/** Firestore refuses a lone surrogate, which a text field leaves when it truncates an emoji. */
function replaceLoneSurrogates(input) {
  return Object.fromEntries(
    Object.entries(input).map(([name, value]) => [
      name,
      typeof value === "string" ? value.toWellFormed() : value
    ])
  );
}

function parseInput(schema, data) {
  const result = schema.safeParse(data);
  if (result.success) return replaceLoneSurrogates(result.data ?? {});

  const [issue] = result.error.issues;
  const reason = REASON_CODE_PATTERN.test(issue.message) ? issue.message : "invalid_input";
  const argumentName = ["data", ...issue.path].join(".");
  // zod's own message is left out because it can repeat an input of any size.
  throw new HttpsError("invalid-argument", `${argumentName} is invalid: ${issue.code}`, { reason });
}

/** A caller can forge `rawRequest.ip` and each X-Forwarded-For entry but the last, Cloud Run's. */
function getIpAddress(rawRequest) {
  return rawRequest.headers["x-forwarded-for"]?.split(",").at(-1).trim();
}

async function authorizeCaller({ firestore }, access, request) {
  if (access === PUBLIC_ACCESS) return { ipAddress: getIpAddress(request.rawRequest) };
  if (!request.auth) throw createError("unauthenticated", "the request has no valid ID token");
  if (access === SIGNED_IN_ACCESS) return { id: request.auth.uid };

  const caller = requireProfile(await getUserRef(firestore, request.auth.uid).get());
  if (!access.includes(caller.role)) {
    throw createError("forbidden", `caller has role ${caller.role}, expected ${access.join("|")}`);
  }
  return caller;
}

/**
 * Returns a Cloud Function that calls `handler(adapters, caller, input)` once the input matches
 * `schema` and the caller has `access`. If `access` is a list of roles, `caller` is the profile.
 */
export function createCallable(adapters, { access, schema, handler }, options) {
  return onCall(options, async (request) => {
    const input = parseInput(schema, request.data);
    const caller = await authorizeCaller(adapters, access, request);
    return (await handler(adapters, caller, input)) ?? {};
  });
}
