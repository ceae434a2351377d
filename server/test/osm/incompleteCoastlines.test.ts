import {writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {Readable} from 'node:stream';

import {expect, it} from 'vitest';

import {readIncompleteCoastlines} from '../../src/imports/basemap/incompleteCoastlines.js';
import {createTemporaryDirectory} from '../support/temporaryFiles.js';

const MISSING_NODE_ID = 99;

/** Nodes 1 to 4 lie on the equator, at the longitude of their id. */
async function readCoastlineParts(nodeIds: number[]): Promise<string[]> {
  const directory = createTemporaryDirectory();
  const extractPath = join(directory, 'extract.osm');
  const nodes = [1, 2, 3, 4].map(
    id => `<node id="${id}" lat="0" lon="${id}"/>`,
  );
  const references = nodeIds.map(id => `<nd ref="${id}"/>`);
  await writeFile(
    extractPath,
    `<osm version="0.6">${nodes.join('')}
       <way id="1">${references.join('')}<tag k="natural" v="coastline"/></way>
     </osm>`,
  );
  return Readable.from(readIncompleteCoastlines(extractPath, directory))
    .map(feature => feature.geometry.coordinates.join(' '))
    .toArray();
}

it('yields the parts on both sides of a missing node', async () => {
  const parts = await readCoastlineParts([1, 2, MISSING_NODE_ID, 3, 4]);

  expect(parts).toEqual(['1,0 2,0', '3,0 4,0']);
});

it('leaves a complete way to osmium export', async () => {
  expect(await readCoastlineParts([1, 2, 3, 4])).toEqual([]);
});
