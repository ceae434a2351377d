import {interpolatePoint, type Point, type Segment} from '../geometry.js';
import {DISTRICTS} from './districts.js';

const STREET_SUFFIX_PATTERN = / (Avenue|Drive|Esplanade|Lane|Parade|Road|Way)$/;

function createParallelStreets(
  nameList: string,
  startEdge: Segment,
  endEdge: Segment,
) {
  const names = nameList.split(', ');
  return names.flatMap(
    (name, index): Array<[name: string, points: Point[]]> => {
      const fraction = index / (names.length - 1);
      const points = [startEdge, endEdge].map(edge =>
        interpolatePoint(...edge, fraction),
      );
      const fullName = STREET_SUFFIX_PATTERN.test(name)
        ? name
        : `${name} Street`;
      return name === '-' ? [] : [[fullName, points]];
    },
  );
}

export const DISTRICT_STREETS = Object.values(DISTRICTS).flatMap(district => {
  const [southWest, southEast, northEast, northWest] = district.corners;
  return [
    ...createParallelStreets(
      district.westToEast,
      [southWest, southEast],
      [northWest, northEast],
    ),
    ...createParallelStreets(
      district.southToNorth,
      [southWest, northWest],
      [southEast, northEast],
    ),
  ];
});
