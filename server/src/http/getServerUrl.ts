import {isIPv6, type Server} from 'node:net';

export function getServerUrl(server: Server): string {
  const socketAddress = server.address();
  if (socketAddress === null || typeof socketAddress === 'string') {
    throw new Error('The server is not listening on a TCP port');
  }
  const {address, port} = socketAddress;
  return `http://${isIPv6(address) ? `[${address}]` : address}:${port}`;
}
