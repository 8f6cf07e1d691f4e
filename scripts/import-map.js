// Builds routing tiles and landmarks from an OpenStreetMap extract. See docs/maps.md.
import path from "node:path";
import { parseArgs } from "node:util";

import { IMPORTED_MAP_DIRECTORY } from "@shayyal/backend/adapters/map-directory";

import { LANDMARKS_PATH } from "./map/gazetteer-files.js";
import { importExtract } from "./map/import-extract.js";

const USAGE = "npm run import:map -- FILE.osm.pbf [--no-transit ZONES.geojson]";

/** npm runs scripts in the project root, and keeps the caller's directory in INIT_CWD. */
const resolveArgumentPath = (filePath) => path.resolve(process.env.INIT_CWD ?? "", filePath);

function parseInputPaths() {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { "no-transit": { type: "string" } }
  });
  if (positionals.length !== 1) throw new Error(`expected one extract. Usage: ${USAGE}`);
  return {
    osmPath: resolveArgumentPath(positionals[0]),
    zonesPath: values["no-transit"] && resolveArgumentPath(values["no-transit"])
  };
}

function printSummary({ landmarks, zones }) {
  const categoryCounts = {};
  for (const { category } of landmarks)
    categoryCounts[category] = (categoryCounts[category] ?? 0) + 1;

  console.log(`Routing tiles: ${IMPORTED_MAP_DIRECTORY}`);
  console.log(`No-transit zones: ${zones.length}`);
  console.log(`Landmarks: ${landmarks.length} in ${LANDMARKS_PATH}`);
  for (const [category, count] of Object.entries(categoryCounts).sort()) {
    console.log(`  ${category.padEnd(14)}${count}`);
  }
  console.log("Restart `npm run dev`, or deploy the functions and rebuild the app, to use them.");
}

try {
  const result = await importExtract({
    ...parseInputPaths(),
    mapDirectory: IMPORTED_MAP_DIRECTORY,
    landmarksPath: LANDMARKS_PATH,
    onProgress: console.log
  });
  printSummary(result);
} catch (error) {
  console.error(`Import failed, and nothing was changed: ${error.message}`);
  process.exitCode = 1;
}
