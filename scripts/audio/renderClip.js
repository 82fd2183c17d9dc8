import {decodeSamples, encodeMp3, synthesizeSamples} from './audioTools';
import {
  computePeaks,
  getDurationMs,
  normalizeLevel,
  padWithSilence,
  trimSilence,
} from './samples';

async function masterClip(rawSamples) {
  const samples = padWithSilence(normalizeLevel(trimSilence(rawSamples)));
  return {
    content: await encodeMp3(samples),
    durationMs: getDurationMs(samples),
    peaks: computePeaks(samples),
  };
}

export async function renderSynthesizedClip(phonemes) {
  const clip = await masterClip(await synthesizeSamples(phonemes));
  return {...clip, isSynthesized: true};
}

export async function renderRecordedClip(recordingPath) {
  try {
    const clip = await masterClip(await decodeSamples(recordingPath));
    return {...clip, isSynthesized: false};
  } catch (error) {
    const reason = error.stderr?.length
      ? `unreadable audio (ffmpeg: ${String(error.stderr).trim()})`
      : error.message;
    throw new Error(`${recordingPath}: ${reason}`, {cause: error});
  }
}
