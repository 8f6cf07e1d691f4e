import { existsSync } from "node:fs";
import { mkdir, rename, rm } from "node:fs/promises";
import path from "node:path";

import { buildRoutingMap } from "./build-routing-map.js";
import { readGazetteer, TOWNS_PATH, writeGazetteer } from "./gazetteer-files.js";
import { readLandmarks } from "./read-landmarks.js";
import { readZones } from "./read-zones.js";
import { removeDuplicates } from "./remove-duplicates.js";

/** Applies every `[source, target]` rename, or none: a failure reverts the earlier ones. */
async function renameAll(renames) {
  const completedRenames = [];
  try {
    for (const [source, target] of renames) {
      await rename(source, target);
      completedRenames.unshift([source, target]);
    }
  } catch (error) {
    for (const [source, target] of completedRenames) await rename(target, source);
    throw error;
  }
}

/**
 * Replaces `mapDirectory` and `landmarksPath` with the contents of the extract at `osmPath`, and
 * returns `{ landmarks, zones }`. On a failure both keep their previous contents.
 */
export async function importExtract({
  osmPath,
  zonesPath,
  mapDirectory,
  landmarksPath,
  onProgress
}) {
  const zones = zonesPath ? await readZones(zonesPath) : [];
  onProgress("[1/3] Reading landmarks");
  const landmarks = removeDuplicates(await readLandmarks(osmPath), await readGazetteer(TOWNS_PATH));

  // Beside the target, because a rename cannot cross file systems.
  const stagingDirectory = `${mapDirectory}-staging`;
  const stagedMapDirectory = path.join(stagingDirectory, "map");
  const stagedLandmarksPath = path.join(stagingDirectory, "landmarks.json");
  await rm(stagingDirectory, { recursive: true, force: true });
  await mkdir(stagingDirectory, { recursive: true });
  try {
    onProgress("[2/3] Building routing tiles");
    await buildRoutingMap({ osmPath, zones, mapDirectory: stagedMapDirectory });
    await writeGazetteer(stagedLandmarksPath, landmarks);

    onProgress("[3/3] Replacing the previous import");
    await renameAll([
      ...(existsSync(mapDirectory)
        ? [[mapDirectory, path.join(stagingDirectory, "previous")]]
        : []),
      [stagedMapDirectory, mapDirectory],
      [stagedLandmarksPath, landmarksPath]
    ]);
  } finally {
    await rm(stagingDirectory, { recursive: true, force: true });
  }
  return { landmarks, zones };
}
