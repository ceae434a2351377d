import {fileURLToPath} from 'node:url';

import {describe, expect, it} from 'vitest';

import {importOpenData} from '../../src/imports/restrooms/openData.js';
import {writeTemporaryFile} from '../support/temporaryFiles.js';
import {setUpImportDatabase} from './importDatabase.js';
import {type CsvRow, formatCsv} from './importFixtures.js';

const {pool, settings, listRestrooms, listNames} = setUpImportDatabase();

function importCity(city: string, fileName: string, content: string) {
  const mappingPath = fileURLToPath(
    new URL(`../../mappings/${city}.json`, import.meta.url),
  );
  return importOpenData({
    pool,
    settings,
    filePaths: [writeTemporaryFile(fileName, content)],
    mappingPath,
  });
}

describe('the New York mapping', () => {
  function importRow(overrides: CsvRow) {
    const row = {
      facility_name: 'Linden Green',
      status: 'Operational',
      open: 'Year Round',
      hours_of_operation: '7am-7pm',
      accessibility: '',
      restroom_type: '',
      latitude: '40.71',
      longitude: '-74.01',
      additional_notes: '',
      ...overrides,
    };
    return importCity('new-york', 'sites.csv', formatCsv([row]));
  }

  it.each([
    ['Single-Stall All Gender Restroom(s)', 'single', 'publicTyped'],
    [
      'Both Single-Stall All Gender and Multi-Stall W/M',
      'single',
      'publicTyped',
    ],
    ['Multi-Stall All Gender Restrooms', 'multi', 'import'],
  ])('maps %j to %s, %s', async (value, roomType, sourceType) => {
    await importRow({restroom_type: value});

    expect(await listRestrooms()).toMatchObject([
      {roomType, sourceType, singleOccConfirmed: false},
    ]);
  });

  it('does not serve a closed restroom', async () => {
    await importRow({status: 'Not Operational'});

    expect(await listNames()).toEqual([]);
  });

  it("turns a seasonal restroom's hours into a note", async () => {
    await importRow({open: 'SEASONAL'});

    expect(await listRestrooms()).toMatchObject([
      {hours: null, hoursNote: '7am-7pm\nOpen for part of the year only.'},
    ]);
  });
});

describe('the Toronto mapping', () => {
  function formatGeoJson(overrides: object = {}): string {
    const properties = {
      asset_id: 7,
      alternative_name: 'Elm Washroom',
      location: 'Elm Park',
      location_details: 'Behind the rink',
      hours: '8 a.m. to 9 p.m.',
      accessible: 'Entrance Access Ramp, Accessible Stall',
      Status: '1',
      ...overrides,
    };
    const geometry = {type: 'MultiPoint', coordinates: [[-79.4, 43.7]]};
    return JSON.stringify({
      type: 'FeatureCollection',
      features: [{type: 'Feature', properties, geometry}],
    });
  }

  it('reads a MultiPoint feature', async () => {
    await importCity('toronto', 'sites.geojson', formatGeoJson());

    expect(await listRestrooms()).toMatchObject([
      {
        name: 'Elm Washroom',
        lat: 43.7,
        lng: -79.4,
        entranceInstructions: 'Behind the rink',
        hours: {hoursType: 'weekly'},
        listedAttributes: {wheelchair: true},
      },
    ]);
  });

  it('replaces an unpaired surrogate in a name', async () => {
    const content = formatGeoJson({alternative_name: 'Elm \udebb Washroom'});

    await importCity('toronto', 'sites.geojson', content);

    expect(await listNames()).toEqual(['Elm \ufffd Washroom']);
  });

  it.each([
    ['missing: Status', formatGeoJson({Status: undefined})],
    ['is truncated', formatGeoJson().slice(0, -2)],
    ['expected a GeoJSON FeatureCollection', '{"rows": []}'],
  ])('stores nothing and reports %j', async (expectedMessage, content) => {
    await expect(
      importCity('toronto', 'sites.geojson', content),
    ).rejects.toThrow(expectedMessage);

    expect(await listNames()).toEqual([]);
  });
});

describe('the Vancouver mapping', () => {
  function importRow(overrides: CsvRow) {
    const row = {
      park_name: 'Alder Park',
      location: 'North gate',
      summer_hours: 'Dawn to Dusk',
      winter_hours: 'Dawn to Dusk',
      wheelchair_access: 'Yes',
      geo_point_2d: '49.25, -123.1',
      ...overrides,
    };
    return importCity('vancouver', 'sites.csv', formatCsv([row], ';'));
  }

  it('names a restroom outside a park by its location', async () => {
    await importRow({park_name: ''});

    expect(await listRestrooms()).toMatchObject([
      {name: 'North gate', entranceInstructions: null},
    ]);
  });

  it('reads hours that are the same in both seasons', async () => {
    await importRow({});

    expect(await listRestrooms()).toMatchObject([
      {hours: {hoursType: 'daylight'}},
    ]);
  });

  it('turns hours that differ by season into a note', async () => {
    await importRow({winter_hours: 'Closed'});

    expect(await listRestrooms()).toMatchObject([
      {hours: null, hoursNote: 'Summer: Dawn to Dusk\nWinter: Closed'},
    ]);
  });

  it('identifies a row by its position and name', async () => {
    await importRow({});

    const counts = await importRow({
      wheelchair_access: 'No',
      geo_point_2d: '49.2500, -123.1000',
    });

    expect(counts).toMatchObject({added: 0, updated: 1});
  });
});
