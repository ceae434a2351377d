import dayjs from 'dayjs';
import {v4 as createUuid} from 'uuid';

import type {
  AddRestroomRequest,
  ClosedReportReason,
  ConfirmationRequest,
} from '@/models/apiTypes';
import {
  createUnconfirmedRestroom,
  type NewRestroom,
} from '@/models/newRestroom';

import {createHoursRange, offsetPosition} from '../builders';
import {createNewRestroom} from '../contributionBuilders';
import {createFakePurchase} from '../FakeBillingService';
import {CLIENTS} from './clients';

/** Farmland in Victoria, away from the seed data. */
const ORIGIN = {lat: -36.5, lng: 143};
let additionCount = 0;

function createIds(installId = createUuid()) {
  return {id: createUuid(), installId};
}

function createAddRequest(
  overrides: Partial<NewRestroom> = {},
): AddRestroomRequest {
  additionCount += 1;
  return {
    ...createIds(),
    ...createNewRestroom(
      offsetPosition(additionCount * 100, 90, ORIGIN),
      overrides,
    ),
  };
}

function createVote(
  restroomId: string,
  installId?: string,
): ConfirmationRequest {
  return {
    ...createIds(installId),
    restroomId,
    singleOcc: 'yes',
    answers: {wheelchair: 'no', shower: 'unsure'},
  };
}

describe.each(CLIENTS)('%s', (_, client) => {
  async function addRestroom(): Promise<string> {
    return (await client.addRestroom(createAddRequest())).id;
  }

  async function createSubscriber(): Promise<string> {
    const installId = createUuid();
    await client.verifyEntitlement({
      installId,
      ...createFakePurchase('yearly'),
    });
    return installId;
  }

  it('adds the restroom that the phone showed while it was queued', async () => {
    const request = createAddRequest({
      name: ' “Depot” <b>Loo</b> 🚻 ',
      roomType: 'single',
      keyScheme: 'MLAK',
      listedAttributes: {shower: true},
      entranceInstructions: 'Level 1',
    });

    const restroom = await client.addRestroom(request);

    const queuedRestroom = createUnconfirmedRestroom(
      request.id,
      request,
      Date.parse(restroom.createdAt),
    );
    expect(restroom).toEqual({
      ...queuedRestroom,
      countryCode: 'AU',
      timeZone: 'Australia/Melbourne',
      createdAt: restroom.createdAt,
    });
  });

  it('answers a resent addition with the first result', async () => {
    const request = createAddRequest();
    const restroom = await client.addRestroom(request);

    expect(await client.addRestroom(request)).toEqual(restroom);
  });

  it('refuses a restroom within 25 m and names the existing one', async () => {
    const restroom = await client.addRestroom(createAddRequest());

    await expect(
      client.addRestroom(createAddRequest(offsetPosition(20, 0, restroom))),
    ).rejects.toMatchObject({
      problem: {status: 409, code: 'duplicate_restroom', restroom},
    });
  });

  it.each([
    [{name: ' a '}, {status: 400, code: 'invalid_request'}],
    [
      {lat: 48.86, lng: 2.35},
      {status: 422, code: 'unsupported_country'},
    ],
  ])('refuses a restroom with %j', async (overrides, problem) => {
    await expect(
      client.addRestroom(createAddRequest(overrides)),
    ).rejects.toMatchObject({problem});
  });

  it('counts a resent confirmation once', async () => {
    const vote = createVote(await addRestroom());
    await client.submitConfirmation(vote);

    expect(await client.submitConfirmation(vote)).toMatchObject({
      singleOccConfirmed: false,
      tallies: [
        {
          attribute: 'singleOccupancy',
          yesWeight: 1,
          yesCount: 1,
          noWeight: 0,
          noCount: 0,
        },
        {
          attribute: 'wheelchair',
          yesWeight: 0,
          yesCount: 0,
          noWeight: 1,
          noCount: 1,
        },
      ],
    });
  });

  it('refuses an install’s second confirmation within 24 hours', async () => {
    const vote = createVote(await addRestroom());
    await client.submitConfirmation(vote);

    const secondVote = client.submitConfirmation({...vote, id: createUuid()});

    await expect(secondVote).rejects.toMatchObject({
      problem: {status: 409, code: 'confirmation_cooldown_active'},
    });
    await expect(secondVote).rejects.toHaveProperty('problem.nextAllowedAt');
  });

  it('gives a subscriber’s confirmation weight 2', async () => {
    const restroom = await client.submitConfirmation(
      createVote(await addRestroom(), await createSubscriber()),
    );

    expect(restroom).toMatchObject({
      singleOccConfirmed: true,
      tallies: [
        {yesWeight: 2, yesCount: 1},
        {noWeight: 2, noCount: 1},
      ],
    });
  });

  it('refuses a confirmation of an unknown restroom', async () => {
    await expect(
      client.submitConfirmation(createVote(createUuid())),
    ).rejects.toMatchObject({problem: {status: 404, code: 'not_found'}});
  });

  it('starts the closed banner with the third install that reports closure', async () => {
    const restroomId = await addRestroom();
    const sendReport = (reason: ClosedReportReason, installId?: string) =>
      client.reportClosed(restroomId, {...createIds(installId), reason});
    const repeatingInstallId = createUuid();
    await sendReport('closed', repeatingInstallId);
    await sendReport('closed', repeatingInstallId);
    await sendReport('wrongDetails');
    expect(await sendReport('removed')).toMatchObject({
      closedReports: 2,
      reportedClosedUntil: null,
    });

    const {reportedClosedUntil} = await sendReport('closed');

    expect(
      dayjs(reportedClosedUntil).diff(dayjs(), 'day'),
    ).toBeGreaterThanOrEqual(29);
  });

  it('replaces the hours for a subscriber', async () => {
    const days = [
      createHoursRange(0, '00:00', '24:00'),
      createHoursRange(5, '18:00', '02:00', true),
    ];

    const {hours} = await client.updateHours(await addRestroom(), {
      ...createIds(await createSubscriber()),
      days,
    });

    expect(hours).toMatchObject({hoursType: 'weekly', days});
  });

  it('refuses hours from anyone else', async () => {
    const request = {
      ...createIds(),
      days: [createHoursRange(1, '09:00', '17:00')],
    };

    await expect(
      client.updateHours(await addRestroom(), request),
    ).rejects.toMatchObject({
      problem: {status: 403, code: 'subscription_required'},
    });
  });

  it.each([
    [[]],
    [[createHoursRange(1, '18:00', '02:00')]],
    [[createHoursRange(1, '09:00', '17:00', true)]],
  ])('refuses the hours %j', async days => {
    const request = {...createIds(await createSubscriber()), days};

    await expect(
      client.updateHours(await addRestroom(), request),
    ).rejects.toMatchObject({problem: {status: 422, code: 'invalid_hours'}});
  });

  it('reports an expired purchase as inactive', async () => {
    const entitlement = await client.verifyEntitlement({
      installId: createUuid(),
      ...createFakePurchase('monthly', 1000),
    });

    expect(entitlement).toEqual({
      active: false,
      plan: 'monthly',
      expiresAt: '1970-01-01T00:00:01.000Z',
    });
  });

  it('refuses a receipt that is not authentic', async () => {
    await expect(
      client.verifyEntitlement({
        installId: createUuid(),
        store: 'playStore',
        receipt: 'forged',
      }),
    ).rejects.toMatchObject({problem: {status: 422, code: 'invalid_receipt'}});
  });
});
