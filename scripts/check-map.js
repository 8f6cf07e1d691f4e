// The predeploy check of the functions. Without tiles, every estimate would be approximate.
import { hasMap, IMPORTED_MAP_DIRECTORY } from "@shayyal/backend/adapters/map-directory";

const mapDirectory = process.argv[2] ?? IMPORTED_MAP_DIRECTORY;

if (!hasMap(mapDirectory)) {
  console.error(
    `${mapDirectory} has no routing tiles. Run \`npm run import:map -- FILE.osm.pbf\` before deploying.`
  );
  process.exitCode = 1;
}
