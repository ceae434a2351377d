import getPort from 'get-port';

import {PROJECT_DIRECTORY} from './paths';
import {type RunningService, startNodeService} from './startNodeService';
import {startTestServer} from './startTestServer';

/** Builds the preview once, and serves it on a free port in front of a test server. */
export async function startTestPreview(): Promise<RunningService> {
  const server = await startTestServer();
  const port = await getPort();
  const url = `http://127.0.0.1:${port}`;

  try {
    const stopPreview = await startNodeService(
      [
        require.resolve('webpack/bin/webpack.js'),
        'serve',
        '--config=dev/preview/webpack.config.js',
        `--env=apiUrl=${server.url}`,
        `--port=${port}`,
        '--watch-options-ignored=**',
        '--no-web-socket-server',
        '--no-devtool',
      ],
      url,
      {cwd: PROJECT_DIRECTORY, stdout: 'inherit'},
    );
    return {url, stop: () => stopPreview().then(server.stop)};
  } catch (error) {
    await server.stop();
    throw error;
  }
}
