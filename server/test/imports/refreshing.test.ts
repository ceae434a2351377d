import {assert, describe, expect, it} from 'vitest';

import {addConfirmation} from '../../src/confirmations/addConfirmation.js';
import {createConfirmationRequest} from '../support/requestBuilders.js';
import {setUpImportDatabase} from './importDatabase.js';
import {
  createOsmToilet,
  createToiletMapRow,
  createToiletMapRows,
  formatCsv,
} from './importFixtures.js';

const {
  pool,
  importToiletMapText,
  importToiletMapRows,
  importOsmFeatures,
  listRestrooms,
  listNames,
} = setUpImportDatabase();

async function confirmFirstRestroom(): Promise<void> {
  const [restroom] = await listRestrooms();
  assert(restroom);
  await addConfirmation(
    pool,
    createConfirmationRequest(restroom.id),
    new Date(),
  );
}

describe('a refresh', () => {
  it('changes nothing when the file is the same', async () => {
    await importToiletMapRows(createToiletMapRows([0, 1]));
    const expectedRestrooms = await listRestrooms();

    const counts = await importToiletMapRows(createToiletMapRows([0, 1]));

    expect(counts).toMatchObject({
      added: 0,
      updated: 0,
      unchanged: 2,
      hidden: 0,
    });
    expect(await listRestrooms()).toEqual(expectedRestrooms);
  });

  it('keeps the votes of a row that changed', async () => {
    await importToiletMapRows([createToiletMapRow(0)]);
    await confirmFirstRestroom();

    await importToiletMapRows([createToiletMapRow(0, {Name: 'Renamed'})]);

    expect(await listRestrooms()).toMatchObject([
      {name: 'Renamed', tallies: [{yesCount: 1}]},
    ]);
  });

  it('keeps the votes of a node that is redrawn as a way', async () => {
    await importOsmFeatures([createOsmToilet('n1')]);
    await confirmFirstRestroom();

    await importOsmFeatures([createOsmToilet('w2', 3)]);

    expect(await listRestrooms()).toMatchObject([
      {name: 'w2', tallies: [{yesCount: 1}]},
    ]);
  });

  it('hides a dropped row', async () => {
    await importToiletMapRows(createToiletMapRows([0, 1, 2]));

    const counts = await importToiletMapRows(createToiletMapRows([0, 2]));

    expect(counts.hidden).toBe(1);
    expect(await listNames()).toEqual(['Facility 0', 'Facility 2']);
  });

  it('hides the restroom of a venue that has closed down', async () => {
    const cafe = createOsmToilet('n1', 0, {amenity: 'cafe', toilets: 'yes'});
    await importOsmFeatures([cafe]);

    await importOsmFeatures([
      {...cafe, properties: {'disused:amenity': 'cafe', toilets: 'yes'}},
    ]);

    expect(await listNames()).toEqual([]);
  });

  it('restores a row that returns, with its votes', async () => {
    await importOsmFeatures([createOsmToilet('n1')]);
    await confirmFirstRestroom();
    await importOsmFeatures([]);

    await importOsmFeatures([createOsmToilet('n1')]);

    expect(await listRestrooms()).toMatchObject([{tallies: [{yesCount: 1}]}]);
  });

  it('keeps serving a restroom whose row became unreadable', async () => {
    await importToiletMapRows(createToiletMapRows([0, 1]));

    await importToiletMapRows([
      createToiletMapRow(0, {Latitude: '#REF!'}),
      createToiletMapRow(1),
    ]);

    expect(await listNames()).toEqual(['Facility 0', 'Facility 1']);
  });
});

describe('the area that a file covers', () => {
  it('excludes the states that the file has no row for', async () => {
    await importToiletMapRows([
      createToiletMapRow(0),
      createToiletMapRow(1, {State: 'NSW'}),
    ]);

    await importToiletMapRows([createToiletMapRow(0)]);

    expect(await listNames()).toEqual(['Facility 0', 'Facility 1']);
  });

  it('follows a row whose state was corrected', async () => {
    await importToiletMapRows([
      createToiletMapRow(0, {State: ''}),
      createToiletMapRow(1),
    ]);
    await importToiletMapRows(createToiletMapRows([0, 1]));

    await importToiletMapRows([createToiletMapRow(1)]);

    expect(await listNames()).toEqual(['Facility 1']);
  });

  it('excludes another region inside the same bounding box', async () => {
    await importOsmFeatures([createOsmToilet('n1')], 1);

    await importOsmFeatures([createOsmToilet('n2', 100)], 2);

    expect(await listNames()).toEqual(['n1', 'n2']);
  });

  it('leaves a restroom that another region still lists', async () => {
    await importOsmFeatures([createOsmToilet('n1')], 1);
    await importOsmFeatures([createOsmToilet('n1')], 2);

    await importOsmFeatures([], 1);

    expect(await listNames()).toEqual(['n1']);
  });
});

describe('a truncated file', () => {
  const rows = createToiletMapRows([...Array(30).keys()]);
  const text = formatCsv(rows);

  it.each([
    ['inside a quoted field', text.slice(0, -4)],
    ['between two fields', text.slice(0, text.lastIndexOf(','))],
    ['at the last line break', formatCsv(rows.slice(0, -1))],
    ['at a line break after sorting', formatCsv(rows.slice(15).reverse())],
  ])(
    'is refused and hides nothing when cut %s',
    async (_description, truncatedText) => {
      await importToiletMapText(text);

      await expect(importToiletMapText(truncatedText)).rejects.toThrow(
        'truncated',
      );

      expect(await listNames()).toHaveLength(rows.length);
    },
  );

  it('is refused when only a small state lacks many rows', async () => {
    const largeStateRows = createToiletMapRows([...Array(400).keys()]);
    const smallStateRows = rows.map((_, index) =>
      createToiletMapRow(400 + index, {State: 'ACT'}),
    );
    await importToiletMapRows([...largeStateRows, ...smallStateRows]);

    await expect(
      importToiletMapRows([...largeStateRows, ...smallStateRows.slice(15)]),
    ).rejects.toThrow("lacks 15 of the previous import's 30 rows for ACT");
  });

  it('is accepted as complete with allowRemovals', async () => {
    await importToiletMapText(text);

    await importToiletMapRows(rows.slice(0, 1), {allowRemovals: true});

    expect(await listNames()).toEqual(['Facility 0']);
  });
});
