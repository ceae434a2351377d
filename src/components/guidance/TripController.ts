import {atom} from 'jotai';

import {ApiProblemError} from '@/api/errors';
import {type AppStore, servicesAtom} from '@/atoms/appStore';
import {isOnlineAtom} from '@/atoms/connectivity';
import {languageAtom} from '@/atoms/preferences';
import {needsAtom, userKeyAtom} from '@/atoms/profile';
import type {Coordinates, Restroom, TravelMode} from '@/models/apiTypes';
import {
  ALL_PROFILE_PREFERENCES,
  createRoutePreferences,
  skipDestination,
  toggleVariant,
} from '@/models/destinationRanking';
import type {PositionFix} from '@/models/geometry';
import {createRouteAnswer, createRouteRequest} from '@/models/routeAnswer';
import {
  addRouteAnswer,
  addRouteFailure,
  createTrip,
  getDestination,
  reopenRanking,
  selectDestinationsToRequest,
  type Trip,
  type TripOptions,
  updatePreferences,
} from '@/models/trip';
import {
  appendCandidates,
  isBetterOrigin,
  isFarFromOrigin,
  selectNewCandidates,
  shouldReplaceCandidates,
} from '@/models/tripRestart';
import {
  applyFix,
  shouldRecalculate,
  synchronizeProgress,
} from '@/models/tripTracking';

/** Holds one screen's trip, applies taps and fixes to it, and sends its route requests. */
export class TripController {
  /** Null until there is a position and a candidate. */
  readonly tripAtom = atom<Trip | null>(null);
  private options: TripOptions;
  private pendingRequests: AbortController | null = null;
  private lastRequestOrigin: Coordinates | null = null;
  private lastRecalculatedAtMs = -Infinity;

  constructor(private readonly store: AppStore) {
    this.options = {
      mode: 'walking',
      preferences: createRoutePreferences(
        store.get(needsAtom),
        store.get(userKeyAtom),
      ),
      allProfilePreferences: ALL_PROFILE_PREFERENCES,
    };
  }

  /** Starts the trip, or gives a running trip the candidates that loaded since. */
  offerCandidates(
    candidates: readonly Restroom[],
    position: PositionFix,
  ): void {
    const trip = this.getTrip();
    const newCandidates = trip
      ? selectNewCandidates(trip, candidates)
      : candidates;
    if (newCandidates.length === 0) {
      return;
    }
    if (!trip || shouldReplaceCandidates(trip, newCandidates, Date.now())) {
      this.store.set(
        this.tripAtom,
        createTrip(trip ?? this.options, candidates, position, Date.now()),
      );
      void this.requestRanking();
      return;
    }
    this.updateTrip(() => appendCandidates(trip, newCandidates));
    if (!this.pendingRequests) {
      void this.requestSingleRoutes('missing');
    }
  }

  handleFix(fix: PositionFix | null): void {
    const trip = this.getTrip();
    if (!trip) {
      return;
    }
    const correctsOrigin =
      fix !== null && isBetterOrigin(trip, fix, Date.now());
    if (!fix || (correctsOrigin && isFarFromOrigin(trip, fix))) {
      this.stopTrip();
      return;
    }
    this.updateTrip(() =>
      applyFix(correctsOrigin ? {...trip, origin: fix} : trip, fix, Date.now()),
    );
    this.recalculateIfNeeded();
  }

  recalculateIfNeeded(): void {
    const trip = this.getTrip();
    if (!trip || this.pendingRequests || !this.store.get(isOnlineAtom)) {
      return;
    }
    const history = {
      lastOrigin: this.lastRequestOrigin ?? trip.origin,
      lastRecalculatedAtMs: this.lastRecalculatedAtMs,
    };
    if (shouldRecalculate(trip, history, Date.now())) {
      this.lastRecalculatedAtMs = Date.now();
      void this.requestSingleRoutes('all');
    }
  }

  selectNextDestination(): void {
    this.updateTrip(trip => ({
      ...updatePreferences(trip, preferences =>
        skipDestination(trip, preferences),
      ),
      rankingDeadlineMs: 0,
      arrivedDestinationId: null,
    }));
    void this.requestSingleRoutes('missing');
  }

  selectMode(mode: TravelMode): void {
    if (mode !== this.getTrip()?.mode) {
      this.restartRanking(mode);
    }
  }

  toggleStepFree(): void {
    this.updateTrip(trip => updatePreferences(trip, toggleVariant));
    const trip = this.getTrip();
    if (trip && isFarFromOrigin(trip, trip.position)) {
      this.restartRanking(trip.mode);
    }
  }

  acceptSteps(): void {
    this.updateTrip(trip => ({
      ...trip,
      stepsAcceptedDestinationId: getDestination(trip).id,
    }));
  }

  /** Keeps the user's choices for the next `offerCandidates`. */
  stopTrip(): void {
    this.pendingRequests?.abort();
    this.options = this.getTrip() ?? this.options;
    this.store.set(this.tripAtom, null);
  }

  private getTrip(): Trip | null {
    return this.store.get(this.tripAtom);
  }

  private updateTrip(update: (trip: Trip) => Trip): void {
    this.store.set(
      this.tripAtom,
      trip => trip && synchronizeProgress(update(trip), Date.now()),
    );
  }

  private restartRanking(mode: TravelMode): void {
    this.updateTrip(trip => reopenRanking(trip, mode, Date.now()));
    void this.requestRanking();
  }

  private async requestRanking(): Promise<void> {
    const isAnswered = await this.sendRequests(({candidates}) => [candidates]);
    if (isAnswered) {
      await this.requestSingleRoutes('missing');
    }
  }

  private requestSingleRoutes(scope: 'all' | 'missing'): Promise<boolean> {
    return this.sendRequests(trip =>
      selectDestinationsToRequest(trip, scope).map(destination => [
        destination,
      ]),
    );
  }

  /** Replaces the pending requests by one for each destination list. Resolves to whether all were answered. */
  private async sendRequests(
    selectDestinationLists: (trip: Trip) => (readonly Restroom[])[],
  ): Promise<boolean> {
    const trip = this.getTrip();
    if (!trip) {
      return false;
    }
    const requests = new AbortController();
    this.pendingRequests?.abort();
    this.pendingRequests = requests;
    const results = await Promise.all(
      selectDestinationLists(trip).map(destinations =>
        this.sendRequest(trip, destinations, requests.signal),
      ),
    );
    if (this.pendingRequests === requests) {
      this.pendingRequests = null;
    }
    return !requests.signal.aborted && results.every(Boolean);
  }

  private async sendRequest(
    {position, mode}: Trip,
    destinations: readonly Restroom[],
    signal: AbortSignal,
  ): Promise<boolean> {
    const request = createRouteRequest(
      position,
      destinations,
      mode,
      this.store.get(languageAtom),
    );
    this.lastRequestOrigin = position;
    try {
      const routes = await this.store
        .get(servicesAtom)
        .apiClient.getRoutes(request, signal);
      const answer = createRouteAnswer(request, destinations, routes);
      this.updateTrip(trip =>
        signal.aborted ? trip : addRouteAnswer(trip, answer, Date.now()),
      );
      return true;
    } catch (error) {
      const failure =
        error instanceof ApiProblemError && error.problem.code === 'no_route'
          ? 'noRoute'
          : 'unavailable';
      this.updateTrip(trip =>
        signal.aborted ? trip : addRouteFailure(trip, destinations, failure),
      );
      return false;
    }
  }
}
