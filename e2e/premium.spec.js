import {expect, test} from '@playwright/test';
import {getItem} from '../src/catalog';
import {
  getControl,
  getText,
  launchApp,
  pressControls,
  recordVoice,
} from './support/app';
import {getPlaybackLog, trackPlayback} from './support/playback';

const PLAY = `Play: ${getItem('phrase_travel_01').english}`;

const buyTravel = async page => {
  await pressControls(page, 'Travel', /^Buy for/, 'Not now');
  await expect(getControl(page, PLAY)).toBeEnabled();
};

/** Returns an array that receives `{method, url}` for each HTTP request of `page`. */
const trackRequests = page => {
  const requests = [];
  page.on('request', request => {
    if (request.url().startsWith('http')) {
      requests.push({method: request.method(), url: new URL(request.url())});
    }
  });
  return requests;
};

const isMediaRequest = ({url}) => url.pathname.startsWith('/media/');

test('purchased audio still plays offline after the list is reopened', async ({
  context,
  page,
}) => {
  await trackPlayback(page);
  await launchApp(page);
  await buyTravel(page);
  await context.setOffline(true);
  await pressControls(page, 'Back', 'Travel', PLAY);

  await expect
    .poll(async () => (await getPlaybackLog(page)).finishedUrls)
    .toEqual([expect.stringMatching(/^blob:/)]);
});

test('a fake purchase survives a reload', async ({page}) => {
  await launchApp(page);
  await buyTravel(page);
  await page.reload();

  // Restore asks the fake store, so the cached entitlement alone cannot pass.
  await pressControls(page, 'Settings', 'Restore purchases');
  await expect(getText(page, 'Premium is active.')).toBeVisible();
});

test('uncached audio shows the note offline and recovers on reconnect', async ({
  context,
  page,
}) => {
  await launchApp(page, {isPremium: true});
  await context.setOffline(true);
  await pressControls(page, 'Travel');
  await expect(
    getText(page, 'Audio needs a connection the first time.'),
  ).toBeVisible();

  await context.setOffline(false);
  await expect(getControl(page, PLAY)).toBeEnabled();
});

test('recording, buying and downloading send only GETs to the preview’s origin', async ({
  baseURL,
  page,
}) => {
  const requests = trackRequests(page);
  await launchApp(page);
  await pressControls(page, /^Start here/, 'Play');
  await recordVoice(page);
  await pressControls(page, 'Back');
  expect(requests.filter(isMediaRequest)).toEqual([]);

  await buyTravel(page);
  expect(requests.filter(isMediaRequest)).not.toEqual([]);
  expect(
    new Set(requests.map(({method, url}) => `${method} ${url.origin}`)),
  ).toEqual(new Set([`GET ${baseURL}`]));
});
