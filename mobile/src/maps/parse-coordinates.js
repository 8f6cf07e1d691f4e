import { pointSchema } from "@shayyal/backend/domain/field-schemas";
import { normalizeDigits } from "@shayyal/backend/domain/text";

const DECIMAL = "(-?\\d{1,3}\\.\\d+)";
/** In order of preference, because a link can hold both its pin and the centre of its camera. */
const DECIMAL_PAIR_PATTERNS = [
  `!3d${DECIMAL}!4d${DECIMAL}`, // Google Maps pin
  `mlat=${DECIMAL}&mlon=${DECIMAL}`, // OpenStreetMap pin
  `[?&](?:q|query|destination|daddr|coordinate)=${DECIMAL}[, +]+${DECIMAL}`,
  `#map=\\d+/${DECIMAL}/${DECIMAL}`, // OpenStreetMap camera
  `(?:^|[^\\d-])${DECIMAL}(?:°? ?N)?°?[,\\s+]+${DECIMAL}(?!\\d|°? ?W\\b)`
].map((source) => new RegExp(source));

const SEXAGESIMAL = `(\\d{1,3})° ?(\\d{1,2})['′’] ?(\\d{1,2}(?:\\.\\d+)?)["″”] ?`;
const SEXAGESIMAL_PAIR_PATTERN = new RegExp(`${SEXAGESIMAL}([NS])[,\\s+]*${SEXAGESIMAL}([EW])`);

function decodeUrl(text) {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

function parseDecimalPair(text) {
  const match = DECIMAL_PAIR_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
  return match && { lat: Number(match[1]), lng: Number(match[2]) };
}

function toDecimalDegrees([degrees, minutes, seconds, hemisphere]) {
  const magnitude = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  return "SW".includes(hemisphere) ? -magnitude : magnitude;
}

function parseSexagesimalPair(text) {
  const match = SEXAGESIMAL_PAIR_PATTERN.exec(text);
  return (
    match && { lat: toDecimalDegrees(match.slice(1, 5)), lng: toDecimalDegrees(match.slice(5)) }
  );
}

/** Returns the point in pasted coordinates or in a map link, or null if `text` holds none. */
export function parseCoordinates(text) {
  const asciiText = normalizeDigits(decodeUrl(text)).replace(/٫/g, ".").replace(/،/g, ",");
  const point = parseSexagesimalPair(asciiText) ?? parseDecimalPair(asciiText);
  return point && pointSchema.safeParse(point).success ? point : null;
}
