import fc from 'fast-check';

import {offsetPosition} from '../../test/builders';
import {getCell, getSurroundingCells} from './cells';
import {getSearchRing, LAST_RING_INDEX} from './searchRings';

it('starts with the cells that the map keeps loaded', () => {
  expect(getSearchRing('r1r0f', 0).cells).toEqual(getSurroundingCells('r1r0f'));
});

it('ends at 50 km', () => {
  expect(getSearchRing('r1r0f', LAST_RING_INDEX).radiusMeters).toBe(50_000);
});

it('covers its radius in every direction from any position in the center cell', () => {
  const createDegrees = (limit: number) =>
    fc
      .integer({min: -limit * 1000, max: limit * 1000})
      .map(value => value / 1000);
  const coversRadius = fc.property(
    fc.record({lat: createDegrees(72), lng: createDegrees(170)}),
    createDegrees(180),
    fc.nat(LAST_RING_INDEX),
    (position, bearingDegrees, ringIndex) => {
      const {cells, radiusMeters} = getSearchRing(getCell(position), ringIndex);
      expect(cells).toContain(
        getCell(offsetPosition(radiusMeters * 0.999, bearingDegrees, position)),
      );
    },
  );
  fc.assert(coversRadius, {seed: 1, numRuns: 300});
});
