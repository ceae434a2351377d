import type {ApiClient} from '@/api/ApiClient';
import type {
  AddRestroomRequest,
  ClosedReportRequest,
  ConfirmationRequest,
  DataSource,
  EntitlementRequest,
  HoursRequest,
  Place,
  Restroom,
  RouteRequest,
  TileCoordinate,
  TileStyle,
} from '@/models/apiTypes';

import {createFakeRegion} from './api/createFakeRegion';
import {createFakeRoutes, type GetRouteDelay} from './api/createFakeRoutes';
import {FakeBackend} from './api/FakeBackend';
import {FakeNetwork} from './api/FakeNetwork';

const MAX_PLACE_COUNT = 20;

export class FakeApiClient implements ApiClient {
  readonly network = new FakeNetwork();
  readonly backend: FakeBackend;
  sources: DataSource[] = [
    {
      name: 'OpenStreetMap',
      attribution: '© OpenStreetMap contributors',
      disclaimer: null,
      url: 'https://www.openstreetmap.org/copyright',
      importedAt: '2026-01-01T00:00:00.000Z',
    },
  ];
  getRouteDelaySeconds: GetRouteDelay = () => 0;
  private readonly places: readonly Place[];

  constructor({
    restrooms = [],
    places = [],
  }: {restrooms?: readonly Restroom[]; places?: readonly Place[]} = {}) {
    this.backend = new FakeBackend(restrooms);
    this.places = places;
  }

  getRestrooms(geohashes: readonly string[]) {
    return this.network.sendRequest('getRestrooms', geohashes, () =>
      this.backend.getRestrooms(geohashes),
    );
  }

  addRestroom(request: AddRestroomRequest) {
    return this.network.sendRequest('addRestroom', request, () =>
      this.backend.addRestroom(request),
    );
  }

  submitConfirmation(request: ConfirmationRequest) {
    return this.network.sendRequest('submitConfirmation', request, () =>
      this.backend.addConfirmation(request),
    );
  }

  reportClosed(restroomId: string, request: ClosedReportRequest) {
    return this.network.sendRequest(
      'reportClosed',
      {restroomId, ...request},
      () => this.backend.addClosedReport(restroomId, request),
    );
  }

  updateHours(restroomId: string, request: HoursRequest) {
    return this.network.sendRequest(
      'updateHours',
      {restroomId, ...request},
      () => this.backend.editHours(restroomId, request),
    );
  }

  searchPlaces(query: {q: string; geohash?: string}, signal?: AbortSignal) {
    const text = query.q.trim().toLowerCase();
    const findPlaces = () =>
      this.places
        .filter(({name}) => name.toLowerCase().includes(text))
        .slice(0, MAX_PLACE_COUNT);
    return this.network.sendRequest('searchPlaces', query, findPlaces, signal);
  }

  getRoutes(request: RouteRequest, signal?: AbortSignal) {
    return this.network.sendRequest(
      'getRoutes',
      request,
      () => createFakeRoutes(request, this.getRouteDelaySeconds),
      signal,
    );
  }

  verifyEntitlement(request: EntitlementRequest) {
    return this.network.sendRequest('verifyEntitlement', request, () =>
      this.backend.entitlements.verifyReceipt(request),
    );
  }

  getRegion(geohashes: readonly string[], signal?: AbortSignal) {
    return this.network.sendRequest(
      'getRegion',
      geohashes,
      () =>
        createFakeRegion(
          geohashes,
          this.backend.getRestrooms(geohashes),
          this.places,
        ),
      signal,
    );
  }

  getSources() {
    return this.network.sendRequest('getSources', null, () => this.sources);
  }

  checkHealth() {
    return this.network.sendRequest('checkHealth', null, () => undefined);
  }

  getTileUrl(style: TileStyle, {z, x, y}: TileCoordinate) {
    return `https://api.alcove.test/tiles/${style}/${z}/${x}/${y}.png`;
  }
}
