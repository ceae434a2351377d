import path from 'node:path';

import sharp from 'sharp';

import {KEY_HOLDER_PROFILE} from '../scenes/sampleData';
import {test} from '../support/fixtures';
import {createTourDriver} from '../support/TourDriver';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../docs/images');

test('README images', async ({app, page}) => {
  async function saveImage(sceneName: string) {
    await app.waitForRendering();
    await app.waitForTiles();
    await sharp(await page.screenshot())
      .png({palette: true, dither: 0.5})
      .toFile(path.join(OUTPUT_DIRECTORY, `${sceneName}.png`));
  }
  const {t, getControl, goBack, launchApp, pressControl, showScene} =
    createTourDriver({app, page, language: 'en-AU', onScene: saveImage});

  await launchApp({storedValues: {profile: KEY_HOLDER_PROFILE}});
  await pressControl('Collins Arcade');
  await showScene('map', getControl(t('map:details')));

  await pressControl('Laneway Library');
  await pressControl(t('map:details'));
  await showScene('detail', t('detail:yourNeeds'));
  await goBack();

  await pressControl(t('emergency'));
  await page.getByRole('timer').waitFor();
  await pressControl(t('guidance:nextNearest'));
  await showScene('navigation', 'Turn right onto Flinders Lane');
  await pressControl(t('guidance:end'));

  await page.emulateMedia({colorScheme: 'dark'});
  await app.setControls({isAirplaneMode: true});
  await pressControl(t('emergency'));
  await showScene('compass', t('guidance:compass.reason.offlineEmergency'));
});
