import { removeDirectionMarks } from "@shayyal/backend/domain/text";

import { TOWN_NAME_OVERRIDES } from "./town-name-overrides.js";

// Excludes vowel marks, and the Persian and Urdu letters that GeoNames lists among Arabic names.
const ARABIC_NAME = /^[\u0621-\u064A ]+$/;

/** Converts the scholarly romanization of GeoNames to the spelling of local road signs. */
const SPELLING_RULES = [
  [/īyah(?= |$)/g, "iya"],
  [/ah(?= |$)/g, "a"],
  [/‘Ayn/g, "Ein"],
  [/ay(?![yaāiīuū])/g, "ei"],
  [/(^| )([Aa](?:l|d|n|r|s|ş|t|ţ|z|z̧|sh|th)) /g, "$1$2-"]
];

function removeDiacritics(text) {
  return text.normalize("NFD").replace(/[\u0300-\u036F‘’]/g, "");
}

function getEnglishName(geonamesName) {
  return removeDiacritics(
    SPELLING_RULES.reduce(
      (name, [pattern, spelling]) => name.replace(pattern, spelling),
      geonamesName
    )
  );
}

/** Returns `{ names, aliases }` for a GeoNames record. `names.ar` may be undefined. */
export function getTownNames({ name, alternateNames }) {
  const arabicNames = alternateNames
    .map(removeDirectionMarks)
    .filter((alternateName) => ARABIC_NAME.test(alternateName));
  const {
    ar = arabicNames[0],
    en = getEnglishName(name),
    aliases = []
  } = TOWN_NAME_OVERRIDES[name] ?? {};
  return { names: { ar, en }, aliases };
}
