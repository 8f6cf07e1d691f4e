const ARABIC_AND_PERSIAN_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;
// Arabic keyboards and copied text insert these invisible characters.
const DIRECTION_MARKS = /[\u061C\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g;

export function removeDirectionMarks(text) {
  return text.replace(DIRECTION_MARKS, "");
}

/** Converts Arabic-Indic and Persian digits to ASCII, and removes direction marks. */
export function normalizeDigits(text) {
  // Both digit ranges start at a multiple of 16.
  return removeDirectionMarks(text).replace(ARABIC_AND_PERSIAN_DIGITS, (digit) =>
    String(digit.charCodeAt(0) % 16)
  );
}

export function collapseWhitespace(text) {
  return text.replace(/\s+/g, " ").trim();
}

/** Keeps a phone number, plate or coordinate pair left-to-right inside Arabic text. */
export const isolateLeftToRight = (text) => `\u2066${text}\u2069`;

/** Keeps user text of either direction from reordering the sentence around it. */
export const isolateText = (text) => `\u2068${text}\u2069`;
