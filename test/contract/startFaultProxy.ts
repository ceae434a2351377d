import {
  type IncomingMessage,
  request as sendRequest,
  type ServerResponse,
} from 'node:http';

import {match} from 'ts-pattern';

import {
  type LoopbackServer,
  sendHtmlPage,
  sendProblem,
  startLoopbackServer,
} from '../startLoopbackServer';

export const HTTP_FAULTS = [
  'lostRequest',
  'lostResponse',
  'internalError',
  'gatewayTimeout',
  'rateLimit',
  'captivePortal',
  'proxyRefusal',
  'appRestart',
] as const;

export type HttpFault = (typeof HTTP_FAULTS)[number];

interface FaultProxyOptions {
  serverUrl: string;
  /** Called once for each request. */
  getNextFault: () => HttpFault | undefined;
  /** Called after the server has applied the request, and before its answer arrives. */
  restartApp: () => void;
}

export function startFaultProxy({
  serverUrl,
  getNextFault,
  restartApp,
}: FaultProxyOptions): Promise<LoopbackServer> {
  function forwardRequest(
    request: IncomingMessage,
    onAnswer: (answer: IncomingMessage) => void,
  ): void {
    const {method, headers, url = ''} = request;
    request.pipe(
      sendRequest(serverUrl + url, {method, headers, agent: false}, answer =>
        onAnswer(answer.resume()),
      ),
    );
  }

  function relayAnswer(
    answer: IncomingMessage,
    response: ServerResponse,
  ): void {
    answer.pipe(response.writeHead(answer.statusCode ?? 502, answer.headers));
  }

  return startLoopbackServer((request, response) => {
    match(getNextFault())
      .with(undefined, () =>
        forwardRequest(request, answer => relayAnswer(answer, response)),
      )
      .with('lostRequest', () => response.destroy())
      .with('lostResponse', () =>
        forwardRequest(request, () => response.destroy()),
      )
      .with('internalError', () => sendProblem(response, 'internal_error'))
      .with('gatewayTimeout', () =>
        forwardRequest(request, () => sendHtmlPage(response, 504)),
      )
      .with('rateLimit', () => sendProblem(response, 'rate_limited'))
      .with('captivePortal', () => sendHtmlPage(response, 200))
      .with('proxyRefusal', () => sendHtmlPage(response, 403))
      .with('appRestart', () =>
        forwardRequest(request, answer => {
          restartApp();
          relayAnswer(answer, response);
        }),
      )
      .exhaustive();
  });
}
