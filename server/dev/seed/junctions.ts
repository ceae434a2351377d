import type {Shape} from './city/frames.js';
import {
  getDistance,
  getSegments,
  interpolatePoint,
  type Point,
  type Segment,
} from './geometry.js';

/** A road that ends this close to another road joins it, so the description needs no exact end points. */
const END_TOLERANCE_METERS = 14;
const NODE_TOLERANCE_METERS = 3;

type RoadSegment = {
  line: Segment;
  /** The fractions of `line` at which another road may join. A bridge joins only at its ends. */
  joinRanges: Array<[min: number, max: number]>;
  vertices: Array<{fraction: number; point: Point}>;
};

function createRoadSegments(road: Shape): RoadSegment[] {
  return getSegments(road.points).map((line, index, lines) => {
    const tolerance = END_TOLERANCE_METERS / getDistance(...line);
    const min = index === 0 ? -tolerance : 0;
    const max = index === lines.length - 1 ? 1 + tolerance : 1;
    return {
      line,
      joinRanges: road.tags.bridge
        ? [
            [min, tolerance],
            [1 - tolerance, max],
          ]
        : [[min, max]],
      vertices: line.map((point, fraction) => ({fraction, point})),
    };
  });
}

/** Returns the fraction of `line` at which the infinite extension of `other` crosses it. */
function getCrossingFraction(line: Segment, other: Segment): number {
  const [[x1, y1], [x2, y2]] = line;
  const [[x3, y3], [x4, y4]] = other;
  return (
    ((x1 - x3) * (y3 - y4) - (y1 - y3) * (x3 - x4)) /
    ((x1 - x2) * (y3 - y4) - (y1 - y2) * (x3 - x4))
  );
}

function canJoinAt(segment: RoadSegment, fraction: number): boolean {
  return segment.joinRanges.some(
    ([min, max]) => fraction >= min && fraction <= max,
  );
}

function joinSegments(first: RoadSegment, second: RoadSegment): void {
  const firstFraction = getCrossingFraction(first.line, second.line);
  const secondFraction = getCrossingFraction(second.line, first.line);
  if (canJoinAt(first, firstFraction) && canJoinAt(second, secondFraction)) {
    const point = interpolatePoint(...first.line, firstFraction);
    first.vertices.push({fraction: firstFraction, point});
    second.vertices.push({fraction: secondFraction, point});
  }
}

/** Adds a vertex wherever two roads meet. Roads that meet share that `Point` object. */
export function connectRoads(roads: Shape[]): Shape[] {
  const segmentedRoads = roads.map(road => ({
    tags: road.tags,
    segments: createRoadSegments(road),
  }));
  const earlierSegments: RoadSegment[] = [];
  for (const {segments} of segmentedRoads) {
    for (const segment of segments) {
      earlierSegments.forEach(other => joinSegments(segment, other));
    }
    earlierSegments.push(...segments);
  }

  const nodes: Point[] = [];
  function findOrAddNode(point: Point): Point {
    const existingNode = nodes.find(
      node => getDistance(node, point) < NODE_TOLERANCE_METERS,
    );
    if (!existingNode) {
      nodes.push(point);
    }
    return existingNode ?? point;
  }

  return segmentedRoads.map(({tags, segments}) => {
    const points = segments
      .flatMap(({vertices}) => vertices.sort((a, b) => a.fraction - b.fraction))
      .map(({point}) => findOrAddNode(point));
    return {tags, points: [...new Set(points)]};
  });
}
