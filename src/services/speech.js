import * as Speech from 'expo-speech';
import {Platform} from 'react-native';

import {createPlaybackRequest} from './playbackRequest';

// iOS never calls onError. The longest catalog text takes well under this.
export const SPEECH_TIMEOUT_MS = 15000;

// Android exposes no network flag, but its offline voices end in "-local".
const isOfflineHindiVoice = ({identifier, language}) =>
  /^hi([-_]|$)/i.test(language) &&
  (Platform.OS !== 'android' || identifier.endsWith('-local'));

const findHindiVoiceId = async () => {
  // Android rejects when the phone has no working speech engine.
  const voices = await Speech.getAvailableVoicesAsync().catch(() => []);
  const hindiVoices = voices.filter(isOfflineHindiVoice);
  const enhancedVoice = hindiVoices.find(
    voice => voice.quality === Speech.VoiceQuality.Enhanced,
  );
  return (enhancedVoice ?? hindiVoices[0])?.identifier ?? null;
};

export const createSpeech = ({appState, audioSession}) => {
  let latestRequest = null;

  const startUtterance = async (request, {text, voiceId, rate = 1}) => {
    await audioSession.applyPlaybackMode();
    // Utterances queue, so the queue must be empty before the next one.
    await Speech.stop();
    if (request.isPending) {
      Speech.speak(text, {
        rate,
        useApplicationAudioSession: true,
        voice: voiceId,
        onDone: () => request.settle('finished'),
        onError: () => request.settle('failed'),
        onStopped: () => request.settle('cancelled'),
      });
    }
  };

  const stop = () => latestRequest?.settle('cancelled');

  /** Resolves with 'finished', 'cancelled' or 'failed'. Never rejects. */
  const speak = utterance => {
    stop();
    const request = createPlaybackRequest(() => Speech.stop());
    latestRequest = request;
    request.settleAfter(SPEECH_TIMEOUT_MS, 'failed');
    startUtterance(request, utterance).catch(() => request.settle('failed'));
    return request.promise;
  };

  appState.subscribeToBackground(stop);

  return {findHindiVoiceId, speak, stop};
};
