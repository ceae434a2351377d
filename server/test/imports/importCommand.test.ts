import {execFile} from 'node:child_process';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';

import {expect, it} from 'vitest';

import {setUpImportDatabase} from './importDatabase.js';
import {
  createToiletMapRow,
  formatCsv,
  writeTemporaryFile,
} from './importFixtures.js';

const COMMAND_PATH = fileURLToPath(
  new URL('../../src/cli/import.ts', import.meta.url),
);

const {databaseUrl} = setUpImportDatabase();

function runCommand(...commandArguments: string[]) {
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', COMMAND_PATH, ...commandArguments],
    {
      env: {...process.env, DATABASE_URL: databaseUrl},
    },
  );
}

it('prints the counts and the reason for each skipped row', async () => {
  const text = formatCsv([
    createToiletMapRow(0),
    createToiletMapRow(1, {DumpPoint: 'True'}),
  ]);

  const {stdout} = await runCommand(
    'toilet-map',
    writeTemporaryFile('toilets.csv', text),
  );

  expect(stdout).toBe(
    '1 added, 0 updated, 0 unchanged, 0 merged, 0 hidden, 1 skipped\n' +
      '  1 skipped, dump point without a toilet: line 3\n',
  );
});

it('exits with status 1 and names a file that does not exist', async () => {
  await expect(runCommand('toilet-map', 'absent.csv')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('absent.csv does not exist'),
  });
});
