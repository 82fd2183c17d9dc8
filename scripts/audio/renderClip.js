import {decodeSamples, encodeMp3, synthesizeSamples} from './audioTools';
import {
  computeClipPeaks,
  getDurationMs,
  normalizeLevel,
  padWithSilence,
  trimSilence,
} from './samples';

const masterClip = async rawSamples => {
  const samples = padWithSilence(normalizeLevel(trimSilence(rawSamples)));
  return {
    content: await encodeMp3(samples),
    durationMs: getDurationMs(samples),
    peaks: computeClipPeaks(samples),
  };
};

export const renderSynthesizedClip = async phonemes => {
  const clip = await masterClip(await synthesizeSamples(phonemes));
  return {...clip, isSynthesized: true};
};

export const renderRecordedClip = async recordingPath => {
  try {
    const clip = await masterClip(await decodeSamples(recordingPath));
    return {...clip, isSynthesized: false};
  } catch (error) {
    const reason = error.stderr?.length
      ? `unreadable audio (ffmpeg: ${String(error.stderr).trim()})`
      : error.message;
    throw new Error(`${recordingPath}: ${reason}`, {cause: error});
  }
};
