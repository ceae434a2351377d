import type {Restroom, TravelMode} from '../apiTypes';
import type {PositionFix} from '../geometry';
import {
  type RankingInput,
  type RoutePreferences,
  selectDestination,
  skipDestination,
} from './destinationRanking';
import {findPath, type RouteAnswer} from './routeAnswer';
import type {RoutePath} from './routePath';
import type {RouteProgress} from './routeProgress';

/** After this long the user may have set off, so an answer no longer changes the destination. */
const RANKING_TIMEOUT_MS = 3000;

export type RouteFailure = 'noRoute' | 'unavailable';

/** The user's choices, which outlast a restart from a better position or with better candidates. */
export interface TripOptions {
  mode: TravelMode;
  preferences: RoutePreferences;
  /** What `preferences` would be for each possible profile after the same taps. */
  allProfilePreferences: readonly RoutePreferences[];
}

/** The state of guidance. Directions to one restroom are a trip with one candidate. */
export interface Trip extends TripOptions, RankingInput {
  /** The position from which the candidates were ranked. */
  origin: PositionFix;
  position: PositionFix;
  rankingDeadlineMs: number;
  /** Newest first. A failed request removes none, so the route survives a lost connection. */
  answers: readonly RouteAnswer[];
  failureByDestinationId: Readonly<Record<string, RouteFailure | null>>;
  progress: RouteProgress | null;
  offRouteFixCount: number;
  arrivedDestinationId: string | null;
  /** The destination for which the user accepted a route that is not step-free. */
  stepsAcceptedDestinationId: string | null;
}

export function createTrip(
  {mode, preferences, allProfilePreferences}: TripOptions,
  candidates: readonly Restroom[],
  position: PositionFix,
  nowMs: number,
): Trip {
  return {
    mode,
    preferences,
    allProfilePreferences,
    candidates,
    origin: position,
    position,
    startedAtMs: nowMs,
    rankingAnswer: null,
    rankingDeadlineMs: nowMs + RANKING_TIMEOUT_MS,
    answers: [],
    failureByDestinationId: {},
    progress: null,
    offRouteFixCount: 0,
    arrivedDestinationId: null,
    stepsAcceptedDestinationId: null,
  };
}

export function getDestination(trip: Trip): Restroom {
  return selectDestination(trip, trip.preferences);
}

export function getRouteFailure(trip: Trip): RouteFailure | null {
  return trip.failureByDestinationId[getDestination(trip).id] ?? null;
}

export function hasArrived(trip: Trip): boolean {
  return trip.arrivedDestinationId === getDestination(trip).id;
}

export function findTripPath(
  trip: Trip,
  preferences = trip.preferences,
): RoutePath | undefined {
  const {id} = selectDestination(trip, preferences);
  return trip.answers
    .filter(({mode}) => mode === trip.mode)
    .map(answer => findPath(answer, id, preferences.variant))
    .find(Boolean);
}

/**
 * The destinations that need a single-destination request: those of every possible
 * profile, in candidate order. Requesting only the user's own would tell the server
 * that they passed over a restroom that a wheelchair cannot enter.
 */
export function selectDestinationsToRequest(
  trip: Trip,
  scope: 'all' | 'missing',
): Restroom[] {
  const destinations = trip.allProfilePreferences
    .filter(preferences => scope === 'all' || !findTripPath(trip, preferences))
    .map(preferences => selectDestination(trip, preferences));
  return trip.candidates.filter(candidate => destinations.includes(candidate));
}

/** Applies one tap to the user's preferences and to those of every possible profile. */
export function updatePreferences(
  trip: Trip,
  update: (preferences: RoutePreferences) => RoutePreferences,
): Trip {
  return {
    ...trip,
    preferences: update(trip.preferences),
    allProfilePreferences: trip.allProfilePreferences.map(update),
  };
}

/** An answer that came too late to change the first destination still orders the later ones. */
export function advanceToNextDestination(trip: Trip): Trip {
  const latestRanking = trip.answers.find(
    ({mode, destinationIds}) => mode === trip.mode && destinationIds.length > 1,
  );
  return {
    ...updatePreferences(trip, preferences =>
      skipDestination(trip, preferences),
    ),
    rankingAnswer: latestRanking ?? trip.rankingAnswer,
    rankingDeadlineMs: 0,
    arrivedDestinationId: null,
  };
}

function setRouteFailure(
  trip: Trip,
  destinationIds: readonly string[],
  failure: RouteFailure | null,
): Trip {
  const changes = Object.fromEntries(destinationIds.map(id => [id, failure]));
  return {
    ...trip,
    failureByDestinationId: {...trip.failureByDestinationId, ...changes},
  };
}

export function addRouteFailure(
  trip: Trip,
  destinations: readonly Restroom[],
  failure: RouteFailure,
): Trip {
  return setRouteFailure(
    trip,
    destinations.map(({id}) => id),
    failure,
  );
}

export function addRouteAnswer(
  trip: Trip,
  answer: RouteAnswer,
  nowMs: number,
): Trip {
  const getRequestKey = ({mode, destinationIds}: RouteAnswer) =>
    [mode, ...destinationIds].join();
  const isTimelyRanking =
    answer.destinationIds.length > 1 && nowMs < trip.rankingDeadlineMs;
  return {
    ...setRouteFailure(trip, answer.destinationIds, null),
    answers: [
      answer,
      ...trip.answers.filter(
        other => getRequestKey(other) !== getRequestKey(answer),
      ),
    ],
    rankingAnswer: isTimelyRanking ? answer : trip.rankingAnswer,
  };
}

/** Lets the next answer for all candidates change the destination again. */
export function reopenRanking(
  trip: Trip,
  mode: TravelMode,
  nowMs: number,
): Trip {
  return {
    ...trip,
    mode,
    origin: trip.position,
    rankingDeadlineMs: nowMs + RANKING_TIMEOUT_MS,
    failureByDestinationId: {},
  };
}
