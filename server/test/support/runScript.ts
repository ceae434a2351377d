import {type ChildProcessWithoutNullStreams, spawn} from 'node:child_process';
import {once} from 'node:events';
import {text} from 'node:stream/consumers';

const SERVER_DIRECTORY = new URL('../..', import.meta.url);

/** Starts a TypeScript entry point in its own process, with only the given environment variables. */
export function spawnScript(
  commandArguments: string[],
  env: Record<string, string>,
): ChildProcessWithoutNullStreams {
  return spawn(process.execPath, ['--import', 'tsx', ...commandArguments], {
    cwd: SERVER_DIRECTORY,
    env,
  });
}

export async function runScript(
  commandArguments: string[],
  env: Record<string, string>,
) {
  const child = spawnScript(commandArguments, env);
  const [stdout, stderr] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return {exitCode: child.exitCode, stdout, stderr};
}
