import fc from 'fast-check';

import {offsetPosition, USER_POSITION} from '../../test/builders';
import {getDistanceMeters} from './geometry';
import {groupNearbyItems} from './groupNearbyItems';

// At this latitude and zoom, the radius is 75.5 m.
const RADIUS_PT = 40;
const ZOOM = 16;
const BEARINGS_DEGREES = [0, 45, 90, 180, 225, 270];

it.each(BEARINGS_DEGREES)(
  'groups an item inside the radius at bearing %d',
  bearingDegrees => {
    const items = [USER_POSITION, offsetPosition(74, bearingDegrees)];

    expect(groupNearbyItems(items, RADIUS_PT, ZOOM)).toEqual([items]);
  },
);

it.each(BEARINGS_DEGREES)(
  'separates an item outside the radius at bearing %d',
  bearingDegrees => {
    const items = [USER_POSITION, offsetPosition(77, bearingDegrees)];

    expect(groupNearbyItems(items, RADIUS_PT, ZOOM)).toHaveLength(2);
  },
);

it('measures from the first item of a group, so a line of items is not one group', () => {
  const items = [0, 50, 100].map(meters => offsetPosition(meters));

  expect(groupNearbyItems(items, RADIUS_PT, ZOOM)).toEqual([
    items.slice(0, 2),
    items.slice(2),
  ]);
});

it('never starts a group inside the radius of another, wherever the grid squares fall', () => {
  const offsets = fc.array(fc.tuple(fc.nat(500), fc.nat(359)), {
    minLength: 20,
    maxLength: 60,
  });

  fc.assert(
    fc.property(offsets, pairs => {
      const items = pairs.map(([meters, degrees]) =>
        offsetPosition(meters, degrees),
      );

      const firstItems = groupNearbyItems(items, RADIUS_PT, ZOOM).map(
        ([first]) => first,
      );

      const distancesMeters = firstItems.flatMap((item, index) =>
        firstItems.slice(0, index).map(other => getDistanceMeters(item, other)),
      );
      expect(Math.min(...distancesMeters)).toBeGreaterThan(75);
    }),
    {seed: 1},
  );
});
