import {distance} from '@turf/distance';

import type {Coordinates} from '../apiTypes.js';

export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  return distance([from.lng, from.lat], [to.lng, to.lat], {units: 'meters'});
}

export function convertToWholeMeters(kilometers: number): number {
  return Math.round(kilometers * 1000);
}
