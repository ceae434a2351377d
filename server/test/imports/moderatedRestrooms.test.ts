import {assert, describe, expect, it} from 'vitest';

import {
  correctRestroom,
  mergeRestrooms,
} from '../../src/moderation/moderationActions.js';
import {holdRestroomLock, waitForBlockedQueries} from '../support/rowLocks.js';
import {setUpImportDatabase} from './importDatabase.js';
import {createOsmToilet} from './importFixtures.js';

const DUPLICATE_TOILET = createOsmToilet('n1');
const REMAINING_TOILET = createOsmToilet('n2', 40);

const {pool, importOsmFeatures, listRestrooms, listNames} =
  setUpImportDatabase();

describe('a duplicate that a moderator merged', () => {
  async function importAndMerge(): Promise<void> {
    await importOsmFeatures([DUPLICATE_TOILET, REMAINING_TOILET]);
    const [duplicate, remaining] = await listRestrooms();
    assert(duplicate && remaining);
    await mergeRestrooms(pool, duplicate.id, remaining.id);
  }

  it('stays merged when its row gets a new id', async () => {
    await importAndMerge();

    await importOsmFeatures([createOsmToilet('w3'), REMAINING_TOILET]);

    expect(await listNames()).toEqual(['n2']);
  });

  it('stays merged when the source marks the remaining restroom closed', async () => {
    await importAndMerge();

    await importOsmFeatures([
      DUPLICATE_TOILET,
      createOsmToilet('n2', 40, {disused: 'yes'}),
    ]);

    expect(await listNames()).toEqual([]);
  });

  it('is served again when the source drops the remaining restroom instead', async () => {
    await importAndMerge();

    await importOsmFeatures([DUPLICATE_TOILET]);

    expect(await listNames()).toEqual(['n1']);
  });
});

it('keeps a correction that commits during an import', async () => {
  await importOsmFeatures([createOsmToilet('n1')]);
  const [restroom] = await listRestrooms();
  assert(restroom);
  const releaseLock = await holdRestroomLock(pool, restroom.id);
  const correction = correctRestroom(pool, restroom.id, {name: 'Corrected'});
  await waitForBlockedQueries(pool, 1);
  const refresh = importOsmFeatures([createOsmToilet('n1', 0, {fee: 'yes'})]);
  await waitForBlockedQueries(pool, 2);

  releaseLock();
  await Promise.all([correction, refresh]);

  expect(await listRestrooms()).toMatchObject([
    {name: 'Corrected', hasFee: true},
  ]);
});
