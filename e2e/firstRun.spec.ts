import {expect, test} from './support/fixtures';

test('a new user sets a profile, sees personal colors and follows Emergency', async ({
  app,
  page,
}) => {
  await app.open({
    storedValues: {hasCompletedFirstRun: false},
    controls: {locationAccess: 'notAsked'},
  });

  await page.getByRole('button', {name: 'Choose my needs'}).click();
  await page.getByRole('switch', {name: 'Wheelchair access'}).click();
  await page.getByRole('button', {name: 'Continue with 1 need'}).click();
  await page.getByRole('button', {name: 'Show the map'}).click();

  for (const name of [
    'Collins Arcade, Meets your needs',
    'Laneway Library, Confirmed private',
    'Market Lane, Listed, not confirmed',
    'Station concourse, Not confirmed',
  ]) {
    await expect(page.getByRole('button', {name})).toBeVisible();
  }

  await page.getByRole('button', {name: 'Emergency'}).click();

  await expect(page.getByText('Turn right onto Flinders Lane')).toBeVisible();
});
