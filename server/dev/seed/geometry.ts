import type {Coordinates} from '../../src/apiTypes.js';

/** Metres east and north of the corner of Flinders Street and Swanston Street. */
export type Point = [east: number, north: number];
export type Segment = [start: Point, end: Point];
/** Corners in order around the shape. */
export type Quadrilateral = [Point, Point, Point, Point];

const ORIGIN: Coordinates = {lat: -37.81745, lng: 144.96735};
const METERS_PER_DEGREE_LAT = 111_000;
const METERS_PER_DEGREE_LNG = 88_050;
const COORDINATE_DECIMALS = 7;
const CIRCLE_VERTEX_COUNT = 24;

export function toCoordinates([east, north]: Point): Coordinates {
  const lat = ORIGIN.lat + north / METERS_PER_DEGREE_LAT;
  const lng = ORIGIN.lng + east / METERS_PER_DEGREE_LNG;
  return {
    lat: Number(lat.toFixed(COORDINATE_DECIMALS)),
    lng: Number(lng.toFixed(COORDINATE_DECIMALS)),
  };
}

/** Returns a converter from a street grid whose x axis is `rotationDegrees` anticlockwise from east. */
export function createFrame(origin: Point, rotationDegrees: number) {
  const sine = Math.sin((rotationDegrees * Math.PI) / 180);
  const cosine = Math.cos((rotationDegrees * Math.PI) / 180);
  return (x: number, y: number): Point => [
    origin[0] + x * cosine - y * sine,
    origin[1] + x * sine + y * cosine,
  ];
}

export function getDistance(start: Point, end: Point): number {
  return Math.hypot(end[0] - start[0], end[1] - start[1]);
}

export function interpolatePoint(
  start: Point,
  end: Point,
  fraction: number,
): Point {
  return [
    start[0] + (end[0] - start[0]) * fraction,
    start[1] + (end[1] - start[1]) * fraction,
  ];
}

export function getSegments(path: Point[]): Segment[] {
  return path.flatMap((start, index): Segment[] => {
    const end = path[index + 1];
    return end ? [[start, end]] : [];
  });
}

function cutCorners(path: Point[]): Point[] {
  const innerPoints = getSegments(path).flatMap(([start, end]) => [
    interpolatePoint(start, end, 0.25),
    interpolatePoint(start, end, 0.75),
  ]);
  return [...path.slice(0, 1), ...innerPoints.slice(1, -1), ...path.slice(-1)];
}

/** Rounds the corners of `path` with Chaikin's algorithm. The end points stay. */
export function smoothPath(path: Point[]): Point[] {
  return cutCorners(cutCorners(cutCorners(path)));
}

/** Returns the parallel path `offsetMeters` to the left, or to the right when negative. */
export function offsetPath(path: Point[], offsetMeters: number): Point[] {
  return path.map((point, index) => {
    const previous = path[index - 1] ?? point;
    const next = path[index + 1] ?? point;
    const scale = offsetMeters / getDistance(previous, next);
    return [
      point[0] - (next[1] - previous[1]) * scale,
      point[1] + (next[0] - previous[0]) * scale,
    ];
  });
}

export function createCircle(center: Point, radiusMeters: number): Point[] {
  return Array.from({length: CIRCLE_VERTEX_COUNT}, (_, index) =>
    createFrame(center, (360 * index) / CIRCLE_VERTEX_COUNT)(radiusMeters, 0),
  );
}

/** Parses points written as in SVG, `'0,0 120,-45'`, in the coordinates of `frame`. */
export function parsePath(
  points: string,
  frame = createFrame([0, 0], 0),
): Point[] {
  return [...points.matchAll(/(\S+),(\S+)/g)].map(([, x, y]) =>
    frame(Number(x), Number(y)),
  );
}
