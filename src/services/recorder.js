import {noop} from 'es-toolkit';
import {
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  useAudioRecorder,
} from 'expo-audio';
import {useMemo} from 'react';

import {MAX_RECORDING_MS} from '../config/recording';
import {deleteFileAtUri} from './files';
import {monitorRecording} from './monitorRecording';

// Mono AAC. Passed to the constructor, where Android reads the metering flag,
// and to every prepare call, without which iOS reuses the previous file.
const RECORDING_OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY,
  bitRate: 64000,
  isMeteringEnabled: true,
  numberOfChannels: 1,
};

// A redundant request can still pause the Android activity, so check first.
const requestPermission = async () =>
  (await getRecordingPermissionsAsync()).granted ||
  (await requestRecordingPermissionsAsync()).granted;

const createRecorder = ({appState, audioSession, nativeRecorder}) => {
  let resolveStopPromise = null;

  const stop = () => resolveStopPromise?.();

  const stopNativeRecorder = async () =>
    nativeRecorder.getStatus().canRecord ? nativeRecorder.stop() : undefined;

  const recordToCache = async ({onProgress, stopPromise}) => {
    let preparedUri = null;
    try {
      await nativeRecorder.prepareToRecordAsync(RECORDING_OPTIONS);
      preparedUri = nativeRecorder.uri;
      // Starts even after an early stop(): iOS cannot stop a recorder that is
      // only prepared, and would start it on the next foreground.
      nativeRecorder.record({forDuration: MAX_RECORDING_MS / 1000});
      // iOS discards the result of a failed start.
      if (!nativeRecorder.isRecording) {
        throw new Error('Recording failed: the recorder did not start.');
      }
      const {durationMs, levels} = await monitorRecording({
        nativeRecorder,
        onProgress,
        stopPromise,
      });
      // Only Android resolves with a status. It has no `url` if the stop failed,
      // which leaves a nonempty file with no playable audio.
      const stopStatus = await stopNativeRecorder();
      const hasStopFailed = stopStatus && !stopStatus.url;
      return {
        uri: nativeRecorder.uri,
        durationMs: hasStopFailed ? 0 : durationMs,
        levels,
      };
    } catch (error) {
      await stopNativeRecorder().catch(noop);
      // The two differ after an iOS media services reset.
      [preparedUri, nativeRecorder.uri]
        .filter(Boolean)
        .forEach(deleteFileAtUri);
      throw error;
    }
  };

  /**
   * Resolves with `{uri, durationMs, levels}` however the recording ends; the
   * caller then owns the cache file at `uri`. A rejection leaves no file.
   */
  const record = async ({onProgress} = {}) => {
    if (resolveStopPromise) {
      throw new Error('record() was called while a recording is in progress.');
    }
    const stopPromise = new Promise(resolve => {
      resolveStopPromise = resolve;
    });
    const unsubscribe = appState.subscribeToBackground(stop);

    try {
      await audioSession.applyRecordingMode();
      return await recordToCache({onProgress, stopPromise});
    } finally {
      unsubscribe();
      // A failure must not lose the recording; the next play retries the mode.
      await audioSession.applyPlaybackMode().catch(noop);
      resolveStopPromise = null;
    }
  };

  return {record, requestPermission, stop};
};

/** expo-audio creates a recorder only through a hook, so this service is one. */
export const createRecorderHook = ({appState, audioSession}) =>
  function useRecorder() {
    const nativeRecorder = useAudioRecorder(RECORDING_OPTIONS);
    return useMemo(
      () => createRecorder({appState, audioSession, nativeRecorder}),
      [nativeRecorder],
    );
  };
