// A match is a catalog `word`, the `texts` in which it matches a query word,
// and a `quality` between 0 and 1.
import {range} from 'es-toolkit';
import {getQueryKeys} from './searchIndex';
import {joinWords, removeVowels} from './spelling';

const QUALITY_BY_TREE = {
  literal: 1,
  devanagari: 0.9,
  english: 0.9,
  roman: 0.9,
  looseRoman: 0.75,
};
const TREE_NAMES = Object.keys(QUALITY_BY_TREE);
const TYPO_TREE_NAMES = ['literal', 'looseRoman'];
const PREFIX_FACTOR = 0.65;
const TYPO_QUALITY = 0.5;
// A shorter normalized key is a prefix of too many unrelated words.
const MIN_PREFIX_KEY_LENGTH = 3;
const MIN_SPLIT_INDEX = 2;
const LETTERS_PER_TYPO = 4;
const MAX_EDIT_DISTANCE = 2;

const createMatches = (terms, quality) =>
  terms.map(({word, texts}) => ({word, texts, quality}));

const findWholeMatches = (trees, keys) =>
  TREE_NAMES.flatMap(name =>
    createMatches(trees[name].get(keys[name]) ?? [], QUALITY_BY_TREE[name]),
  );

const findPrefixMatches = (trees, keys) => {
  const matches = [];
  for (const name of TREE_NAMES) {
    if (name === 'literal' || keys[name].length >= MIN_PREFIX_KEY_LENGTH) {
      const quality = QUALITY_BY_TREE[name] * PREFIX_FACTOR;
      for (const terms of trees[name].atPrefix(keys[name]).values()) {
        matches.push(...createMatches(terms, quality));
      }
    }
  }
  return matches;
};

const findWordMatches = (trees, word, allowsPrefix) => {
  const keys = getQueryKeys(word);
  const matches = findWholeMatches(trees, keys);
  return allowsPrefix
    ? matches.concat(findPrefixMatches(trees, keys))
    : matches;
};

/** Matches the texts in which `firstWord` directly precedes `secondWord`. */
const findPairMatches = (trees, firstWord, secondWord, allowsPrefix) =>
  findWordMatches(trees, firstWord, false).flatMap(match => {
    const nextWords = new Set(
      findWordMatches(trees, secondWord, allowsPrefix).map(({word}) => word),
    );
    const texts = match.texts.filter(({words}) =>
      nextWords.has(words[words.indexOf(match.word) + 1]),
    );
    return texts.length > 0 ? [{...match, texts}] : [];
  });

/** Matches `word` as two words that were typed without a space: thankyou. */
const findSplitMatches = (trees, word, allowsPrefix) =>
  range(MIN_SPLIT_INDEX, word.length).flatMap(index =>
    findPairMatches(
      trees,
      word.slice(0, index),
      word.slice(index),
      allowsPrefix,
    ),
  );

const findTypoCandidates = (tree, key) =>
  Array.from(
    tree.fuzzyGet(key, MAX_EDIT_DISTANCE),
    ([candidateKey, [terms, distance]]) => {
      // Vowels are misspelled most, so edits that keep the consonants cost less.
      const hasSameConsonants =
        removeVowels(candidateKey) === removeVowels(key);
      return {terms, cost: hasSameConsonants ? distance / 2 : distance};
    },
  ).filter(({cost}) => cost <= key.length / LETTERS_PER_TYPO);

/** Matches the catalog words at the lowest edit cost from `word`. */
const findTypoMatches = (trees, word) => {
  const keys = getQueryKeys(word);
  const candidates = TYPO_TREE_NAMES.flatMap(name =>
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
