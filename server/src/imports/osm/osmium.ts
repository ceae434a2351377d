import type {Readable} from 'node:stream';

import {execa} from 'execa';

import {ImportError} from '../ImportError.js';

/** Runs osmium and returns its output. `task` completes the error message "Cannot …". */
export async function runOsmium(
  task: string,
  osmiumArguments: string[],
  input?: Readable,
): Promise<string> {
  const result = await execa('osmium', osmiumArguments, {input, reject: false});
  if (result.code === 'ENOENT') {
    throw new ImportError(
      'osmium was not found on PATH. Install osmium-tool 1.14 or later (apt install osmium-tool, brew install osmium-tool).',
    );
  }
  if (result.failed) {
    throw new ImportError(
      `Cannot ${task}: ${result.stderr || result.shortMessage}`,
    );
  }
  return result.stdout;
}
