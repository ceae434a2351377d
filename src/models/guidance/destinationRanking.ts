import type {Attribute, KeyScheme, Restroom, RouteVariant} from '../apiTypes';
import {KEY_SCHEMES} from '../keyAccess';
import {isChairExcluded} from './emergency';
import {getDurationSeconds, type RouteAnswer} from './routeAnswer';

const STEP_FREE_NEEDS: readonly Attribute[] = [
  'wheelchair',
  'powerChair',
  'flatThreshold',
];

/** Every set of needs ranks destinations as one of these does. */
const DISTINCT_NEED_SETS: readonly Attribute[][] = [
  [],
  ['flatThreshold'],
  ['wheelchair'],
  ['powerChair'],
  ['wheelchair', 'powerChair'],
];

/** What ranks destinations on the phone. No request depends on it. */
export interface RoutePreferences {
  needs: readonly Attribute[];
  userKey: KeyScheme;
  variant: RouteVariant;
  skippedIds: readonly string[];
}

export interface RankingInput {
  /** At least one, nearest first. */
  candidates: readonly Restroom[];
  /** Supplies the travel times. Without it, candidates keep their order. */
  rankingAnswer: RouteAnswer | null;
  startedAtMs: number;
}

export function createRoutePreferences(
  needs: readonly Attribute[],
  userKey: KeyScheme,
): RoutePreferences {
  const variant = needs.some(need => STEP_FREE_NEEDS.includes(need))
    ? 'stepFree'
    : 'fastest';
  return {needs, userKey, variant, skippedIds: []};
}

export const ALL_PROFILE_PREFERENCES = DISTINCT_NEED_SETS.flatMap(needs =>
  KEY_SCHEMES.map(userKey => createRoutePreferences(needs, userKey)),
);

/** Compares two sort keys by their first differing element. */
function compareSortKeys(
  first: readonly number[],
  second: readonly number[],
): number {
  return (
    first
      .map((value, index) => value - (second[index] ?? 0))
      .find(difference => difference !== 0) ?? 0
  );
}

export function selectDestination(
  {candidates, rankingAnswer, startedAtMs}: RankingInput,
  {needs, userKey, variant, skippedIds}: RoutePreferences,
): Restroom {
  const getSeconds = ({id}: Restroom, routeVariant: RouteVariant) =>
    (rankingAnswer && getDurationSeconds(rankingAnswer, id, routeVariant)) ??
    Number.MAX_SAFE_INTEGER;
  const getSortKey = (restroom: Restroom) => [
    Number(skippedIds.includes(restroom.id)),
    Number(isChairExcluded(restroom, needs, {userKey, nowMs: startedAtMs})),
    getSeconds(restroom, variant),
    getSeconds(restroom, 'fastest'),
  ];
  return candidates.reduce((best, candidate) =>
    compareSortKeys(getSortKey(candidate), getSortKey(best)) < 0
      ? candidate
      : best,
  );
}

/** Skipping the last candidate returns to the first. */
export function skipDestination(
  input: RankingInput,
  preferences: RoutePreferences,
): RoutePreferences {
  const skippedIds = [
    ...preferences.skippedIds,
    selectDestination(input, preferences).id,
  ];
  const hasSkippedAll = input.candidates.every(({id}) =>
    skippedIds.includes(id),
  );
  return {...preferences, skippedIds: hasSkippedAll ? [] : skippedIds};
}

export function toggleVariant(preferences: RoutePreferences): RoutePreferences {
  return {
    ...preferences,
    variant: preferences.variant === 'stepFree' ? 'fastest' : 'stepFree',
  };
}
