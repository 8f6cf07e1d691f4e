import { existsSync } from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";

/** The output of `npm run import:map`. It is inside backend/ so that it is deployed. */
export const IMPORTED_MAP_DIRECTORY = fileURLToPath(new URL("../../map-data", import.meta.url));

export function getTileDirectory(mapDirectory) {
  return path.join(mapDirectory, "tiles");
}

/** Returns the path of a JSON array that holds the outer ring of each no-transit zone. */
export function getZonesPath(mapDirectory) {
  return path.join(mapDirectory, "zones.json");
}

export function hasMap(mapDirectory) {
  return existsSync(getTileDirectory(mapDirectory)) && existsSync(getZonesPath(mapDirectory));
}
