import {fireEvent, screen} from '@testing-library/react-native';
import {delay} from 'es-toolkit';
import {getItem} from '../../../src/catalog';
import {getBundledSource} from '../../../src/catalog/media';
import {
  advanceTime,
  getControl,
  launchApp,
  pressControls,
  queryControl,
  recordVoice,
} from '../../appDriver';
import {createDueReviewCards} from '../../fixtures/storedData';
import {CLIP_DURATION_MS} from '../../standIns/audio';

const hello = getItem('phrase_greetings_01');

const GUIDE_REQUEST = {source: getBundledSource(hello.audioKey), rate: 1};
const RECORDING_REQUEST = {
  source: {uri: expect.stringContaining(`/recordings/${hello.id}.`)},
  rate: 1,
};

const openCard = async (item, options) => {
  const services = await launchApp({
    reviewCards: createDueReviewCards([item]),
    ...options,
  });
  await pressControls('Review');
  return services;
};

const revealAnswer = async () => {
  await pressControls('Show answer');
  await advanceTime(2 * CLIP_DURATION_MS);
};

describe('a Review card', () => {
  test('starts with the English alone', async () => {
    const {player} = await openCard(hello);

    expect(screen.getByText(hello.english)).toBeOnTheScreen();
    expect(screen.queryByText(hello.hindi)).toBeNull();
    expect(screen.queryByText(hello.roman)).toBeNull();
    expect(player.requests).toEqual([]);
  });

  test('reveals and plays the form that "I speak as" selects', async () => {
    const item = getItem('phrase_daily_life_11');
    const {audioKey, hindi} = item.femaleSpeakerVariant;
    const {player} = await openCard(item, {
      settings: {speakerGender: 'female'},
    });
    await revealAnswer();

    expect(screen.getByText(hindi)).toBeOnTheScreen();
    expect(player.requests).toEqual([
      {source: getBundledSource(audioKey), rate: 1},
    ]);
  });

  test('plays the guide and then the learner’s recording', async () => {
    const {player} = await openCard(hello);
    await recordVoice();
    await revealAnswer();

    expect(player.requests).toEqual([GUIDE_REQUEST, RECORDING_REQUEST]);
  });

  test('ends a recording in progress on "Show answer"', async () => {
    const {player} = await openCard(hello);
    await pressControls('Record');
    await advanceTime(2000);
    await revealAnswer();

    expect(player.requests).toEqual([GUIDE_REQUEST, RECORDING_REQUEST]);
  });

  test('plays nothing if it is closed while the recording is being saved', async () => {
    const {files, player} = await openCard(hello);
    const {importFile} = files;
    files.importFile = (...args) => delay(1000).then(() => importFile(...args));
    await pressControls('Record');
    await advanceTime(2000);
    await pressControls('Show answer', 'Close');
    await advanceTime(2000);

    expect(player.requests).toEqual([]);
  });

  test('does not play a recording from before the session', async () => {
    const {player} = await launchApp();
    await pressControls(/^Start here/);
    await recordVoice();
    await pressControls('Back', 'Review');
    expect(queryControl('Play my recording')).toBeNull();

    await revealAnswer();
    expect(player.requests).toEqual([GUIDE_REQUEST]);
  });

  test('is not graded by a double tap on "Show answer"', async () => {
    await openCard(hello);
    fireEvent.press(getControl('Show answer'));
    await advanceTime(100);
    await pressControls('Got it');

    expect(screen.getByText(hello.hindi)).toBeOnTheScreen();
  });

  test('does not record after it is graded during the permission check', async () => {
    const {recorder} = await openCard(hello);
    recorder.requestPermission = () => delay(1000).then(() => true);
    await pressControls('Show answer', 'Record', 'Got it');
    await advanceTime(1000);

    expect(recorder.isRecording).toBe(false);
  });

  test('can be graded offline without its audio', async () => {
    await openCard(getItem('phrase_travel_01'), {
      isPremium: true,
      isOnline: false,
    });
    await pressControls('Show answer');
    expect(
      screen.getByText('Audio needs a connection the first time.'),
    ).toBeOnTheScreen();

    await pressControls('Got it');
    expect(screen.getByText('You knew 1 of 1')).toBeOnTheScreen();
  });
});
