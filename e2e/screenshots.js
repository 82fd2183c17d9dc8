import {test} from '@playwright/test';
import {applyTheme, openScene, SCENES, THEMES} from './scenes';
import {emulateFontScale} from './support/largeText';

const VIEWPORTS = [
  {width: 320, height: 568},
  {width: 390, height: 844},
  {width: 430, height: 932},
];

for (const [name, scene] of Object.entries(SCENES)) {
  for (const {width, height} of VIEWPORTS) {
    test(`${name} at ${width}x${height}`, async ({page}) => {
      await page.setViewportSize({width, height});
      await openScene(page, scene);
      for (const theme of THEMES) {
        await applyTheme(page, theme);
        await page.screenshot({
          path: `screenshots/${width}x${height}/${name}-${theme}.png`,
        });
      }
    });
  }

  test(`${name} at 200% text size`, async ({page}) => {
    await emulateFontScale(page, 2);
    await openScene(page, scene);

    await page.screenshot({path: `screenshots/large-text/${name}-light.png`});
  });
}
