import {once} from 'node:events';
import {
  createServer,
  type RequestListener,
  type ServerResponse,
} from 'node:http';

import type {ProblemCode} from '@/models/apiTypes';

import {createProblemError} from '../dev/fakes/api/createProblemError';

export interface LoopbackServer {
  url: string;
  close: () => void;
}

export async function startLoopbackServer(
  listener: RequestListener,
): Promise<LoopbackServer> {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const address = server.address();
  if (address === null || typeof address === 'string') {
    throw new Error('the loopback server has no TCP address');
  }
  return {
    url: `http://127.0.0.1:${address.port}`,
    close: () => server.close().closeAllConnections(),
  };
}

export function sendJson(response: ServerResponse, body: unknown): void {
  response
    .writeHead(200, {'Content-Type': 'application/json'})
    .end(JSON.stringify(body));
}

export function sendProblem(response: ServerResponse, code: ProblemCode): void {
  const {problem, retryAfterSeconds} = createProblemError(code);
  response
    .writeHead(problem.status, {
      'Content-Type': 'application/problem+json',
      ...(retryAfterSeconds ? {'Retry-After': String(retryAfterSeconds)} : {}),
    })
    .end(JSON.stringify(problem));
}

export function sendHtmlPage(response: ServerResponse, status: number): void {
  response
    .writeHead(status, {'Content-Type': 'text/html'})
    .end('<html><body>Sign in to use this Wi-Fi</body></html>');
}
