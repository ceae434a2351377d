import execa from 'execa';

import {waitForUrl} from './waitForUrl';

export interface RunningService {
  url: string;
  stop: () => Promise<void>;
}

export type StopProcess = (signal?: NodeJS.Signals) => Promise<void>;

/** Runs Node with `nodeArguments`, and resolves with a stop function once `readyUrl` answers. */
export async function startNodeService(
  nodeArguments: string[],
  readyUrl: string,
  options: Pick<execa.Options, 'cwd' | 'env' | 'stdout'>,
): Promise<StopProcess> {
  const subprocess = execa(process.execPath, nodeArguments, {
    ...options,
    stdin: 'ignore',
    stderr: 'inherit',
    reject: false,
  });
  const stopService: StopProcess = async signal => {
    subprocess.kill(signal);
    await subprocess;
  };

  try {
    await waitForUrl(
      readyUrl,
      () => subprocess.exitCode === null && subprocess.signalCode === null,
    );
  } catch (error) {
    await stopService();
    throw error;
  }
  return stopService;
}
