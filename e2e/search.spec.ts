import {expect, test} from './support/fixtures';

test('with location denied, a search opens the map on a place and is remembered', async ({
  app,
  page,
}) => {
  const nearbyPin = page.getByRole('button', {name: /^Station concourse/});
  await app.open({controls: {locationAccess: 'blocked'}});

  await page.getByRole('button', {name: 'Search', exact: true}).click();
  await page.getByRole('textbox').fill('flinders street station');
  await page.getByRole('button', {name: /^Flinders Street Station/}).click();
  await expect(nearbyPin).toBeVisible();

  await page.reload();
  await expect(nearbyPin).toBeVisible();
});
