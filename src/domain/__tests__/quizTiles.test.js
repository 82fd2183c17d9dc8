import {difference, range} from 'es-toolkit';
import {allItems, getCategoryItems, getItem} from '../../catalog';
import {splitAksharas} from '../aksharas';
import {
  areTilesCorrect,
  createPhrasePuzzle,
  createWordPuzzle,
} from '../quizTiles';
import {createSeededRandom} from './seededRandom';

const findWord = hindi =>
  allItems.find(item => item.kind === 'word' && item.hindi === hindi);

const listTexts = tiles => tiles.map(tile => tile.text);

const pickTiles = (tiles, texts) =>
  texts.map(text => tiles.find(tile => tile.text === text));

const samplePuzzles = (createPuzzle, item) => {
  const random = createSeededRandom(1);
  return range(200).map(() => createPuzzle(item, random));
};

describe('Word builder', () => {
  test('accepts टमाटर when the second ट is placed first', () => {
    const [{solution, tiles}] = samplePuzzles(
      createWordPuzzle,
      findWord('टमाटर'),
    );
    const [firstTile, secondTile] = tiles.filter(tile => tile.text === 'ट');
    const [middleTile, lastTile] = pickTiles(tiles, ['मा', 'र']);

    expect(
      areTilesCorrect([secondTile, middleTile, firstTile, lastTile], solution),
    ).toBe(true);
  });

  test('unsolves पापा even when no shuffle changes the order', () => {
    const {tiles} = createWordPuzzle(findWord('पापा'), () => 0.999);

    expect(listTexts(tiles.slice(0, 2))).not.toEqual(['पा', 'पा']);
  });

  test('makes माँ a puzzle with several tiles', () => {
    const [{solution, tiles}] = samplePuzzles(createWordPuzzle, findWord('माँ'));

    expect(solution).toEqual(['माँ']);
    expect(new Set(listTexts(tiles)).size).toBe(5);
  });

  test('takes distractor tiles from the same topic', () => {
    const words = getCategoryItems('word_family');
    const topicAksharas = words.flatMap(word => splitAksharas(word.hindi));
    const texts = samplePuzzles(createWordPuzzle, words[0]).flatMap(({tiles}) =>
      listTexts(tiles),
    );

    expect(difference(texts, topicAksharas)).toEqual([]);
  });

  test('offers no tiles that spell the synonym बच्चा for बेटा', () => {
    const texts = samplePuzzles(createWordPuzzle, findWord('बेटा')).flatMap(
      ({tiles}) => listTexts(tiles),
    );

    expect(texts).not.toContain('च्चा');
  });
});

describe('Phrase builder', () => {
  test.each([
    ['?', 'phrase_greetings_02', ['आप', 'कैसे', 'हैं']],
    ['।', 'phrase_greetings_03', ['मैं', 'ठीक', 'हूँ']],
    [',', 'phrase_greetings_24', ['बस', 'चल', 'रहा', 'है']],
  ])('accepts an answer without its "%s"', (_, itemId, words) => {
    const [{solution, tiles}] = samplePuzzles(
      createPhrasePuzzle,
      getItem(itemId),
    );

    expect(areTilesCorrect(pickTiles(tiles, words), solution)).toBe(true);
  });

  test('always starts a two-word phrase reversed', () => {
    const orders = samplePuzzles(
      createPhrasePuzzle,
      getItem('phrase_greetings_10'),
    ).map(({tiles}) => listTexts(tiles).join(' '));

    expect(new Set(orders)).toEqual(new Set(['आप और']));
  });

  test('pairs each tile with its romanization', () => {
    const [{tiles}] = samplePuzzles(
      createPhrasePuzzle,
      getItem('phrase_greetings_10'),
    );

    expect(tiles).toMatchObject([
      {text: 'आप', roman: 'āp'},
      {text: 'और', roman: 'aur'},
    ]);
  });
});

describe('areTilesCorrect', () => {
  test.each([
    ['the wrong order', ['ई', 'भा']],
    ['a missing tile', ['भा']],
    ['an extra tile', ['भा', 'ई', 'न']],
  ])('rejects %s', (_, texts) => {
    const tiles = texts.map(text => ({text}));

    expect(areTilesCorrect(tiles, ['भा', 'ई'])).toBe(false);
  });
});
