import {randomUUID} from 'node:crypto';

import {beforeEach, describe, expect, it} from 'vitest';

import type {ConfirmationRequest} from '../../src/apiTypes.js';
import {addConfirmation} from '../../src/confirmations/addConfirmation.js';
import {
  countConcurrentStatuses,
  setUpContributionApi,
} from '../support/contributionApi.js';
import {
  createConfirmationRequest,
  createDevReceipt,
  DAY_MS,
  getDateInDays,
} from '../support/requestBuilders.js';
import {insertRestroom} from '../support/restroomFixtures.js';

const {pool, api, postConfirmation, createSubscriber, getCellRestrooms} =
  setUpContributionApi();
let restroomId: string;

beforeEach(async () => {
  restroomId = (await insertRestroom(pool)).id;
});

function confirmAt(time: Date, overrides: Partial<ConfirmationRequest> = {}) {
  return addConfirmation(
    pool,
    createConfirmationRequest(restroomId, overrides),
    time,
  );
}

async function getTallies() {
  return (await getCellRestrooms())[0]?.tallies;
}

describe('tallies', () => {
  it('count yes and no answers and omit unsure ones', async () => {
    await postConfirmation(restroomId, {
      singleOcc: 'unsure',
      answers: {shower: 'no', wheelchair: 'yes', secureLock: 'unsure'},
    }).expect(201);

    expect(await getTallies()).toMatchObject([
      {attribute: 'shower', yesWeight: 0, noWeight: 1, yesCount: 0, noCount: 1},
      {
        attribute: 'wheelchair',
        yesWeight: 1,
        noWeight: 0,
        yesCount: 1,
        noCount: 0,
      },
    ]);
  });

  it('publish the time of a confirmation to the day', async () => {
    await confirmAt(new Date('2026-03-04T15:16:17Z'));

    expect(await getTallies()).toMatchObject([
      {lastConfirmedAt: '2026-03-04T00:00:00.000Z'},
    ]);
  });

  it.each([
    [['yes'], false],
    [['yes', 'yes'], true],
    [['yes', 'yes', 'no'], true],
    [['yes', 'yes', 'no', 'no'], false],
  ] as const)(
    'after %j give singleOccConfirmed %s',
    async (votes, singleOccConfirmed) => {
      for (const singleOcc of votes) {
        await postConfirmation(restroomId, {singleOcc});
      }

      expect(await getCellRestrooms()).toMatchObject([{singleOccConfirmed}]);
    },
  );

  it('are exact when 50 installs confirm at once', async () => {
    await countConcurrentStatuses(50, index =>
      postConfirmation(restroomId, {singleOcc: index < 30 ? 'yes' : 'no'}),
    );

    expect(await getTallies()).toMatchObject([
      {yesWeight: 30, noWeight: 20, yesCount: 30, noCount: 20},
    ]);
  });
});

describe('weight', () => {
  it('is 2 for a subscriber, who counts as one person', async () => {
    await postConfirmation(restroomId, {installId: await createSubscriber()});

    expect(await getTallies()).toMatchObject([{yesWeight: 2, yesCount: 1}]);
  });

  it('is 1 after the subscription has expired', async () => {
    const installId = await createSubscriber();

    await confirmAt(getDateInDays(31), {installId});

    expect(await getTallies()).toMatchObject([{yesWeight: 1}]);
  });

  it.each([
    {weight: 2},
    {subscriberFlag: true},
    {receipt: 'dev:monthly:1:99999999999999'},
    {answers: {singleOccupancy: 'yes'}},
  ])('cannot be raised by sending %j', async extraFields => {
    const {status} = await api
      .post('/confirmations')
      .send({...createConfirmationRequest(restroomId), ...extraFields});

    expect(status).toBe(400);
  });
});

describe('a second confirmation from one install', () => {
  const installId = randomUUID();

  it('is refused within 24 hours, with the time of the next one', async () => {
    const firstTime = getDateInDays(-0.99);
    await confirmAt(firstTime, {installId});

    const {body} = await postConfirmation(restroomId, {installId});

    expect(body).toMatchObject({
      status: 409,
      code: 'confirmation_cooldown_active',
      nextAllowedAt: new Date(firstTime.getTime() + DAY_MS).toISOString(),
    });
  });

  it('is refused when its installId differs only in letter case', async () => {
    await postConfirmation(restroomId, {installId});

    const {status} = await postConfirmation(restroomId, {
      installId: installId.toUpperCase(),
    });

    expect(status).toBe(409);
  });

  it('is refused when it arrives together with the first', async () => {
    expect(
      await countConcurrentStatuses(10, () =>
        postConfirmation(restroomId, {installId}),
      ),
    ).toEqual({201: 1, 409: 9});
  });

  it('replaces the first after 24 hours', async () => {
    await confirmAt(getDateInDays(-1), {installId, answers: {shower: 'yes'}});

    await postConfirmation(restroomId, {installId, singleOcc: 'no'});

    expect(await getTallies()).toMatchObject([
      {attribute: 'singleOccupancy', yesWeight: 0, noWeight: 1},
    ]);
  });

  it("removes the first one's whole weight after a lapse", async () => {
    const lapsedInstallId = await createSubscriber(
      createDevReceipt({expiresAt: getDateInDays(-1)}),
    );
    await confirmAt(getDateInDays(-2), {installId: lapsedInstallId});

    await postConfirmation(restroomId, {installId: lapsedInstallId});

    expect(await getTallies()).toMatchObject([{yesWeight: 1, yesCount: 1}]);
  });
});

describe('a resent id', () => {
  const request = {id: randomUUID(), installId: randomUUID()};

  it('counts once when sent 10 times at once', async () => {
    const countByStatus = await countConcurrentStatuses(10, () =>
      postConfirmation(restroomId, request),
    );

    expect(countByStatus).toEqual({201: 1, 200: 9});
    expect(await getTallies()).toMatchObject([{yesWeight: 1, yesCount: 1}]);
  });

  it('changes nothing after a later confirmation replaced it', async () => {
    await confirmAt(getDateInDays(-4), request);
    await confirmAt(getDateInDays(-2), {
      installId: request.installId,
      singleOcc: 'no',
    });

    await postConfirmation(restroomId, request).expect(200);

    expect(await getTallies()).toMatchObject([{yesWeight: 0, noWeight: 1}]);
  });
});

it('answers 404 for an unknown restroom', async () => {
  const {body} = await postConfirmation(randomUUID());

  expect(body).toMatchObject({status: 404, code: 'not_found'});
});
