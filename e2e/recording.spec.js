import {expect, test} from '@playwright/test';
import {
  getControl,
  getText,
  launchApp,
  pressControls,
  recordVoice,
} from './support/app';
import {getPlaybackLog, trackPlayback} from './support/playback';

const RECORDING_URL = expect.stringMatching(/^blob:/);

// Covers a full-length recording, or its playback, on a slow machine.
const FULL_LENGTH_TIMEOUT = {timeout: 60000};

const listFinishedUrls = async page =>
  (await getPlaybackLog(page)).finishedUrls;

/** Decodes the audio at `url`, and returns its duration and its highest sample. */
const measureAudio = (page, url) =>
  page.evaluate(async audioUrl => {
    const response = await fetch(audioUrl);
    const buffer = await new AudioContext().decodeAudioData(
      await response.arrayBuffer(),
    );
    return {
      durationSeconds: buffer.duration,
      peak: buffer
        .getChannelData(0)
        .reduce((peak, sample) => Math.max(peak, sample)),
    };
  }, url);

test.beforeEach(async ({page}) => {
  await trackPlayback(page);
  await launchApp(page);
  await pressControls(page, 'Greetings', 'Hello');
});

test('acceptance check 5: a recording stops at 15 s, and Compare plays the guide and then the recording', async ({
  page,
}) => {
  await pressControls(page, 'Record');
  await expect(getText(page, 'Recording')).toBeVisible();
  await expect(getControl(page, 'Play my recording')).toBeVisible(
    FULL_LENGTH_TIMEOUT,
  );

  await pressControls(page, 'Compare');
  await expect
    .poll(() => listFinishedUrls(page), FULL_LENGTH_TIMEOUT)
    .toEqual([expect.stringContaining('phrase_greetings_01.'), RECORDING_URL]);

  const [, recordingUrl] = await listFinishedUrls(page);
  const {durationSeconds} = await measureAudio(page, recordingUrl);
  expect(durationSeconds).toBeGreaterThan(13);
  expect(durationSeconds).toBeLessThan(17);
});

test('a recording is audible after a reload', async ({page}) => {
  await recordVoice(page);
  await page.reload();
  await pressControls(page, /^Continue/, 'Play my recording');

  await expect.poll(() => listFinishedUrls(page)).toEqual([RECORDING_URL]);
  const [recordingUrl] = await listFinishedUrls(page);
  const {peak} = await measureAudio(page, recordingUrl);
  expect(peak).toBeGreaterThan(0.01);
});
