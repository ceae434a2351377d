import type {Geometry, Position} from 'geojson';
import polylabel from 'polylabel';

import type {Coordinates} from '../apiTypes.js';

// About 0.1 m. polylabel returns a corner of any polygon narrower than its precision.
const PRECISION_DEGREES = 1e-6;

function findPolygonCenter(rings: Position[][]) {
  const planarRings = rings.map(ring =>
    ring.map(([lng = 0, lat = 0]): [number, number] => [lng, lat]),
  );
  return polylabel(planarRings, PRECISION_DEGREES);
}

function getInteriorPosition(geometry: Geometry): Position | undefined {
  switch (geometry.type) {
    case 'Point':
      return geometry.coordinates;
    case 'MultiPoint':
      return geometry.coordinates[0];
    case 'Polygon':
      return findPolygonCenter(geometry.coordinates);
    case 'MultiPolygon':
      return geometry.coordinates
        .map(findPolygonCenter)
        .sort((first, second) => second.distance - first.distance)[0];
    default:
      return undefined;
  }
}

/** Returns a point's own position or one inside an area, and undefined for a line. */
export function getInteriorPoint(geometry: Geometry): Coordinates | undefined {
  const [lng, lat] = getInteriorPosition(geometry) ?? [];
  return lng === undefined || lat === undefined ? undefined : {lat, lng};
}
