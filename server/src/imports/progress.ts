import {createReadStream} from 'node:fs';
import {stat} from 'node:fs/promises';
import {basename} from 'node:path';

import cliProgress from 'cli-progress';

/**
 * Streams a file's bytes and draws a progress bar on stderr. The bar is drawn
 * only on a terminal.
 */
export async function* readFileWithProgress(
  filePath: string,
  label = basename(filePath),
): AsyncGenerator<Buffer> {
  const {size} = await stat(filePath);
  const progressBar = new cliProgress.SingleBar(
    {format: '{bar} {percentage}% {duration_formatted} {label}'},
    cliProgress.Presets.shades_classic,
  );
  progressBar.start(size, 0, {label});
  try {
    for await (const chunk of createReadStream(filePath)) {
      yield chunk;
      progressBar.increment(chunk.length);
    }
  } finally {
    progressBar.stop();
  }
}

/** Announces a step whose progress cannot be measured, such as one SQL statement. */
export function reportStep(description: string): void {
  if (process.stderr.isTTY) {
    process.stderr.write(`${description}…\n`);
  }
}
