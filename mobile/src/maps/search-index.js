import { getSearchTerms, normalizeSpelling, splitWords } from "@shayyal/backend/domain/search-text";
// Results are ranked by distance, so this uses the radix tree of MiniSearch without its text
// scoring, which takes most of a frame for a word as common as "school".
import SearchableMap from "minisearch/SearchableMap";

import { CATEGORY_KEYWORDS, SYNONYM_GROUPS } from "./search-vocabulary";

const MIN_LETTERS_PER_EDIT = 3;

function getEntryTerms({ names, aliases }) {
  const terms = [...new Set([names.ar, names.en, ...aliases])].map(getSearchTerms);
  return { words: terms.flatMap(({ words }) => words), keys: terms.flatMap(({ keys }) => keys) };
}

function addTerms(tree, terms, id) {
  for (const term of new Set(terms)) tree.fetch(term, () => []).push(id);
}

const findByTerm = (tree, term) => tree.get(term) ?? [];

const findByPrefix = (tree, prefix) => [].concat(...tree.atPrefix(prefix).values());

function findWithinEdits(tree, term, maxEditCount) {
  const editCount = Math.min(maxEditCount, Math.floor(term.length / MIN_LETTERS_PER_EDIT));
  return [].concat(...Array.from(tree.fuzzyGet(term, editCount).values(), ([ids]) => ids));
}

const findWithinOneEdit = (tree, term) => findWithinEdits(tree, term, 1);

/** Normalization can turn one typo into two edits, as when it separates a doubled letter. */
const findWithinTwoEdits = (tree, term) => findWithinEdits(tree, term, 2);

/** Edit distance counts two swapped letters as two edits, so each swap is looked up instead. */
function getTranspositions(text) {
  return Array.from({ length: text.length - 1 }, (_, index) =>
    normalizeSpelling(text.slice(0, index) + text[index + 1] + text[index] + text.slice(index + 2))
  );
}

function intersectIds(firstIds, secondIds) {
  const firstIdSet = new Set(firstIds);
  return secondIds.filter((id) => firstIdSet.has(id));
}

/** Returns an empty text index of gazetteer entries. */
export function createSearchIndex() {
  const keyTree = new SearchableMap();
  const wordTree = new SearchableMap();
  const townWordTree = new SearchableMap();
  const synonymsByWord = new Map();

  function addSynonyms(words) {
    for (const word of words) synonymsByWord.set(word, words);
  }

  /**
   * Adds `entry`. The name of its `town`, if it has one, can narrow a query of several words.
   * Towns must be added first: a one-word town name translates that word in landmark names.
   */
  function addEntry(id, entry, town) {
    const { keys, words } = getEntryTerms(entry);
    const keywords = getSearchTerms(CATEGORY_KEYWORDS[entry.category] ?? "").words;
    addTerms(keyTree, keys, id);
    addTerms(
      wordTree,
      [...words.flatMap((word) => synonymsByWord.get(word) ?? word), ...keywords],
      id
    );
    if (entry.category === "town") {
      const nameWords = getSearchTerms(`${entry.names.ar} ${entry.names.en}`).words;
      if (nameWords.length === 2) addSynonyms(nameWords);
    }
    if (town) addTerms(townWordTree, getEntryTerms(town).words, id);
  }

  /** Returns the ids that `findIds` finds for each of `words`. The last may be incomplete. */
  function findByWords(words, findIds) {
    const trees = words.length > 1 ? [wordTree, townWordTree] : [wordTree];
    const idLists = words.map((word, index) => {
      const finders = index === words.length - 1 ? [findIds, findByPrefix] : [findIds];
      return [].concat(...trees.flatMap((tree) => finders.map((find) => find(tree, word))));
    });
    return idLists.sort((first, second) => first.length - second.length).reduce(intersectIds);
  }

  /**
   * Returns the ids that match `query` by match type, best type first. The looser types are
   * searched only if there are fewer than `minMatchCount` partial matches.
   */
  function findMatches(query, minMatchCount) {
    const { keys, words } = getSearchTerms(query);
    if (words.length === 0) return {};
    const findByKeys = (terms, findIds) =>
      [].concat(...terms.map((term) => findIds(keyTree, term)));
    const partial = new Set(findByKeys(keys, findByPrefix).concat(findByWords(words, findByTerm)));
    const transpositions = getTranspositions(splitWords(query).join(""));
    const matches = {
      exact: findByKeys(keys, findByTerm),
      partial,
      nameTypo: findByKeys(keys, findWithinOneEdit).concat(findByKeys(transpositions, findByTerm))
    };
    if (partial.size >= minMatchCount) return matches;
    return {
      ...matches,
      wordTypo: findByWords(words, findWithinOneEdit),
      twoEdits: partial.size === 0 ? findByKeys(keys, findWithinTwoEdits) : []
    };
  }

  for (const group of SYNONYM_GROUPS) addSynonyms(getSearchTerms(group).words);
  return { addEntry, findMatches };
}
