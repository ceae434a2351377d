import {readdir} from 'node:fs/promises';
import {join} from 'node:path';

import {expect, it, onTestFinished} from 'vitest';

import {createPool} from '../../src/database/pool.js';
import {getDatasetDirectory} from '../../src/imports/osm/datasetPaths.js';
import {getOsmDataset} from '../../src/imports/osm/osmDataset.js';
import {createRoutingEngine} from '../../src/routing/routingEngine.js';
import {createStreet, parsePoints} from './osmFixtures.js';
import {
  createRouteRequest,
  getInstructions,
  type RoutingTestServer,
  startRoutingTestServer,
} from './routingTestServer.js';

const REQUEST = createRouteRequest([10, 0], [[90, 0]]);

function createCity(streetName: string) {
  return {ways: [createStreet(1, streetName, parsePoints('0,0 100,0'))]};
}

async function getCurrentInstructions(
  server: RoutingTestServer,
): Promise<string> {
  const [route] = await server.engine.findRoutes(REQUEST);
  return getInstructions(route);
}

it('answers no_route before the first import', async () => {
  const server = await startRoutingTestServer();

  await expect(server.engine.findRoutes(REQUEST)).rejects.toMatchObject({
    code: 'no_route',
  });
});

it('switches to a new graph without a restart', async () => {
  const server = await startRoutingTestServer();
  await server.importPreparedRoads(createCity('Old Street'));
  await getCurrentInstructions(server);

  await server.importPreparedRoads(createCity('New Street'));

  await expect
    .poll(() => getCurrentInstructions(server), {timeout: 20_000})
    .toContain('New Street');
});

it('keeps the previous graph when a loader fails after the build', async () => {
  const server = await startRoutingTestServer();
  await server.importPreparedRoads(createCity('Old Street'));

  await expect(
    server.importPreparedRoads(createCity('New Street'), 'not JSON\n'),
  ).rejects.toThrow(SyntaxError);

  expect(await getCurrentInstructions(server)).toContain('Old Street');
});

it('keeps only the active and the replaced version on disk', async () => {
  const server = await startRoutingTestServer();

  for (const streetName of ['First Street', 'Second Street', 'Third Street']) {
    await server.importPreparedRoads(createCity(streetName));
  }

  const {id} = await getOsmDataset(server.pool);
  expect(
    await readdir(getDatasetDirectory(server.settings.dataDirectory, id)),
  ).toHaveLength(2);
});

it('keeps routing without the database', async () => {
  const server = await startRoutingTestServer();
  await server.importPreparedRoads(createCity('Old Street'));
  const pool = createPool(server.settings.databaseUrl);
  const engine = createRoutingEngine({
    pool,
    dataDirectory: server.settings.dataDirectory,
  });
  onTestFinished(engine.close);
  await engine.findRoutes(REQUEST);

  await pool.end();

  expect(await engine.findRoutes(REQUEST)).toHaveLength(2);
});

it('answers service_unavailable when DATA_DIRECTORY lacks the active graph', async () => {
  const server = await startRoutingTestServer();
  await server.importPreparedRoads(createCity('Old Street'));
  const engine = createRoutingEngine({
    pool: server.pool,
    dataDirectory: join(server.settings.dataDirectory, 'other'),
  });
  onTestFinished(engine.close);

  await expect(engine.findRoutes(REQUEST)).rejects.toMatchObject({
    code: 'service_unavailable',
  });
});
