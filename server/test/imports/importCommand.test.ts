import {expect, it} from 'vitest';

import {runScript} from '../support/runScript.js';
import {writeTemporaryFile} from '../support/temporaryFiles.js';
import {setUpImportDatabase} from './importDatabase.js';
import {createToiletMapRow, formatCsv} from './importFixtures.js';

const {databaseUrl} = setUpImportDatabase();

function runImport(...commandArguments: string[]) {
  return runScript(['src/cli/import.ts', ...commandArguments], {
    DATABASE_URL: databaseUrl,
  });
}

it('prints the counts and the reason for each skipped row', async () => {
  const text = formatCsv([
    createToiletMapRow(0),
    createToiletMapRow(1, {DumpPoint: 'True'}),
  ]);

  const {stdout} = await runImport(
    'toilet-map',
    writeTemporaryFile('toilets.csv', text),
  );

  expect(stdout).toBe(
    '1 added, 0 updated, 0 unchanged, 0 merged, 0 hidden, 1 skipped\n' +
      '  1 skipped, dump point without a toilet: line 3\n',
  );
});

it('exits with status 1 and names a file that does not exist', async () => {
  expect(await runImport('toilet-map', 'absent.csv')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('absent.csv does not exist'),
  });
});
