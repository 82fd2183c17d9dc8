import {expect, test} from '@playwright/test';
import {
  getControl,
  getText,
  launchApp,
  pressControls,
  recordVoice,
} from './support/app';
import {getPlaybackLog, trackPlayback} from './support/playback';
import {getSpokenUtterances, installSpeechSynthesis} from './support/speech';

test('the chosen phone voice replaces the guide clip in Compare', async ({
  page,
}) => {
  await installSpeechSynthesis(page, 'hi-IN');
  await trackPlayback(page);
  await launchApp(page);
  await pressControls(
    page,
    /^Start here/,
    /^Computer voice/,
    'Phone voice',
    'Back',
  );
  await recordVoice(page);
  await pressControls(page, 'Compare');

  await expect
    .poll(async () => (await getPlaybackLog(page)).startedUrls)
    .toEqual([expect.stringMatching(/^blob:/)]);
  expect(await getSpokenUtterances(page)).toEqual([
    {text: 'नमस्ते', language: 'hi-IN'},
  ]);
});

test('Settings says how to add a missing Hindi voice', async ({page}) => {
  await installSpeechSynthesis(page, 'en-US');
  await launchApp(page);
  await pressControls(page, 'Settings', 'Voice');

  await expect(getText(page, /no offline Hindi voice/)).toBeVisible();
  await expect(getControl(page, 'Phone voice')).toBeDisabled();
});
