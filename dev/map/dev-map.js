import { createHash } from "node:crypto";
import { mkdir, mkdtemp, readFile, rename, rm } from "node:fs/promises";
import path from "node:path";

import { hasMap, IMPORTED_MAP_DIRECTORY } from "@shayyal/backend/adapters/map-directory";

import { readGazetteer, TOWNS_PATH } from "../../scripts/map/gazetteer-files.js";
import { CACHE_DIRECTORY } from "../stack/processes.js";
import { buildMapFromRoads } from "./build-map-from-roads.js";
import { generateSampleStreets } from "./sample-streets.js";

const GENERATOR_PATH = path.join(import.meta.dirname, "sample-streets.js");

/** The name holds a hash of the inputs, so that a change to them builds a new map. */
async function getSampleMapDirectory() {
  const hash = createHash("sha256");
  for (const inputPath of [TOWNS_PATH, GENERATOR_PATH]) hash.update(await readFile(inputPath));
  return path.join(CACHE_DIRECTORY, `sample-map-${hash.digest("hex").slice(0, 12)}`);
}

async function buildSampleMap(mapDirectory) {
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  const stagingDirectory = await mkdtemp(`${mapDirectory}-staging-`);
  try {
    const roads = generateSampleStreets(await readGazetteer(TOWNS_PATH));
    await buildMapFromRoads({ roads, mapDirectory: stagingDirectory });
    await rename(stagingDirectory, mapDirectory);
  } catch (error) {
    // The rename fails if a concurrent process built the same map first.
    if (!hasMap(mapDirectory)) throw error;
  } finally {
    await rm(stagingDirectory, { recursive: true, force: true });
  }
}

async function canLoadValhalla() {
  try {
    await import("@valhallajs/valhallajs");
    return true;
  } catch {
    return false;
  }
}

/** Returns the imported map unless it is missing or SAMPLE_MAP is 1, and else the sample map. */
export async function prepareDevMap() {
  const isRouterAvailable = await canLoadValhalla();
  const isSample = process.env.SAMPLE_MAP === "1" || !hasMap(IMPORTED_MAP_DIRECTORY);
  const mapDirectory = isSample ? await getSampleMapDirectory() : IMPORTED_MAP_DIRECTORY;
  if (isRouterAvailable && !hasMap(mapDirectory)) await buildSampleMap(mapDirectory);
  return { mapDirectory, isSample, isRouterAvailable };
}
