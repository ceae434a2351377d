import {randomUUID} from 'node:crypto';

import {beforeEach, describe, expect, it} from 'vitest';

import {parseCorrection} from '../../src/moderation/corrections.js';
import {
  correctRestroom,
  hideRestroom,
  mergeRestrooms,
  restoreRestroom,
  revertContributions,
} from '../../src/moderation/moderationActions.js';
import {
  listAddedRestrooms,
  listReportedRestrooms,
} from '../../src/moderation/moderationQueries.js';
import {refreshRestrooms} from '../../src/restrooms/sourceRecords.js';
import {setUpContributionApi} from '../support/contributionApi.js';
import {getDateInDays} from '../support/requestBuilders.js';
import {insertRestroom} from '../support/restroomFixtures.js';

const PERTH = {lat: -31.9523, lng: 115.8613};

const {pool, postRestroom, postConfirmation, postReport, getCellRestrooms} =
  setUpContributionApi();
let id: string;

beforeEach(async () => {
  ({id} = await insertRestroom(pool, {
    name: 'Station',
    listedAttributes: {wheelchair: true, shower: true},
  }));
});

function applyCorrection(options: object): Promise<void> {
  return correctRestroom(pool, id, parseCorrection(options, ['AU']));
}

async function importNewName(): Promise<void> {
  await pool.query(
    `UPDATE source_records SET fields = fields || '{"name": "Renamed"}' WHERE source_id <> 'moderator'`,
  );
  await refreshRestrooms(pool, [id]);
}

describe('list', () => {
  it('puts the restroom with the most reporting installs first', async () => {
    const other = await insertRestroom(pool);
    await postReport(id, {reason: 'wrongDetails'});
    await postReport(id);
    await postReport(other.id);

    expect(await listReportedRestrooms(pool, getDateInDays(-1))).toMatchObject([
      {id, installCount: 2, reasons: 'closed, wrongDetails'},
      {id: other.id, installCount: 1},
    ]);
  });

  it('shows added restrooms without imported ones', async () => {
    await postRestroom(PERTH);

    expect(await listAddedRestrooms(pool, getDateInDays(-1))).toMatchObject([
      PERTH,
    ]);
  });
});

describe('a hidden restroom', () => {
  beforeEach(() => hideRestroom(pool, id));

  it('is not served, even after another import', async () => {
    await importNewName();

    expect(await getCellRestrooms()).toEqual([]);
  });

  it('refuses new contributions', async () => {
    expect((await postConfirmation(id)).status).toBe(404);
  });

  it('is no duplicate of a new restroom', async () => {
    expect((await postRestroom()).status).toBe(201);
  });

  it('is served again once restored', async () => {
    await restoreRestroom(pool, id);

    expect(await getCellRestrooms()).toMatchObject([{id}]);
  });
});

describe('a correction', () => {
  it('outranks a later import', async () => {
    await applyCorrection({name: 'Platform 1'});

    await importNewName();

    expect(await getCellRestrooms()).toMatchObject([{name: 'Platform 1'}]);
  });

  it('keeps earlier corrections and uncorrected fields', async () => {
    await applyCorrection({keyScheme: 'MLAK', lacks: ['wheelchair']});

    await applyCorrection({has: ['secureLock']});

    expect(await getCellRestrooms()).toMatchObject([
      {
        name: 'Station',
        keyScheme: 'MLAK',
        listedAttributes: {wheelchair: false, shower: true, secureLock: true},
      },
    ]);
  });

  it('of the position moves the restroom to its new cell and time zone', async () => {
    await applyCorrection(PERTH);

    expect(await getCellRestrooms(PERTH)).toMatchObject([
      {id, timeZone: 'Australia/Perth'},
    ]);
  });

  it('of the room type is not presented as a public source', async () => {
    await applyCorrection({roomType: 'single'});

    expect(await getCellRestrooms()).toMatchObject([
      {roomType: 'single', sourceType: 'import'},
    ]);
  });

  it.each([
    [{}, 'at least one field'],
    [{lat: '-37.8'}, '--lat and --lng together'],
    [{lat: '37.8', lng: '144.9'}, 'must lie in one of AU'],
    [{roomType: 'large'}, '--room-type: '],
    [{has: ['shower'], lacks: ['shower']}, '--has and --lacks must not share'],
    [{entranceInstructions: 'x'.repeat(501)}, '--entrance-instructions: '],
  ])('with %j is refused', (options, expectedMessage) => {
    expect(() => applyCorrection(options)).toThrow(expectedMessage);
  });
});

describe('a merge', () => {
  let remainingId: string;

  beforeEach(async () => {
    remainingId = (await insertRestroom(pool)).id;
  });

  it('leaves one restroom and moves no earlier vote', async () => {
    await postConfirmation(id);

    await mergeRestrooms(pool, id, remainingId);

    expect(await getCellRestrooms()).toMatchObject([
      {id: remainingId, tallies: []},
    ]);
  });

  it('sends later contributions to the end of a chain of merges', async () => {
    const last = await insertRestroom(pool);
    await mergeRestrooms(pool, id, remainingId);
    await mergeRestrooms(pool, remainingId, last.id);

    const {body} = await postConfirmation(id);

    expect(body.restroom).toMatchObject({
      id: last.id,
      tallies: [{yesCount: 1}],
    });
  });

  it('does not apply an earlier contribution again when it is resent', async () => {
    const request = {id: randomUUID(), installId: randomUUID()};
    await postConfirmation(id, request);
    await mergeRestrooms(pool, id, remainingId);

    const {body} = await postConfirmation(id, request).expect(200);

    expect(body.restroom).toMatchObject({id: remainingId, tallies: []});
  });

  it.each([
    ['hide', () => hideRestroom(pool, id)],
    ['correct', () => applyCorrection({name: 'Platform 1'})],
    ['revert', () => revertContributions(pool, id, 'votes', new Date(0))],
  ])('makes %s name the remaining restroom', async (_command, runAction) => {
    await mergeRestrooms(pool, id, remainingId);

    await expect(runAction()).rejects.toThrow(`is merged into ${remainingId}`);
  });

  it('is undone by restore', async () => {
    await mergeRestrooms(pool, id, remainingId);

    await restoreRestroom(pool, id);

    expect(await getCellRestrooms()).toHaveLength(2);
  });

  it('of a restroom into itself is refused', async () => {
    await expect(mergeRestrooms(pool, id, id.toUpperCase())).rejects.toThrow(
      'into itself',
    );
  });

  it('that would form a cycle is refused', async () => {
    await mergeRestrooms(pool, id, remainingId);

    await expect(mergeRestrooms(pool, remainingId, id)).rejects.toThrow(
      'hidden or merged',
    );
  });
});
