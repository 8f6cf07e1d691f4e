import { existsSync } from "node:fs";
import { mkdir, rm, writeFile } from "node:fs/promises";
import path from "node:path";

import { getTileDirectory, getZonesPath } from "@shayyal/backend/adapters/map-directory";
import { readValhallaConfig } from "@shayyal/backend/adapters/valhalla-actor";
import { execa } from "execa";

const HIERARCHY_LEVELS = ["0", "1", "2"];

/** Writes routing tiles for `osmPath` (.osm.pbf or .osm) and `zones` into `mapDirectory`. */
export async function buildRoutingMap({ osmPath, zones = [], mapDirectory }) {
  const tileDirectory = getTileDirectory(mapDirectory);
  const configPath = path.join(mapDirectory, "build-config.json");
  await mkdir(tileDirectory, { recursive: true });
  await writeFile(configPath, JSON.stringify(await readValhallaConfig(mapDirectory)));

  const build = await execa("valhalla", ["build_tiles", "--config", configPath, osmPath], {
    preferLocal: true,
    localDir: import.meta.dirname,
    reject: false
  });
  // The `valhalla` command exits with 0 when its child process crashes, so check the output too.
  const hasTiles = HIERARCHY_LEVELS.some((level) => existsSync(path.join(tileDirectory, level)));
  if (build.failed || !hasTiles) {
    throw new Error(`Valhalla built no routing tiles from ${osmPath}. ${build.stderr}`.trim());
  }

  await rm(configPath);
  await writeFile(getZonesPath(mapDirectory), JSON.stringify(zones));
}
