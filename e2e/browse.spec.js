import {expect, test} from '@playwright/test';
import {getControl, getText, launchApp, pressControls} from './support/app';

const SWIPE_Y = 220;

const dragMouse = async (page, {fromX, toX}) => {
  await page.mouse.move(fromX, SWIPE_Y);
  await page.mouse.down();
  await page.mouse.move(toX, SWIPE_Y, {steps: 10});
  await page.mouse.up();
};

const waitForItem = async (page, title) => {
  await expect(getText(page, title)).toBeVisible();
  // A hover waits until the card's entry animation has ended.
  await getControl(page, 'Show full screen').hover();
};

test('Next steps through the three onboarding cards to Home', async ({
  page,
}) => {
  await launchApp(page, {settings: {onboarded: false}});
  for (const title of ['Listen, then say it', 'Start for free']) {
    await pressControls(page, 'Next');
    await expect(getText(page, title)).toBeInViewport({ratio: 0.99});
  }
  await pressControls(page, 'Start learning');

  await expect(getControl(page, 'Greetings')).toBeVisible();
});

test('a mouse swipe moves to the next item and back', async ({page}) => {
  await launchApp(page);
  await pressControls(page, 'Greetings', 'Hello');
  await waitForItem(page, 'Greetings · 1 of 30');

  await dragMouse(page, {fromX: 320, toX: 80});
  await waitForItem(page, 'Greetings · 2 of 30');

  await dragMouse(page, {fromX: 80, toX: 320});
  await expect(getText(page, 'Greetings · 1 of 30')).toBeVisible();
});

test('a swipe from the left edge does not change the item', async ({page}) => {
  await launchApp(page);
  await pressControls(page, 'Greetings', 'How are you?');
  await waitForItem(page, 'Greetings · 2 of 30');

  await dragMouse(page, {fromX: 8, toX: 320});
  await pressControls(page, 'Next');

  await expect(getText(page, 'Greetings · 3 of 30')).toBeVisible();
});

test('favorites survive a reload', async ({page}) => {
  await launchApp(page);
  await pressControls(
    page,
    'Greetings',
    'Add to favorites: Hello',
    'Add to favorites: How are you?',
  );
  await expect(getControl(page, /^Remove from favorites/)).toHaveCount(2);

  await page.reload();
  await pressControls(page, 'Favorites, 2 saved');

  await expect(getControl(page, 'Hello')).toBeVisible();
  await expect(getControl(page, 'How are you?')).toBeVisible();
});
