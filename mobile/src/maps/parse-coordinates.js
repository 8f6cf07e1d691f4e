import { pointSchema } from "@shayyal/backend/domain/field-schemas";
import { normalizeDigits } from "@shayyal/backend/domain/text";

const DECIMAL = "(-?\\d{1,3}\\.\\d+)";
/** In order of preference, because a link can hold both its pin and the centre of its camera. */
const SIGNED_PAIR_PATTERNS = [
  `!3d${DECIMAL}!4d${DECIMAL}`, // Google Maps pin
  `mlat=${DECIMAL}&mlon=${DECIMAL}`, // OpenStreetMap pin
  `[?&](?:q|query|destination|daddr|coordinate)=${DECIMAL}[, +]+${DECIMAL}`,
  `[?&]ll=${DECIMAL},${DECIMAL}`, // Apple Maps and Waze
  `#map=\\d+/${DECIMAL}/${DECIMAL}`, // OpenStreetMap camera
  `(?:^|[^\\d-])${DECIMAL}[,\\s+]+${DECIMAL}`
].map((source) => new RegExp(source));

const MINUTES_AND_SECONDS = `(?:([\\d.]{1,9})['′’] ?)?(?:([\\d.]{1,9})["″”] ?)?`;
const ANGLE = `(\\d{1,3}(?:\\.\\d+)?)° ?${MINUTES_AND_SECONDS}`;
const HEMISPHERE_PAIR_PATTERN = new RegExp(`${ANGLE}([NS])[,\\s+]*${ANGLE}([EW])`);

function decodeUrl(text) {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

function parseSignedPair(text) {
  const match = SIGNED_PAIR_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
  return match && { lat: Number(match[1]), lng: Number(match[2]) };
}

function toSignedDegrees([degrees, minutes = 0, seconds = 0, hemisphere]) {
  const magnitude = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  return "SW".includes(hemisphere) ? -magnitude : magnitude;
}

function parseHemispherePair(text) {
  const match = HEMISPHERE_PAIR_PATTERN.exec(text);
  return match && { lat: toSignedDegrees(match.slice(1, 5)), lng: toSignedDegrees(match.slice(5)) };
}

/** Returns the point in pasted coordinates or in a map link, or null if `text` holds none. */
export function parseCoordinates(text) {
  const asciiText = normalizeDigits(decodeUrl(text)).replace(/٫/g, ".").replace(/،/g, ",");
  const point = parseHemispherePair(asciiText) ?? parseSignedPair(asciiText);
  return point && pointSchema.safeParse(point).success ? point : null;
}
