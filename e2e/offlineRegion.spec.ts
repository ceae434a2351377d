import {expect, test} from './support/fixtures';
import {openDetail} from './support/restrooms';

test('streets, pins, Detail and Emergency work from a region after an offline restart', async ({
  app,
  page,
}) => {
  await app.open({controls: {subscription: 'active'}});
  await page.getByRole('button', {name: /^Collins Arcade/}).waitFor();
  await page.getByRole('button', {name: 'Settings'}).click();
  await page.getByRole('button', {name: 'Offline regions'}).click();
  await page.getByRole('button', {name: 'Choose an area'}).click();
  await page.getByRole('button', {name: 'Download'}).click();
  await page.getByText('Saved today').waitFor();

  await app.setControls({isAirplaneMode: true});
  await page.evaluate(() => localStorage.removeItem('restroomCache'));
  await page.reload();

  await expect(
    page.locator('img.leaflet-tile-loaded[src^="blob:"]').first(),
  ).toBeVisible();
  await openDetail(page, 'Laneway Library');
  await expect(page.getByText('5 confirmations')).toBeVisible();
  await page.getByRole('button', {name: 'Back'}).click();
  await page.getByRole('button', {name: 'Emergency'}).click();
  await expect(page.getByText('north-east, in a straight line')).toBeVisible();
});
