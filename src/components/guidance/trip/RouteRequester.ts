import {ApiProblemError} from '@/api/errors';
import {type AppStore, servicesAtom} from '@/atoms/appStore';
import {languageAtom} from '@/atoms/preferences';
import type {Coordinates, Restroom} from '@/models/apiTypes';
import {
  createRouteAnswer,
  createRouteRequest,
} from '@/models/guidance/routeAnswer';
import {
  addRouteAnswer,
  addRouteFailure,
  type Trip,
} from '@/models/guidance/trip';

/** Sends a trip's route requests, and records each outcome through `updateTrip`. */
export class RouteRequester {
  lastOrigin: Coordinates | null = null;
  private pendingBatch: AbortController | null = null;

  constructor(
    private readonly store: AppStore,
    private readonly updateTrip: (update: (trip: Trip) => Trip) => void,
  ) {}

  get isPending(): boolean {
    return this.pendingBatch !== null;
  }

  abortRequests(): void {
    this.pendingBatch?.abort();
    this.pendingBatch = null;
  }

  /** Replaces the pending requests by one for each destination list. Resolves to whether all were answered. */
  async sendRequests(
    trip: Trip,
    destinationLists: (readonly Restroom[])[],
  ): Promise<boolean> {
    this.abortRequests();
    const batch = new AbortController();
    this.pendingBatch = batch;
    const results = await Promise.all(
      destinationLists.map(destinations =>
        this.sendRequest(trip, destinations, batch.signal),
      ),
    );
    if (batch.signal.aborted) {
      return false;
    }
    this.pendingBatch = null;
    return results.every(Boolean);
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
    this.lastOrigin = position;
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
