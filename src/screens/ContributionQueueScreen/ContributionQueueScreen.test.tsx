import {screen} from '@testing-library/react-native';

import type {Contribution} from '@/models/contributions';

import type {Fault} from '../../../dev/fakes/api/FakeNetwork';
import {createRestroom, offsetPosition} from '../../../test/builders';
import {
  createAddition,
  createClosedReport,
  createConfirmation,
  createNewRestroom,
} from '../../../test/contributionBuilders';
import {enterText, openWaitingToSend} from '../../../test/contributionForms';
import {createTestServices} from '../../../test/createTestServices';
import {
  advanceTime,
  openMap,
  pressAndWait,
  setUpFakeTimers,
} from '../../../test/fakeTimers';
import {launchApp} from '../../../test/renderApp';

const NOT_FOUND_REASON = /^This \w+ isn’t on the map\.$/;
const restroom = createRestroom();

setUpFakeTimers();

async function launchWithQueue(
  contributionQueue: Contribution[],
  fault: Fault | null = null,
) {
  const services = createTestServices({
    restrooms: [restroom],
    storedValues: {contributionQueue},
  });
  services.apiClient.network.setFault(fault);
  await launchApp(services);
  await advanceTime();
  return services;
}

it('lists a pending item, and sends it on request', async () => {
  const {apiClient} = await launchWithQueue(
    [createConfirmation(restroom.id)],
    'unreachable',
  );
  await openWaitingToSend();
  expect(screen.getByText('Your answers · Saved today')).toBeOnTheScreen();

  apiClient.network.setFault(null);
  await pressAndWait('Try sending now');

  expect(screen.getByText('Nothing is waiting')).toBeOnTheScreen();
});

it('announces a refusal that arrives while no form is open', async () => {
  await launchWithQueue([createClosedReport('removed')]);

  expect(
    screen.getByText(/^Something you saved couldn’t be sent/),
  ).toBeOnTheScreen();
});

it('keeps a refusal’s reason across a restart, until it is dismissed', async () => {
  const services = await launchWithQueue([createClosedReport('removed')]);
  screen.unmount();
  await launchApp(services);
  await openWaitingToSend();
  expect(screen.getByText(NOT_FOUND_REASON)).toBeOnTheScreen();

  await pressAndWait('Dismiss, Depot Loo');

  expect(screen.getByText('Nothing is waiting')).toBeOnTheScreen();
});

it('explains a refusal whose code this version does not know', async () => {
  await openMap({
    storedValues: {
      contributionRefusals: [
        {contribution: createClosedReport(restroom.id), code: 'future_code'},
      ],
    },
  });

  await openWaitingToSend();

  expect(screen.getByText(/^This wasn’t accepted/)).toBeOnTheScreen();
});

it('moves a duplicate’s confirmation to the existing restroom only when asked', async () => {
  const addition = createAddition(restroom);
  const {apiClient} = await launchWithQueue([
    addition,
    createConfirmation(addition.id),
  ]);
  await openWaitingToSend();
  expect(apiClient.network.getPayloads('submitConfirmation')).toEqual([]);

  await pressAndWait('Move my answers');

  expect(apiClient.backend.confirmations).toMatchObject([
    {restroomId: restroom.id, answers: {wheelchair: 'yes'}},
  ]);
  expect(screen.getByText('Nothing is waiting')).toBeOnTheScreen();
});

describe('editing a refused restroom', () => {
  const fields = createNewRestroom(offsetPosition(300), {
    roomType: 'family',
    keyScheme: 'MLAK',
    listedAttributes: {shower: true},
    entranceInstructions: 'Side door',
  });

  async function openRefusedAddition() {
    const contribution = {...createAddition(fields), fields};
    const services = await openMap({
      storedValues: {
        contributionRefusals: [{contribution, code: 'invalid_request'}],
      },
    });
    await openWaitingToSend();
    await pressAndWait('Edit, Depot Loo');
    return services;
  }

  it('sends the correction with every other field as it was typed', async () => {
    const {apiClient} = await openRefusedAddition();

    await enterText('Name', 'Depot');
    await pressAndWait('Add to the map');

    expect(apiClient.network.getPayloads('addRestroom')).toMatchObject([
      {...fields, name: 'Depot'},
    ]);
  });

  it('removes the refusal once the correction is sent', async () => {
    await openRefusedAddition();

    await pressAndWait('Add to the map');

    expect(screen.getByText('Nothing is waiting')).toBeOnTheScreen();
  });

  it('keeps the refusal when the form is closed unsent', async () => {
    await openRefusedAddition();

    await pressAndWait('Close');

    expect(screen.getByText(/^This wasn’t accepted/)).toBeOnTheScreen();
  });
});
