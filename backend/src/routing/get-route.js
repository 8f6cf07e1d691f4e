import * as logger from "firebase-functions/logger";

import { MAX_ROUTES_PER_MINUTE, MINUTE_MS } from "../domain/limits.js";
import { createError } from "../errors.js";
import { consumeRateLimits } from "../rate-limits.js";

/**
 * Returns the road route, or null if the router fails. Each `limitName` has its own rate limit,
 * so that many route previews cannot block a booking.
 */
export async function findRoute(adapters, { limitName, userId, origin, destination }) {
  await consumeRateLimits(adapters, [
    { name: limitName, key: userId, maxCount: MAX_ROUTES_PER_MINUTE, windowMs: MINUTE_MS }
  ]);
  try {
    return await adapters.router.getRoute(origin, destination);
  } catch (error) {
    logger.warn(`router.getRoute failed: ${error.message}`);
    return null;
  }
}

export async function getRoute(adapters, caller, points) {
  const route = await findRoute(adapters, { limitName: "getRoute", userId: caller.id, ...points });
  if (!route) throw createError("route_unavailable", "no route from origin to destination");
  return route;
}
