import {expect, test} from './support/fixtures';
import {
  addServerRestroom,
  getServerRestrooms,
  openDetail,
} from './support/restrooms';

test('a subscriber saves overnight hours and copies them to another day', async ({
  app,
  page,
}) => {
  const position = await addServerRestroom(
    page,
    {lat: -30.9, lng: 140.01},
    'Roadhouse',
  );
  await app.open({controls: {position, subscription: 'active'}});
  await openDetail(page, 'Roadhouse');

  await page.getByRole('button', {name: 'Edit hours', exact: true}).click();
  await page.getByRole('switch', {name: 'Friday'}).click();
  await page.getByRole('button', {name: 'Friday closing time'}).click();
  await page
    .getByRole('dialog')
    .getByLabel('Friday closing time')
    .fill('01:00');
  await page.getByRole('button', {name: 'Done'}).click();
  await page.getByRole('switch', {name: 'Closes the next day'}).click();
  await page.getByRole('button', {name: 'More options for Friday'}).click();
  await page.getByRole('checkbox', {name: 'Saturday'}).click();
  await page.getByRole('button', {name: 'Copy to 1 day'}).click();
  await page.getByRole('button', {name: 'Save hours'}).click();

  await expect(page.getByRole('button', {name: 'All hours'})).toBeVisible();
  const days = [5, 6].map(day => ({
    day,
    open: '09:00',
    close: '01:00',
    overnight: true,
  }));
  expect(await getServerRestrooms(page, position)).toMatchObject([
    {hours: {days}},
  ]);
});
