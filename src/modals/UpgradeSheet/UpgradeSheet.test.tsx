import {act, screen, waitFor} from '@testing-library/react-native';

import {createFakePurchase} from '../../../test/FakeBillingService';
import {launchApp, pressControl, renderApp} from '../../../test/renderApp';
import {openUpgradeSheet} from '../../../test/subscription';

const findActivePlusCard = () =>
  screen.findByRole('button', {name: /^Alcove Plus, Active/});

async function renderUpgradeSheet() {
  const services = await renderApp();
  await openUpgradeSheet();
  return services;
}

it('buys the chosen plan at the store’s price', async () => {
  const {billing} = await renderUpgradeSheet();

  await pressControl('Monthly, $2.99 per month', 'radio');
  await pressControl('Subscribe');

  expect(await findActivePlusCard()).toBeOnTheScreen();
  expect(billing.activePurchase?.receipt).toContain('monthly');
});

it('continues with the locked action after a purchase', async () => {
  await renderApp();
  await pressControl('Filter');

  await pressControl('Subscribe');

  expect(await screen.findByText('Room type')).toBeOnTheScreen();
});

it('drops the locked action when the sheet is closed before Plus starts', async () => {
  const {billing} = await renderApp();
  await pressControl('Filter');
  await pressControl('Close');

  act(() => billing.emitPurchase(createFakePurchase('yearly')));
  await pressControl('Settings');
  await findActivePlusCard();

  expect(
    screen.queryByText('Room type', {includeHiddenElements: true}),
  ).not.toBeOnTheScreen();
});

it('acknowledges a verified purchase', async () => {
  const {billing} = await renderUpgradeSheet();

  await pressControl('Subscribe');

  await waitFor(() => expect(billing.acknowledgedReceipts.size).toBe(1));
});

it('stays ready after a cancelled purchase', async () => {
  const {billing} = await renderUpgradeSheet();
  billing.nextPurchaseResult = 'cancelled';
  await pressControl('Subscribe');
  await screen.findByRole('button', {name: 'Subscribe', busy: false});

  billing.nextPurchaseResult = 'purchased';
  await pressControl('Subscribe');

  expect(await findActivePlusCard()).toBeOnTheScreen();
});

it('explains a failed purchase', async () => {
  const {billing} = await renderUpgradeSheet();
  billing.nextPurchaseResult = 'failed';

  await pressControl('Subscribe');

  expect(await screen.findByText(/store couldn’t complete/)).toBeOnTheScreen();
});

it('starts Plus when a pending purchase completes', async () => {
  const {billing} = await renderUpgradeSheet();
  billing.nextPurchaseResult = 'pending';
  await pressControl('Subscribe');
  await screen.findByText(/waiting for approval/);

  act(() => billing.emitPurchase(createFakePurchase('yearly')));

  expect(await findActivePlusCard()).toBeOnTheScreen();
});

it('verifies after a restart a purchase made while the backend was unreachable', async () => {
  const services = await renderUpgradeSheet();
  services.apiClient.network.setFault('unreachable');
  await pressControl('Subscribe');
  await screen.findByText(/Your purchase is safe/);

  screen.unmount();
  services.apiClient.network.setFault(null);
  services.billing.activePurchase = null;
  await launchApp(services);
  await pressControl('Settings');

  expect(await findActivePlusCard()).toBeOnTheScreen();
});

it('explains a receipt that the server refuses', async () => {
  const {apiClient} = await renderUpgradeSheet();
  apiClient.network.setFault('invalid_receipt', 'verifyEntitlement');

  await pressControl('Subscribe');

  expect(
    await screen.findByText(/couldn’t verify that purchase/),
  ).toBeOnTheScreen();
});

it('restores a purchase from another phone', async () => {
  const {billing} = await renderUpgradeSheet();
  billing.restorablePurchase = createFakePurchase('yearly');

  await pressControl('Restore purchase');

  expect(await findActivePlusCard()).toBeOnTheScreen();
});

it('says when there is nothing to restore', async () => {
  await renderUpgradeSheet();

  await pressControl('Restore purchase');

  expect(
    await screen.findByText(/no active subscription to restore/),
  ).toBeOnTheScreen();
});

it('says when the store gives no prices', async () => {
  const {billing} = await renderApp();
  billing.isStoreReachable = false;

  await openUpgradeSheet();

  expect(
    await screen.findByText(/prices couldn’t be loaded/),
  ).toBeOnTheScreen();
});
