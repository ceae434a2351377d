import {concurrently} from 'concurrently';

import {assertServerInstalled} from './support/assertServerInstalled';
import {PROJECT_DIRECTORY} from './support/paths';
import {runScript} from './support/runScript';
import {waitForUrl} from './support/waitForUrl';

const {
  PORT = '3000',
  PREVIEW_PORT = '8080',
  RCT_METRO_PORT = '8081',
} = process.env;

const serverUrl = `http://127.0.0.1:${PORT}`;
const previewUrl = `http://127.0.0.1:${PREVIEW_PORT}`;
const metroUrl = `http://localhost:${RCT_METRO_PORT}`;

async function startDevelopment(): Promise<void> {
  assertServerInstalled();
  const {commands, result} = concurrently(
    [
      {name: 'server', command: 'npm run --silent dev --prefix server'},
      {name: 'metro', command: 'react-native start --no-interactive'},
      {
        name: 'preview',
        command: `webpack serve --config dev/preview/webpack.config.js --port ${PREVIEW_PORT} --env apiUrl=${serverUrl}`,
      },
    ],
    {
      cwd: PROJECT_DIRECTORY,
      killOthersOn: ['failure', 'success'],
      prefixColors: 'auto',
    },
  );
  // The command that failed has printed its own error.
  result.catch(() => {
    process.exitCode = 1;
  });

  const isRunning = () => commands.every(({exited}) => !exited);
  await Promise.all(
    [`${serverUrl}/health`, `${metroUrl}/status`, previewUrl].map(url =>
      waitForUrl(url, isRunning),
    ),
  );
  console.log(`
Alcove is running.
  Preview  ${previewUrl}
  Server   ${serverUrl}
  Metro    ${metroUrl}
`);
}

runScript(startDevelopment);
