import getPort from 'get-port';

import {assertServerInstalled} from './assertServerInstalled';
import type {RunningService} from './startNodeService';
import {getLoopbackUrl, TestDeployment} from './TestDeployment';

/**
 * Starts the seeded development server on a free port, with a database and a
 * data directory of its own, which `stop` removes.
 */
export async function startTestServer(): Promise<RunningService> {
  assertServerInstalled();
  const deployment = new TestDeployment();
  const port = await getPort();
  try {
    const stopServer = await deployment.startServer(port);
    return {
      url: getLoopbackUrl(port),
      stop: () => stopServer().then(() => deployment.removeData()),
    };
  } catch (error) {
    // Without PostgreSQL the cleanup fails too, and must not hide the cause.
    await Promise.allSettled([deployment.removeData()]);
    throw error;
  }
}
