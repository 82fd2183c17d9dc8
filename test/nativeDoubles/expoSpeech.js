// jest.mock('expo-speech', () => require('.../test/nativeDoubles/expoSpeech'));

/** `queue[0]` is the utterance being spoken. `voices: null` means no engine. */
export const speechEngine = {};

export const resetSpeechEngine = () =>
  Object.assign(speechEngine, {queue: [], voices: []});

resetSpeechEngine();

export const finishUtterance = () => speechEngine.queue.shift().onDone();

export const VoiceQuality = {Default: 'Default', Enhanced: 'Enhanced'};

export const getAvailableVoicesAsync = async () => {
  if (!speechEngine.voices) {
    throw new Error('Unable to get voices.');
  }
  return speechEngine.voices;
};

export const speak = (text, options) => {
  speechEngine.queue.push({text, ...options});
};

export const stop = async () =>
  speechEngine.queue.splice(0).forEach(utterance => utterance.onStopped());
