import path from 'node:path';

import type {Language} from '@/models/languages';
import type {ColorScheme} from '@/theme/tokens';

import {TOURS} from '../scenes';
import {PHONE_OPTIONS} from '../support/browserOptions';
import {test} from '../support/fixtures';
import {createTourDriver} from '../support/TourDriver';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');

interface Variant {
  name: string;
  colorScheme?: ColorScheme;
  fontScale?: number;
  viewport?: {width: number; height: number};
}

/** A language needs a launch of its own. The other variants apply to the running app. */
const LAUNCHES: {language: Language; variants: Variant[]}[] = [
  {
    language: 'en-AU',
    variants: [
      {name: 'light'},
      {name: 'dark', colorScheme: 'dark'},
      {name: 'large-text', fontScale: 2},
      {name: 'small', viewport: {width: 320, height: 568}},
    ],
  },
  {language: 'fr-CA', variants: [{name: 'french'}]},
];

for (const {language, variants} of LAUNCHES) {
  for (const [tourName, runTour] of Object.entries(TOURS)) {
    test(`${tourName}: ${language}`, async ({app, page}) => {
      async function applyVariant({
        colorScheme = 'light',
        fontScale = 1,
        viewport = PHONE_OPTIONS.viewport,
      }: Partial<Variant>) {
        await page.emulateMedia({colorScheme});
        await app.setControls({fontScale});
        await page.setViewportSize(viewport);
        await app.waitForRendering();
      }

      async function captureScene(sceneName: string) {
        for (const variant of variants) {
          await applyVariant(variant);
          await app.waitForTiles();
          await page.screenshot({
            path: path.join(OUTPUT_DIRECTORY, variant.name, `${sceneName}.png`),
          });
        }
        await applyVariant({});
      }

      await runTour(
        createTourDriver({app, page, language, onScene: captureScene}),
      );
    });
  }
}
