import {range} from 'es-toolkit';
import {CLIP_SETTINGS} from './settings';

// `samples` is always a mono Float32Array at CLIP_SETTINGS.sampleRate.

export function convertDbToAmplitude(decibels) {
  return 10 ** (decibels / 20);
}

function getSampleCount(durationMs) {
  return Math.round((durationMs * CLIP_SETTINGS.sampleRate) / 1000);
}

export function getDurationMs(samples) {
  return Math.round((samples.length * 1000) / CLIP_SETTINGS.sampleRate);
}

export function computeRms(samples) {
  const energy = samples.reduce((sum, sample) => sum + sample * sample, 0);
  return Math.sqrt(energy / samples.length);
}

/** Removes leading and trailing silence. Throws if `samples` is all silence. */
export function trimSilence(samples) {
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
}

export function normalizeLevel(samples) {
  const gain =
    convertDbToAmplitude(CLIP_SETTINGS.targetRmsDb) / computeRms(samples);
  return samples.map(sample => sample * gain);
}

export function padWithSilence(samples) {
  const leadingCount = getSampleCount(CLIP_SETTINGS.leadingPadMs);
  const trailingCount = getSampleCount(CLIP_SETTINGS.trailingPadMs);
  const padded = new Float32Array(
    leadingCount + samples.length + trailingCount,
  );
  padded.set(samples, leadingCount);
  return padded;
}

/** Returns the waveform bars: the RMS of equal slices, as integers with the loudest at 100. */
export function computePeaks(samples) {
  const sliceSize = samples.length / CLIP_SETTINGS.peakCount;
  const levels = range(CLIP_SETTINGS.peakCount).map(index =>
    computeRms(
      samples.subarray(
        Math.floor(index * sliceSize),
        Math.floor((index + 1) * sliceSize),
      ),
    ),
  );
  const maxLevel = Math.max(...levels);
  return levels.map(level => Math.round((level / maxLevel) * 100));
}
