import {offsetPath, parsePath, type Point, smoothPath} from '../geometry.js';
import {fromHoddle, type Shape} from './frames.js';

const TRACK_SPACING_METERS = 9;

function createTracks(trackCount: number, path: Point[]): Shape[] {
  return Array.from({length: trackCount}, (_, trackIndex) => ({
    tags: {railway: 'rail'},
    points: offsetPath(smoothPath(path), -trackIndex * TRACK_SPACING_METERS),
  }));
}

export const RAILWAYS: Shape[] = [
  // Southern Cross Station, the viaduct, Flinders Street Station, and the lines to Richmond.
  ...createTracks(12, parsePath('-1225,910 -1225,245', fromHoddle)),
  ...createTracks(
    2,
    parsePath('-1225,245 -1225,50 -1130,-52 -900,-52 -440,-52', fromHoddle),
  ),
  ...createTracks(6, parsePath('-440,-52 -48,-52', fromHoddle)),
  ...createTracks(
    7,
    parsePath('245,45 620,130 1000,-150 1400,-450 1990,-690 3180,-900'),
  ),
];
