import type {Attribute, Coordinates, Restroom} from './apiTypes';
import {isConfirmed, isListedOnly} from './attributes';
import {getDistanceMeters} from './geometry';

export function sortByDistance<Item extends Coordinates>(
  items: readonly Item[],
  origin: Coordinates,
): Item[] {
  return items
    .map(item => ({item, distanceMeters: getDistanceMeters(origin, item)}))
    .sort((first, second) => first.distanceMeters - second.distanceMeters)
    .map(({item}) => item);
}

/** Orders by confirmed needs, then listed needs, then confirmed privacy, then distance. */
export function sortByBestMatch(
  restrooms: readonly Restroom[],
  needs: readonly Attribute[],
  origin: Coordinates,
): Restroom[] {
  return sortByDistance(restrooms, origin)
    .map(restroom => ({
      restroom,
      confirmedCount: needs.filter(need => isConfirmed(restroom, need)).length,
      listedCount: needs.filter(need => isListedOnly(restroom, need)).length,
    }))
    .sort(
      (first, second) =>
        second.confirmedCount - first.confirmedCount ||
        second.listedCount - first.listedCount ||
        Number(second.restroom.singleOccConfirmed) -
          Number(first.restroom.singleOccConfirmed),
    )
    .map(({restroom}) => restroom);
}
