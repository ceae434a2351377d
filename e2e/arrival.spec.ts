import {expect, test} from './support/fixtures';

test.beforeEach(async ({app, page}) => {
  await app.open({isLaunchedByQuickAction: true});
  await page.getByText('Turn right onto Flinders Lane').waitFor();
});

test('walking the route passes each turn and ends with an offer to confirm', async ({
  app,
  page,
}) => {
  await app.advanceAlongRoute(100);
  await expect(page.getByText('Turn right onto Swanston Street')).toBeVisible();

  await app.advanceAlongRoute(100);
  await expect(page.getByText('You’ve arrived')).toBeVisible();

  await page.getByRole('button', {name: 'Confirm details'}).click();
  await expect(
    page.getByRole('heading', {name: 'Confirm details'}),
  ).toBeVisible();
});

test('leaving the route gives a new one', async ({app, page}) => {
  // The simulator moves to the railway yard, which is far from any street.
  await app.leaveRoute();

  await expect(page.getByText('Head east to join the route')).toBeVisible();
});
