import {expect, it} from 'vitest';

import {getInteriorPoint} from '../../src/imports/getInteriorPoint.js';

// An L with arms 1 wide. Its centroid is outside it.
const RING = [
  [0, 0],
  [9, 0],
  [9, 1],
  [1, 1],
  [1, 9],
  [0, 9],
  [0, 0],
];

it('returns a point inside a concave area', () => {
  const point = getInteriorPoint({type: 'MultiPolygon', coordinates: [[RING]]});

  expect(point).toEqual({
    lat: expect.closeTo(0.5, 0),
    lng: expect.closeTo(0.5, 0),
  });
});

it('returns no point for the outline of an area', () => {
  expect(
    getInteriorPoint({type: 'LineString', coordinates: RING}),
  ).toBeUndefined();
});
