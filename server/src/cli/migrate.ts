import {runMigrations} from '../database/migrations.js';
import {runCommand} from '../runCommand.js';
import {readSettings} from '../settings.js';

await runCommand(async () => {
  const names = await runMigrations(readSettings(process.env).databaseUrl);
  console.log(
    names.length > 0
      ? `Applied ${names.join(', ')}.`
      : 'The database is up to date.',
  );
});
