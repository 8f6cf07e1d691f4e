import { decodeGazetteerRow } from "@shayyal/backend/domain/gazetteer-row";

let gazetteer;

function loadImportedRows() {
  try {
    // Only `npm run import:map` creates this file. Metro treats a `require` in `try` as optional.
    return require("./data/landmarks.json");
  } catch {
    return [];
  }
}

function loadGazetteer() {
  const entries = require("./data/towns.json").concat(loadImportedRows()).map(decodeGazetteerRow);
  return {
    entries,
    towns: entries.filter((entry) => entry.category === "town"),
    landmarks: entries.filter((entry) => entry.category !== "town")
  };
}

/** Returns `{ entries, towns, landmarks }`. The data files are evaluated on the first call. */
export function getGazetteer() {
  gazetteer ??= loadGazetteer();
  return gazetteer;
}
