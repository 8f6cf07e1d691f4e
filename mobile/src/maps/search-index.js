import { getSearchTerms, normalizeSpelling, splitWords } from "@shayyal/backend/domain/search-text";
import MiniSearch from "minisearch";

const MIN_TYPO_TERM_LENGTH = 3;
/** Words that find every entry of a category, whatever its name. */
const CATEGORY_KEYWORDS = {
  garage: "garage mechanic كراج ميكانيكي",
  fuel: "fuel gas petrol station محطة وقود محروقات كازية"
};

function getEntryTerms({ names, aliases }) {
  const terms = [...new Set([names.ar, names.en, ...aliases])].map(getSearchTerms);
  return { words: terms.flatMap(({ words }) => words), keys: terms.flatMap(({ keys }) => keys) };
}

/** MiniSearch counts two swapped letters as two edits, so each swap is searched for as a term. */
function getTranspositions(text) {
  return Array.from({ length: text.length - 1 }, (_, index) =>
    normalizeSpelling(text.slice(0, index) + text[index + 1] + text[index] + text.slice(index + 2))
  );
}

const getMaxEditCount = (term) => (term.length >= MIN_TYPO_TERM_LENGTH ? 1 : false);
const isLastTerm = (_term, index, terms) => index === terms.length - 1;

/** Returns an empty text index of gazetteer entries. */
export function createSearchIndex() {
  const index = new MiniSearch({
    fields: ["keys", "words", "townWords"],
    tokenize: (text) => text.split(" "),
    processTerm: (term) => term
  });

  function findIds(terms, options) {
    return index.search(terms.join(" "), options).map(({ id }) => id);
  }

  /** Adds `entry`. The name of its `town`, if it has one, can narrow a query of several words. */
  function addEntry(id, entry, town) {
    const { keys, words } = getEntryTerms(entry);
    const keywords = getSearchTerms(CATEGORY_KEYWORDS[entry.category] ?? "").words;
    index.add({
      id,
      keys: keys.join(" "),
      words: [...words, ...keywords].join(" "),
      townWords: town ? getEntryTerms(town).words.join(" ") : ""
    });
  }

  /**
   * Returns the ids that match `query`, by match type. Typos in single words, the slowest and
   * loosest type, are searched only while there are fewer than `minMatchCount` partial matches.
   */
  function findMatches(query, minMatchCount) {
    const { keys, words } = getSearchTerms(query);
    if (words.length === 0) return {};
    const keyOptions = { fields: ["keys"] };
    const wordOptions = {
      fields: words.length > 1 ? ["words", "townWords"] : ["words"],
      combineWith: "AND",
      prefix: isLastTerm
    };
    const partial = [
      ...findIds(keys, { ...keyOptions, prefix: true }),
      ...findIds(words, wordOptions)
    ];
    return {
      exact: findIds(keys, keyOptions),
      partial,
      nameTypo: [
        ...findIds(keys, { ...keyOptions, fuzzy: getMaxEditCount }),
        ...findIds(getTranspositions(splitWords(query).join("")), keyOptions)
      ],
      wordTypo:
        partial.length < minMatchCount
          ? findIds(words, { ...wordOptions, fuzzy: getMaxEditCount })
          : []
    };
  }

  return { addEntry, findMatches };
}
