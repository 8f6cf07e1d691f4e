import { roundToDecimals } from "./geometry.js";

// The gazetteer is bundled with the app, so its files hold arrays, which are smaller than objects.

/** Five decimals of a degree are about one metre. */
export const COORDINATE_DECIMALS = 5;

/** Returns the row for a town or a landmark. Empty trailing columns are omitted. */
export function encodeGazetteerRow({ category, lat, lng, names, aliases, population }) {
  const coordinates = [lat, lng].map((value) => roundToDecimals(value, COORDINATE_DECIMALS));
  const row = [category, ...coordinates, names.ar ?? "", names.en ?? ""];
  if (population) return [...row, aliases, population];
  return aliases.length > 0 ? [...row, aliases] : row;
}

/** Returns the entry of a row. A name that is missing in one language is that of the other. */
export function decodeGazetteerRow([category, lat, lng, ar, en, aliases = [], population = 0]) {
  return { category, lat, lng, names: { ar: ar || en, en: en || ar }, aliases, population };
}
