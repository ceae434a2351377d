import {expect, test} from './support/fixtures';

test('Emergency points an arrow while offline, and routes when the connection returns', async ({
  app,
  page,
}) => {
  await app.open({controls: {headingDegrees: 35}});
  await page.getByRole('button', {name: /^Collins Arcade/}).waitFor();
  await app.setControls({isAirplaneMode: true});

  await page.getByRole('button', {name: 'Emergency'}).click();
  await expect(page.getByText('north-east, in a straight line')).toBeVisible();
  await expect(
    page.getByRole('img', {name: 'Arrow pointing straight ahead'}),
  ).toBeVisible();

  await app.setControls({headingDegrees: 125});
  await expect(
    page.getByRole('img', {name: 'Arrow pointing to your left'}),
  ).toBeVisible();

  await app.setControls({isAirplaneMode: false});
  await expect(page.getByText('Turn right onto Flinders Lane')).toBeVisible();
});
