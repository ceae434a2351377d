import {once} from 'node:events';
import {createServer} from 'node:net';

import {describe, expect, it, onTestFinished} from 'vitest';

import {describeError} from '../../src/database/databaseErrors.js';
import {assertMigrated, runMigrations} from '../../src/database/migrations.js';
import {listenOnLoopback} from '../support/loopback.js';
import {runScript, spawnScript} from '../support/runScript.js';
import {
  createTestDatabase,
  setUpTestDatabase,
} from '../support/testDatabase.js';

const {pool, databaseUrl} = setUpTestDatabase();

async function getUnusedAddress(): Promise<string> {
  const server = createServer();
  const {host} = await listenOnLoopback(server);
  await once(server.close(), 'close');
  return host;
}

describe('the production entry point', () => {
  it('exits cleanly on SIGTERM', async () => {
    const child = spawnScript(['src/main.ts'], {
      DATABASE_URL: databaseUrl,
      PORT: '0',
    });
    onTestFinished(() => void child.kill('SIGKILL'));
    const [logLine] = await once(child.stdout, 'data');
    await fetch(`${/http:[^"]+/.exec(String(logLine))}/health`);

    child.kill('SIGTERM');

    expect(await once(child, 'exit')).toEqual([0, null]);
  });

  it('says in one line what to do when PostgreSQL is not running', async () => {
    const result = await runScript(['src/main.ts'], {
      DATABASE_URL: `postgres://alcove:secret@${await getUnusedAddress()}/alcove`,
    });

    expect(result).toMatchObject({
      exitCode: 1,
      stderr:
        'Cannot reach PostgreSQL (ECONNREFUSED). Start it, or set DATABASE_URL to a running server.\n',
    });
  });
});

it('says in one line what to install when an extension is missing', async () => {
  const message = await pool
    .query('CREATE EXTENSION missing')
    .catch(describeError);

  expect(message).toMatch(/^PostgreSQL: .+missing.+ Install PostGIS .+$/);
});

describe('migrations', () => {
  it('apply nothing to a current database', async () => {
    expect(await runMigrations(databaseUrl)).toEqual([]);
  });

  it('must all be applied before the server starts', async () => {
    const database = await createTestDatabase();
    onTestFinished(database.drop);
    await database.pool.query(
      `DELETE FROM migrations WHERE name = '003_entitlements'`,
    );

    await expect(assertMigrated(database.databaseUrl)).rejects.toThrow(
      'lacks 003_entitlements.sql. Run `npm run migrate`',
    );
  });
});
