import {randomUUID} from 'node:crypto';

import {beforeEach} from 'vitest';

import {FakeReceiptVerifier} from '../../dev/FakeReceiptVerifier.js';
import type {
  AddRestroomRequest,
  ClosedReportRequest,
  ConfirmationRequest,
  Coordinates,
  HoursRequest,
  Restroom,
} from '../../src/apiTypes.js';
import {createConfirmationsRouter} from '../../src/confirmations/confirmationsRouter.js';
import {createEntitlementsRouter} from '../../src/entitlements/entitlementsRouter.js';
import {getGeohash} from '../../src/geography/position.js';
import {createHoursRouter} from '../../src/hours/hoursRouter.js';
import {createReportsRouter} from '../../src/reports/reportsRouter.js';
import {createRestroomsRouter} from '../../src/restrooms/restroomsRouter.js';
import {
  createAddRestroomRequest,
  createConfirmationRequest,
  createDevReceipt,
  createHoursRequest,
  createReportRequest,
} from './requestBuilders.js';
import {MELBOURNE} from './restroomFixtures.js';
import {createTestApp, createTestSettings} from './testApp.js';
import {setUpTestDatabase} from './testDatabase.js';

const CELL_LENGTH = 5;

/** The restroom and contribution endpoints, on a database with no restrooms at the start of each test. */
export function setUpContributionApi() {
  const {pool, databaseUrl} = setUpTestDatabase();
  const api = createTestApp({
    routers: [
      createRestroomsRouter(pool, createTestSettings().supportedCountries),
      createConfirmationsRouter(pool),
      createReportsRouter(pool),
      createHoursRouter(pool),
      createEntitlementsRouter(pool, {appStore: new FakeReceiptVerifier()}),
    ],
  });

  beforeEach(async () => {
    await pool.query(`
      DELETE FROM confirmations; DELETE FROM closed_reports; DELETE FROM hours_edits;
      DELETE FROM source_records; DELETE FROM restrooms`);
  });

  const postReceipt = (installId: string, receipt: string) =>
    api
      .post('/entitlements/verify')
      .send({installId, store: 'appStore', receipt});

  return {
    pool,
    databaseUrl,
    api,
    postReceipt,
    postRestroom: (overrides?: Partial<AddRestroomRequest>) =>
      api.post('/restrooms').send(createAddRestroomRequest(overrides)),
    postConfirmation: (
      restroomId: string,
      overrides?: Partial<ConfirmationRequest>,
    ) =>
      api
        .post('/confirmations')
        .send(createConfirmationRequest(restroomId, overrides)),
    postReport: (
      restroomId: string,
      overrides?: Partial<ClosedReportRequest>,
    ) =>
      api
        .post(`/restrooms/${restroomId}/closed-reports`)
        .send(createReportRequest(overrides)),
    putHours: (restroomId: string, overrides?: Partial<HoursRequest>) =>
      api
        .put(`/restrooms/${restroomId}/hours`)
        .send(createHoursRequest(overrides)),

    /** Returns the installId of a new install that has verified the receipt. */
    async createSubscriber(receipt = createDevReceipt()): Promise<string> {
      const installId = randomUUID();
      await postReceipt(installId, receipt).expect(200);
      return installId;
    },

    async getCellRestrooms(
      point: Coordinates = MELBOURNE,
    ): Promise<Restroom[]> {
      const response = await api
        .get('/restrooms')
        .query({geohash: getGeohash(point, CELL_LENGTH)})
        .expect(200);
      return response.body.restrooms;
    },
  };
}

/** Sends requestCount requests at once and counts the responses by status. */
export async function countConcurrentStatuses(
  requestCount: number,
  sendRequest: (index: number) => PromiseLike<{status: number}>,
): Promise<Record<number, number>> {
  const responses = await Promise.all(
    Array.from({length: requestCount}, (_, index) => sendRequest(index)),
  );
  const countByStatus: Record<number, number> = {};
  for (const {status} of responses) {
    countByStatus[status] = (countByStatus[status] ?? 0) + 1;
  }
  return countByStatus;
}
