import {randomUUID} from 'node:crypto';

import {beforeEach, describe, expect, it} from 'vitest';

import {addConfirmation} from '../../src/confirmations/addConfirmation.js';
import {editHours} from '../../src/hours/editHours.js';
import {revertContributions} from '../../src/moderation/moderationActions.js';
import {
  countConcurrentStatuses,
  setUpContributionApi,
} from '../support/contributionApi.js';
import {
  createConfirmationRequest,
  createHoursRange,
  createHoursRequest,
  getDateInDays,
} from '../support/requestBuilders.js';
import {insertRestroom} from '../support/restroomFixtures.js';

const YESTERDAY = getDateInDays(-1);
const LAST_WEEK = getDateInDays(-7);

const {
  pool,
  postConfirmation,
  postReport,
  putHours,
  createSubscriber,
  getCellRestrooms,
} = setUpContributionApi();
let id: string;

beforeEach(async () => {
  ({id} = await insertRestroom(pool, {hours: {hoursType: 'daylight'}}));
});

describe('reverting', () => {
  it('votes counts the confirmation that one of them replaced', async () => {
    const installId = randomUUID();
    await addConfirmation(
      pool,
      createConfirmationRequest(id, {installId}),
      LAST_WEEK,
    );
    await postConfirmation(id, {installId, singleOcc: 'no'}).expect(201);

    await revertContributions(pool, id, 'votes', YESTERDAY);

    expect(await getCellRestrooms()).toMatchObject([
      {tallies: [{yesWeight: 1, noWeight: 0}]},
    ]);
  });

  it('a vote lasts when its id is resent', async () => {
    const request = createConfirmationRequest(id);
    await postConfirmation(id, request);
    await revertContributions(pool, id, 'votes', YESTERDAY);

    const {body} = await postConfirmation(id, request);

    expect(body.restroom.tallies).toEqual([]);
  });

  it('reports removes the banner', async () => {
    await countConcurrentStatuses(3, () => postReport(id).expect(201));

    await revertContributions(pool, id, 'reports', YESTERDAY);

    expect(await getCellRestrooms()).toMatchObject([
      {closedReports: 0, reportedClosedUntil: null},
    ]);
  });

  it('an hours edit publishes the edit before it', async () => {
    const installId = await createSubscriber();
    const days = [createHoursRange({day: 6})];
    await editHours(pool, id, createHoursRequest({installId, days}), LAST_WEEK);
    await putHours(id, {installId}).expect(200);

    await revertContributions(pool, id, 'hours', YESTERDAY);

    expect(await getCellRestrooms()).toMatchObject([{hours: {days}}]);
  });

  it("every hours edit publishes the source's hours", async () => {
    await putHours(id, {installId: await createSubscriber()}).expect(200);

    await revertContributions(pool, id, 'hours', YESTERDAY);

    expect(await getCellRestrooms()).toMatchObject([
      {hours: {hoursType: 'daylight'}},
    ]);
  });
});
