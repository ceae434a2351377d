import {runMigrations} from '../src/database/migrations.js';
import {withPool} from '../src/database/withPool.js';
import {runCommand} from '../src/runCommand.js';
import {readSettings} from '../src/settings.js';
import {closeOnSignals, startServer} from '../src/startServer.js';
import {createDatabaseIfMissing} from './createDatabase.js';
import {FakeReceiptVerifier} from './FakeReceiptVerifier.js';
import {loadSeedIfNeeded} from './seed/loadSeed.js';

const DEFAULT_DATABASE_URL =
  'postgres://postgres:postgres@localhost:5432/alcove_dev';

await runCommand(async () => {
  const settings = readSettings({
    ...process.env,
    DATABASE_URL: process.env.DATABASE_URL || DEFAULT_DATABASE_URL,
  });
  await createDatabaseIfMissing(settings.databaseUrl);
  await runMigrations(settings.databaseUrl);
  await withPool(settings.databaseUrl, pool =>
    loadSeedIfNeeded(pool, settings.dataDirectory),
  );

  const receiptVerifier = new FakeReceiptVerifier();
  closeOnSignals(
    await startServer(settings, {
      appStore: receiptVerifier,
      playStore: receiptVerifier,
    }),
  );
});
