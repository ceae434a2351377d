import {rm} from 'node:fs/promises';
import {join} from 'node:path';

import {expect, it} from 'vitest';

import {
  createStreet,
  formatOsmXml,
  type OsmFixture,
  parsePoints,
} from '../routing/osmFixtures.js';
import {
  getInstructions,
  startRoutingTestServer,
} from '../routing/routingTestServer.js';
import {writeTemporaryFile} from '../support/temporaryFiles.js';

const MAIN_STREET = createStreet(1, 'Main Street', parsePoints('0,0 100,0'));
const OUTER_ROAD = createStreet(2, 'Outer Road', parsePoints('100,0 3000,0'));
const CITY: OsmFixture = {
  ways: [MAIN_STREET],
  taggedNodes: [{point: [50, 10], tags: {amenity: 'toilets'}}],
};
const STATE: OsmFixture = {
  ...CITY,
  ways: [MAIN_STREET, OUTER_ROAD],
  corners: [
    [0, 0],
    [5000, 5000],
  ],
};
const OTHER_CITY: OsmFixture = {
  ways: [createStreet(3, 'Other Street', parsePoints('80000,0 80100,0'))],
  corners: [
    [80_000, 0],
    [81_000, 1000],
  ],
};

it('reports the restrooms, map features and places of a region', async () => {
  const server = await startRoutingTestServer();

  const results = await server.importExtract(CITY, 'city-latest.osm');

  expect(results).toMatchObject([
    {
      regionName: 'city-latest',
      restroomCounts: {added: 1},
      basemapFeatureCount: 1,
      placeCount: 1,
    },
  ]);
});

it('reports each extract of one command', async () => {
  const server = await startRoutingTestServer();

  const results = await server.importFiles(
    writeTemporaryFile('city.osm', formatOsmXml(CITY)),
    writeTemporaryFile('other.osm', formatOsmXml(OTHER_CITY)),
  );

  expect(results).toMatchObject([
    {regionName: 'city', restroomCounts: {added: 1}, placeCount: 1},
    {regionName: 'other', restroomCounts: {added: 0}, placeCount: 1},
  ]);
});

it('keeps a region when another area is imported under the same file name', async () => {
  const server = await startRoutingTestServer();
  await server.importExtract(CITY, 'map.osm');

  await server.importExtract(OTHER_CITY, 'map.osm');

  const {fastest} = await server.getRoutes([10, 0], [[90, 0]]);
  expect(getInstructions(fastest)).toContain('Main Street');
});

it('replaces a region when its area is imported under another file name', async () => {
  const server = await startRoutingTestServer();
  await server.importExtract(
    {ways: [MAIN_STREET, OUTER_ROAD]},
    'city-260101.osm',
  );

  await server.importExtract({ways: [MAIN_STREET]}, 'city-260201.osm');

  const response = await server.postRoute([10, 0], [[2900, 0]]);
  expect(response.body.code).toBe('no_route');
});

it('routes from a city into the state that was imported before it', async () => {
  const server = await startRoutingTestServer();
  await server.importExtract(STATE);

  await server.importExtract(CITY);

  const {fastest} = await server.getRoutes([10, 0], [[1510, 0]]);
  expect(fastest?.distanceMeters).toBeCloseTo(1500, -1);
});

it.each([
  ['city', STATE, CITY],
  ['state', CITY, STATE],
])(
  'takes a shared way from the %s when that is imported last',
  async (_, earlierFixture, laterFixture) => {
    const server = await startRoutingTestServer();
    await server.importExtract(earlierFixture);

    await server.importExtract({
      ...laterFixture,
      ways: [
        createStreet(MAIN_STREET.id, 'Renamed Street', MAIN_STREET.points),
      ],
    });

    const {fastest} = await server.getRoutes([10, 0], [[90, 0]]);
    expect(getInstructions(fastest)).toContain('Renamed Street');
  },
);

it('includes both regions of two concurrent imports', async () => {
  const server = await startRoutingTestServer();

  await Promise.all([
    server.importExtract(CITY, 'city.osm'),
    server.importExtract(OTHER_CITY, 'other.osm'),
  ]);

  const cityResponse = await server.postRoute([10, 0], [[90, 0]]);
  const otherResponse = await server.postRoute([80_010, 0], [[80_090, 0]]);
  expect([cityResponse.status, otherResponse.status]).toEqual([200, 200]);
});

it('refuses to build a graph without the roads of an earlier region', async () => {
  const server = await startRoutingTestServer();
  await server.importExtract(CITY, 'city.osm');
  await rm(join(server.settings.dataDirectory, 'routing'), {recursive: true});

  await expect(server.importExtract(OTHER_CITY, 'other.osm')).rejects.toThrow(
    'The roads of region city are missing',
  );
});
