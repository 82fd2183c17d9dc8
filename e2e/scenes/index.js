import {launchApp, pressControls} from '../support/app';
import {BROWSE_SCENES} from './browse';
import {PRACTICE_SCENES} from './practice';
import {PREMIUM_SCENES} from './premium';
import {STUDY_SCENES} from './study';

/**
 * Every screen and state, by name. `options` go to launchApp, after the optional
 * `prepare(page)`. Each step is a control to press or a function of the page.
 */
export const SCENES = {
  ...BROWSE_SCENES,
  ...PREMIUM_SCENES,
  ...PRACTICE_SCENES,
  ...STUDY_SCENES,
};

export const THEMES = ['light', 'dark'];

const ANIMATION_DURATION_MS = 900;
const THEME_CHANGE_DURATION_MS = 250;

export const openScene = async (page, {prepare, options, steps = []}) => {
  await prepare?.(page);
  await launchApp(page, options);
  for (const step of steps) {
    await (typeof step === 'function' ? step(page) : pressControls(page, step));
  }
  await page.addStyleTag({
    content:
      '[aria-label="Developer panel"], #error-overlay, #error-toast {display: none !important}',
  });
  await page.waitForTimeout(ANIMATION_DURATION_MS);
};

export const applyTheme = async (page, theme) => {
  await page.emulateMedia({colorScheme: theme});
  await page.waitForTimeout(THEME_CHANGE_DURATION_MS);
};
