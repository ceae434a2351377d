import type {Actor} from '@valhallajs/valhallajs';
import {z} from 'zod';

import type {Coordinates} from '../apiTypes.js';
import type {Costing} from './costings.js';

/** Valhalla's codes for "No suitable edges near location" and "No path could be found". */
const UNREACHABLE_ERROR_CODES = [171, 442] as const;

const unreachableErrorSchema = z.object({
  name: z.literal('ValhallaError'),
  code: z.literal(UNREACHABLE_ERROR_CODES),
});

const locateSchema = z.array(
  z.object({
    edges: z
      .array(z.object({correlated_lat: z.number(), correlated_lon: z.number()}))
      .nullable(),
  }),
);

const matrixSchema = z.object({
  sources_to_targets: z.object({
    durations: z.tuple([z.array(z.number().nullable())]),
  }),
});

const legSchema = z.object({
  shape: z.string(),
  summary: z.object({length: z.number(), time: z.number()}),
  maneuvers: z.array(
    z.object({
      type: z.number(),
      instruction: z.string(),
      length: z.number(),
      begin_shape_index: z.number(),
    }),
  ),
});

const routeSchema = z.object({trip: z.object({legs: z.tuple([legSchema])})});

/** Lengths are in kilometres and times in seconds. */
export type Leg = z.infer<typeof legSchema>;

export type Waypoint = {
  point: Coordinates;
  /** The distance within which Valhalla may move the point onto an edge. */
  maxSnapMeters: number;
  /** Skips Valhalla's test for islands, which is most of the cost of snapping. */
  usesNearestEdge?: boolean;
};

/** Runs one Valhalla call as soon as a worker thread is available for it. */
export type CallRunner = (
  call: (actor: Actor) => Promise<unknown>,
) => Promise<unknown>;

/** The graph as one kind of traveller can use it. */
export type Network = {runCall: CallRunner; costing: Costing};

function toLocation({point, maxSnapMeters, usesNearestEdge}: Waypoint) {
  return {
    lat: point.lat,
    lon: point.lng,
    search_cutoff: Math.ceil(maxSnapMeters),
    minimum_reachability: usesNearestEdge ? 0 : undefined,
  };
}

/** Returns the points on edges at which a route from or to each waypoint can start or end. */
export async function requestSnapPoints(
  {runCall, costing}: Network,
  waypoints: Waypoint[],
): Promise<Coordinates[][]> {
  const response = await runCall(actor =>
    actor.locate({
      ...costing,
      locations: waypoints.map(toLocation),
    }),
  );
  return locateSchema.parse(response).map(({edges}) =>
    (edges ?? []).map(edge => ({
      lat: edge.correlated_lat,
      lng: edge.correlated_lon,
    })),
  );
}

/** Returns the seconds to each target, or null. Rejects if any waypoint has no snap point. */
export async function requestDurations(
  {runCall, costing}: Network,
  source: Waypoint,
  targets: Waypoint[],
  maxPathMeters: number,
): Promise<(number | null)[]> {
  const response = await runCall(actor =>
    actor.matrix({
      ...costing,
      sources: [toLocation(source)],
      targets: targets.map(toLocation),
      expansion_max_distance: Math.ceil(maxPathMeters),
      verbose: false,
    }),
  );
  return matrixSchema.parse(response).sources_to_targets.durations[0];
}

/** Returns null when no path exists. */
export async function requestLeg(
  {runCall, costing}: Network,
  waypoints: [Waypoint, Waypoint],
  language: string,
): Promise<Leg | null> {
  try {
    const response = await runCall(actor =>
      actor.route({
        ...costing,
        locations: waypoints.map(toLocation),
        language,
      }),
    );
    return routeSchema.parse(response).trip.legs[0];
  } catch (error) {
    if (unreachableErrorSchema.safeParse(error).success) {
      return null;
    }
    throw error;
  }
}
