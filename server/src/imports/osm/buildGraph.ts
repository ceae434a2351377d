import {mkdir, readdir} from 'node:fs/promises';
import {createRequire} from 'node:module';
import {dirname, join} from 'node:path';

import {execa} from 'execa';
import {create as createTar} from 'tar';

import {ImportError} from '../ImportError.js';

// The package's `valhalla` command exits with 0 after a crash, so its binary is run directly.
const BUILD_TILES_PATH = join(
  dirname(createRequire(import.meta.url).resolve('@valhallajs/valhallajs')),
  process.platform,
  process.arch,
  'valhalla_build_tiles',
);
const REPORTED_LOG_LINE_COUNT = 5;

function createBuildConfig(tileDirectory: string) {
  return {
    logging: {type: 'std_err', color: false},
    mjolnir: {
      tile_dir: tileDirectory,
      hierarchy: true,
      shortcuts: true,
      data_processing: {
        // The driving side comes from each way's driving_side tag.
        use_admin_db: false,
        // A country's default access would replace wheelchair=no.
        apply_country_overrides: false,
        build_bounding_circles: true,
      },
    },
  };
}

/** Builds a Valhalla tile archive, which all routing threads share through one memory mapping. */
export async function buildGraph(
  roadsPath: string,
  graphPath: string,
  workDirectory: string,
): Promise<void> {
  const tileDirectory = join(workDirectory, 'tiles');
  await mkdir(tileDirectory);
  const config = JSON.stringify(createBuildConfig(tileDirectory));
  const result = await execa(
    BUILD_TILES_PATH,
    ['--inline-config', config, roadsPath],
    {lines: true, reject: false},
  );
  if (result.failed) {
    const log = result.stderr.slice(-REPORTED_LOG_LINE_COUNT).join('\n');
    throw new ImportError(
      `valhalla_build_tiles failed with ${result.signal ?? result.exitCode ?? result.code}:\n${log}`,
    );
  }

  const fileNames = await readdir(tileDirectory, {recursive: true});
  const tileNames = fileNames.filter(fileName => fileName.endsWith('.gph'));
  if (tileNames.length === 0) {
    throw new ImportError(
      'The routing graph is empty: no way is open to walking or driving.',
    );
  }
  await createTar(
    {file: graphPath, cwd: tileDirectory, portable: true},
    tileNames,
  );
}
