import { readFile } from "node:fs/promises";

import { getTileDirectory, hasMap } from "./map-directory.js";

const BASE_CONFIG_URL = new URL("./valhalla-config.json", import.meta.url);

/** Returns the configuration with which Valhalla builds and reads the tiles of `mapDirectory`. */
export async function readValhallaConfig(mapDirectory) {
  const config = JSON.parse(await readFile(BASE_CONFIG_URL, "utf8"));
  config.mjolnir.tile_dir = getTileDirectory(mapDirectory);
  return config;
}

export async function loadValhallaActor(mapDirectory) {
  if (!hasMap(mapDirectory)) throw new Error(`mapDirectory ${mapDirectory} has no routing tiles`);
  // Imported on demand: the native module is large, and has no binary for some platforms.
  const { Actor } = await import("@valhallajs/valhallajs");
  return new Actor(await readValhallaConfig(mapDirectory));
}
