import {beforeEach, expect, it} from 'vitest';

import {listImportedSources} from '../../src/sources/sourceQueries.js';
import {setUpTestDatabase} from '../support/testDatabase.js';
import {
  clearPlaces,
  createCityRow,
  createPostalRow,
  createState,
  createStateRow,
  importGeonamesRows,
  searchLabels,
  VICTORIA,
} from './placeFixtures.js';

const STATE_ROW = createStateRow(VICTORIA);
const CITY_ROW = createCityRow(1, 'Wattleford', VICTORIA, [-37, 145]);
const OTHER_CITY_ROW = createCityRow(2, 'Gumvale', VICTORIA, [-36, 144]);
const POSTAL_ROW = createPostalRow(
  '3999',
  'Wattleford',
  VICTORIA,
  [-37.01, 145],
);
const MANY_CITY_ROWS = Array.from({length: 30}, (_, index) =>
  createCityRow(10 + index, `Siding ${index}`, VICTORIA, [-36, 143]),
);

const {pool} = setUpTestDatabase();
beforeEach(() => clearPlaces(pool));

it.each([
  ['states, cities, postal codes', [STATE_ROW, CITY_ROW, POSTAL_ROW]],
  ['postal codes, cities, states', [POSTAL_ROW, CITY_ROW, STATE_ROW]],
  ['cities, postal codes and no states', [CITY_ROW, POSTAL_ROW]],
])('gives one place after importing %s', async (_order, rows) => {
  for (const row of rows) {
    await importGeonamesRows(pool, [[row]]);
  }

  expect(await searchLabels(pool, 'wattleford')).toEqual([
    'Wattleford (Victoria 3999)',
  ]);
});

it('changes nothing on a second run', async () => {
  const files = [[STATE_ROW], [CITY_ROW], [POSTAL_ROW]];
  await importGeonamesRows(pool, files);

  expect(await importGeonamesRows(pool, files)).toMatchObject({
    added: 0,
    updated: 0,
    unchanged: 3,
    hidden: 0,
  });
});

it('updates a renamed city', async () => {
  await importGeonamesRows(pool, [[STATE_ROW], [CITY_ROW]]);
  await importGeonamesRows(pool, [
    [CITY_ROW.replaceAll('Wattleford', 'Wattlebank')],
  ]);

  expect(await searchLabels(pool, 'wattle')).toEqual(['Wattlebank (Victoria)']);
});

it('hides a city that the file dropped', async () => {
  await importGeonamesRows(pool, [[CITY_ROW, OTHER_CITY_ROW]]);
  await importGeonamesRows(pool, [[OTHER_CITY_ROW]]);

  expect(await searchLabels(pool, 'wattleford')).toEqual([]);
});

it('keeps the postal codes of a country that the file does not cover', async () => {
  const oregon = createState('US', 'OR', 'OR', 'Oregon');
  await importGeonamesRows(pool, [[POSTAL_ROW]]);
  await importGeonamesRows(pool, [
    [createPostalRow('97999', 'Firview', oregon, [45, -122])],
  ]);

  expect(await searchLabels(pool, '3999')).toEqual([
    '3999 (Wattleford, Victoria)',
  ]);
});

it('reports a malformed first row', async () => {
  const counts = await importGeonamesRows(pool, [
    [`x${CITY_ROW}`, OTHER_CITY_ROW],
  ]);

  expect([...counts.skippedByReason.values()]).toEqual([
    {rowCount: 1, locations: ['file0.txt line 1']},
  ]);
});

it('credits GeoNames', async () => {
  await importGeonamesRows(pool, [[CITY_ROW]]);

  expect(await listImportedSources(pool)).toMatchObject([{name: 'GeoNames'}]);
});

it.each([
  ['at 0,0', createCityRow(3, 'Null Island', VICTORIA, [0, 0])],
  ['without a name', createCityRow(3, '', VICTORIA, [-37, 145])],
  [
    'in an unsupported country',
    createCityRow(3, 'Kauri', createState('NZ', 'E7', '', ''), [-36, 174]),
  ],
  ['with a formatted population', CITY_ROW.replace('20000', '20.000')],
  ['with too few fields', '3\tShort'],
])('skips a row %s and reports its line', async (_fault, row) => {
  const counts = await importGeonamesRows(pool, [
    [CITY_ROW, row, OTHER_CITY_ROW],
  ]);

  expect([...counts.skippedByReason.values()]).toEqual([
    {rowCount: 1, locations: ['file0.txt line 2']},
  ]);
});

it.each([
  ['a byte order mark and CRLF', [`\uFEFF${POSTAL_ROW}\r`, '']],
  ['semicolons', [POSTAL_ROW.replaceAll('\t', ';')]],
  ['a title and empty rows', ['Postal codes', '', POSTAL_ROW, '\t\t']],
])('reads a file with %s', async (_variant, rows) => {
  await importGeonamesRows(pool, [rows]);

  expect(await searchLabels(pool, '3999')).toEqual([
    '3999 (Wattleford, Victoria)',
  ]);
});

it.each([
  ['is not a GeoNames file', ['name,lat,lng', 'Wattleford,-37,145']],
  ['is truncated', [CITY_ROW, OTHER_CITY_ROW.slice(0, 20)]],
  ['lost its leading zeros', [POSTAL_ROW, POSTAL_ROW.replace('3999', '800')]],
])(
  'refuses input with the error "%s" and changes nothing',
  async (expectedMessage, rows) => {
    await expect(importGeonamesRows(pool, [[CITY_ROW], rows])).rejects.toThrow(
      expectedMessage,
    );

    expect(await searchLabels(pool, 'wattleford')).toEqual([]);
  },
);

it('refuses a file that lacks many rows of the previous import', async () => {
  await importGeonamesRows(pool, [MANY_CITY_ROWS]);

  await expect(
    importGeonamesRows(pool, [MANY_CITY_ROWS.slice(0, 5)]),
  ).rejects.toThrow("lacks 25 of the previous import's 30 rows");
});

it('refuses a truncated file beside a much larger complete one', async () => {
  const postalRows = Array.from({length: 600}, (_, index) =>
    createPostalRow(String(3000 + index), 'Wattleford', VICTORIA, [-37, 145]),
  );
  await importGeonamesRows(pool, [postalRows, MANY_CITY_ROWS]);

  await expect(
    importGeonamesRows(pool, [postalRows, MANY_CITY_ROWS.slice(0, 5)]),
  ).rejects.toThrow("lacks 25 of the previous import's 30 rows");
});

it('accepts a much smaller file with allowRemovals', async () => {
  await importGeonamesRows(pool, [MANY_CITY_ROWS]);

  expect(
    await importGeonamesRows(pool, [MANY_CITY_ROWS.slice(0, 5)], true),
  ).toMatchObject({hidden: 25});
});
