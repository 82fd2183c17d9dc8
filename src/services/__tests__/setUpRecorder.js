import {renderHook} from '@testing-library/react-native';

import {resetAppState} from '../../../test/nativeDoubles/appState';
import {
  audioDevice,
  resetAudioDevice,
} from '../../../test/nativeDoubles/audioDevice';
import {PREPARE_DURATION_MS} from '../../../test/nativeDoubles/AudioRecorder';
import {resetDisk} from '../../../test/nativeDoubles/disk';
import {appState} from '../appState';
import {createAudioSession} from '../audioSession';
import {createRecorderHook} from '../recorder';

/** Mounts the recorder on a reset phone that has granted the microphone. */
export const setUpRecorder = () => {
  jest.clearAllTimers();
  resetAppState();
  resetAudioDevice();
  resetDisk();
  audioDevice.permissionStatus = 'granted';

  const audioSession = createAudioSession();
  const hook = renderHook(createRecorderHook({appState, audioSession}));
  const recorder = hook.result.current;

  const startRecording = async (elapsedMs, options) => {
    const recording = recorder.record(options);
    // Tests assert on a rejection only after the timers have advanced.
    recording.catch(() => {});
    await jest.advanceTimersByTimeAsync(PREPARE_DURATION_MS + elapsedMs);
    return {recording};
  };

  const recordClip = async (durationMs, options) => {
    const {recording} = await startRecording(durationMs, options);
    recorder.stop();
    return recording;
  };

  const [nativeRecorder] = audioDevice.recorders;
  return {
    audioSession,
    hook,
    nativeRecorder,
    recordClip,
    recorder,
    startRecording,
  };
};
