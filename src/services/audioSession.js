import {setAudioModeAsync} from 'expo-audio';

// setAudioModeAsync resets every omitted field, so both modes are complete.
const PLAYBACK_MODE = {
  allowsBackgroundRecording: false,
  allowsRecording: false,
  interruptionMode: 'doNotMix',
  playsInSilentMode: true,
  shouldPlayInBackground: false,
  shouldRouteThroughEarpiece: false,
};
const RECORDING_MODE = {...PLAYBACK_MODE, allowsRecording: true};

/** The audio mode that the player, the recorder and speech share. */
export const createAudioSession = () => {
  let appliedMode = null;

  const applyMode = async mode => {
    if (mode !== appliedMode) {
      // A rejected call leaves the native mode unknown.
      appliedMode = null;
      await setAudioModeAsync(mode);
      appliedMode = mode;
    }
  };

  return {
    applyPlaybackMode: () => applyMode(PLAYBACK_MODE),
    applyRecordingMode: () => applyMode(RECORDING_MODE),
  };
};
