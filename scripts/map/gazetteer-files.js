import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";

import { decodeGazetteerRow, encodeGazetteerRow } from "@shayyal/backend/domain/gazetteer-row";

const DATA_DIRECTORY = path.resolve(import.meta.dirname, "../../mobile/src/maps/data");

export const TOWNS_PATH = path.join(DATA_DIRECTORY, "towns.json");
export const LANDMARKS_PATH = path.join(DATA_DIRECTORY, "landmarks.json");

export async function readGazetteer(filePath) {
  return JSON.parse(await readFile(filePath, "utf8")).map(decodeGazetteerRow);
}

/** Writes `entries` as a JSON array with one row a line, which keeps diffs readable. */
export async function writeGazetteer(filePath, entries) {
  const lines = entries.map((entry) => JSON.stringify(encodeGazetteerRow(entry)));
  await writeFile(filePath, `[\n${lines.join(",\n")}\n]\n`);
}
