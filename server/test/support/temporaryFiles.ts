import {mkdtempSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';

import {inject} from 'vitest';

/** An empty directory that exists until the test run ends. */
export function createTemporaryDirectory(): string {
  return mkdtempSync(join(inject('temporaryDirectory'), 'test-'));
}

export function writeTemporaryFile(
  fileName: string,
  content: string | Buffer,
): string {
  const filePath = join(createTemporaryDirectory(), fileName);
  writeFileSync(filePath, content);
  return filePath;
}
