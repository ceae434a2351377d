import type {RunningService} from '../support/startNodeService';
import {startTestServer} from '../support/startTestServer';

declare global {
  /** Jest passes state from global setup to global teardown only through a global. */
  var contractServer: RunningService | undefined;
}

export default async function startContractServer(): Promise<void> {
  globalThis.contractServer = await startTestServer();
  process.env.CONTRACT_API_URL = globalThis.contractServer.url;
}
