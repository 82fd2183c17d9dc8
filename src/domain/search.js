import {maxBy, minBy, sumBy} from 'es-toolkit';
import {findQueryMatches} from './searchMatches';
import {tokenizeQuery} from './spelling';

export {filterItems} from './listFilter';
export {createSearchIndex, indexItem} from './searchIndex';

const MAX_RESULT_COUNT = 50;
// Among matches of equal quality, the text with the fewest words ranks first.
const BREVITY_WEIGHT = 0.09;
const SHORTEST_TEXT_BONUS = 0.095;
// An item's minimum coverage, as a fraction of the query's and the best item's.
const MIN_QUERY_COVERAGE = 0.4;
const MIN_RELATIVE_COVERAGE = 0.6;

/**
 * Boosts the shortest text of each matched word, so that one reading of an
 * ambiguous query cannot fill the first results: "is" is also इस.
 */
const boostShortestTexts = matches =>
  matches.concat(
    matches.map(({texts, quality}) => ({
      texts: [minBy(texts, text => text.wordCount)],
      quality: quality + SHORTEST_TEXT_BONUS,
    })),
  );

/** Returns a query word's `weight`, and its best `scores` by item index. */
const scoreWord = (matches, itemCount) => {
  const scores = new Map();
  for (const {texts, quality} of matches) {
    for (const {itemIndex, wordCount} of texts) {
      const score = quality + BREVITY_WEIGHT / wordCount;
      scores.set(itemIndex, Math.max(score, scores.get(itemIndex) ?? 0));
    }
  }
  // Squared inverse document frequency: one rare word outweighs "where is the".
  return {scores, weight: Math.log(1 + itemCount / scores.size) ** 2};
};

/** Sums each item's `score` and `coverage`, the weight of the words it matches. */
const combineScores = scoredWords => {
  const results = new Map();
  for (const {scores, weight} of scoredWords) {
    scores.forEach((score, itemIndex) => {
      const result = results.get(itemIndex) ?? {
        itemIndex,
        score: 0,
        coverage: 0,
      };
      result.score += weight * score;
      result.coverage += weight;
      results.set(itemIndex, result);
    });
  }
  return [...results.values()];
};

const rankResults = scoredWords => {
  const results = combineScores(scoredWords);
  const minCoverage = Math.max(
    MIN_QUERY_COVERAGE * sumBy(scoredWords, word => word.weight),
    MIN_RELATIVE_COVERAGE * maxBy(results, result => result.coverage).coverage,
  );
  return results
    .filter(result => result.coverage >= minCoverage)
    .sort(
      (first, second) =>
        second.score - first.score || first.itemIndex - second.itemIndex,
    );
};

/** Returns at most 50 items that match `query`, best first. */
export const searchItems = ({items, trees}, query) => {
  const words = tokenizeQuery(query);
  const scoredWords = findQueryMatches(trees, words)
    .filter(matches => matches.length > 0)
    .map(matches =>
      words.length === 1 ? boostShortestTexts(matches) : matches,
    )
    .map(matches => scoreWord(matches, items.length));
  // Unknown words, such as a name, are ignored only while they are a minority.
  if (scoredWords.length <= words.length / 2) {
    return [];
  }
  return rankResults(scoredWords)
    .slice(0, MAX_RESULT_COUNT)
    .map(result => items[result.itemIndex]);
};
