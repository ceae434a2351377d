import AxeBuilder from '@axe-core/playwright';
import type {Page} from '@playwright/test';

import {TOURS} from './scenes';
import {expect, test} from './support/fixtures';
import {createTourDriver} from './support/TourDriver';

const MIN_TARGET_SIZE_PT = 48;
const CONTROL_SELECTOR =
  'a, button, input, textarea, [role=button], [role=checkbox], [role=link], [role=radio], [role=switch]';

async function findSeriousViolations(page: Page): Promise<string[]> {
  const {violations} = await new AxeBuilder({page})
    // The page has no frames, so axe needs no second page to merge results in.
    .setLegacyMode()
    .options({resultTypes: ['violations']})
    .analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
    );
}

function findSmallTargets(page: Page): Promise<string[]> {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({visible: true})
    .evaluateAll(
      (controls, minSize) =>
        controls.flatMap(control => {
          const {width, height} = control.getBoundingClientRect();
          return Math.round(Math.min(width, height)) < minSize
            ? `${control.ariaLabel ?? control.textContent}: ${width} x ${height}`
            : [];
        }),
      MIN_TARGET_SIZE_PT,
    );
}

test.describe.configure({mode: 'parallel'});
test.use({contextOptions: {reducedMotion: 'reduce'}});

for (const [tourName, runTour] of Object.entries(TOURS)) {
  test(`${tourName}: no serious axe finding, and no target under 48 pt`, async ({
    app,
    page,
  }) => {
    test.slow();

    async function checkScene(sceneName: string) {
      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({colorScheme});
        await app.waitForRendering();
        expect
          .soft(
            await findSeriousViolations(page),
            `${sceneName}, ${colorScheme}`,
          )
          .toEqual([]);
      }
      expect.soft(await findSmallTargets(page), sceneName).toEqual([]);
    }

    await runTour(
      createTourDriver({app, page, language: 'en-AU', onScene: checkScene}),
    );
  });
}
