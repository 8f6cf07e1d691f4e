import { httpsCallable } from "firebase/functions";
import pTimeout, { TimeoutError } from "p-timeout";

import { getAdapters } from "@/adapters/registry";

const REQUEST_TIMEOUT_MS = 20_000;

const REASONS_BY_ERROR_CODE = {
  "permission-denied": "refused",
  unavailable: "network",
  "auth/network-request-failed": "network",
  // The SDK also reports a request that never reached the server as `internal`.
  "functions/internal": "network",
  "functions/unavailable": "network"
};

/** Rejects if `request` is still pending after the timeout, as an offline write would stay. */
export function withTimeout(request) {
  return pTimeout(request, { milliseconds: REQUEST_TIMEOUT_MS });
}

export async function callFunction(name, input = {}) {
  const callable = httpsCallable(getAdapters().firebase.functions, name);
  const { data } = await withTimeout(callable(input));
  return data;
}

/** Returns an error in the shape of a callable's, whose `reason` the app translates. */
export function createReasonError(reason, message) {
  return Object.assign(new Error(message), { details: { reason } });
}

export function getErrorReason(error) {
  if (error instanceof TimeoutError) return "timeout";
  return error.details?.reason ?? REASONS_BY_ERROR_CODE[error.code] ?? "unknown";
}

export const isRefusedByRules = (error) => error?.code === "permission-denied";
