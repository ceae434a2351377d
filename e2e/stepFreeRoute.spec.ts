import {expect, test} from './support/fixtures';

const TOP_OF_STAIRWAY = {lat: -37.82, lng: 144.9685};

test('a wheelchair profile avoids the stairway, and can switch to it', async ({
  app,
  page,
}) => {
  // On a busy machine the answer could miss the 3 s ranking timeout. Animations need a running clock.
  await page.clock.setFixedTime(new Date());
  await page.emulateMedia({reducedMotion: 'reduce'});
  await app.open({
    controls: {position: TOP_OF_STAIRWAY},
    storedValues: {
      profile: {
        needs: ['wheelchair'],
        keyScheme: 'none',
        discreet: false,
        socialDiscretion: false,
      },
    },
  });
  const stepFreeSwitch = page.getByRole('switch', {name: 'Avoid steps'});

  await page.getByRole('button', {name: 'Emergency'}).click();
  await expect(stepFreeSwitch).toHaveText('No mapped steps');
  await expect(
    page.getByRole('heading', {name: 'Station concourse'}),
  ).toBeVisible();

  await stepFreeSwitch.click();
  await expect(
    page.getByRole('heading', {name: 'Promenade kiosk'}),
  ).toBeVisible();
  await page.getByRole('button', {name: 'Turns'}).click();
  await expect(page.getByRole('dialog', {name: 'Turns'})).toContainText(
    'Take the stairs',
  );
});
