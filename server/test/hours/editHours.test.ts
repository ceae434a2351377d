import {randomUUID} from 'node:crypto';

import {beforeEach, describe, expect, it} from 'vitest';

import {setUpContributionApi} from '../support/contributionApi.js';
import {
  createDevReceipt,
  createHoursRange,
  createHoursRequest,
  getDateInDays,
} from '../support/requestBuilders.js';
import {insertRestroom} from '../support/restroomFixtures.js';

const {pool, putHours, postReceipt, createSubscriber, getCellRestrooms} =
  setUpContributionApi();
const purchaseId = 'purchase-1';
let restroomId: string;
let installId: string;

beforeEach(async () => {
  restroomId = (await insertRestroom(pool, {hours: {hoursType: 'daylight'}}))
    .id;
  installId = await createSubscriber(createDevReceipt({purchaseId}));
});

describe('PUT /restrooms/:id/hours', () => {
  it("replaces the source's hours without naming the editor or the time of day", async () => {
    const days = [createHoursRange()];

    const {body} = await putHours(restroomId, {installId, days}).expect(200);

    expect(body.restroom.hours).toEqual({
      hoursType: 'weekly',
      days,
      editedAt: expect.stringMatching(/T00:00:00\.000Z$/),
    });
  });

  it("withdraws the source's note on its own hours", async () => {
    const {id} = await insertRestroom(pool, {hoursNote: 'Summer only'});

    const {body} = await putHours(id, {installId});

    expect(body.restroom.hoursNote).toBeNull();
  });

  it('saves nothing for a non-subscriber', async () => {
    const {body} = await putHours(restroomId, {installId: randomUUID()});

    expect(body).toMatchObject({status: 403, code: 'subscription_required'});
    expect(await getCellRestrooms()).toMatchObject([
      {hours: {hoursType: 'daylight'}},
    ]);
  });

  it.each([
    ['a whole day', [{open: '00:00', close: '24:00'}]],
    ['an overnight range', [{open: '22:00', close: '02:00', overnight: true}]],
    ['two ranges in one day', [{close: '12:00'}, {open: '13:00'}]],
  ])('accepts %s', async (_description, ranges) => {
    const days = ranges.map(createHoursRange);

    await putHours(restroomId, {installId, days});

    expect(await getCellRestrooms()).toMatchObject([{hours: {days}}]);
  });

  it.each([
    ['no range', [], 'invalid_hours'],
    ['a close before the open', [{close: '08:00'}], 'invalid_hours'],
    ['a close equal to the open', [{close: '09:00'}], 'invalid_hours'],
    [
      'an overnight range of over 24 hours',
      [{overnight: true}],
      'invalid_hours',
    ],
    ['the time 25:00', [{close: '25:00'}], 'invalid_request'],
    ['day 7', [{day: 7}], 'invalid_request'],
  ])('refuses %s', async (_description, ranges, expectedCode) => {
    const {body} = await putHours(restroomId, {
      installId,
      days: ranges.map(createHoursRange),
    });

    expect(body.code).toBe(expectedCode);
  });

  it('keeps a later edit when an earlier id is resent', async () => {
    const earlierRequest = createHoursRequest({installId});
    const days = [createHoursRange({day: 2})];
    await putHours(restroomId, earlierRequest);
    await putHours(restroomId, {installId, days});

    await putHours(restroomId, earlierRequest).expect(200);

    expect(await getCellRestrooms()).toMatchObject([{hours: {days}}]);
  });

  it('answers 200 to a resent id after the subscription has lapsed', async () => {
    const request = createHoursRequest({installId});
    await putHours(restroomId, request);
    await postReceipt(
      installId,
      createDevReceipt({purchaseId, expiresAt: getDateInDays(-1)}),
    );

    const {status} = await putHours(restroomId, request);

    expect(status).toBe(200);
  });
});
