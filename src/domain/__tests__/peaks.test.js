import * as fc from 'fast-check';
import {computeMeterPeaks, computePeaks, MAX_PEAK, PEAK_COUNT} from '../peaks';

// 300 levels are a full-length recording.
const levelsArbitrary = fc.array(fc.double({min: 0, max: 1, noNaN: true}), {
  maxLength: 300,
  size: 'max',
});

const isValidPeak = peak =>
  Number.isInteger(peak) && peak >= 0 && peak <= MAX_PEAK;

describe('computePeaks', () => {
  test('returns PEAK_COUNT integers from 0 to MAX_PEAK for any levels', () => {
    fc.assert(
      fc.property(levelsArbitrary, levels => {
        expect(computePeaks(levels).map(isValidPeak)).toEqual(
          Array(PEAK_COUNT).fill(true),
        );
      }),
      {seed: 1},
    );
  });

  test('keeps a single loud sample at any index', () => {
    fc.assert(
      fc.property(fc.integer({min: 1, max: 300}), fc.nat(), (length, index) => {
        const levels = Array(length).fill(0);
        levels[index % length] = 0.5;
        expect(computePeaks(levels)).toContain(MAX_PEAK);
      }),
      {seed: 1},
    );
  });

  test('stretches a short recording in time order', () => {
    expect(computePeaks([0.2, 0.8])).toEqual([
      ...Array(PEAK_COUNT / 2).fill(25),
      ...Array(PEAK_COUNT / 2).fill(100),
    ]);
  });

  test('gives a quiet and a loud recording the same shape', () => {
    expect(computePeaks([0.02, 0.1, 0.05])).toEqual(
      computePeaks([0.2, 1, 0.5]),
    );
  });

  test('does not scale background noise to full height', () => {
    expect(Math.max(...computePeaks([0.001, 0.002]))).toBe(10);
  });

  test('is flat without levels', () => {
    expect(computePeaks([])).toEqual(Array(PEAK_COUNT).fill(0));
  });
});

describe('computeMeterPeaks', () => {
  test('returns one peak per level at the start of a recording', () => {
    expect(computeMeterPeaks([0.1, 0.4])).toEqual([25, 100]);
  });

  test('scales the latest levels by the loudest of the whole recording', () => {
    expect(computeMeterPeaks([1, ...Array(PEAK_COUNT).fill(0.5)])).toEqual(
      Array(PEAK_COUNT).fill(50),
    );
  });
});
