import {expect, test} from '@playwright/test';
import {getControl, launchApp, pressControls} from './support/app';

const trackTransforms = page =>
  page.evaluate(() => {
    window.transforms = new Set();
    new MutationObserver(records =>
      records.forEach(({target}) =>
        window.transforms.add(target.style.transform),
      ),
    ).observe(document.body, {subtree: true, attributeFilter: ['style']});
  });

const countIntermediateTransforms = page =>
  page.evaluate(
    () =>
      [...window.transforms].filter(transform =>
        /translate.\(-?\d+\.\d{3}/.test(transform),
      ).length,
  );

const openWordBuilder = async (page, reducedMotion) => {
  await page.emulateMedia({reducedMotion});
  await launchApp(page, {isPremium: true});
  await pressControls(page, 'Vocabulary', 'Family', 'Practice', 'Word builder');
  await trackTransforms(page);
};

test('a tile moves to its slot', async ({page}) => {
  await openWordBuilder(page, 'no-preference');

  // On a busy machine, one animation can finish without an intermediate frame.
  await expect(async () => {
    await pressControls(page, /^Add /, /^Take back /);
    expect(await countIntermediateTransforms(page)).toBeGreaterThan(0);
  }).toPass();
});

test('tiles and sheets do not move with Reduce Motion', async ({page}) => {
  await openWordBuilder(page, 'reduce');
  await pressControls(page, /^Add /, /^Take back /, 'Close', 'Keep going');
  await expect(getControl(page, 'Keep going')).toBeHidden();

  expect(await countIntermediateTransforms(page)).toBe(0);
});
