import {offsetPosition, USER_POSITION} from '../../test/builders';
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
