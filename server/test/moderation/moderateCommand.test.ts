import {randomUUID} from 'node:crypto';

import {describe, expect, it} from 'vitest';

import {hideRestroom} from '../../src/moderation/moderationActions.js';
import {setUpContributionApi} from '../support/contributionApi.js';
import {insertRestroom} from '../support/restroomFixtures.js';
import {runScript} from '../support/runScript.js';

const {
  pool,
  databaseUrl,
  postRestroom,
  postConfirmation,
  postReport,
  getCellRestrooms,
} = setUpContributionApi();

function runModerate(...commandArguments: string[]) {
  return runScript(['src/cli/moderate.ts', ...commandArguments], {
    DATABASE_URL: databaseUrl,
  });
}

describe('npm run moderate', () => {
  it('lists an added restroom', async () => {
    await postRestroom({name: 'Depot Loo'});

    expect((await runModerate('list', 'added')).stdout).toContain('Depot Loo');
  });

  it("shows a restroom's contributions in order", async () => {
    const {id} = await insertRestroom(pool);
    await postConfirmation(id);
    await postReport(id, {reason: 'removed'});

    expect((await runModerate('show', id)).stdout).toMatch(
      /Z votes weight 1 .+\n.+Z reports removed/,
    );
  });

  it('shows why a restroom is not on the map', async () => {
    const {id} = await insertRestroom(pool);
    await hideRestroom(pool, id);

    expect((await runModerate('show', id)).stdout).toContain(
      'Status: hidden by a moderator.',
    );
  });

  it('refuses an id that is not a UUID', async () => {
    expect((await runModerate('hide', 'abc')).stderr).toContain(
      'Expected the UUID of a restroom',
    );
  });

  it('corrects a position with a negative latitude', async () => {
    const {id} = await insertRestroom(pool);

    await runModerate('correct', id, '--lat', '-37.818', '--lng', '144.965');

    expect(await getCellRestrooms()).toMatchObject([
      {lat: -37.818, lng: 144.965},
    ]);
  });

  it('prints how many votes it reverted', async () => {
    const {id} = await insertRestroom(pool);
    await postConfirmation(id);

    const {stdout} = await runModerate(
      'revert',
      id,
      'votes',
      '--since',
      '2020-01-01',
    );

    expect(stdout).toBe('Reverted votes: 1.\n');
  });

  it('refuses a time without an offset', async () => {
    const {stderr} = await runModerate(
      'revert',
      randomUUID(),
      'votes',
      '--since',
      '2027-01-01T09:00:00',
    );

    expect(stderr).toContain('Expected a UTC date');
  });

  it('fails with one line for an unknown restroom', async () => {
    const id = randomUUID();

    expect(await runModerate('hide', id)).toMatchObject({
      exitCode: 1,
      stderr: `restroom ${id} does not exist\n`,
    });
  });
});
