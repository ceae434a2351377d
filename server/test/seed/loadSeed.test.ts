import {rm} from 'node:fs/promises';

import ngeohash from 'ngeohash';
import {afterAll, beforeAll, describe, expect, it} from 'vitest';

import {loadSeedIfNeeded} from '../../dev/seed/loadSeed.js';
import type {Coordinates, Restroom, Route} from '../../src/apiTypes.js';
import {getOsmDataset} from '../../src/imports/osm/osmDataset.js';
import {addRestroom} from '../../src/restrooms/addRestroom.js';
import {createRestroomsRouter} from '../../src/restrooms/restroomsRouter.js';
import {createRoutingEngine} from '../../src/routing/routingEngine.js';
import {createRoutingRouter} from '../../src/routing/routingRouter.js';
import {
  createCityRow,
  importGeonamesRows,
  VICTORIA,
} from '../search/placeFixtures.js';
import {createAddRestroomRequest} from '../support/requestBuilders.js';
import {createTemporaryDirectory} from '../support/temporaryFiles.js';
import {createTestApp} from '../support/testApp.js';
import {setUpTestDatabase} from '../support/testDatabase.js';

const SEED_TIMEOUT_MS = 120_000;
const DEFAULT_POSITION = {lat: -37.8174, lng: 144.966};
const STAIRWAY_POSITION = {lat: -37.82, lng: 144.9685};
const SEED_CELLS = ['r1r0f', ...ngeohash.neighbors('r1r0f')];

const dataDirectory = createTemporaryDirectory();

describe('an empty database', {timeout: SEED_TIMEOUT_MS}, () => {
  const {pool} = setUpTestDatabase();
  const routingEngine = createRoutingEngine({pool, dataDirectory});
  const client = createTestApp({
    routers: [
      createRestroomsRouter(pool, ['AU']),
      createRoutingRouter(routingEngine),
    ],
  });
  beforeAll(() => loadSeedIfNeeded(pool, dataDirectory), SEED_TIMEOUT_MS);
  afterAll(() => routingEngine.close());

  async function getRestrooms(): Promise<Restroom[]> {
    const response = await client
      .get('/restrooms')
      .query({geohash: SEED_CELLS})
      .expect(200);
    return response.body.restrooms;
  }

  async function getWalkingRoutes(
    origin: Coordinates,
    restrooms: Restroom[],
  ): Promise<Route[]> {
    const destinations = restrooms.map(({lat, lng}) => ({lat, lng}));
    const response = await client
      .post('/route')
      .send({origin, destinations, mode: 'walking'})
      .expect(200);
    return response.body.routes;
  }

  it.each<[keyof Restroom, unknown[]]>([
    ['roomType', ['single', 'family', 'accessible', 'multi', 'unknown']],
    ['sourceType', ['import', 'publicTyped', 'community']],
    ['singleOccConfirmed', [true, false]],
    ['keyScheme', ['none', 'MLAK', 'RADAR', 'Eurokey']],
    ['keyScope', ['facility', 'accessibleRoom']],
    ['afterHoursKeyScheme', ['none', 'MLAK']],
    ['accessType', ['public', 'customersOnly', 'staffKeyRequired', 'unknown']],
    ['hasFee', [true, false, null]],
    ['name', [null]],
    ['reportedClosedUntil', [null, expect.any(String)]],
    [
      'hours',
      [
        null,
        {hoursType: 'daylight'},
        expect.objectContaining({hoursType: 'weekly'}),
      ],
    ],
  ])('gets restrooms with every %s', async (field, expectedValues) => {
    const restrooms = await getRestrooms();

    expect(restrooms.map(restroom => restroom[field])).toEqual(
      expect.arrayContaining(expectedValues),
    );
  });

  it('gets a step-free route from the default position to every restroom', async () => {
    for (const restroom of await getRestrooms()) {
      const routes = await getWalkingRoutes(DEFAULT_POSITION, [restroom]);

      expect(routes.map(route => route.variant)).toContain('stepFree');
    }
  });

  it('gets a stairway that only the fastest route takes', async () => {
    const kiosk = (await getRestrooms()).filter(
      ({name}) => name === 'Promenade kiosk',
    );

    const routes = await getWalkingRoutes(STAIRWAY_POSITION, kiosk);

    expect(
      routes.map(({variant, steps}) => [
        variant,
        steps.some(step => step.maneuver === 'steps'),
      ]),
    ).toEqual([
      ['fastest', true],
      ['stepFree', false],
    ]);
  });

  it('refuses imported records afterwards', async () => {
    const insertion = pool.query(
      `INSERT INTO source_records (source_id, external_id, restroom_id, fields)
       VALUES ('osm', 'n1', gen_random_uuid(), '{}')`,
    );

    await expect(insertion).rejects.toThrow('holds the fictional seed data');
  });

  it('is seeded only once', async () => {
    const expectedDataset = await getOsmDataset(pool);

    await loadSeedIfNeeded(pool, dataDirectory);

    expect(await getOsmDataset(pool)).toEqual(expectedDataset);
  });

  it('keeps its restrooms and votes when the seed refills an emptied data directory', async () => {
    const expectedRestrooms = await getRestrooms();
    await rm(dataDirectory, {recursive: true});

    await loadSeedIfNeeded(pool, dataDirectory);

    expect(await getRestrooms()).toEqual(expectedRestrooms);
  });
});

describe('a database with imported data', () => {
  const {pool} = setUpTestDatabase();

  it('is not seeded', async () => {
    await importGeonamesRows(pool, [
      [createCityRow(1, 'Wattleford', VICTORIA, [-37, 145])],
    ]);

    await loadSeedIfNeeded(pool, dataDirectory);

    expect((await pool.query('SELECT FROM restrooms')).rowCount).toBe(0);
  });
});

describe('a database with only restrooms that users added', () => {
  const {pool} = setUpTestDatabase();

  it('is not seeded', async () => {
    await addRestroom(pool, createAddRestroomRequest(), ['AU']);

    await loadSeedIfNeeded(pool, dataDirectory);

    expect((await pool.query('SELECT FROM restrooms')).rowCount).toBe(1);
  });
});
