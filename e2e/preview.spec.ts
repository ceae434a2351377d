import {expect, test} from './support/fixtures';

test.use({
  viewport: {width: 1280, height: 900},
  isMobile: false,
  hasTouch: false,
});

test.beforeEach(({app}) => app.open());

test('airplane mode in the control panel takes the phone offline', async ({
  page,
}) => {
  await page.getByLabel('Airplane mode').check();

  const phone = page.getByTitle('Phone').contentFrame();
  await expect(phone.getByText('Offline – showing saved pins')).toBeVisible();
});

test('the control panel keeps its state across a reload', async ({page}) => {
  await page.getByLabel('Coordinates').fill('40.7128, -74.006');
  await page.keyboard.press('Enter');

  await page.reload();

  await expect(page.getByLabel('Coordinates')).toHaveValue(
    '40.71280, -74.00600',
  );
});

test('the control panel refuses a latitude beyond the poles', async ({
  page,
}) => {
  await page.getByLabel('Coordinates').fill('144.966, -37.8174');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('alert')).toContainText('latitude, longitude');
});
