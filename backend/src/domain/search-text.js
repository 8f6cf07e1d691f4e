import { normalizeDigits } from "./text.js";

// After NFD these also cover hamza and madda, which become combining marks on their base letter.
const MARKS_AND_APOSTROPHES = /[\u0300-\u036F\u0621\u0640\u064B-\u065F\u0670'`‘’ʻʼʾʿ]/g;
const WORD = /[a-z0-9\u0622-\u064A\u0671-\u06D3]+/g;
const ARABIC_ARTICLE = /^ال(?=..)/;
const LATIN_ARTICLE = /^[ae](l|d|dh|n|r|s|sh|t|th|z)$/;

/** Each rule merges spellings that users interchange, so that they do not count as typos. */
const SPELLING_RULES = [
  [/ٱ/g, "ا"],
  [/ة/g, "ه"],
  [/[ىی]/g, "ي"],
  [/ک/g, "ك"],
  [/[ae]h$/, "a"],
  [/a?[eiy]/g, "i"],
  [/o/g, "u"],
  [/q/g, "k"],
  [/([a-z])\1+/g, "$1"]
];

export function normalizeSpelling(word) {
  return SPELLING_RULES.reduce(
    (text, [pattern, spelling]) => text.replace(pattern, spelling),
    word
  );
}

/** Returns the lower-case Arabic and Latin words of `text`, without diacritics. */
export function splitWords(text) {
  const letters = normalizeDigits(text).normalize("NFD").replace(MARKS_AND_APOSTROPHES, "");
  return letters.toLowerCase().match(WORD) ?? [];
}

function removeArticles(words) {
  // The last word may be the start of a name that is still being typed, such as "an" of "Anata".
  return words
    .filter((word, index) => index === words.length - 1 || !LATIN_ARTICLE.test(word))
    .map((word) => word.replace(ARABIC_ARTICLE, ""));
}

/**
 * Returns the normalized `words` of a name or a query, and its `keys`: the whole text without
 * spaces, with and without definite articles.
 */
export function getSearchTerms(text) {
  const words = splitWords(text);
  const bareWords = removeArticles(words);
  const keys = [...new Set([words.join(""), bareWords.join("")])].filter(Boolean);
  return { words: bareWords.map(normalizeSpelling), keys: keys.map(normalizeSpelling) };
}

export function hasArabicLetters(text) {
  return /[\u0621-\u064A]/.test(text);
}
