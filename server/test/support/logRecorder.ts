import {pino} from 'pino';

export function createLogRecorder() {
  const logLines: string[] = [];
  const logger = pino({base: null}, {write: line => logLines.push(line)});
  return {logger, logLines};
}
