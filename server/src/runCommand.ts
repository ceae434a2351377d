import {describeError} from './database/databaseErrors.js';

/** Runs an entry point. A failure prints one line and sets a non-zero exit code. */
export async function runCommand(
  command: () => Promise<unknown>,
): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(describeError(error));
    process.exitCode = 1;
  }
}
