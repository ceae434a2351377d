import {connect, createServer, type Socket} from 'node:net';
import {pipeline} from 'node:stream';

import {onTestFinished} from 'vitest';

import {listenOnLoopback} from '../support/loopback.js';

type ProxyMode = 'forward' | 'disconnect' | 'ignore';

const DEFAULT_POSTGRES_PORT = 5432;

/** A TCP proxy to a test database. Changing its mode closes every open connection. */
export async function startDatabaseProxy(databaseUrl: string) {
  const {hostname, port} = new URL(databaseUrl);
  const sockets: Socket[] = [];
  let mode: ProxyMode = 'forward';

  const server = createServer(socket => {
    sockets.push(socket);
    if (mode === 'forward') {
      const databaseSocket = connect(
        Number(port) || DEFAULT_POSTGRES_PORT,
        hostname,
      );
      pipeline(socket, databaseSocket, socket, () => databaseSocket.destroy());
    } else if (mode === 'disconnect') {
      socket.destroy();
    }
  });

  function closeConnections(): void {
    sockets.splice(0).forEach(socket => socket.destroy());
  }

  function setMode(nextMode: ProxyMode): void {
    mode = nextMode;
    closeConnections();
  }

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = (await listenOnLoopback(server)).host;
  onTestFinished(() => setMode('disconnect'));
  return {databaseUrl: proxyUrl.href, setMode, closeConnections};
}
