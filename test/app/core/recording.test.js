import {screen} from '@testing-library/react-native';
import {getItem} from '../../../src/catalog';
import {getMediaInfo} from '../../../src/catalog/media';
import Waveform from '../../../src/components/Waveform';
import {MAX_PEAK} from '../../../src/domain/peaks';
import {
  advanceTime,
  getControl,
  pressControls,
  queryControl,
  recordVoice,
  restartApp,
} from '../../appDriver';
import {readCollection} from '../../fixtures/storedData';
import {openItem, swipeItem} from '../itemDriver';

const phrase = getItem('phrase_greetings_03');

const readRecording = services =>
  readCollection(services, 'recordings')[phrase.id];

const listWaveformPeaks = () =>
  screen.UNSAFE_getAllByType(Waveform).map(({props}) => props.peaks);

test('permission is requested on the first tap on Record', async () => {
  const {recorder} = await openItem(phrase.id);
  await pressControls('Play');
  expect(recorder.permissionRequestCount).toBe(0);

  await pressControls('Record');
  expect(recorder.permissionRequestCount).toBe(1);
});

test('Record works once a denied permission has been granted', async () => {
  const {recorder} = await openItem(phrase.id);
  recorder.isPermissionGranted = false;
  await pressControls('Record', 'Open settings');
  recorder.isPermissionGranted = true;
  await recordVoice();

  expect(getControl('Play my recording')).toBeEnabled();
});

test('Compare and "Play my recording" need a recording', async () => {
  await openItem(phrase.id);

  expect(getControl('Compare')).toBeDisabled();
  expect(queryControl('Play my recording')).toBeNull();
});

describe('during a recording', () => {
  const startRecording = async () => {
    const services = await openItem(phrase.id);
    await pressControls('Record');
    await advanceTime(2000);
    return services;
  };

  test('the elapsed time and the live meter are shown', async () => {
    await startRecording();

    expect(screen.getByText('2 / 15 s')).toBeOnTheScreen();
    expect(listWaveformPeaks()[1]).toContain(MAX_PEAK);
  });

  test('the play and pager buttons are disabled', async () => {
    await startRecording();

    for (const label of ['Play', 'Slow play', 'Previous', 'Next']) {
      expect(getControl(label)).toBeDisabled();
    }
  });

  test('a swipe is ignored and the text stays visible', async () => {
    await startRecording();
    await swipeItem(-200);

    expect(screen.getByText(phrase.hindi)).toBeOnTheScreen();
  });

  test('leaving saves to the item where the recording began', async () => {
    const services = await startRecording();
    await pressControls('Back', 'Greetings', 'Hello');

    expect(Object.keys(readCollection(services, 'recordings'))).toEqual([
      phrase.id,
    ]);
  });
});

test('both waveforms are shown after a recording', async () => {
  const services = await openItem(phrase.id);
  await recordVoice();

  expect(listWaveformPeaks()).toEqual([
    getMediaInfo(phrase.audioKey).peaks,
    readRecording(services).peaks,
  ]);
});

test('recording again takes one tap', async () => {
  const {recorder} = await openItem(phrase.id);
  await recordVoice();
  await pressControls('Record');

  expect(recorder.isRecording).toBe(true);
});

test('a recording plays at 1× after a restart, whatever the default speed', async () => {
  const services = await openItem(phrase.id, {defaultSpeed: 0.75});
  await recordVoice();
  await restartApp(services);
  await pressControls(/^Continue/, 'Play my recording');

  expect(services.player.requests).toEqual([
    {
      source: {uri: `file:///documents/${readRecording(services).filePath}`},
      rate: 1,
    },
  ]);
});

test('a recording that is too short is explained', async () => {
  await openItem(phrase.id);
  await pressControls('Record', 'Stop');

  expect(screen.getByText(/^That was too short/)).toBeOnTheScreen();
});

test('a recorder failure is reported', async () => {
  const {recorder} = await openItem(phrase.id);
  recorder.shouldFail = true;
  await pressControls('Record');

  expect(screen.getByText(/^That recording didn’t work/)).toBeOnTheScreen();
});
