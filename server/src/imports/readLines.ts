import {createInterface} from 'node:readline';
import {Readable} from 'node:stream';

import {readFileWithProgress} from './progress.js';

export function readLines(
  filePath: string,
  progressLabel: string,
): AsyncIterable<string> {
  return createInterface({
    input: Readable.from(readFileWithProgress(filePath, progressLabel)),
  });
}
