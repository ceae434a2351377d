import {expect, it} from 'vitest';

import {parseOplTags} from '../../src/imports/osm/opl.js';
import {createRoadRetagger} from '../../src/imports/osm/retagRoads.js';

it.each([
  ['Melbourne', 'x144.96 y-37.81', 'left'],
  ['New York', 'x-74.01 y40.71', 'right'],
])('tags a road in %s with its driving side', (_, position, expectedSide) => {
  const retagLine = createRoadRetagger();
  retagLine(`n1 T ${position}`);

  const wayLine = retagLine('w1 Thighway=residential Nn1,n2');

  expect(parseOplTags(wayLine).driving_side).toBe(expectedSide);
});

it('preserves separators and replacement patterns in a street name', () => {
  const wayLine = createRoadRetagger()(
    'w1 Tname=Caf%e9%%2c%%20%100%25%%3d%$& Nn1,n2',
  );

  expect(parseOplTags(wayLine).name).toBe('Café, 100%=$&');
});
