import fc from 'fast-check';

import {createApiClient} from '@/api/createApiClient';
import {getCell} from '@/models/cells';

import {offsetPosition} from '../builders';
import {
  createAddition,
  createClosedReport,
  createConfirmation,
  createHoursEdit,
} from '../contributionBuilders';
import {createFakePurchase} from '../FakeBillingService';
import {StandaloneQueue} from '../StandaloneQueue';
import type {LoopbackServer} from '../startLoopbackServer';
import {getServerUrl} from './clients';
import {HTTP_FAULTS, type HttpFault, startFaultProxy} from './startFaultProxy';

const RESTROOM_COUNT = 12;

/** Farmland in New South Wales, away from the seed data and the other tests. */
const ORIGIN = {lat: -33, lng: 146};

const directClient = createApiClient(getServerUrl());

let proxy: LoopbackServer;
afterEach(() => proxy.close());

/** A subscriber's queue, half of whose requests meet a fault. */
async function createFaultyQueue(seed: number) {
  const plannedFaults = fc.sample(
    fc.option(fc.constantFrom(...HTTP_FAULTS), {freq: 2, nil: undefined}),
    {seed, numRuns: 1000, unbiased: true},
  );
  const usedFaults: Array<HttpFault | undefined> = [];
  proxy = await startFaultProxy({
    serverUrl: getServerUrl(),
    getNextFault: () => {
      usedFaults.push(plannedFaults.shift());
      return usedFaults.at(-1);
    },
    restartApp: () => queue.restart(),
  });
  const queue = new StandaloneQueue(
    createApiClient(proxy.url, {retryDelayFactorMs: 0}),
  );
  await directClient.verifyEntitlement({
    installId: queue.installId,
    ...createFakePurchase('yearly'),
  });
  return {queue, usedFaults};
}

/** Restarts after each run instead of waiting for the backoff. */
async function drainQueue(queue: StandaloneQueue): Promise<void> {
  while (queue.state.pending.length > 0) {
    await queue.sender.start();
    queue.restart();
  }
}

it.each([1, 2, 3, 4, 5])(
  'loses nothing and applies nothing twice under the faults of seed %i',
  async seed => {
    const {queue, usedFaults} = await createFaultyQueue(seed);
    const rowStart = offsetPosition(seed * 10_000, 0, ORIGIN);
    const positions = Array.from({length: RESTROOM_COUNT}, (_, index) =>
      offsetPosition(index * 100, 90, rowStart),
    );
    const additions = positions.map(createAddition);
    await queue.enqueue(
      ...additions,
      ...additions.flatMap(({id}) => [
        createHoursEdit(id, '17:00'),
        createConfirmation(id),
        createClosedReport(id),
        createHoursEdit(id, '18:00'),
      ]),
    );

    await drainQueue(queue);

    const expectedRestroom = {
      tallies: [{attribute: 'wheelchair', yesCount: 1, yesWeight: 2}],
      closedReports: 1,
      hours: {days: [{close: '18:00'}]},
    };
    expect(
      await directClient.getRestrooms([...new Set(positions.map(getCell))]),
    ).toMatchObject(additions.map(() => expectedRestroom));
    expect(queue.state.refusals).toEqual([]);
    expect(usedFaults).toEqual(expect.arrayContaining([...HTTP_FAULTS]));
  },
);
