// A match is a catalog `word`, the `texts` in which it matches a query word,
// and a `quality` between 0 and 1.
import {range} from 'es-toolkit';
import {getQueryKeys} from './searchIndex';
import {joinWords, removeDiacritics, removeVowels} from './spelling';

const IDENTICAL_WORD_QUALITY = 1;
const QUALITY_BY_TREE = {
  literal: 0.99,
  devanagari: 0.9,
  english: 0.9,
  roman: 0.9,
  looseRoman: 0.75,
};
const TREE_NAMES = Object.keys(QUALITY_BY_TREE);
const TYPO_TREE_NAMES = ['literal', 'looseRoman'];
const PREFIX_FACTOR = 0.65;
const TYPO_QUALITY = 0.5;
const MIN_NORMALIZED_KEY_LENGTH = 3;
const LETTERS_PER_TYPO = 4;
const MAX_EDIT_DISTANCE = 2;
// Vowels are misspelled most, so an edit that keeps the consonants costs less.
const VOWEL_EDIT_COST = 0.5;

const createMatches = (terms, quality) =>
  terms.map(({word, texts}) => ({word, texts, quality}));

const findWholeMatches = (trees, keys) =>
  TREE_NAMES.flatMap(name =>
    createMatches(trees[name].get(keys[name]) ?? [], QUALITY_BY_TREE[name]),
  );

// A short normalized key is a prefix of, or one edit from, too many words.
const omitShortKeys = (treeNames, keys) =>
  treeNames.filter(
    name =>
      name === 'literal' || keys[name].length >= MIN_NORMALIZED_KEY_LENGTH,
  );

const findPrefixMatches = (trees, keys) =>
  omitShortKeys(TREE_NAMES, keys).flatMap(name =>
    createMatches(
      [...trees[name].atPrefix(keys[name]).values()].flat(),
      QUALITY_BY_TREE[name] * PREFIX_FACTOR,
    ),
  );

const findWordMatches = (trees, word, allowsPrefix) => {
  const keys = getQueryKeys(word);
  // Diacritics, when typed, decide between words with one literal key: kām, kam.
  const matches = findWholeMatches(trees, keys).map(match =>
    match.word === word ? {...match, quality: IDENTICAL_WORD_QUALITY} : match,
  );
  return allowsPrefix
    ? matches.concat(findPrefixMatches(trees, keys))
    : matches;
};

/**
 * Matches the texts in which `firstWord` is followed by `remainder`: one word
 * in any spelling, or several words run together.
 */
const findSequenceMatches = (trees, firstWord, remainder, allowsPrefix) => {
  const firstMatches = findWordMatches(trees, firstWord, false);
  if (firstMatches.length === 0) {
    return [];
  }
  const secondWords = new Set(
    findWordMatches(trees, remainder, allowsPrefix).map(({word}) => word),
  );
  const matchesRemainder = nextWords =>
    secondWords.has(nextWords[0]) ||
    removeDiacritics(nextWords.join('')).startsWith(remainder);
  return firstMatches
    .map(match => ({
      ...match,
      texts: match.texts.filter(({words}) =>
        matchesRemainder(words.slice(words.indexOf(match.word) + 1)),
      ),
    }))
    .filter(match => match.texts.length > 0);
};

/** Matches `word` as several words typed without spaces: thankyou. */
const findSplitMatches = (trees, word, allowsPrefix) =>
  range(1, word.length).flatMap(index =>
    findSequenceMatches(
      trees,
      word.slice(0, index),
      word.slice(index),
      allowsPrefix,
    ),
  );

const findTypoCandidates = (tree, key) => {
  const maxCost = key.length / LETTERS_PER_TYPO;
  const maxDistance = Math.min(
    MAX_EDIT_DISTANCE,
    Math.floor(maxCost / VOWEL_EDIT_COST),
  );
  const consonants = removeVowels(key);
  return [...tree.fuzzyGet(key, maxDistance)]
    .map(([candidateKey, [terms, distance]]) => {
      const isVowelEdit = removeVowels(candidateKey) === consonants;
      return {terms, cost: isVowelEdit ? distance * VOWEL_EDIT_COST : distance};
    })
    .filter(({cost}) => cost <= maxCost);
};

/** Matches the catalog words at the lowest edit cost from `word`. */
const findTypoMatches = (trees, word) => {
  const keys = getQueryKeys(word);
  const candidates = omitShortKeys(TYPO_TREE_NAMES, keys).flatMap(name =>
    findTypoCandidates(trees[name], keys[name]),
  );
  const lowestCost = Math.min(...candidates.map(({cost}) => cost));
  return candidates
    .filter(({cost}) => cost === lowestCost)
    .flatMap(({terms}) => createMatches(terms, TYPO_QUALITY));
};

const findCorrectedMatches = (trees, word, allowsPrefix) => {
  const splitMatches = findSplitMatches(trees, word, allowsPrefix);
  return splitMatches.length > 0 ? splitMatches : findTypoMatches(trees, word);
};

/**
 * Returns an array of matches for each of `words`. The last word may be
 * incomplete, and only a word without any match is corrected.
 */
export const findQueryMatches = (trees, words) => {
  const lastIndex = words.length - 1;
  // Element i matches words i and i + 1 written as one, and counts for both.
  const joinedMatches = range(lastIndex).map(index =>
    findWordMatches(
      trees,
      joinWords(words[index], words[index + 1]),
      index + 1 === lastIndex,
    ),
  );
  return words.map((word, index) => {
    const allowsPrefix = index === lastIndex;
    const matches = findWordMatches(trees, word, allowsPrefix).concat(
      joinedMatches[index - 1] ?? [],
      joinedMatches[index] ?? [],
    );
    return matches.length > 0
      ? matches
      : findCorrectedMatches(trees, word, allowsPrefix);
  });
};
