import type {
  Coordinates,
  Restroom,
  Route,
  RouteRequest,
  RouteVariant,
  TravelMode,
} from '../apiTypes';
import {toCoordinates} from '../geometry';
import type {Language} from '../languages';
import {createRoutePath, type RoutePath} from './routePath';

const ROUTE_LANGUAGES: Record<Language, RouteRequest['language']> = {
  'en-US': 'en',
  'en-CA': 'en',
  'en-AU': 'en',
  'fr-CA': 'fr',
  'es-US': 'es',
};

/** The server's answer to one route request. */
export interface RouteAnswer {
  mode: TravelMode;
  destinationIds: string[];
  paths: RoutePath[];
}

export function createRouteRequest(
  origin: Coordinates,
  destinations: readonly Restroom[],
  mode: TravelMode,
  language: Language,
): RouteRequest {
  return {
    origin: toCoordinates(origin),
    destinations: destinations.map(toCoordinates),
    mode,
    language: ROUTE_LANGUAGES[language],
  };
}

export function createRouteAnswer(
  {origin, mode}: RouteRequest,
  destinations: readonly Restroom[],
  routes: readonly Route[],
): RouteAnswer {
  return {
    mode,
    destinationIds: destinations.map(({id}) => id),
    paths: routes.flatMap(route => {
      const destination = destinations[route.destinationIndex];
      return destination ? [createRoutePath(route, origin, destination)] : [];
    }),
  };
}

/** Null when `answer` has no `variant` route that reaches the destination. */
export function getDurationSeconds(
  {destinationIds, paths}: RouteAnswer,
  destinationId: string,
  variant: RouteVariant,
): number | null {
  return (
    paths.find(path => path.variant === variant)?.destinationDurationsSeconds[
      destinationIds.indexOf(destinationId)
    ] ?? null
  );
}

/** Falls back to the fastest path when no `preferredVariant` route reaches the destination. */
export function findPath(
  answer: RouteAnswer,
  destinationId: string,
  preferredVariant: RouteVariant,
): RoutePath | undefined {
  const variant =
    getDurationSeconds(answer, destinationId, preferredVariant) === null
      ? 'fastest'
      : preferredVariant;
  return answer.paths.find(
    path =>
      path.variant === variant &&
      answer.destinationIds[path.destinationIndex] === destinationId,
  );
}
