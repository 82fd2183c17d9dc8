import {
  computeClipPeaks,
  computeRms,
  convertDbToAmplitude,
  getDurationMs,
  normalizeLevel,
  padWithSilence,
  trimSilence,
} from '../samples';
import {CLIP_SETTINGS} from '../settings';

/** Returns one second of constant samples for each of `amplitudes`. */
const createSamples = amplitudes =>
  Float32Array.from(
    amplitudes.flatMap(amplitude =>
      Array(CLIP_SETTINGS.sampleRate).fill(amplitude),
    ),
  );

describe('trimSilence', () => {
  test.each([
    ['removes silence at both ends', [0, 0.5, 0], 1],
    ['removes low-level noise at both ends', [0.001, 0.5, 0.001], 1],
    ['keeps a pause between words', [0.5, 0, 0.5], 3],
  ])('%s', (_, amplitudes, expectedSeconds) => {
    const trimmed = trimSilence(createSamples(amplitudes));

    expect(getDurationMs(trimmed) / 1000).toBeCloseTo(expectedSeconds, 1);
  });

  test.each([
    ['no samples', []],
    ['only low-level noise', [0.001]],
  ])('throws on %s', (_, amplitudes) => {
    expect(() => trimSilence(createSamples(amplitudes))).toThrow('silent');
  });
});

test('normalizeLevel scales to -19 dB RMS', () => {
  expect(computeRms(normalizeLevel(createSamples([0.9, 0.2])))).toBeCloseTo(
    convertDbToAmplitude(-19),
    4,
  );
});

test('padWithSilence adds 200 ms', () => {
  expect(getDurationMs(padWithSilence(createSamples([0.5])))).toBe(1200);
});

test('computeClipPeaks returns 24 levels relative to the loudest', () => {
  expect(computeClipPeaks(createSamples([0, 0.4, 0.1]))).toEqual(
    [0, 100, 25].flatMap(level => Array(8).fill(level)),
  );
});
