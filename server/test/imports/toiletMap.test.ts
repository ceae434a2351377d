import {expect, it} from 'vitest';

import type {ListedAttributes, Restroom} from '../../src/apiTypes.js';
import {setUpImportDatabase} from './importDatabase.js';
import {createToiletMapRow, type CsvRow} from './importFixtures.js';

const {importToiletMapRows, listRestrooms, listNames} = setUpImportDatabase();

async function importRowWithFlags(flags: string[]) {
  await importToiletMapRows([
    createToiletMapRow(
      0,
      Object.fromEntries(flags.map(flag => [flag, 'True'])),
    ),
  ]);
  return (await listRestrooms())[0];
}

it.each<[string[], Partial<Restroom>]>([
  [[], {hasFee: null, accessType: 'unknown', tallies: []}],
  [['Unisex'], {roomType: 'unknown', sourceType: 'import'}],
  [['Accessible', 'Male'], {roomType: 'unknown', sourceType: 'import'}],
  [
    ['Accessible', 'AllGender'],
    {
      roomType: 'accessible',
      sourceType: 'publicTyped',
      singleOccConfirmed: false,
    },
  ],
  [['ChangingPlaces'], {roomType: 'accessible'}],
  [
    ['MLAK24', 'KeyRequired'],
    {keyScheme: 'MLAK', keyScope: 'facility', accessType: 'unknown'},
  ],
  [['MLAK24', 'Female'], {keyScheme: 'MLAK', keyScope: 'accessibleRoom'}],
  [['MLAKAfterHours'], {keyScheme: 'none', afterHoursKeyScheme: 'MLAK'}],
  [['KeyRequired'], {accessType: 'staffKeyRequired'}],
  [['PaymentRequired'], {hasFee: true}],
  [['DumpPoint', 'Unisex'], {name: 'Facility 0'}],
])('maps the flags %j to %j', async (flags, expectedFields) => {
  expect(await importRowWithFlags(flags)).toMatchObject(expectedFields);
});

it.each<[string[], ListedAttributes]>([
  [['Unisex'], {}],
  [['Accessible'], {wheelchair: true}],
  [['AdultChange'], {adultChangingTable: true}],
  [['ACShower'], {shower: true}],
  [
    ['ChangingPlaces'],
    {
      wheelchair: true,
      powerChair: true,
      adultChangingTable: true,
      universalChangingTable: true,
    },
  ],
])('lists the flags %j as %j', async (flags, expectedAttributes) => {
  expect((await importRowWithFlags(flags))?.listedAttributes).toEqual(
    expectedAttributes,
  );
});

it('does not serve a facility that is currently closed', async () => {
  await importToiletMapRows([
    createToiletMapRow(0, {OpeningHours: 'Currently closed'}),
    createToiletMapRow(1),
  ]);

  expect(await listNames()).toEqual(['Facility 1']);
});

it("reads a spreadsheet's upper-case flags", async () => {
  await importToiletMapRows([createToiletMapRow(0, {MLAK24: 'TRUE'})]);

  expect(await listRestrooms()).toMatchObject([{keyScheme: 'MLAK'}]);
});

it.each(['-37,81', '−37.81', '-3.781E+01'])(
  'reads the latitude %j',
  async Latitude => {
    await importToiletMapRows([createToiletMapRow(0, {Latitude})]);

    expect(await listRestrooms()).toMatchObject([{lat: -37.81}]);
  },
);

it('stores a name without its null characters', async () => {
  await importToiletMapRows([createToiletMapRow(0, {Name: "O'Dea\0 Reserve"})]);

  expect(await listNames()).toEqual(["O'Dea Reserve"]);
});

it.each<[string, CsvRow]>([
  ['dump point without a toilet', {DumpPoint: 'True'}],
  ['position is 0,0', {Latitude: '0', Longitude: '0'}],
  ['latitude or longitude is missing or not in WGS 84 degrees', {Latitude: ''}],
  [
    'outside SUPPORTED_COUNTRIES (US,CA,AU)',
    {Latitude: '-41.29', Longitude: '174.78'},
  ],
  ['MLAK24 must be True or False', {MLAK24: 'VRAI'}],
  ['same id as another row', {FacilityID: '0'}],
  ['id must have 1 to 500 characters', {FacilityID: ''}],
])(
  'skips a row and reports its line: %s',
  async (expectedReason, overrides) => {
    const counts = await importToiletMapRows([
      createToiletMapRow(0),
      createToiletMapRow(1, overrides),
    ]);

    expect(counts).toMatchObject({
      added: 1,
      skippedByReason: new Map([
        [expectedReason, {rowCount: 1, locations: ['line 3']}],
      ]),
    });
  },
);
