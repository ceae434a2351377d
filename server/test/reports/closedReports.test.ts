import {randomUUID} from 'node:crypto';

import {beforeEach, describe, expect, it} from 'vitest';

import {addClosedReport} from '../../src/reports/addClosedReport.js';
import {
  countConcurrentStatuses,
  setUpContributionApi,
} from '../support/contributionApi.js';
import {
  createReportRequest,
  DAY_MS,
  getDateInDays,
} from '../support/requestBuilders.js';
import {insertRestroom} from '../support/restroomFixtures.js';

const {pool, postReport, getCellRestrooms} = setUpContributionApi();
let restroomId: string;

beforeEach(async () => {
  restroomId = (await insertRestroom(pool)).id;
});

function reportClosedAt(time: Date) {
  return addClosedReport(pool, restroomId, createReportRequest(), time);
}

describe('closed reports', () => {
  it.each([
    ['closed', 1],
    ['removed', 1],
    ['wrongPosition', 0],
    ['wrongDetails', 0],
    ['duplicate', 0],
  ] as const)('count the reason %s as %d', async (reason, closedReports) => {
    const {body} = await postReport(restroomId, {reason}).expect(201);

    expect(body.restroom).toMatchObject({closedReports});
  });

  it('show no banner for two installs', async () => {
    await countConcurrentStatuses(2, () => postReport(restroomId));

    expect(await getCellRestrooms()).toMatchObject([
      {closedReports: 2, reportedClosedUntil: null},
    ]);
  });

  it('count one install once', async () => {
    const installId = randomUUID();

    await countConcurrentStatuses(3, () => postReport(restroomId, {installId}));

    expect(await getCellRestrooms()).toMatchObject([
      {closedReports: 1, reportedClosedUntil: null},
    ]);
  });

  it('show the banner until the third latest is 30 days old', async () => {
    const thirdLatestTime = getDateInDays(-10);

    await Promise.all(
      [getDateInDays(-20), thirdLatestTime, getDateInDays(-5), new Date()].map(
        reportClosedAt,
      ),
    );

    expect(await getCellRestrooms()).toMatchObject([
      {
        closedReports: 4,
        reportedClosedUntil: new Date(
          thirdLatestTime.getTime() + 30 * DAY_MS,
        ).toISOString(),
      },
    ]);
  });

  it('ignore a report that is over 30 days old', async () => {
    await reportClosedAt(getDateInDays(-31));

    expect(await getCellRestrooms()).toMatchObject([{closedReports: 0}]);
  });

  it('stop counting at their expiry without another write', async () => {
    await countConcurrentStatuses(3, () => postReport(restroomId));

    // Without the trigger the stored JSON stays as it was, as it does when time passes.
    await pool.query(`
      ALTER TABLE restrooms DISABLE TRIGGER USER;
      UPDATE restrooms SET closed_report_expiries[3] = now() - interval '1 hour';
      ALTER TABLE restrooms ENABLE TRIGGER USER`);

    expect(await getCellRestrooms()).toMatchObject([
      {closedReports: 2, reportedClosedUntil: null},
    ]);
  });

  it('store one report when an id is sent 10 times at once', async () => {
    const request = createReportRequest();

    expect(
      await countConcurrentStatuses(10, () => postReport(restroomId, request)),
    ).toEqual({201: 1, 200: 9});
  });
});
