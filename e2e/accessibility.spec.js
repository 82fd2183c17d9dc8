import {AxeBuilder} from '@axe-core/playwright';
import {expect, test} from '@playwright/test';
import {applyTheme, openScene, SCENES, THEMES} from './scenes';

const findSeriousViolations = async page => {
  const {violations} = await new AxeBuilder({page}).analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
    );
};

for (const [name, scene] of Object.entries(SCENES)) {
  test(`${name} has no serious accessibility violation`, async ({page}) => {
    await openScene(page, scene);
    for (const theme of THEMES) {
      await applyTheme(page, theme);
      expect(await findSeriousViolations(page), `${theme} theme`).toEqual([]);
    }
  });
}
