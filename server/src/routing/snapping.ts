import {getDistanceMeters} from './distance.js';
import {type Network, requestSnapPoints, type Waypoint} from './valhalla.js';

/** About the error of a position fix, or the distance between two entrances of a small building. */
const MAX_STEP_FREE_TOLERANCE_METERS = 15;
const MIN_STEP_FREE_TOLERANCE_METERS = 1;
/** Valhalla's wheelchair profile does not search farther. */
const MAX_STEP_FREE_DISTANCE_METERS = 10_000;

/** Half of an Emergency request's points, so that two threads snap them. */
const SNAP_BATCH_SIZE = 11;

/** `snapMeters` is the distance between the point and the connected network. */
export type SnappedWaypoint = Waypoint & {snapMeters: number};

/** `index` is a destination's index in the request. */
export type Trip<Endpoint = Waypoint> = {
  origin: Endpoint;
  destinations: (Endpoint & {index: number})[];
};

/** Drops the destinations that are too far from the network. Returns null if the origin is. */
export async function snapTrip(
  network: Network,
  trip: Trip,
): Promise<Trip<SnappedWaypoint> | null> {
  const waypoints = [trip.origin, ...trip.destinations];
  const batches = [
    waypoints.slice(0, SNAP_BATCH_SIZE),
    waypoints.slice(SNAP_BATCH_SIZE),
  ].filter(batch => batch.length > 0);
  const snapPointLists = (
    await Promise.all(batches.map(batch => requestSnapPoints(network, batch)))
  ).flat();

  function snapWaypoint<Endpoint extends Waypoint>(waypoint: Endpoint) {
    const snapPoints = snapPointLists[waypoints.indexOf(waypoint)] ?? [];
    const distances = snapPoints.map(snapPoint =>
      getDistanceMeters(waypoint.point, snapPoint),
    );
    if (distances.length === 0) {
      return [];
    }
    // The farthest snap point is on the connected network. Any nearer one is on an island.
    const snapMeters = Math.max(...distances);
    const usesNearestEdge = snapMeters === Math.min(...distances);
    return [{...waypoint, snapMeters, usesNearestEdge}];
  }

  const [origin] = snapWaypoint(trip.origin);
  return origin
    ? {origin, destinations: trip.destinations.flatMap(snapWaypoint)}
    : null;
}

/**
 * Keeps the ends of a step-free route near those of the walking route. Otherwise a restroom that
 * only steps lead to would get a step-free route that ends below the steps.
 *
 * A destination on a path must be reached on that path. The farther it is from any path, the less
 * is known about its entrance, so the tolerance grows with that distance.
 */
export function createStepFreeTrip({
  origin,
  destinations,
}: Trip<SnappedWaypoint>): Trip {
  const destinationsInRange = destinations.filter(
    ({point}) =>
      getDistanceMeters(origin.point, point) <= MAX_STEP_FREE_DISTANCE_METERS,
  );
  return {
    origin: {
      point: origin.point,
      maxSnapMeters: origin.snapMeters + MAX_STEP_FREE_TOLERANCE_METERS,
    },
    destinations: destinationsInRange.map(({point, index, snapMeters}) => {
      const toleranceMeters = Math.min(
        Math.max(snapMeters, MIN_STEP_FREE_TOLERANCE_METERS),
        MAX_STEP_FREE_TOLERANCE_METERS,
      );
      return {point, index, maxSnapMeters: snapMeters + toleranceMeters};
    }),
  };
}
