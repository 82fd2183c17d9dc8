/** The audio state of the simulated phone. Tests read it and set its inputs. */
export const audioDevice = {};

// The iOS defaults, which setAudioModeAsync restores for each omitted field.
export const DEFAULT_AUDIO_MODE = {
  allowsRecording: false,
  playsInSilentMode: false,
};

export const resetAudioDevice = () =>
  Object.assign(audioDevice, {
    canFinalizeRecording: true,
    canStartRecording: true,
    meteringDecibels: -20,
    mode: DEFAULT_AUDIO_MODE,
    modeError: null,
    permissionRequestCount: 0,
    permissionResponse: 'granted',
    permissionStatus: 'undetermined',
    players: [],
    prepareError: null,
    recorders: [],
  });

resetAudioDevice();
