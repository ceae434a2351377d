import {expect, test} from './support/fixtures';

const MAP_POINT = {x: 120, y: 620};
const profile = {
  needs: [],
  keyScheme: 'none',
  discreet: false,
  socialDiscretion: true,
};

test.beforeEach(async ({app, page}) => {
  await app.open({storedValues: {profile}, controls: {subscription: 'active'}});
  await page
    .getByRole('button', {name: /^Place /})
    .first()
    .waitFor();
});

test('check 10: a two-finger tap shows a blank map, and another one ends it', async ({
  app,
  page,
}) => {
  await app.tapWithTwoFingers(MAP_POINT);
  await expect(page.getByRole('button')).toHaveCount(1);
  await expect(page.getByRole('button')).toHaveAccessibleName('Map');

  await app.tapWithTwoFingers(MAP_POINT);
  await expect(page.getByRole('button', {name: 'Nearest'})).toBeVisible();
});

test('a long press ends quick-hide', async ({app, page}) => {
  await page.getByRole('button', {name: 'Hide screen'}).click();
  await expect(page.getByRole('button', {name: 'Nearest'})).toBeHidden();

  await app.longPressAt(MAP_POINT);

  await expect(page.getByRole('button', {name: 'Nearest'})).toBeVisible();
});
