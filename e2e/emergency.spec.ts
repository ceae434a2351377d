import {expect, test} from './support/fixtures';

test('Emergency follows the streets to the nearest restroom that needs no key', async ({
  app,
  page,
}) => {
  await app.open();

  await page.getByRole('button', {name: 'Emergency'}).click();

  await expect(
    page.getByRole('img', {name: 'Collins Arcade, Nearest option'}),
  ).toBeVisible();
  await page.getByRole('button', {name: 'Turns'}).click();
  await expect(page.getByRole('dialog', {name: 'Turns'})).toContainText(
    /Degraves Street.*Turn right onto Flinders Lane.*Turn right onto Swanston Street/,
  );
});

test('the quick action starts Emergency on a cold start before first run', async ({
  app,
  page,
}) => {
  await app.open({
    isLaunchedByQuickAction: true,
    storedValues: {hasCompletedFirstRun: false},
    controls: {locationAccess: 'notAsked'},
  });

  await expect(page.getByText('Turn right onto Flinders Lane')).toBeVisible();
});
