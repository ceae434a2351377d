import fc from 'fast-check';

import {offsetPosition} from '../../../test/builders';
import {getCell, getSurroundingCells} from '../cells';
import {
  getOuterCells,
  getRingRadiusMeters,
  LAST_RING_INDEX,
} from './searchRings';

it('ends at 50 km', () => {
  expect(getRingRadiusMeters('r1r0f', LAST_RING_INDEX)).toBe(50_000);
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
      const cell = getCell(position);
      const cells = [
        ...getSurroundingCells(cell),
        ...(ringIndex > 0 ? getOuterCells(cell, ringIndex) : []),
      ];
      const edgePosition = offsetPosition(
        getRingRadiusMeters(cell, ringIndex) * 0.999,
        bearingDegrees,
        position,
      );
      expect(cells).toContain(getCell(edgePosition));
    },
  );
  fc.assert(coversRadius, {seed: 1, numRuns: 300});
});
