import {expect, test} from '@playwright/test';
import {getCategoryItems} from '../src/catalog';
import sounds from '../src/catalog/data/sounds.json';
import {createFavorites} from '../test/fixtures/storedData';
import {
  getControl,
  getText,
  launchApp,
  pressControls,
  recordVoice,
} from './support/app';
import {getPlaybackLog, trackPlayback} from './support/playback';
import {getWakeLockCount, trackWakeLocks} from './support/wakeLock';

const SEARCH_LABEL = 'Search English or Hindi';

const [hello] = getCategoryItems('phrase_greetings');
const [mother, father] = getCategoryItems('word_family');

const matchClip = form => expect.stringContaining(`${form.audioKey}.`);

const expectLastFinished = (page, ...expectedUrls) =>
  expect
    .poll(async () => {
      const {finishedUrls} = await getPlaybackLog(page);
      return finishedUrls.slice(-expectedUrls.length);
    })
    .toEqual(expectedUrls);

test.beforeEach(async ({page}) => {
  await trackPlayback(page);
  await trackWakeLocks(page);
});

test('Search opens a free result, and the Paywall for a locked one', async ({
  page,
}) => {
  await launchApp(page);
  await pressControls(page, SEARCH_LABEL);
  const field = page.getByRole('textbox', {name: SEARCH_LABEL});
  await expect(field).toBeFocused();

  await field.pressSequentially('dhanyawad');
  await pressControls(page, 'Thank you, धन्यवाद');
  await expect(getControl(page, 'Record')).toBeVisible();

  await pressControls(page, 'Back');
  await field.fill('tomato');
  await pressControls(page, 'Tomato, locked');
  await expect(getControl(page, /^Buy for/)).toBeVisible();
});

test('Review compares a recorded item with the guide, then schedules it', async ({
  page,
}) => {
  await launchApp(page);
  await pressControls(page, /^Start here/);
  await recordVoice(page);
  await pressControls(page, 'Back', 'Review, 1 ready today');
  await recordVoice(page);
  await expect(getText(page, hello.hindi)).toHaveCount(0);

  await pressControls(page, 'Show answer');
  await expect(getText(page, hello.hindi)).toBeVisible();
  await expectLastFinished(
    page,
    matchClip(hello),
    expect.stringMatching(/^blob:/),
  );

  await pressControls(page, 'Got it', 'Done');
  await expect(getControl(page, 'Review, Nothing due')).toBeVisible();
});

test('the full-screen card plays, and holds the wake lock until it closes', async ({
  page,
}) => {
  await launchApp(page);
  await pressControls(page, /^Start here/, 'Show full screen');
  await expect.poll(() => getWakeLockCount(page)).toBe(1);

  await pressControls(page, 'Play');
  await expectLastFinished(page, matchClip(hello));

  await pressControls(page, 'Close');
  await expect.poll(() => getWakeLockCount(page)).toBe(0);
});

test('hands-free listening plays each favorite twice, to the end', async ({
  page,
}) => {
  await launchApp(page, {favorites: createFavorites([hello, mother])});
  await pressControls(page, 'Favorites', 'Listen hands-free');
  await getControl(page, 'Listen again').waitFor({timeout: 90000});

  await expectLastFinished(
    page,
    ...[hello, hello, mother, mother].map(matchClip),
  );
});

test('hands-free listening resumes at the item skipped to while paused', async ({
  page,
}) => {
  await launchApp(page);
  await pressControls(
    page,
    'Vocabulary',
    'Family',
    'Listen hands-free',
    'Pause',
    'Next',
  );
  await expect(getText(page, father.hindi)).toBeVisible();

  await pressControls(page, 'Resume');
  await expectLastFinished(page, matchClip(father));
});

test('Sounds scrolls to its last letter and plays it', async ({page}) => {
  const letter = sounds.groups.at(-1).letters.at(-1);
  const letterButton = getControl(page, `Play ${letter.hindi}`);
  await launchApp(page);
  await pressControls(page, 'Sounds');
  await getText(page, sounds.groups[0].name).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(letterButton).toBeVisible({timeout: 500});
  }).toPass({intervals: [0]});
  await letterButton.click();

  await expectLastFinished(page, matchClip(letter));
});

test('Sounds plays a tricky pair side by side', async ({page}) => {
  const [{first, second}] = sounds.contrasts[0].pairs;
  await launchApp(page);
  await pressControls(page, 'Sounds', 'Tricky pairs', /^Compare /);

  await expectLastFinished(page, matchClip(first), matchClip(second));
});
