import {range} from 'es-toolkit';
import {shuffleArray} from '../shuffle';
import {createSeededRandom} from './seededRandom';

describe('shuffleArray', () => {
  test('produces every permutation and nothing else', () => {
    const random = createSeededRandom(1);
    const results = range(100).map(() =>
      shuffleArray(['a', 'b', 'c'], random).join(''),
    );

    expect(new Set(results)).toEqual(
      new Set(['abc', 'acb', 'bac', 'bca', 'cab', 'cba']),
    );
  });

  test('does not mutate its input', () => {
    const values = range(10);
    shuffleArray(values, createSeededRandom(1));

    expect(values).toEqual(range(10));
  });
});
