import {difference, uniq} from 'es-toolkit';
import {getCategoryItems} from '../catalog';
import {splitAksharas} from './aksharas';
import {areInterchangeable} from './quizOptions';
import {shuffleArray} from './shuffle';
import {splitWords} from './words';

const MIN_DISTRACTOR_TILE_COUNT = 2;
const MIN_WORD_TILE_COUNT = 5;

/** Compares text only, so equal tiles are interchangeable. */
export const areTilesCorrect = (tiles, solution) =>
  tiles.length === solution.length &&
  tiles.every((tile, index) => tile.text === solution[index]);

const createPuzzle = (tiles, solution, random) => {
  const shuffled = shuffleArray(tiles, random);
  // A swap of two different tiles always changes the order, whereas a reshuffle may not.
  if (areTilesCorrect(shuffled.slice(0, solution.length), solution)) {
    const index = shuffled.findIndex(tile => tile.text !== solution[0]);
    [shuffled[0], shuffled[index]] = [shuffled[index], shuffled[0]];
  }
  return {solution, tiles: shuffled.map((tile, id) => ({...tile, id}))};
};

const listAksharas = words => words.flatMap(word => splitAksharas(word.hindi));

/** Returns `{solution, tiles}`: the aksharas of `word`, mixed with others from its topic. */
export const createWordPuzzle = (word, random) => {
  const solution = splitAksharas(word.hindi);
  const topicWords = getCategoryItems(word.categoryId);
  // A synonym's aksharas could spell a second correct answer.
  const synonyms = topicWords.filter(other => areInterchangeable(word, other));
  const candidates = difference(
    uniq(listAksharas(topicWords)),
    listAksharas([word, ...synonyms]),
  );
  const distractorCount = Math.max(
    MIN_DISTRACTOR_TILE_COUNT,
    MIN_WORD_TILE_COUNT - solution.length,
  );
  const texts = [
    ...solution,
    ...shuffleArray(candidates, random).slice(0, distractorCount),
  ];
  return createPuzzle(
    texts.map(text => ({text})),
    solution,
    random,
  );
};

/** Returns `{solution, tiles}` for the words of `form`, which has at least two distinct ones. */
export const createPhrasePuzzle = (form, random) => {
  const solution = splitWords(form.hindi);
  const romanWords = splitWords(form.roman);
  const tiles = solution.map((text, index) => ({
    text,
    roman: romanWords[index],
  }));
  return createPuzzle(tiles, solution, random);
};
