import {screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {getCategoryItems} from '../../../src/catalog';
import {
  advanceTime,
  getControl,
  launchApp,
  performAction,
  pressControls,
  recordVoice,
  restartApp,
} from '../../appDriver';
import {createDueReviewCards} from '../../fixtures/storedData';
import {CLIP_DURATION_MS} from '../../standIns/audio';
import {createGuideRequests} from '../playerRequests';

const [hello] = getCategoryItems('phrase_greetings');

const launchWithPhoneVoice = options =>
  launchApp({settings: {voice: 'device'}, ...options});

const changeInstalledVoice = async ({appState, speech}, voiceId) => {
  await performAction(() => appState.setForeground(false));
  speech.voiceId = voiceId;
  await performAction(() => appState.setForeground(true));
};

describe('the Voice choice', () => {
  test('opens from "Computer voice", with the guide clips as the default', async () => {
    await launchApp();
    await pressControls(/^Start here/, /^Computer voice/);

    expect(getControl('Guide clips')).toBeChecked();
  });

  test('persists across a restart', async () => {
    const services = await launchApp();
    await pressControls('Settings', 'Voice', 'Phone voice');
    await restartApp(services);
    await pressControls(/^Start here/, 'Play');

    expect(services.speech.requests).toHaveLength(1);
  });

  test('says how to add a missing Hindi voice on this platform', async () => {
    const {speech} = await launchApp();
    speech.voiceId = null;
    await pressControls('Settings', 'Voice');

    const instructions = Platform.select({
      ios: /Accessibility/,
      android: /Text-to-speech/,
    });
    expect(getControl('Phone voice')).toBeDisabled();
    expect(screen.getByText(instructions)).toBeOnTheScreen();
  });

  test('detects a voice installed while the app was in the background', async () => {
    const services = await launchApp();
    services.speech.voiceId = null;
    await pressControls('Settings', 'Voice');
    await changeInstalledVoice(services, 'hi-in-x-hie-local');

    expect(getControl('Phone voice')).toBeEnabled();
  });
});

describe('the phone voice', () => {
  test.each([
    ['a list', ['Greetings', 'Play: Hello']],
    ['the full-screen card', [/^Start here/, 'Show full screen', 'Play']],
    ['Review', ['Review', 'Show answer']],
    ['hands-free listening', ['Greetings', 'Listen hands-free']],
    ['the sample', ['Settings', 'Voice', 'Hear a sample']],
  ])('replaces the clip in %s', async (_, controlNames) => {
    const {player, speech} = await launchWithPhoneVoice({
      reviewCards: createDueReviewCards([hello]),
    });
    await pressControls(...controlNames);

    expect(speech.requests).toEqual([
      {text: hello.hindi, voiceId: speech.voiceId, rate: 1},
    ]);
    expect(player.requests).toEqual([]);
  });

  test('follows Slow play', async () => {
    const {speech} = await launchWithPhoneVoice();
    await pressControls(/^Start here/, /^Slow/);

    expect(speech.requests).toMatchObject([{rate: 0.75}]);
  });

  test('precedes the learner’s recording in Compare', async () => {
    const {player, speech} = await launchWithPhoneVoice();
    await pressControls(/^Start here/);
    await recordVoice();
    await pressControls('Compare');
    expect(speech.isPlaying).toBe(true);
    expect(player.requests).toEqual([]);

    await advanceTime(CLIP_DURATION_MS);
    expect(player.requests).toMatchObject([
      {source: {uri: expect.stringContaining('/recordings/')}},
    ]);
  });

  test('asks a listening question offline without downloaded clips', async () => {
    const {speech} = await launchWithPhoneVoice({
      isPremium: true,
      isOnline: false,
    });
    await pressControls('Hotel', 'Practice', 'Listen & pick meaning');
    const item = getCategoryItems('phrase_hotel').find(
      ({hindi}) => hindi === speech.requests[0].text,
    );
    await pressControls(item.english);

    expect(screen.getByText('Correct')).toBeOnTheScreen();
  });

  test('stops when the learner leaves the screen', async () => {
    const {speech} = await launchWithPhoneVoice();
    await pressControls(/^Start here/, 'Play', 'Back');

    expect(speech.requests).toHaveLength(1);
    expect(speech.isPlaying).toBe(false);
  });

  test('falls back to the guide clips once it is uninstalled', async () => {
    const services = await launchWithPhoneVoice();
    await changeInstalledVoice(services, null);
    await pressControls(/^Start here/, 'Play');

    expect(services.player.requests).toEqual(createGuideRequests(hello));
  });
});
