import {readFile} from 'node:fs/promises';

import {execa} from 'execa';
import {afterEach, expect, it, vi} from 'vitest';

import {getOsmDataset} from '../../src/imports/osm/osmDataset.js';
import {
  createStreet,
  formatOsmXml,
  parsePoints,
} from '../routing/osmFixtures.js';
import {
  getInstructions,
  startRoutingTestServer,
} from '../routing/routingTestServer.js';
import {writeTemporaryFile} from '../support/temporaryFiles.js';

const MAIN_STREET = createStreet(1, 'Main Street', parsePoints('0,0 100,0'));
const SIDE_STREET = createStreet(2, 'Side Street', parsePoints('100,0 200,0'));
const CITY_XML = formatOsmXml({ways: [MAIN_STREET, SIDE_STREET]});
const UNREADABLE_MESSAGE = 'is truncated or is not an .osm.pbf or .osm extract';

afterEach(() => {
  vi.unstubAllEnvs();
});

it.each([
  ['a web page', 'city.osm.pbf', '<html>Not found</html>', UNREADABLE_MESSAGE],
  ['a CSV file', 'toilets.csv', 'name,lat,lng', UNREADABLE_MESSAGE],
  ['an empty file', 'city.osm.pbf', '', UNREADABLE_MESSAGE],
  ['truncated XML', 'city.osm', CITY_XML.slice(0, -20), UNREADABLE_MESSAGE],
  [
    'unsorted ways',
    'city.osm',
    formatOsmXml({ways: [SIDE_STREET, MAIN_STREET]}),
    'osmium sort',
  ],
  [
    'negative ids',
    'city.osm',
    formatOsmXml({ways: [{...MAIN_STREET, id: -1}]}),
    'osmium renumber',
  ],
  [
    'an extract without streets',
    'city.osm',
    formatOsmXml({ways: [{...MAIN_STREET, tags: {waterway: 'river'}}]}),
    'has no streets',
  ],
])('names the fault in %s', async (_, fileName, content, expectedMessage) => {
  const server = await startRoutingTestServer();
  const filePath = writeTemporaryFile(fileName, content);

  await expect(server.importFiles(filePath)).rejects.toThrow(expectedMessage);
});

it('names the fault in a truncated PBF file', async () => {
  const server = await startRoutingTestServer();
  const xmlPath = writeTemporaryFile('city.osm', CITY_XML);
  await execa`osmium cat ${xmlPath} -o ${xmlPath}.pbf`;
  const pbfBytes = await readFile(`${xmlPath}.pbf`);
  const filePath = writeTemporaryFile(
    'truncated.osm.pbf',
    pbfBytes.subarray(0, -10),
  );

  await expect(server.importFiles(filePath)).rejects.toThrow(
    UNREADABLE_MESSAGE,
  );
});

it('says how to install a missing osmium', async () => {
  const server = await startRoutingTestServer();
  vi.stubEnv('PATH', server.settings.dataDirectory);

  await expect(server.importExtract({ways: [MAIN_STREET]})).rejects.toThrow(
    'Install osmium-tool',
  );
});

it('imports none of the files when one is faulty', async () => {
  const server = await startRoutingTestServer();
  const validPath = writeTemporaryFile('valid.osm', CITY_XML);
  const faultyPath = writeTemporaryFile('faulty.osm', '<osm');

  await expect(server.importFiles(validPath, faultyPath)).rejects.toThrow(
    'faulty.osm',
  );

  expect(await getOsmDataset(server.pool)).toMatchObject({activeVersion: null});
});

it('routes on the complete ways of an extract with missing nodes', async () => {
  const server = await startRoutingTestServer();
  const filePath = writeTemporaryFile(
    'city.osm',
    CITY_XML.replace(/<node id="201".*/, ''),
  );

  await server.importFiles(filePath);

  const {fastest} = await server.getRoutes([10, 0], [[90, 0]]);
  expect(getInstructions(fastest)).toContain('Main Street');
});
