import {screen} from '@testing-library/react-native';

import {
  createTestServices,
  type TestServices,
} from '../../test/createTestServices';
import {createFakePurchase} from '../../test/FakeBillingService';
import {launchApp, pressControl, renderApp} from '../../test/renderApp';

async function launchIntoSettings(services: TestServices) {
  await launchApp(services);
  await pressControl('Settings');
}

it('keeps the entitlement when the check is unreachable', async () => {
  const services = createTestServices({subscription: 'active'});
  services.apiClient.network.setFault('unreachable');
  await launchApp(services);
  await screen.findByText(/^Offline/);

  await pressControl('Settings');

  expect(screen.getByText(/^Active/)).toBeOnTheScreen();
});

it('picks up a renewal that happened while the app was closed', async () => {
  const services = createTestServices({subscription: 'lapsed'});
  services.billing.activePurchase = createFakePurchase('yearly');

  await launchIntoSettings(services);

  expect(await screen.findByText(/^Active/)).toBeOnTheScreen();
});

it('ends the subscription when the server says that the stored receipt is no longer active', async () => {
  const purchase = {
    purchase: createFakePurchase('yearly', Date.now() - 1),
    isVerified: true,
  };
  const services = createTestServices({
    subscription: 'active',
    storedValues: {purchase},
  });
  services.billing.activePurchase = null;

  await launchIntoSettings(services);

  expect(
    await screen.findByText('Your subscription has ended'),
  ).toBeOnTheScreen();
});

it('falls back from Social Discretion to Discreet mode after a lapse', async () => {
  const {map, screenPrivacy} = await renderApp({
    subscription: 'lapsed',
    profile: {socialDiscretion: true},
  });

  expect(screen.getByRole('button', {name: 'Nearest'})).toBeOnTheScreen();
  expect(screenPrivacy.isCoverEnabled).toBe(true);
  expect(map.topmost.props.mapStyle).toBe('light');
});
