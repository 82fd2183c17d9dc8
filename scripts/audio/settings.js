import {PEAK_COUNT} from '../../src/domain/peaks';

// Both objects are part of a clip's source hash, so a change here rebuilds the clips.

export const VOICE_SETTINGS = {voice: 'hi', wordsPerMinute: 135, amplitude: 70};

export const CLIP_SETTINGS = {
  // espeak-ng's output rate. Recordings are resampled to it.
  sampleRate: 22050,
  bitRate: '40k',
  windowMs: 10,
  // A clip whose loudest window is below this level is silent.
  silenceFloorDb: -50,
  // Relative to the loudest window, so that the recording level does not matter.
  trimThresholdDb: -42,
  targetRmsDb: -19,
  // Leaves headroom for MP3 overshoot, so that decoded peaks stay under -2 dB.
  limiterCeilingDb: -3,
  leadingPadMs: 80,
  trailingPadMs: 120,
  peakCount: PEAK_COUNT,
};
