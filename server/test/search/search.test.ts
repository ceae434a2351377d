import {beforeAll, describe, expect, it} from 'vitest';

import {findNearestPlaceName} from '../../src/search/findNearestPlaceName.js';
import {createSearchRouter} from '../../src/search/searchRouter.js';
import {createTestApp} from '../support/testApp.js';
import {setUpTestDatabase} from '../support/testDatabase.js';
import {
  createCityRow,
  createNode,
  createPostalRow,
  createState,
  createStateRow,
  createStreet,
  importGeonamesRows,
  importOsmFeatures,
  searchLabels,
  VICTORIA,
} from './placeFixtures.js';

const MELBOURNE_CELL = 'r1r0f';
const TERRITORY = createState('AU', '03', 'NT', 'Northern Territory');
const BRITISH_COLUMBIA = createState('CA', '02', 'BC', 'British Columbia');
const ONTARIO = createState('CA', '08', 'ON', 'Ontario');
const QUEBEC = createState('CA', '10', 'QC', 'Quebec');
const CALIFORNIA = createState('US', 'CA', 'CA', 'California');
const MAINE = createState('US', 'ME', 'ME', 'Maine');
const NEW_YORK = createState('US', 'NY', 'NY', 'New York');
const OREGON = createState('US', 'OR', 'OR', 'Oregon');

const {pool} = setUpTestDatabase();
const client = createTestApp({routers: [createSearchRouter(pool)]});

beforeAll(async () => {
  const earlierAlphabeticalTowns = Array.from({length: 120}, (_, index) =>
    createCityRow(100 + index, `Riba ${index}`, MAINE, [45, -69], 1000),
  );
  await importGeonamesRows(pool, [
    [VICTORIA, BRITISH_COLUMBIA, QUEBEC, CALIFORNIA, MAINE, OREGON].map(
      createStateRow,
    ),
    [
      createCityRow(1, 'Melbourne', VICTORIA, [-37.81, 144.96], 5_000_000),
      createCityRow(2, 'Richmond', VICTORIA, [-37.82, 145]),
      createCityRow(3, 'Richmond', BRITISH_COLUMBIA, [49.2, -123.1], 200_000),
      createCityRow(4, 'Richmond', CALIFORNIA, [37.9, -122.3], 100_000),
      createCityRow(5, 'Saint Kilda', VICTORIA, [-37.87, 144.98]),
      createCityRow(6, 'Montréal', QUEBEC, [45.5, -73.6], 2_000_000),
      createCityRow(7, 'Québec', QUEBEC, [46.8, -71.2], 500_000),
      createCityRow(8, 'San Francisco', CALIFORNIA, [37.8, -122.4], 800_000),
      createCityRow(9, 'Portland', OREGON, [45.5, -122.7], 600_000),
      createCityRow(10, 'Portland', MAINE, [43.7, -70.3], 70_000),
      ...earlierAlphabeticalTowns,
    ],
    [
      createPostalRow('3121', 'Burnley', VICTORIA, [-37.83, 145.01]),
      createPostalRow('3121', 'Richmond', VICTORIA, [-37.82, 145.001]),
      createPostalRow('3182', 'St Kilda', VICTORIA, [-37.86, 144.98]),
      createPostalRow('0800', 'Darwin', TERRITORY, [-12.5, 130.8]),
      createPostalRow('10001', 'New York', NEW_YORK, [40.75, -74]),
      createPostalRow('M5V', 'Toronto (Waterfront)', ONTARIO, [43.6, -79.4]),
    ],
  ]);
  await importOsmFeatures(pool, [
    createNode({railway: 'station', name: 'Richmond'}, [-37.824, 144.99]),
    createNode(
      {place: 'square', name: 'Federation Square'},
      [-37.818, 144.969],
    ),
    createStreet('Richardson Street', [-37.82, 145]),
    createStreet('Little Collins Street', [-37.815, 144.96]),
  ]);
});

describe('matching', () => {
  it.each([
    ['montreal', 'Montréal (Quebec)'],
    ['St Kilda', 'Saint Kilda (Victoria 3182)'],
    ['Saint Kilda', 'Saint Kilda (Victoria 3182)'],
    ['sain', 'Saint Kilda (Victoria 3182)'],
    ['portland, or', 'Portland (Oregon)'],
    ['portland, me', 'Portland (Maine)'],
    ['Richmond VIC', 'Richmond (Victoria 3121)'],
    ['richmond 3121', 'Richmond (Victoria 3121)'],
    ['richmond usa', 'Richmond (California)'],
    ['richmond ca', 'Richmond (California)'],
    ['quebec city', 'Québec (Quebec)'],
    ['0800', '0800 (Darwin, Northern Territory)'],
    ['3121', '3121 (Richmond, Victoria)'],
    ['10001-1234', '10001 (New York, New York)'],
    ['m5v 3l9', 'M5V (Toronto, Ontario)'],
    ['M5V3L9', 'M5V (Toronto, Ontario)'],
    ['collins stre', 'Little Collins Street (Melbourne, Victoria)'],
    ['12 Richardson St, Melbourne', 'Richardson Street (Richmond, Victoria)'],
    ['fed square', 'Federation Square (Melbourne, Victoria)'],
    ['san fransisco', 'San Francisco (California)'],
    ['sanfrancisco', 'San Francisco (California)'],
    ['melbuorne vic', 'Melbourne (Victoria)'],
    ['mellborne', 'Melbourne (Victoria)'],
    ['richardson sreet', 'Richardson Street (Richmond, Victoria)'],
  ])('ranks first for "%s": %s', async (query, expectedLabel) => {
    const [firstLabel] = await searchLabels(pool, query);

    expect(firstLabel).toBe(expectedLabel);
  });

  it.each(['10002', 'm5w 3l9', '%%', '__', "'; --", '  ', '東京'])(
    'finds nothing for "%s"',
    async query => {
      expect(await searchLabels(pool, query)).toEqual([]);
    },
  );
});

describe('ranking', () => {
  it('puts near places before larger distant ones, each once', async () => {
    expect(await searchLabels(pool, 'rich', MELBOURNE_CELL)).toEqual([
      'Richmond (Victoria 3121)',
      'Richmond Station (Richmond, Victoria)',
      'Richardson Street (Richmond, Victoria)',
      'Richmond (British Columbia)',
      'Richmond (California)',
    ]);
  });

  it('puts the largest place first without a map cell', async () => {
    const [firstLabel] = await searchLabels(pool, 'ri');

    expect(firstLabel).toBe('Richmond (British Columbia)');
  });

  it('finds a near place behind many alphabetically earlier matches', async () => {
    const [firstLabel] = await searchLabels(pool, 'ri', MELBOURNE_CELL);

    expect(firstLabel).toBe('Richmond (Victoria 3121)');
  });
});

describe('GET /search', () => {
  it('returns the fields of a place for a query with reserved characters', async () => {
    const response = await client
      .get(`/search?q=Richmond (VIC)&geohash=${MELBOURNE_CELL}`)
      .expect(200);

    expect(response.body.places[0]).toMatchObject({
      name: 'Richmond',
      placeType: 'town',
      countryCode: 'AU',
      lat: -37.82,
      lng: 145,
    });
  });

  it('returns at most 20 places', async () => {
    const response = await client.get('/search?q=riba').expect(200);

    expect(response.body.places).toHaveLength(20);
  });

  it.each([{q: 'r'}, {q: 'r'.repeat(101)}, {q: 'rich', geohash: 'r1r0fs'}])(
    'refuses %j',
    async query => {
      const response = await client.get('/search').query(query);

      expect(response.body.code).toBe('invalid_request');
    },
  );
});

describe('findNearestPlaceName', () => {
  it('skips a locality known only from a postal file', async () => {
    expect(await findNearestPlaceName(pool, {lat: -37.83, lng: 145.01})).toBe(
      'Richmond',
    );
  });

  it('returns null far from every place', async () => {
    expect(await findNearestPlaceName(pool, {lat: -25, lng: 130})).toBeNull();
  });
});
