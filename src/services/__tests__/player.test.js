import {resetAppState, setAppState} from '../../../test/nativeDoubles/appState';
import {
  audioDevice,
  resetAudioDevice,
} from '../../../test/nativeDoubles/audioDevice';
import {CLIP_DURATION_MS} from '../../../test/nativeDoubles/AudioPlayer';
import {appState} from '../appState';
import {createAudioSession} from '../audioSession';
import {createPlayer, LOAD_TIMEOUT_MS, STALL_TIMEOUT_MS} from '../player';

jest.mock('expo-audio', () => require('../../../test/nativeDoubles/expoAudio'));
jest.useFakeTimers();

const CLIP = {source: {uri: 'file:///guide.mp3'}, rate: 1};
const OTHER_CLIP = {source: {uri: 'file:///recording.m4a'}, rate: 1};

let player;
let nativePlayer;

const playToEnd = async clip => {
  const outcome = player.play(clip);
  await jest.runAllTimersAsync();
  return outcome;
};

const startPlayback = async (elapsedMs = 500) => {
  const outcome = player.play(CLIP);
  await jest.advanceTimersByTimeAsync(elapsedMs);
  return {outcome};
};

beforeEach(() => {
  jest.clearAllTimers();
  resetAppState();
  resetAudioDevice();
  player = createPlayer({appState, audioSession: createAudioSession()});
  [nativePlayer] = audioDevice.players;
});

test('a clip that reaches its end is finished', async () => {
  expect(await playToEnd(CLIP)).toBe('finished');
});

test('200 plays create one player', async () => {
  for (let playCount = 0; playCount < 200; playCount += 1) {
    await startPlayback(50);
  }
  expect(nativePlayer.playLog).toHaveLength(200);
  expect(audioDevice.players).toHaveLength(1);
});

test('the first clip is audible in silent mode', async () => {
  await startPlayback();
  expect(nativePlayer.playLog[0].mode.playsInSilentMode).toBe(true);
});

test('each clip gets its own rate and pitch correction', async () => {
  await playToEnd({...CLIP, rate: 0.75});
  await playToEnd(CLIP);
  expect(nativePlayer.playLog).toMatchObject([
    {playbackRate: 0.75, pitchCorrection: 'high'},
    {playbackRate: 1, pitchCorrection: 'high'},
  ]);
});

test('a finished clip replays from its start', async () => {
  await playToEnd(CLIP);
  await startPlayback(500);
  expect(nativePlayer.currentTime).toBeCloseTo(0.5);
});

test('onProgress receives the played fraction every 50 ms', async () => {
  const onProgress = jest.fn();
  player.play({...CLIP, onProgress});
  await jest.advanceTimersByTimeAsync(CLIP_DURATION_MS / 2);
  expect(onProgress).toHaveBeenCalledTimes(CLIP_DURATION_MS / 2 / 50);
  expect(onProgress).toHaveBeenLastCalledWith(expect.closeTo(0.5));
});

test('a new play cancels the previous one', async () => {
  const {outcome} = await startPlayback();
  expect(await playToEnd(OTHER_CLIP)).toBe('finished');
  expect(await outcome).toBe('cancelled');
});

test('stop cancels and pauses the clip', async () => {
  const {outcome} = await startPlayback();
  player.stop();
  expect(await outcome).toBe('cancelled');
  expect(nativePlayer.playing).toBe(false);
});

test('a clip stopped before the audio mode is applied never starts', async () => {
  player.play(CLIP);
  player.stop();
  await jest.runAllTimersAsync();
  expect(nativePlayer.playLog).toEqual([]);
});

test('a late finish event from the previous clip is ignored', async () => {
  await startPlayback();
  await startPlayback(0);
  nativePlayer.emitStatus({currentTime: 3, didJustFinish: true});
  expect(nativePlayer.playing).toBe(true);
});

describe('when the JS thread is blocked while a clip starts', () => {
  test('a finish event from the previous clip is ignored', async () => {
    await startPlayback(0);
    nativePlayer.advancePosition(100);
    nativePlayer.emitStatus({currentTime: 3, didJustFinish: true});
    expect(nativePlayer.playing).toBe(true);
  });

  test('a position from the previous clip is not reported', async () => {
    const onProgress = jest.fn();
    player.play({...CLIP, onProgress});
    await jest.advanceTimersByTimeAsync(0);
    nativePlayer.advancePosition(100);
    nativePlayer.emitStatus({currentTime: 2});
    expect(onProgress).not.toHaveBeenCalled();
  });

  test('a clip whose first event is its finish event is finished', async () => {
    const {outcome} = await startPlayback(0);
    nativePlayer.advancePosition(CLIP_DURATION_MS);
    nativePlayer.emitStatus({didJustFinish: true});
    expect(await outcome).toBe('finished');
  });
});

test('an interruption with no finish event cancels the clip', async () => {
  const {outcome} = await startPlayback();
  nativePlayer.stopClock();
  await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);
  expect(await outcome).toBe('cancelled');
});

test('leaving the foreground cancels the clip without a timer', async () => {
  const {outcome} = await startPlayback();
  setAppState('background');
  expect(await outcome).toBe('cancelled');
});

test('a cancelled clip that the system resumes is paused again', async () => {
  await startPlayback();
  setAppState('background');
  nativePlayer.startClock();
  await jest.advanceTimersByTimeAsync(50);
  expect(nativePlayer.playing).toBe(false);
});

test('an error event fails the clip', async () => {
  const {outcome} = await startPlayback(0);
  nativePlayer.emitStatus({error: 'Source error'});
  expect(await outcome).toBe('failed');
});

test('a clip that never loads fails after the timeout', async () => {
  const {outcome} = await startPlayback(0);
  nativePlayer.stopClock();
  await jest.advanceTimersByTimeAsync(LOAD_TIMEOUT_MS);
  expect(await outcome).toBe('failed');
});

test('a null source fails instead of rejecting', async () => {
  expect(await player.play({source: null})).toBe('failed');
});

test('a rejected audio mode is retried by the next play', async () => {
  audioDevice.modeError = new Error('Session is busy.');
  expect(await playToEnd(CLIP)).toBe('failed');
  audioDevice.modeError = null;
  expect(await playToEnd(CLIP)).toBe('finished');
  expect(audioDevice.mode.playsInSilentMode).toBe(true);
});
