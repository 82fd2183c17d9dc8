import {createAudioPlayer} from 'expo-audio';

import {createPlaybackRequest} from './playbackRequest';

export const LOAD_TIMEOUT_MS = 8000;
export const STALL_TIMEOUT_MS = 2000;
const PROGRESS_INTERVAL_MS = 50;

export const createPlayer = ({appState, audioSession}) => {
  const nativePlayer = createAudioPlayer(null, {
    // Otherwise iOS deactivates the session 100 ms after a pause, which can end
    // a recording that has just started.
    keepAudioSessionActive: true,
    updateInterval: PROGRESS_INTERVAL_MS,
  });
  let latestRequest = null;
  let loadedClip = null;

  const handlePosition = ({currentTime, duration}) => {
    if (currentTime === loadedClip.currentTime) {
      return;
    }
    loadedClip.currentTime = currentTime;
    // A phone call or unplugged headphones pause the clip with no finish event.
    loadedClip.request.settleAfter(STALL_TIMEOUT_MS, 'cancelled');
    if (duration > 0) {
      loadedClip.onProgress?.(Math.min(currentTime / duration, 1));
    }
  };

  const handleStatus = status => {
    if (!loadedClip?.request.isPending) {
      // Both systems resume an interrupted clip, even after it was cancelled.
      if (status.playing) {
        nativePlayer.pause();
      }
      return;
    }
    if (status.error) {
      loadedClip.request.settle('failed');
      return;
    }
    // Events carry no source. Until this clip reports a position, an event that
    // is ahead of the native position belongs to the previous clip.
    if (
      loadedClip.currentTime === 0 &&
      status.currentTime > nativePlayer.currentTime
    ) {
      return;
    }
    if (status.didJustFinish) {
      loadedClip.request.settle('finished');
    } else {
      handlePosition(status);
    }
  };

  const startClip = async (request, {source, rate = 1, onProgress}) => {
    await audioSession.applyPlaybackMode();
    if (request.isPending) {
      loadedClip = {request, onProgress, currentTime: 0};
      nativePlayer.replace(source);
      // iOS resets pitch correction with each source.
      nativePlayer.setPlaybackRate(rate, 'high');
      nativePlayer.play();
    }
  };

  const stop = () => latestRequest?.settle('cancelled');

  /** Resolves with 'finished', 'cancelled' or 'failed'. Never rejects. */
  const play = clip => {
    stop();
    const request = createPlaybackRequest(() => nativePlayer.pause());
    latestRequest = request;
    request.settleAfter(LOAD_TIMEOUT_MS, 'failed');
    startClip(request, clip).catch(() => request.settle('failed'));
    return request.promise;
  };

  nativePlayer.addListener('playbackStatusUpdate', handleStatus);
  appState.subscribeToBackground(stop);

  return {play, stop};
};
