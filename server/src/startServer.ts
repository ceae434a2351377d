import {once} from 'node:events';
import type {Server} from 'node:http';

import type {PoolConfig} from 'pg';
import {type Logger, pino} from 'pino';

import {createApp} from './createApp.js';
import {assertMigrated} from './database/migrations.js';
import {createPool} from './database/pool.js';
import type {ReceiptVerifiers} from './entitlements/ReceiptVerifier.js';
import {createHttpServer} from './http/createHttpServer.js';
import {getServerUrl} from './http/getServerUrl.js';
import {createRoutingEngine} from './routing/routingEngine.js';
import {runCommand} from './runCommand.js';
import type {Settings} from './settings.js';
import {createTileService} from './tiles/tileService.js';

export type RunningServer = {
  url: string;
  /** Stops accepting requests, lets those in progress finish, then releases every resource. */
  close: () => Promise<void>;
};

const SHUTDOWN_TIMEOUT_MS = 10_000;

// Every wait is bounded, so that overload or a silent database gives a 503
// before the app's 10 s timeout instead of a backlog.
export const REQUEST_POOL_OPTIONS: PoolConfig = {
  max: 10,
  connectionTimeoutMillis: 2000,
  lock_timeout: 2000,
  statement_timeout: 5000,
  query_timeout: 6000,
  idle_in_transaction_session_timeout: 10_000,
};

export async function startServer(
  settings: Settings,
  receiptVerifiers: ReceiptVerifiers,
  logger: Logger = pino({base: null}),
): Promise<RunningServer> {
  await assertMigrated(settings.databaseUrl);

  const {dataDirectory} = settings;
  const pool = createPool(settings.databaseUrl, REQUEST_POOL_OPTIONS);
  const routingEngine = createRoutingEngine({pool, dataDirectory});
  const tileService = createTileService({pool, dataDirectory});
  const server = createHttpServer(
    createApp({
      settings,
      logger,
      pool,
      receiptVerifiers,
      routingEngine,
      tileService,
    }),
  );

  async function releaseResources(): Promise<void> {
    await Promise.all([routingEngine.close(), tileService.close()]);
    await pool.end();
  }

  try {
    await once(server.listen(settings.port, settings.host), 'listening');
  } catch (error) {
    await releaseResources();
    throw error;
  }

  const url = getServerUrl(server);
  logger.info(`Listening on ${url}`);
  let closing: Promise<void> | undefined;
  return {
    url,
    close: () => (closing ??= closeHttpServer(server).then(releaseResources)),
  };
}

export function closeOnSignals(server: RunningServer): void {
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => runCommand(server.close));
  }
}

async function closeHttpServer(server: Server): Promise<void> {
  const timer = setTimeout(
    () => server.closeAllConnections(),
    SHUTDOWN_TIMEOUT_MS,
  );
  await once(server.close(), 'close');
  clearTimeout(timer);
}
