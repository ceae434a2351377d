import {existsSync} from 'node:fs';
import path from 'node:path';

import {SERVER_DIRECTORY} from './paths';

export function assertServerInstalled(): void {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
    throw new Error(
      "The server's packages are missing. Run `npm ci --prefix server`.",
    );
  }
}
