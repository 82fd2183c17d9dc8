import {omit} from 'es-toolkit';
import {selectUsesDeviceVoice} from '../store/playbackSlice';
import {SLOW_SPEED} from '../config/settings';

/**
 * Plays one thing at a time. Each play resolves to 'finished', 'cancelled' or
 * 'failed'. A `form` is any `{hindi, audioKey}`: an item, variant, example or sound.
 */
export const createPlaybackController = ({
  files,
  mediaCache,
  player,
  speech,
  store,
}) => {
  let activeRequest = null;

  const stopPlayback = () => {
    if (activeRequest !== null) {
      activeRequest = null;
      player.stop();
      speech.stop();
      store.getState().setPlayback(null);
    }
  };

  const playSource = (request, source, rate) =>
    request === activeRequest
      ? player.play({
          source,
          rate,
          onProgress: store.getState().setPlaybackProgress,
        })
      : 'cancelled';

  const createGuideStep = form => async request => {
    const state = store.getState();
    const rate =
      request.mode === 'slow' ? SLOW_SPEED : state.settings.defaultSpeed;
    state.setPlayback({sourceId: form.audioKey, mode: request.mode});
    if (selectUsesDeviceVoice(state)) {
      return speech.speak({
        text: form.hindi,
        voiceId: state.deviceVoiceId,
        rate,
      });
    }
    const source = await mediaCache.resolveSource(form.audioKey);
    return source === null ? 'failed' : playSource(request, source, rate);
  };

  const createRecordingStep = itemId => async request => {
    const {recordings, setPlayback, setRecordings} = store.getState();
    setPlayback({sourceId: recordings[itemId].id, mode: request.mode});
    const uri = await files.findUri(recordings[itemId].filePath);
    if (uri === null) {
      setRecordings(omit(store.getState().recordings, [itemId]));
      return 'failed';
    }
    return playSource(request, {uri}, 1);
  };

  const runSteps = async (request, steps) => {
    for (const runStep of steps) {
      const outcome = await runStep(request);
      if (outcome !== 'finished' || request !== activeRequest) {
        return outcome;
      }
    }
    return 'finished';
  };

  const runRequest = async (mode, steps) => {
    const {isForeground, isRecording} = store.getState();
    // A save or a purchase that finishes in the background can request audio.
    if (isRecording || !isForeground) {
      return 'cancelled';
    }
    stopPlayback();
    const request = {mode};
    activeRequest = request;
    const outcome = await runSteps(request, steps).catch(() => 'failed');
    if (request !== activeRequest) {
      return 'cancelled';
    }
    activeRequest = null;
    store.getState().setPlayback(null);
    if (outcome === 'failed') {
      store.getState().showToast('That audio couldn’t be played.');
    }
    return outcome;
  };

  const playGuide = (form, {isSlow = false} = {}) =>
    runRequest(isSlow ? 'slow' : 'normal', [createGuideStep(form)]);

  const playRecording = itemId =>
    runRequest('normal', [createRecordingStep(itemId)]);

  const playComparison = (form, itemId) =>
    runRequest('compare', [createGuideStep(form), createRecordingStep(itemId)]);

  const playPair = (firstForm, secondForm) =>
    runRequest('normal', [firstForm, secondForm].map(createGuideStep));

  /** Resolves to whether an offline Hindi voice is installed. */
  const detectDeviceVoice = async () => {
    const voiceId = await speech.findHindiVoiceId().catch(() => null);
    store.getState().setDeviceVoiceId(voiceId);
    return voiceId !== null;
  };

  return {
    playGuide,
    playRecording,
    playComparison,
    playPair,
    stopPlayback,
    detectDeviceVoice,
  };
};
