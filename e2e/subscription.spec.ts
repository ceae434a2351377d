import {expect, test} from './support/fixtures';
import {
  addServerRestroom,
  getServerRestrooms,
  openDetail,
} from './support/restrooms';

test('check 8: a new subscriber’s vote has weight 2', async ({app, page}) => {
  const position = await addServerRestroom(
    page,
    {lat: -28.1, lng: 140.01},
    'Roadhouse',
  );
  await app.open({controls: {position}});
  await page.getByRole('button', {name: 'Filter'}).click();
  await page.getByRole('button', {name: 'Subscribe'}).click();
  await page
    .getByRole('dialog', {name: 'Filter'})
    .getByRole('button', {name: 'Close'})
    .click();
  await page.getByRole('dialog').waitFor({state: 'detached'});

  await openDetail(page, 'Roadhouse');
  await page.getByRole('button', {name: 'Confirm details'}).click();
  await page
    .getByRole('radio', {name: 'Yes, Is there wheelchair access?'})
    .click();
  await page.getByRole('button', {name: 'Send 1 answer'}).click();

  await expect(
    page.getByLabel('Wheelchair access, Confirmed, 1 confirmation'),
  ).toBeVisible();
  expect(await getServerRestrooms(page, position)).toMatchObject([
    {tallies: [{attribute: 'wheelchair', yesWeight: 2}]},
  ]);
});

test('check 9: Edit hours shows the upgrade sheet to a non-subscriber', async ({
  app,
  page,
}) => {
  const position = await addServerRestroom(
    page,
    {lat: -28.3, lng: 140.01},
    'Roadhouse',
  );
  await app.open({controls: {position}});

  await openDetail(page, 'Roadhouse');
  await page.getByRole('button', {name: 'Edit hours'}).click();

  await expect(page.getByRole('dialog', {name: 'Alcove Plus'})).toBeVisible();
  expect(await getServerRestrooms(page, position)).toMatchObject([
    {hours: null},
  ]);
});
