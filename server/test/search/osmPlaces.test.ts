import {beforeEach, expect, it} from 'vitest';

import {searchPlaces} from '../../src/search/searchPlaces.js';
import {setUpTestDatabase} from '../support/testDatabase.js';
import {
  clearPlaces,
  createCityRow,
  createNode,
  createStateRow,
  createStreet,
  importGeonamesRows,
  importOsmFeatures,
  searchLabels,
  type TestFeature,
  VICTORIA,
} from './placeFixtures.js';

const STREET = createStreet('Quince Street', [-37, 145]);
const SUBURB = createNode(
  {place: 'suburb', name: 'Wattleford'},
  [-37.001, 145],
);
const GEONAMES_FILES = [
  [createStateRow(VICTORIA)],
  [createCityRow(1, 'Wattleford', VICTORIA, [-37.01, 145])],
];

const {pool} = setUpTestDatabase();
beforeEach(() => clearPlaces(pool));

it.each([
  [{place: 'village'}, 'town'],
  [{railway: 'station'}, 'station'],
  [{leisure: 'park'}, 'park'],
  [{tourism: 'museum'}, 'landmark'],
])('loads %j as a %s', async (tags, expectedType) => {
  await importOsmFeatures(pool, [
    createNode({...tags, name: 'Quince'}, [-37, 145]),
  ]);

  expect(await searchPlaces(pool, 'quince')).toMatchObject([
    {placeType: expectedType, countryCode: 'AU'},
  ]);
});

it.each([
  ['without a name', createNode({leisure: 'park'}, [-37, 145])],
  [
    'of another kind',
    createNode({amenity: 'toilets', name: 'Quince'}, [-37, 145]),
  ],
  ['in an unsupported country', createStreet('Rue des Coings', [48, 2])],
])('ignores a feature %s', async (_reason, feature) => {
  expect(await importOsmFeatures(pool, [feature])).toBe(0);
});

it('merges the ways of a street into one place at its middle', async () => {
  await importOsmFeatures(pool, [
    STREET,
    createStreet('Quince Street', [-37, 145.01]),
  ]);

  expect(await searchPlaces(pool, 'quince')).toMatchObject([
    {lat: -37, lng: expect.closeTo(145.01, 4)},
  ]);
});

it('keeps streets of one name in different towns apart', async () => {
  await importOsmFeatures(pool, [
    STREET,
    SUBURB,
    createStreet('Quince Street', [-37.1, 145]),
    createNode({place: 'town', name: 'Gumvale'}, [-37.1, 145]),
  ]);

  expect((await searchLabels(pool, 'quince')).sort()).toEqual([
    'Quince Street (Gumvale)',
    'Quince Street (Wattleford)',
  ]);
});

it('describes a street by the suburb that contains it rather than the nearest', async () => {
  const containingSuburb: TestFeature = {
    properties: {place: 'suburb', name: 'Gumvale'},
    geometry: {
      type: 'MultiPolygon',
      coordinates: [
        [
          [
            [145, -37],
            [145.1, -37.05],
            [145.1, -36.95],
            [145, -37],
          ],
        ],
      ],
    },
  };
  await importOsmFeatures(pool, [STREET, SUBURB, containingSuburb]);

  expect(await searchLabels(pool, 'quince')).toEqual([
    'Quince Street (Gumvale)',
  ]);
});

it('lists a street once when two regions contain it', async () => {
  await importOsmFeatures(pool, [STREET], 1);
  await importOsmFeatures(pool, [STREET], 2);

  expect(await searchLabels(pool, 'quince')).toHaveLength(1);
});

it('keeps the streets of a neighbouring region', async () => {
  await importOsmFeatures(pool, [STREET], 1);
  await importOsmFeatures(pool, [createStreet('Fig Street', [-37.1, 145])], 2);

  expect(await searchLabels(pool, 'quince')).toHaveLength(1);
});

it('hides a street that the region no longer has', async () => {
  await importOsmFeatures(pool, [SUBURB, STREET]);
  await importOsmFeatures(pool, [SUBURB]);

  expect(await searchLabels(pool, 'quince')).toEqual([]);
});

it('gives a street its state when GeoNames is imported later', async () => {
  await importOsmFeatures(pool, [SUBURB, STREET]);
  await importGeonamesRows(pool, GEONAMES_FILES);

  expect(await searchLabels(pool, 'quince')).toEqual([
    'Quince Street (Wattleford, Victoria)',
  ]);
});

it('merges a suburb with the GeoNames town imported earlier', async () => {
  await importGeonamesRows(pool, GEONAMES_FILES);
  await importOsmFeatures(pool, [SUBURB]);

  expect(await searchLabels(pool, 'wattleford')).toEqual([
    'Wattleford (Victoria)',
  ]);
});

it('hides the last place of a region', async () => {
  await importOsmFeatures(pool, [STREET]);
  await importOsmFeatures(pool, []);

  expect(await searchLabels(pool, 'quince')).toEqual([]);
});
