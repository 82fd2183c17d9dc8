export const PEAK_COUNT = 24;
export const MAX_PEAK = 100;

// About -34 dBFS. Without a lower bound, background noise is scaled to full height.
const MIN_REFERENCE_LEVEL = 0.02;

const normalizeLevels = levels => {
  const referenceLevel = Math.max(MIN_REFERENCE_LEVEL, ...levels);
  return levels.map(level => Math.round((level / referenceLevel) * MAX_PEAK));
};

/** Resamples linear `levels` (0 to 1) to PEAK_COUNT integers from 0 to MAX_PEAK. */
export const computePeaks = levels => {
  const bucketSize = levels.length / PEAK_COUNT;
  return normalizeLevels(
    Array.from({length: PEAK_COUNT}, (_, index) => {
      const start = Math.floor(index * bucketSize);
      const end = Math.ceil((index + 1) * bucketSize);
      return Math.max(0, ...levels.slice(start, end));
    }),
  );
};

/** Returns the most recent `levels` as peaks, for the live meter. */
export const computeMeterPeaks = levels =>
  normalizeLevels(levels).slice(-PEAK_COUNT);
