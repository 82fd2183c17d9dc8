import {Platform} from 'react-native';

import {setAppState} from '../../../test/nativeDoubles/appState';
import {audioDevice} from '../../../test/nativeDoubles/audioDevice';
import {PREPARE_DURATION_MS} from '../../../test/nativeDoubles/AudioRecorder';
import {CACHE_URI, listDiskFiles} from '../../../test/nativeDoubles/disk';
import {MAX_RECORDING_MS, METERING_INTERVAL_MS} from '../../config/recording';
import {FALLBACK_TIMEOUT_MS} from '../monitorRecording';
import {setUpRecorder} from './setUpRecorder';

jest.mock('expo-audio', () => require('../../../test/nativeDoubles/expoAudio'));
jest.mock('expo-file-system', () =>
  require('../../../test/nativeDoubles/expoFileSystem'),
);
jest.useFakeTimers();

test('the native limit ends a recording with the last polled duration', async () => {
  const {recording} = await setUpRecorder().startRecording(MAX_RECORDING_MS);
  const {durationMs} = await recording;
  expect(durationMs).toBeGreaterThanOrEqual(
    MAX_RECORDING_MS - METERING_INTERVAL_MS,
  );
});

test('the JS limit ends a recording whose native limit was dropped', async () => {
  const {nativeRecorder, startRecording} = setUpRecorder();
  const {recording} = await startRecording(0);
  nativeRecorder.dropDurationLimit();
  await jest.advanceTimersByTimeAsync(FALLBACK_TIMEOUT_MS);
  expect(await recording).toMatchObject({durationMs: MAX_RECORDING_MS});
  expect(nativeRecorder.state).toBe('idle');
});

test('leaving the foreground ends a recording without a timer', async () => {
  const {nativeRecorder, startRecording} = setUpRecorder();
  const {recording} = await startRecording(1000);
  setAppState('background');
  expect(await recording).toMatchObject({durationMs: 1000});
  expect(nativeRecorder.state).toBe('idle');
});

test('an interruption ends a recording and keeps its audio', async () => {
  const {nativeRecorder, startRecording} = setUpRecorder();
  const {recording} = await startRecording(1000);
  nativeRecorder.simulateInterruption();
  await jest.advanceTimersByTimeAsync(METERING_INTERVAL_MS);
  expect(await recording).toMatchObject({durationMs: 1000});
  expect(nativeRecorder.state).toBe('idle');
});

test('an input that the system stops ends a recording', async () => {
  const {nativeRecorder, startRecording} = setUpRecorder();
  const {recording} = await startRecording(1000);
  nativeRecorder.isInputActive = false;
  await jest.advanceTimersByTimeAsync(FALLBACK_TIMEOUT_MS);
  expect(await recording).toMatchObject({durationMs: 1000});
});

test('a failed start rejects and leaves no cache file', async () => {
  const {recordClip} = setUpRecorder();
  audioDevice.canStartRecording = false;
  await expect(recordClip(1000)).rejects.toThrow('start');
  expect(listDiskFiles(CACHE_URI)).toEqual([]);
});

test('a failed stop, which only Android reports, gives a duration of 0', async () => {
  const {recordClip} = setUpRecorder();
  audioDevice.canFinalizeRecording = false;
  expect(await recordClip(1000)).toMatchObject({
    durationMs: Platform.select({android: 0, ios: 1000}),
  });
});

test('stop during preparation leaves no prepared recorder', async () => {
  const {nativeRecorder, recorder} = setUpRecorder();
  const recording = recorder.record();
  recorder.stop();
  await jest.advanceTimersByTimeAsync(PREPARE_DURATION_MS);
  expect(await recording).toMatchObject({durationMs: 0, levels: []});
  expect(nativeRecorder.state).toBe('idle');
});

test('stop while idle does not affect the next recording', async () => {
  const {recordClip, recorder} = setUpRecorder();
  recorder.stop();
  expect(await recordClip(1000)).toMatchObject({durationMs: 1000});
});

test('a repeated finish event does not end the next recording', async () => {
  const {nativeRecorder, recordClip, startRecording} = setUpRecorder();
  await recordClip(500);
  await startRecording(0);
  nativeRecorder.emitFinish();
  await jest.advanceTimersByTimeAsync(500);
  expect(nativeRecorder.isRecording).toBe(true);
});

test('polling stops when the recording ends', async () => {
  const {nativeRecorder, recordClip} = setUpRecorder();
  await recordClip(500);
  const getStatus = jest.spyOn(nativeRecorder, 'getStatus');
  await jest.advanceTimersByTimeAsync(FALLBACK_TIMEOUT_MS);
  expect(getStatus).not.toHaveBeenCalled();
});

test('a recording survives a failure to restore playback mode', async () => {
  const {recorder, startRecording} = setUpRecorder();
  const {recording} = await startRecording(1000);
  audioDevice.modeError = new Error('Session is busy.');
  recorder.stop();
  expect(await recording).toMatchObject({durationMs: 1000});
});

test('a failed preparation rejects and leaves no cache file', async () => {
  const {recordClip} = setUpRecorder();
  audioDevice.prepareError = new Error('Microphone is busy.');
  await expect(recordClip(0)).rejects.toThrow('Microphone is busy.');
  expect(listDiskFiles(CACHE_URI)).toEqual([]);
});

describe.each([
  [
    'an encoder error',
    recorder => recorder.emitFinish({hasError: true, error: 'encoder'}),
  ],
  ['a media services reset', recorder => recorder.simulateMediaServicesReset()],
])('after %s', (_, causeFailure) => {
  const failRecording = async () => {
    const {nativeRecorder, recordClip, startRecording} = setUpRecorder();
    const {recording} = await startRecording(1000);
    causeFailure(nativeRecorder);
    await expect(recording).rejects.toThrow('Recording failed');
    return {recordClip};
  };

  test('no cache file remains', async () => {
    await failRecording();
    expect(listDiskFiles(CACHE_URI)).toEqual([]);
  });

  test('playback mode is restored', async () => {
    await failRecording();
    expect(audioDevice.mode.allowsRecording).toBe(false);
  });

  test('the next recording succeeds', async () => {
    const {recordClip} = await failRecording();
    expect(await recordClip(500)).toMatchObject({durationMs: 500});
  });
});
