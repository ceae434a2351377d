import {expect, it} from 'vitest';

import {setUpImportDatabase} from './importDatabase.js';
import {
  createOsmToilet,
  createToiletMapRow,
  getLatitude,
} from './importFixtures.js';

const {importToiletMapRows, importOsmFeatures, listRestrooms, listNames} =
  setUpImportDatabase();

const importGovernmentRow = () =>
  importToiletMapRows([createToiletMapRow(0, {Accessible: 'True'})]);
const importOsmRow = () =>
  importOsmFeatures([
    createOsmToilet('n1', 24, {wheelchair: 'no', shower: 'yes'}),
  ]);

it.each([
  ['the Toilet Map', importGovernmentRow, importOsmRow],
  ['OpenStreetMap', importOsmRow, importGovernmentRow],
])(
  'takes each field from the highest source when %s is imported first',
  async (_source, importFirst, importSecond) => {
    await importFirst();

    const counts = await importSecond();

    expect(counts).toMatchObject({added: 0, merged: 1});
    expect(await listRestrooms()).toMatchObject([
      {name: 'Facility 0', listedAttributes: {wheelchair: true, shower: true}},
    ]);
  },
);

it('keeps rows more than 25 m apart separate', async () => {
  await importGovernmentRow();

  await importOsmFeatures([createOsmToilet('n1', 26)]);

  expect(await listNames()).toEqual(['Facility 0', 'n1']);
});

it('never merges two rows of one source', async () => {
  await importOsmFeatures([createOsmToilet('n1')]);

  await importOsmFeatures([createOsmToilet('n1'), createOsmToilet('n2', 1)]);

  expect(await listNames()).toEqual(['n1', 'n2']);
});

it('links the nearest row, not the first in the file', async () => {
  await importGovernmentRow();

  await importOsmFeatures([
    createOsmToilet('n1', 20),
    createOsmToilet('n2', 5),
  ]);

  expect(await listNames()).toEqual(['Facility 0', 'n1']);
});

it('links to the second-nearest restroom when a nearer row takes the nearest', async () => {
  await importToiletMapRows([
    createToiletMapRow(0),
    createToiletMapRow(1, {Latitude: String(getLatitude(20))}),
  ]);

  await importOsmFeatures([createOsmToilet('n1', 1), createOsmToilet('n2', 2)]);

  expect(await listNames()).toEqual(['Facility 0', 'Facility 1']);
});

it('hides an OpenStreetMap restroom that a government source marks closed', async () => {
  await importOsmRow();

  await importToiletMapRows([
    createToiletMapRow(0, {OpeningHours: 'Currently closed'}),
  ]);

  expect(await listNames()).toEqual([]);
});

it('falls back to OpenStreetMap when the government source drops its row', async () => {
  await importOsmRow();
  await importToiletMapRows([createToiletMapRow(0), createToiletMapRow(1)]);

  await importToiletMapRows([createToiletMapRow(1)]);

  expect(await listNames()).toEqual(['n1', 'Facility 1']);
});
