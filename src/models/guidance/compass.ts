import {bearing} from '@turf/bearing';
import {azimuthToBearing, bearingToAzimuth} from '@turf/helpers';
import {magvar} from 'magvar';

import type {Coordinates} from '../apiTypes';
import {toLngLat} from '../geometry';

const COMPASS_POINTS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
] as const;
const RELATIVE_DIRECTIONS = [
  'ahead',
  'aheadRight',
  'right',
  'behindRight',
  'behind',
  'behindLeft',
  'left',
  'aheadLeft',
] as const;

/** `names` divide the circle clockwise into equal sectors, the first centered on 0 degrees. */
function getSectorName<Name>(
  names: readonly [Name, ...Name[]],
  degrees: number,
): Name {
  const index = Math.round((bearingToAzimuth(degrees) / 360) * names.length);
  return names[index] ?? names[0];
}

/** Degrees clockwise from true north, from 0 to 360. */
export function getBearingDegrees(from: Coordinates, to: Coordinates): number {
  return bearingToAzimuth(bearing(toLngLat(from), toLngLat(to)));
}

export function getTrueHeading(
  magneticDegrees: number,
  {lat, lng}: Coordinates,
): number {
  return bearingToAzimuth(magneticDegrees + magvar(lat, lng));
}

export function getCompassPoint(bearingDegrees: number) {
  return getSectorName(COMPASS_POINTS, bearingDegrees);
}

export function getRelativeDirection(
  bearingDegrees: number,
  headingDegrees: number,
) {
  return getSectorName(RELATIVE_DIRECTIONS, bearingDegrees - headingDegrees);
}

/** The angle equivalent to `toDegrees` that is at most half a turn from `fromDegrees`. */
export function unwrapAngle(fromDegrees: number, toDegrees: number): number {
  return fromDegrees + azimuthToBearing(toDegrees - fromDegrees);
}
