import {atom} from 'jotai';

import type {AppStore} from '@/atoms/appStore';
import {isOnlineAtom} from '@/atoms/connectivity';
import {needsAtom, userKeyAtom} from '@/atoms/profile';
import type {Restroom, TravelMode} from '@/models/apiTypes';
import type {PositionFix} from '@/models/geometry';
import {
  ALL_PROFILE_PREFERENCES,
  createRoutePreferences,
  toggleVariant,
} from '@/models/guidance/destinationRanking';
import {
  advanceToNextDestination,
  createTrip,
  getDestination,
  reopenRanking,
  selectDestinationsToRequest,
  type Trip,
  type TripOptions,
  updatePreferences,
} from '@/models/guidance/trip';
import {
  hasResumedElsewhere,
  isBetterOrigin,
  isFarFromOrigin,
  mergeCandidates,
  shouldReplaceCandidates,
} from '@/models/guidance/tripRestart';
import {
  applyFix,
  shouldRecalculate,
  synchronizeProgress,
} from '@/models/guidance/tripTracking';

import {RouteRequester} from './RouteRequester';

/** Holds one screen's trip, applies taps and fixes to it, and sends its route requests. */
export class TripController {
  /** Null until there is a position and a candidate. */
  readonly tripAtom = atom<Trip | null>(null);
  /** Signals each stop, including that of a trip which started and stopped between two renders. */
  readonly stopCountAtom = atom(0);
  private readonly requester: RouteRequester;
  private options: TripOptions;
  private lastRecalculatedAtMs = -Infinity;

  constructor(private readonly store: AppStore) {
    this.requester = new RouteRequester(store, update =>
      this.updateTrip(update),
    );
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
    if (candidates.length === 0) {
      return;
    }
    const trip = this.getTrip();
    if (!trip || shouldReplaceCandidates(trip, candidates, Date.now())) {
      this.store.set(
        this.tripAtom,
        createTrip(trip ?? this.options, candidates, position, Date.now()),
      );
      void this.requestRanking();
      return;
    }
    this.updateTrip(() => mergeCandidates(trip, candidates));
    if (!this.requester.isPending) {
      this.requestSingleRoutes('missing');
    }
  }

  handleFix(fix: PositionFix | null): void {
    const trip = this.getTrip();
    if (!trip) {
      return;
    }
    const correctsOrigin =
      fix !== null && isBetterOrigin(trip, fix, Date.now());
    if (
      !fix ||
      hasResumedElsewhere(trip, fix) ||
      (correctsOrigin && isFarFromOrigin(trip, fix))
    ) {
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
    if (!trip || this.requester.isPending || !this.store.get(isOnlineAtom)) {
      return;
    }
    const history = {
      lastOrigin: this.requester.lastOrigin ?? trip.origin,
      lastRecalculatedAtMs: this.lastRecalculatedAtMs,
    };
    if (shouldRecalculate(trip, history, Date.now())) {
      this.lastRecalculatedAtMs = Date.now();
      this.requestSingleRoutes('all');
    }
  }

  selectNextDestination(): void {
    this.updateTrip(advanceToNextDestination);
    this.requestSingleRoutes('missing');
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
    this.requester.abortRequests();
    this.options = this.getTrip() ?? this.options;
    this.store.set(this.tripAtom, null);
    this.store.set(this.stopCountAtom, count => count + 1);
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
    const trip = this.getTrip();
    const isAnswered =
      trip && (await this.requester.sendRequests(trip, [trip.candidates]));
    if (isAnswered) {
      this.requestSingleRoutes('missing');
    }
  }

  private requestSingleRoutes(scope: 'all' | 'missing'): void {
    const trip = this.getTrip();
    if (trip) {
      const destinations = selectDestinationsToRequest(trip, scope);
      void this.requester.sendRequests(
        trip,
        destinations.map(destination => [destination]),
      );
    }
  }
}
