import {range} from 'es-toolkit';
import {computePeaks} from '../../src/domain/peaks';
import {CLIP_SETTINGS} from './settings';

// `samples` is always a mono Float32Array at CLIP_SETTINGS.sampleRate.

export const convertDbToAmplitude = decibels => 10 ** (decibels / 20);

const getSampleCount = durationMs =>
  Math.round((durationMs * CLIP_SETTINGS.sampleRate) / 1000);

export const getDurationMs = samples =>
  Math.round((samples.length * 1000) / CLIP_SETTINGS.sampleRate);

export const computeRms = samples => {
  const energy = samples.reduce((sum, sample) => sum + sample * sample, 0);
  return Math.sqrt(energy / samples.length);
};

/** Removes leading and trailing silence. Throws if `samples` is all silence. */
export const trimSilence = samples => {
  const {windowMs, silenceFloorDb, trimThresholdDb} = CLIP_SETTINGS;
  const windowSize = getSampleCount(windowMs);
  const levels = range(0, samples.length, windowSize).map(start =>
    computeRms(samples.subarray(start, start + windowSize)),
  );
  const maxLevel = Math.max(...levels);
  if (maxLevel < convertDbToAmplitude(silenceFloorDb)) {
    throw new Error(`audio is silent (never above ${silenceFloorDb} dB RMS)`);
  }
  const threshold = maxLevel * convertDbToAmplitude(trimThresholdDb);
  const firstIndex = levels.findIndex(level => level >= threshold);
  const lastIndex = levels.findLastIndex(level => level >= threshold);
  return samples.subarray(
    firstIndex * windowSize,
    (lastIndex + 1) * windowSize,
  );
};

export const normalizeLevel = samples => {
  const gain =
    convertDbToAmplitude(CLIP_SETTINGS.targetRmsDb) / computeRms(samples);
  return samples.map(sample => sample * gain);
};

export const padWithSilence = samples => {
  const leadingCount = getSampleCount(CLIP_SETTINGS.leadingPadMs);
  const trailingCount = getSampleCount(CLIP_SETTINGS.trailingPadMs);
  const padded = new Float32Array(
    leadingCount + samples.length + trailingCount,
  );
  padded.set(samples, leadingCount);
  return padded;
};

/** Returns the waveform bars: the RMS of equal slices, on the scale of a learner’s recording. */
export const computeClipPeaks = samples => {
  const sliceSize = samples.length / CLIP_SETTINGS.peakCount;
  const levels = range(CLIP_SETTINGS.peakCount).map(index =>
    computeRms(
      samples.subarray(
        Math.floor(index * sliceSize),
        Math.floor((index + 1) * sliceSize),
      ),
    ),
  );
  return computePeaks(levels);
};
