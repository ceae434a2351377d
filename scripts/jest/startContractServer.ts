import type {RunningService} from '../support/startNodeService';
import {startTestServer} from '../support/startTestServer';

let server: RunningService | undefined;

export default async function startContractServer(): Promise<void> {
  server = await startTestServer();
  process.env.CONTRACT_API_URL = server.url;
}

export async function stopContractServer(): Promise<void> {
  await server?.stop();
}
