import {delay} from 'es-toolkit';
import {CLIP_DURATION_MS} from '../../../test/standIns/audio';
import {getItem} from '../../catalog';
import {setUpAudio} from './setUpAudio';

const phrase = getItem('phrase_greetings_01');
const word = getItem('word_family_01');

const setUpWithRecording = async options => {
  const context = await setUpAudio(options);
  await context.recordVoice(phrase);
  return context;
};

const advanceClips = clipCount =>
  jest.advanceTimersByTimeAsync(clipCount * CLIP_DURATION_MS);

test('no clip starts in the background', async () => {
  const {appState, playback, player} = await setUpAudio();
  appState.setForeground(false);
  playback.playGuide(phrase);
  await advanceClips(1);

  expect(player.requests).toEqual([]);
});

test('a finished clip clears the playback state', async () => {
  const {getState, playback} = await setUpAudio();
  const outcome = playback.playGuide(phrase);
  await advanceClips(1);

  expect(await outcome).toBe('finished');
  expect(getState().playback).toBeNull();
});

test('a second play cancels the first', async () => {
  const {getState, playback} = await setUpAudio();
  const firstOutcome = playback.playGuide(phrase);
  await advanceClips(0.5);
  playback.playGuide(word);
  await advanceClips(0.5);

  expect(await firstOutcome).toBe('cancelled');
  expect(getState().playback.sourceId).toBe(word.audioKey);
});

test('a clip that is stopped while its file is being located never starts', async () => {
  const {files, playback, player} = await setUpWithRecording();
  jest
    .spyOn(files, 'findUri')
    .mockImplementation(path => delay(100).then(() => path));
  playback.playRecording(phrase.id);
  playback.stopPlayback();
  await advanceClips(1);

  expect(player.requests).toEqual([]);
});

test('nothing plays during a recording', async () => {
  const {playback, player, recording} = await setUpAudio();
  recording.recordItem(phrase);
  await advanceClips(1);

  expect(await playback.playGuide(phrase)).toBe('cancelled');
  expect(player.requests).toEqual([]);
});

test('a recording whose file is missing is removed', async () => {
  const {files, getState, playback} = await setUpWithRecording();
  files.entries.clear();

  expect(await playback.playRecording(phrase.id)).toBe('failed');
  expect(getState().recordings).toEqual({});
});

describe('Compare', () => {
  test('starts the recording only after the guide has finished', async () => {
    const {getState, playback} = await setUpWithRecording();
    playback.playComparison(phrase, phrase.id);
    await advanceClips(0.9);
    expect(getState().playback.sourceId).toBe(phrase.audioKey);

    await advanceClips(0.1);
    expect(getState().playback.sourceId).toBe(
      getState().recordings[phrase.id].id,
    );
  });

  test('plays the guide at the default speed and the recording at 1×', async () => {
    const {playback, player} = await setUpWithRecording({
      settings: {defaultSpeed: 0.75},
    });
    playback.playComparison(phrase, phrase.id);
    await advanceClips(2);

    expect(player.requests.map(({rate}) => rate)).toEqual([0.75, 1]);
  });

  test('ends when the guide fails', async () => {
    const {playback, player} = await setUpWithRecording();
    player.shouldFail = true;

    expect(await playback.playComparison(phrase, phrase.id)).toBe('failed');
    expect(player.requests).toHaveLength(1);
  });

  test.each([
    ['a system interruption', ({player}) => player.stop()],
    ['a move to the background', ({appState}) => appState.setForeground(false)],
    ['a new recording', ({recording}) => recording.recordItem(phrase)],
  ])('is cancelled by %s', async (_, interruptPlayback) => {
    const context = await setUpWithRecording();
    const outcome = context.playback.playComparison(phrase, phrase.id);
    await advanceClips(0.5);
    interruptPlayback(context);
    await advanceClips(2);

    expect(await outcome).toBe('cancelled');
    expect(context.player.requests).toHaveLength(1);
  });
});
