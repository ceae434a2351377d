import {setTimeout} from 'node:timers/promises';

const POLL_INTERVAL_MS = 250;
const STARTUP_TIMEOUT_MS = 600_000;

/** Resolves once `url` answers 2xx. Rejects when `isRunning` turns false first. */
export async function waitForUrl(
  url: string,
  isRunning: () => boolean,
): Promise<void> {
  const signal = AbortSignal.timeout(STARTUP_TIMEOUT_MS);
  while (isRunning()) {
    if (signal.aborted) {
      throw new Error(`${url} did not answer within ${STARTUP_TIMEOUT_MS} ms`);
    }
    const response = await fetch(url, {signal}).catch(() => null);
    if (response?.ok) {
      return;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(
    `The process that serves ${url} exited; see its output above.`,
  );
}
