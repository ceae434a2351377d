import {writeFile} from 'node:fs/promises';
import {join} from 'node:path';

import {onTestFinished} from 'vitest';

import type {Route, RouteRequest} from '../../src/apiTypes.js';
import {importOsmExtracts} from '../../src/imports/osm/importOsmExtracts.js';
import {importPreparedRegions} from '../../src/imports/osm/importPreparedRegions.js';
import {
  FEATURES_FILE_NAME,
  REGION_FILE_NAME,
  XML_ROADS_FILE_NAME,
} from '../../src/imports/osm/preparedRegion.js';
import {createRoutingEngine} from '../../src/routing/routingEngine.js';
import {createRoutingRouter} from '../../src/routing/routingRouter.js';
import {
  createTemporaryDirectory,
  writeTemporaryFile,
} from '../support/temporaryFiles.js';
import {createTestApp, createTestSettings} from '../support/testApp.js';
import {createTestDatabase} from '../support/testDatabase.js';
import {
  formatOsmXml,
  getFixtureBounds,
  type GridPoint,
  type OsmFixture,
  toCoordinates,
} from './osmFixtures.js';

export type RoutingTestServer = Awaited<
  ReturnType<typeof createRoutingTestServer>
>;

export function createRouteRequest(
  origin: GridPoint,
  destinations: GridPoint[],
  overrides: Partial<RouteRequest> = {},
): RouteRequest {
  return {
    origin: toCoordinates(origin),
    destinations: destinations.map(toCoordinates),
    mode: 'walking',
    ...overrides,
  };
}

export function getInstructions(route?: Route): string {
  return (route?.steps ?? []).map(step => step.instruction).join(' ');
}

/** POST /route on an empty database and data directory. The caller closes it. */
export async function createRoutingTestServer() {
  const {pool, databaseUrl, drop} = await createTestDatabase();
  const dataDirectory = createTemporaryDirectory();
  const settings = createTestSettings({databaseUrl, dataDirectory});
  const engine = createRoutingEngine({pool, dataDirectory});
  const api = createTestApp({routers: [createRoutingRouter(engine)]});

  function postRoute(...request: Parameters<typeof createRouteRequest>) {
    return api.post('/route').send(createRouteRequest(...request));
  }

  async function getRoutes(...request: Parameters<typeof createRouteRequest>) {
    const {routes}: {routes: Route[]} = (
      await postRoute(...request).expect(200)
    ).body;
    return {
      fastest: routes.find(route => route.variant === 'fastest'),
      stepFree: routes.find(route => route.variant === 'stepFree'),
    };
  }

  /** Imports the roads as they are tagged, without osmium. */
  async function importPreparedRoads(fixture: OsmFixture, featureLines = '') {
    const directory = createTemporaryDirectory();
    await writeFile(
      join(directory, REGION_FILE_NAME),
      JSON.stringify({name: 'test', bounds: getFixtureBounds(fixture)}),
    );
    await writeFile(join(directory, FEATURES_FILE_NAME), featureLines);
    await writeFile(
      join(directory, XML_ROADS_FILE_NAME),
      formatOsmXml(fixture),
    );
    return importPreparedRegions({pool, settings, directories: [directory]});
  }

  function importFiles(...filePaths: string[]) {
    return importOsmExtracts({pool, settings, filePaths});
  }

  function importExtract(fixture: OsmFixture, fileName = 'city.osm') {
    return importFiles(writeTemporaryFile(fileName, formatOsmXml(fixture)));
  }

  async function close() {
    await engine.close();
    await drop();
  }

  return {
    pool,
    settings,
    engine,
    postRoute,
    getRoutes,
    importPreparedRoads,
    importFiles,
    importExtract,
    close,
  };
}

/** A server that closes when the current test finishes. */
export async function startRoutingTestServer(): Promise<RoutingTestServer> {
  const server = await createRoutingTestServer();
  onTestFinished(server.close);
  return server;
}
