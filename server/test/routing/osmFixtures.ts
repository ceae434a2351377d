import type {Coordinates} from '../../src/apiTypes.js';
import type {Bounds, OsmTags} from '../../src/imports/osm/osmFeature.js';
import {MELBOURNE} from '../support/restroomFixtures.js';

const METERS_PER_DEGREE = 111_195;
const METERS_PER_DEGREE_EAST =
  METERS_PER_DEGREE * Math.cos((MELBOURNE.lat * Math.PI) / 180);

/** Whole meters east and north of a point in Melbourne, from 0 to 99,999. */
export type GridPoint = [east: number, north: number];

export type Way = {id: number; points: GridPoint[]; tags: OsmTags};

export type OsmFixture = {
  ways: Way[];
  taggedNodes?: {point: GridPoint; tags: OsmTags}[];
  turnRestriction?: {from: Way; via: GridPoint; to: Way; restriction: string};
  corners?: [southwest: GridPoint, northeast: GridPoint];
};

export function toCoordinates([east, north]: GridPoint): Coordinates {
  return {
    lat: MELBOURNE.lat + north / METERS_PER_DEGREE,
    lng: MELBOURNE.lng + east / METERS_PER_DEGREE_EAST,
  };
}

export function createFootway(
  id: number,
  points: GridPoint[],
  tags: OsmTags = {},
): Way {
  return {id, points, tags: {highway: 'footway', ...tags}};
}

export function createStreet(
  id: number,
  name: string,
  points: GridPoint[],
  tags: OsmTags = {},
): Way {
  return {id, points, tags: {highway: 'residential', name, ...tags}};
}

/** Parses `'0,0 100,0'`. */
export function parsePoints(text: string): GridPoint[] {
  return [...text.matchAll(/(\d+),(\d+)/g)].map(([, east, north]) => [
    Number(east),
    Number(north),
  ]);
}

export function getFixtureBounds({
  corners = [
    [0, 0],
    [1000, 1000],
  ],
}: OsmFixture): Bounds {
  const southwest = toCoordinates(corners[0]);
  const northeast = toCoordinates(corners[1]);
  return [southwest.lng, southwest.lat, northeast.lng, northeast.lat];
}

/** Ways that share a point share its node, in different fixtures too. */
function getNodeId([east, north]: GridPoint): number {
  return north * 100_000 + east + 1;
}

function formatTags(tags: OsmTags): string {
  return Object.entries(tags)
    .map(([key, value]) => `<tag k="${key}" v="${value}"/>`)
    .join('');
}

function formatNodes({ways, taggedNodes = []}: OsmFixture): string[] {
  const wayNodes = ways.flatMap(way =>
    way.points.map(point => ({point, tags: {}})),
  );
  const nodesById = new Map(
    [...wayNodes, ...taggedNodes].map(node => [getNodeId(node.point), node]),
  );
  return [...nodesById]
    .sort(([leftId], [rightId]) => leftId - rightId)
    .map(([id, {point, tags}]) => {
      const {lat, lng} = toCoordinates(point);
      return `<node id="${id}" lat="${lat.toFixed(7)}" lon="${lng.toFixed(7)}">${formatTags(tags)}</node>`;
    });
}

function formatWay({id, points, tags}: Way): string {
  const references = points.map(point => `<nd ref="${getNodeId(point)}"/>`);
  return `<way id="${id}">${references.join('')}${formatTags(tags)}</way>`;
}

function formatTurnRestriction({turnRestriction}: OsmFixture): string {
  if (!turnRestriction) {
    return '';
  }
  const {from, via, to, restriction} = turnRestriction;
  return `<relation id="1">
    <member type="way" ref="${from.id}" role="from"/>
    <member type="node" ref="${getNodeId(via)}" role="via"/>
    <member type="way" ref="${to.id}" role="to"/>
    ${formatTags({type: 'restriction', restriction})}
  </relation>`;
}

export function formatOsmXml(fixture: OsmFixture): string {
  const [west, south, east, north] = getFixtureBounds(fixture).map(degrees =>
    degrees.toFixed(7),
  );
  return [
    '<osm version="0.6">',
    `<bounds minlon="${west}" minlat="${south}" maxlon="${east}" maxlat="${north}"/>`,
    ...formatNodes(fixture),
    ...fixture.ways.map(formatWay),
    formatTurnRestriction(fixture),
    '</osm>',
  ].join('\n');
}
