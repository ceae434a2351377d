import {expect, test} from './support/fixtures';
import {
  addServerRestroom,
  findEmptyPosition,
  getServerRestrooms,
} from './support/restrooms';

const TEN_METERS_IN_DEGREES = 0.00009;

test('check 3: a new restroom is Blue and has no confirmation', async ({
  app,
  page,
}) => {
  const position = await findEmptyPosition(page, {lat: -30.1, lng: 140.01});
  await app.open({controls: {position}});

  await page.getByRole('button', {name: 'Add a toilet'}).click();
  await page.getByLabel('Name').fill('Depot Loo');
  await page.getByRole('checkbox', {name: 'Single occupancy'}).click();
  await page.getByRole('button', {name: 'Add to the map'}).click();

  await expect(
    page.getByRole('button', {name: 'Depot Loo, Not confirmed', exact: true}),
  ).toBeVisible();
  expect(await getServerRestrooms(page, position)).toMatchObject([
    {name: 'Depot Loo', tallies: [], singleOccConfirmed: false},
  ]);
});

test('check 4: adding a restroom 10 m from another shows the duplicate prompt', async ({
  app,
  page,
}) => {
  const {lat, lng} = await addServerRestroom(
    page,
    {lat: -30.3, lng: 140.01},
    'Roadhouse',
  );
  await app.open({
    controls: {position: {lat: lat + TEN_METERS_IN_DEGREES, lng}},
  });

  await page.getByRole('button', {name: 'Add a toilet'}).click();
  await page.getByLabel('Name').fill('Depot Loo');
  await page.getByRole('button', {name: 'Add to the map'}).click();

  await expect(
    page.getByRole('dialog', {name: 'Is this the same one?'}),
  ).toContainText('Roadhouse');
  await page.getByRole('button', {name: 'Yes, show it'}).click();
  await expect(page.getByRole('heading', {name: 'Roadhouse'})).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a restroom outside the supported countries is refused, and the form keeps its name', async ({
  app,
  page,
}) => {
  await app.open({controls: {position: {lat: 48.8566, lng: 2.3522}}});

  await page.getByRole('button', {name: 'Add a toilet'}).click();
  await page.getByLabel('Name').fill('Depot Loo');
  await page.getByRole('button', {name: 'Add to the map'}).click();

  await expect(page.getByText('Not yet supported here')).toBeVisible();
  await expect(page.getByLabel('Name')).toHaveValue('Depot Loo');
});
