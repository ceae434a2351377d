import {once} from 'node:events';
import type {Server} from 'node:net';

import {onTestFinished} from 'vitest';

import {getServerUrl} from '../../src/http/getServerUrl.js';

/** Listens on a free loopback port until the current test finishes. */
export async function listenOnLoopback(server: Server): Promise<URL> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close();
  });
  return new URL(getServerUrl(server));
}
