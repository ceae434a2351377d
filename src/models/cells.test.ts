import fc from 'fast-check';

import {getCell, getCellsInBounds} from './cells';

describe('getCellsInBounds', () => {
  it('includes the cell of every point inside the bounds', () => {
    const createDegrees = (min: number, max: number) =>
      fc
        .integer({min: min * 1e4, max: max * 1e4})
        .map(value => (value + 0.5) / 1e4);
    fc.assert(
      fc.property(
        createDegrees(-70, 70),
        createDegrees(-179, 179),
        createDegrees(0, 0.1),
        (south, west, offset) => {
          const cells = getCellsInBounds(
            [west, south, west + 0.11, south + 0.11],
            24,
          );

          expect(cells).toContain(
            getCell({lat: south + offset, lng: west + offset}),
          );
        },
      ),
      {seed: 1},
    );
  });

  it('returns null past maxCellCount', () => {
    expect(getCellsInBounds([144, -38, 145, -37], 24)).toBeNull();
  });

  it('returns the cells on both sides of the antimeridian', () => {
    expect(getCellsInBounds([179.99, 51.87, -179.99, 51.88], 24)).toEqual([
      getCell({lat: 51.87, lng: -179.99}),
      getCell({lat: 51.87, lng: 179.99}),
    ]);
  });
});
