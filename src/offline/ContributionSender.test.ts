import {EMPTY_CONTRIBUTION_STATE} from '@/models/contributions';

import type {Fault} from '../../dev/fakes/api/FakeNetwork';
import {FakeApiClient} from '../../dev/fakes/FakeApiClient';
import {
  createRestroom,
  offsetPosition,
  USER_POSITION,
} from '../../test/builders';
import {
  createAddition,
  createClosedReport,
  createConfirmation,
  createHoursEdit,
} from '../../test/contributionBuilders';
import {createFakePurchase} from '../../test/FakeBillingService';
import {StandaloneQueue} from '../../test/StandaloneQueue';

const MINUTE_MS = 60_000;
const restroom = createRestroom();

let apiClient: FakeApiClient;
let queue: StandaloneQueue;

beforeEach(async () => {
  jest.useFakeTimers();
  apiClient = new FakeApiClient({restrooms: [restroom]});
  queue = new StandaloneQueue(apiClient);
  await queue.sender.start();
});
afterEach(() => {
  queue.sender.stop();
  jest.useRealTimers();
});

const getAcceptedIds = () => [...apiClient.backend.acceptedIds];

it.each<Fault>([
  'unreachable',
  'lostResponse',
  'internal_error',
  'service_unavailable',
  'rate_limited',
])('keeps a contribution through %s and applies it once', async fault => {
  apiClient.network.setFault(fault);
  await queue.enqueue(createConfirmation(restroom.id));
  expect(queue.state.pending).toHaveLength(1);

  apiClient.network.setFault(null);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(queue.state).toMatchObject({pending: [], refusals: []});
  expect(apiClient.backend.confirmations).toHaveLength(1);
});

it('drops a refused contribution, keeps its reason and sends the next', async () => {
  const report = createClosedReport(restroom.id);

  await queue.enqueue(createHoursEdit(restroom.id), report);

  expect(queue.state).toMatchObject({
    pending: [],
    refusals: [{code: 'subscription_required'}],
  });
  expect(getAcceptedIds()).toEqual([report.id]);
});

it('sends nothing before Retry-After has passed', async () => {
  apiClient.network.setFault('rate_limited');
  await queue.enqueue(createConfirmation(restroom.id));

  await queue.enqueue(createAddition(USER_POSITION));
  await jest.advanceTimersByTimeAsync(29_000);

  expect(apiClient.network.requests).toHaveLength(1);
});

it('holds a confirmation until its new restroom is accepted', async () => {
  const addition = createAddition(USER_POSITION);
  const confirmation = createConfirmation(addition.id);
  apiClient.network.setFault('internal_error', 'addRestroom');
  await queue.enqueue(addition, confirmation);

  apiClient.network.setFault(null);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(getAcceptedIds()).toEqual([addition.id, confirmation.id]);
});

it('sends other restrooms’ contributions past those that keep failing', async () => {
  const additions = [200, 300, 400, 500].map(distanceMeters =>
    createAddition(offsetPosition(distanceMeters)),
  );
  const confirmation = createConfirmation(restroom.id);
  apiClient.network.setFault('internal_error', 'addRestroom');

  await queue.enqueue(...additions, confirmation);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(getAcceptedIds()).toEqual([confirmation.id]);
});

it('stores nothing from an answer that arrives after the data was erased', async () => {
  apiClient.network.setFault('hanging');
  const run = queue.enqueue(createConfirmation(restroom.id));
  await jest.advanceTimersByTimeAsync(0);

  queue.updateState(() => EMPTY_CONTRIBUTION_STATE);
  apiClient.network.setFault(null);
  await run;

  expect(apiClient.backend.confirmations).toHaveLength(1);
  expect(queue.state).toEqual(EMPTY_CONTRIBUTION_STATE);
});

describe('with a purchase that the server has not verified', () => {
  beforeEach(() => {
    queue.verifyPendingPurchase = async () => {
      await apiClient.verifyEntitlement({
        installId: queue.installId,
        ...createFakePurchase('yearly'),
      });
    };
  });

  it('verifies it first, so the confirmation has weight 2', async () => {
    await queue.enqueue(createConfirmation(restroom.id));

    expect(apiClient.backend.confirmations).toMatchObject([{weight: 2}]);
  });

  it('waits for the verification through a short store outage', async () => {
    apiClient.network.setFault('service_unavailable', 'verifyEntitlement');
    await queue.enqueue(createConfirmation(restroom.id));

    apiClient.network.setFault(null);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(apiClient.backend.confirmations).toMatchObject([{weight: 2}]);
  });

  it('sends the queue anyway when the store outage lasts', async () => {
    apiClient.network.setFault('service_unavailable', 'verifyEntitlement');

    await queue.enqueue(createConfirmation(restroom.id));
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(apiClient.backend.confirmations).toMatchObject([{weight: 1}]);
  });

  it('sends the queue anyway when the verification never ends', async () => {
    apiClient.network.setFault('hanging', 'verifyEntitlement');

    void queue.enqueue(createConfirmation(restroom.id));
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(apiClient.backend.confirmations).toHaveLength(1);
  });

  it('keeps an hours edit until the store is back', async () => {
    const edit = createHoursEdit(restroom.id);
    apiClient.network.setFault('service_unavailable', 'verifyEntitlement');
    await queue.enqueue(edit);
    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

    apiClient.network.setFault(null);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(getAcceptedIds()).toEqual([edit.id]);
  });

  it('records an hours edit as refused after a 72 h store outage', async () => {
    apiClient.network.setFault('service_unavailable', 'verifyEntitlement');
    await queue.enqueue(createHoursEdit(restroom.id));

    jest.setSystemTime(Date.now() + 72 * 60 * MINUTE_MS);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(queue.state).toMatchObject({
      pending: [],
      refusals: [{code: 'subscription_required'}],
    });
  });
});
