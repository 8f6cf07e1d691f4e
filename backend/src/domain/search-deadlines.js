import { OFFER_WINDOW_MS, SEARCH_RETRY_INTERVAL_MS, SEARCH_TIMEOUT_MS } from "./limits.js";

/**
 * Returns the time of the first retry after `nowMs`, or of the expiry if that is earlier.
 * Retries count from the close of the offer window, so a late one does not delay the next.
 */
export function getRetryDeadlineMs(searchStartedAtMs, nowMs) {
  const offersCloseAtMs = searchStartedAtMs + OFFER_WINDOW_MS;
  const retryCount = Math.floor((nowMs - offersCloseAtMs) / SEARCH_RETRY_INTERVAL_MS) + 1;
  return Math.min(
    offersCloseAtMs + retryCount * SEARCH_RETRY_INTERVAL_MS,
    searchStartedAtMs + SEARCH_TIMEOUT_MS
  );
}
