import {randomUUID} from 'node:crypto';

import ngeohash from 'ngeohash';
import {describe, expect, it} from 'vitest';

import {
  countConcurrentStatuses,
  setUpContributionApi,
} from '../support/contributionApi.js';
import {
  insertRestroom,
  MELBOURNE,
  moveNorth,
} from '../support/restroomFixtures.js';

const {pool, postRestroom, getCellRestrooms} = setUpContributionApi();

describe('a new restroom', () => {
  it("is served under the request's id", async () => {
    const id = randomUUID();

    await postRestroom({
      id,
      keyScheme: 'MLAK',
      entranceInstructions: 'Level 2',
    }).expect(201);

    expect(await getCellRestrooms()).toMatchObject([
      {
        id,
        ...MELBOURNE,
        name: 'Depot Loo',
        keyScheme: 'MLAK',
        entranceInstructions: 'Level 2',
      },
    ]);
  });

  it('starts unconfirmed whatever its author lists', async () => {
    const listedAttributes = {singleOccupancy: true, shower: false};

    const {body} = await postRestroom({roomType: 'single', listedAttributes});

    expect(body.restroom).toMatchObject({
      sourceType: 'community',
      singleOccConfirmed: false,
      tallies: [],
      listedAttributes,
    });
  });

  it('has no confirmation record', async () => {
    await postRestroom({listedAttributes: {wheelchair: true}}).expect(201);

    expect((await pool.query('SELECT FROM confirmations')).rowCount).toBe(0);
  });

  it('takes its country and time zone from its position', async () => {
    const {body} = await postRestroom({lat: 49.2827, lng: -123.1207});

    expect(body.restroom).toMatchObject({
      countryCode: 'CA',
      timeZone: 'America/Vancouver',
    });
  });

  it.each([
    ['Auckland', {lat: -36.8485, lng: 174.7633}],
    ['the open sea', {lat: 0, lng: 0}],
    ['the North Pole', {lat: 90, lng: 180}],
  ])('is refused at %s', async (_description, point) => {
    const {body} = await postRestroom(point);

    expect(body).toMatchObject({status: 422, code: 'unsupported_country'});
  });
});

describe('the duplicate check', () => {
  it('answers with the nearest existing restroom', async () => {
    await insertRestroom(pool, moveNorth(MELBOURNE, -20));
    const restroom = await insertRestroom(pool, moveNorth(MELBOURNE, 10));

    const {body} = await postRestroom();

    expect(body).toMatchObject({
      status: 409,
      code: 'duplicate_restroom',
      restroom,
    });
  });

  it.each([
    [24.9, 409],
    [25.1, 201],
  ])(
    'answers a position %d m away with %d',
    async (distanceMeters, expectedStatus) => {
      await insertRestroom(pool);

      const {status} = await postRestroom(moveNorth(MELBOURNE, distanceMeters));

      expect(status).toBe(expectedStatus);
    },
  );

  it('finds a restroom across the edge of a geohash cell', async () => {
    const [southLatitude] = ngeohash.decode_bbox('r1r0f');
    const cellEdge = {...MELBOURNE, lat: southLatitude};
    await insertRestroom(pool, moveNorth(cellEdge, -5));

    const {status} = await postRestroom(moveNorth(cellEdge, 5));

    expect(status).toBe(409);
  });

  it('creates one restroom from 20 simultaneous adds', async () => {
    const countByStatus = await countConcurrentStatuses(20, index =>
      postRestroom(moveNorth(MELBOURNE, index)),
    );

    expect(countByStatus).toEqual({201: 1, 409: 19});
    expect(await getCellRestrooms()).toHaveLength(1);
  });
});

describe('a resent id', () => {
  it('returns the first result', async () => {
    const id = randomUUID();
    const firstResponse = await postRestroom({id});

    const {status, body} = await postRestroom({id, name: 'Another name'});

    expect({status, body}).toEqual({status: 200, body: firstResponse.body});
  });

  it('creates one restroom when sent 10 times at once', async () => {
    const id = randomUUID();

    expect(await countConcurrentStatuses(10, () => postRestroom({id}))).toEqual(
      {201: 1, 200: 9},
    );
  });
});

describe('text fields', () => {
  it.each([
    `O'Brien's "Loo"; -- \\`,
    '<b>Depot</b> & Co',
    '🚻 Café 👩‍🦽',
    'WC',
    'x'.repeat(80),
    '🚻'.repeat(80),
  ])('stores the name %s as text', async name => {
    await postRestroom({name});

    expect(await getCellRestrooms()).toMatchObject([{name}]);
  });

  it('trims the name before measuring it', async () => {
    const name = 'x'.repeat(80);

    const {body} = await postRestroom({name: `  ${name}\n`});

    expect(body.restroom.name).toBe(name);
  });

  it.each([
    ['a name of one character after trimming', {name: ' a '}],
    ['a name of 81 characters', {name: 'x'.repeat(81)}],
    ['a NUL in the name', {name: 'Depot\0Loo'}],
    ['an unpaired surrogate in the name', {name: 'Depot \ud83d'}],
    ['a NUL in the entrance instructions', {entranceInstructions: '\0'}],
  ])('refuses %s', async (_description, overrides) => {
    const {body} = await postRestroom(overrides);

    expect(body).toMatchObject({status: 400, code: 'invalid_request'});
  });
});
