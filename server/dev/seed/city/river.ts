import {offsetPath, parsePath, type Point, smoothPath} from '../geometry.js';

export const RIVER_HALF_WIDTH_METERS = 40;

/** The Yarra, from west to east. */
export const RIVER_PATH = smoothPath(
  parsePath(
    '-2500,-560 -1720,-730 -1300,-720 -1007,-594 -796,-455 -505,-330 -207,-266 75,-200 365,-205 690,-372 920,-705 1200,-1005 1552,-1127 1790,-1280 2340,-1780',
  ),
);

/** Returns a line parallel to the river, north of it when `offsetMeters` is positive. */
export function offsetRiverPath(
  offsetMeters: number,
  minEast = -Infinity,
  maxEast = Infinity,
): Point[] {
  return offsetPath(RIVER_PATH, offsetMeters).filter(
    ([east]) => east >= minEast && east <= maxEast,
  );
}
