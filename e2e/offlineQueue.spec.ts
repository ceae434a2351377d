import type {Page} from '@playwright/test';

import {expect, test} from './support/fixtures';
import {
  addServerRestroom,
  getServerRestrooms,
  openDetail,
} from './support/restrooms';

const OFFLINE_BADGE = 'Offline – showing saved pins';
const CONFIRMED_ONCE = [{tallies: [{attribute: 'wheelchair', yesCount: 1}]}];

async function confirmWheelchairAccess(page: Page): Promise<void> {
  await page.getByRole('button', {name: 'Confirm details'}).click();
  await page
    .getByRole('radio', {name: 'Yes, Is there wheelchair access?'})
    .click();
  await page.getByRole('button', {name: 'Send 1 answer'}).click();
  await page.getByRole('button', {name: 'Back'}).click();
}

test('check 7: a confirmation made in airplane mode is sent on reconnect', async ({
  app,
  page,
}) => {
  const position = await addServerRestroom(
    page,
    {lat: -30.5, lng: 140.01},
    'Roadhouse',
  );
  await app.open({controls: {position}});
  await openDetail(page, 'Roadhouse');
  await app.setControls({isAirplaneMode: true});
  await confirmWheelchairAccess(page);
  await expect(page.getByText(OFFLINE_BADGE)).toBeVisible();
  expect(await getServerRestrooms(page, position)).toMatchObject([
    {tallies: []},
  ]);

  await app.setControls({isAirplaneMode: false});

  await expect(page.getByText('Online', {exact: true})).toBeVisible();
  await expect
    .poll(() => getServerRestrooms(page, position))
    .toMatchObject(CONFIRMED_ONCE);
});

test('behind a captive portal, a restart keeps the pins and the queue, and the app recovers by itself', async ({
  app,
  page,
}) => {
  const position = await addServerRestroom(
    page,
    {lat: -30.7, lng: 140.01},
    'Roadhouse',
  );
  await app.open({controls: {position}});
  await page.waitForFunction(() =>
    localStorage.getItem('restroomCache')?.includes('Roadhouse'),
  );
  await openDetail(page, 'Roadhouse');
  await page.route('/api/**', route =>
    route.fulfill({contentType: 'text/html', body: '<h1>Sign in</h1>'}),
  );
  await confirmWheelchairAccess(page);
  await page.reload();
  await expect(page.getByText(OFFLINE_BADGE)).toBeVisible();
  await expect(page.getByRole('button', {name: /^Roadhouse/})).toBeVisible();

  await page.unrouteAll();

  await expect(page.getByText('Online', {exact: true})).toBeVisible();
  await expect
    .poll(() => getServerRestrooms(page, position))
    .toMatchObject(CONFIRMED_ONCE);
});
