import type {Coordinates, Restroom} from '@/models/apiTypes';

import {createRestroom, offsetPosition} from './builders';

export type GridPoint = [northMeters: number, eastMeters: number];

/** A position in meters from the user's starting point. */
export function getGridPosition(
  northMeters: number,
  eastMeters: number,
): Coordinates {
  return offsetPosition(eastMeters, 90, offsetPosition(northMeters));
}

/** The fake route to it runs north or south first, then east or west. */
export function createRestroomAt(
  name: string,
  northMeters: number,
  eastMeters: number,
  overrides: Partial<Restroom> = {},
): Restroom {
  return createRestroom({
    name,
    ...getGridPosition(northMeters, eastMeters),
    ...overrides,
  });
}

/** Its route is 300 m north, a right turn, then 120 m east. */
export const ARCADE = createRestroomAt('Collins Arcade', 300, 120, {
  entranceInstructions: 'Level 1, past the lifts',
});

/** Farther than ARCADE, both in a straight line and on foot. */
export const MARKET = createRestroomAt('Market Lane', -400, 200);
