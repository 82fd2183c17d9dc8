import {setAppState} from '../../../test/nativeDoubles/appState';
import {audioDevice} from '../../../test/nativeDoubles/audioDevice';
import {disk} from '../../../test/nativeDoubles/disk';
import {appState} from '../appState';
import {createPlayer} from '../player';
import {setUpRecorder} from './setUpRecorder';

jest.mock('expo-audio', () => require('../../../test/nativeDoubles/expoAudio'));
jest.mock('expo-file-system', () =>
  require('../../../test/nativeDoubles/expoFileSystem'),
);
jest.useFakeTimers();

test('the hook returns the same recorder on every render', () => {
  const {hook, recorder} = setUpRecorder();
  hook.rerender();
  expect(hook.result.current).toBe(recorder);
});

test('mounting neither prepares the recorder nor requests permission', async () => {
  const {nativeRecorder} = setUpRecorder();
  await jest.runAllTimersAsync();
  expect(nativeRecorder.state).toBe('idle');
  expect(audioDevice.permissionRequestCount).toBe(0);
});

test.each([
  ['granted', true],
  ['denied', false],
])('a %s permission resolves with %s', async (permissionResponse, expected) => {
  const {recorder} = setUpRecorder();
  Object.assign(audioDevice, {
    permissionResponse,
    permissionStatus: 'undetermined',
  });
  expect(await recorder.requestPermission()).toBe(expected);
});

test('a granted permission is not requested again', async () => {
  await setUpRecorder().recorder.requestPermission();
  expect(audioDevice.permissionRequestCount).toBe(0);
});

test('the return from the permission dialog does not end the recording', async () => {
  const {nativeRecorder, startRecording} = setUpRecorder();
  setAppState('background');
  await startRecording(0);
  setAppState('active');
  await jest.advanceTimersByTimeAsync(500);
  expect(nativeRecorder.isRecording).toBe(true);
});

test('pausing the player does not end a recording that follows it', async () => {
  const {audioSession, nativeRecorder, startRecording} = setUpRecorder();
  const player = createPlayer({appState, audioSession});
  player.play({source: 1});
  await startRecording(0);
  player.stop();
  await jest.advanceTimersByTimeAsync(500);
  expect(nativeRecorder.isRecording).toBe(true);
});

test('stop resolves with the file, its duration and a level per 50 ms', async () => {
  const {durationMs, levels, uri} = await setUpRecorder().recordClip(1000);
  expect(durationMs).toBe(1000);
  expect(levels).toHaveLength(20);
  expect(disk.files.get(uri).length).toBeGreaterThan(0);
});

test.each([
  [3, 1],
  [-20, 0.1],
  [-160, 0],
  [undefined, 0],
])(
  'metering of %s dBFS is reported as level %s',
  async (decibels, expected) => {
    const {recordClip} = setUpRecorder();
    const onProgress = jest.fn();
    audioDevice.meteringDecibels = decibels;
    await recordClip(50, {onProgress});
    expect(onProgress).toHaveBeenCalledWith({
      durationMs: 50,
      levels: [expect.closeTo(expected)],
    });
  },
);

test('recordings are mono', async () => {
  const {nativeRecorder, recordClip} = setUpRecorder();
  await recordClip(500);
  expect(nativeRecorder.options.numberOfChannels).toBe(1);
});

test('each recording gets its own file', async () => {
  const {recordClip} = setUpRecorder();
  const first = await recordClip(500);
  const second = await recordClip(500);
  expect(second.uri).not.toBe(first.uri);
});

test('recording mode also plays in silent mode', async () => {
  await setUpRecorder().startRecording(0);
  expect(audioDevice.mode).toMatchObject({
    allowsRecording: true,
    playsInSilentMode: true,
  });
});

test('playback mode is restored after a recording', async () => {
  await setUpRecorder().recordClip(500);
  expect(audioDevice.mode).toMatchObject({
    allowsRecording: false,
    playsInSilentMode: true,
  });
});

test('a second record call rejects and leaves the first running', async () => {
  const {nativeRecorder, recorder, startRecording} = setUpRecorder();
  await startRecording(500);
  await expect(recorder.record()).rejects.toThrow('in progress');
  expect(nativeRecorder.isRecording).toBe(true);
});
