import type {
  AddRestroomRequest,
  ClosedReportRequest,
  ConfirmationRequest,
  DataSource,
  Entitlement,
  EntitlementRequest,
  HoursRequest,
  Place,
  Region,
  Restroom,
  Route,
  RouteRequest,
  TileCoordinate,
  TileStyle,
} from '@/models/apiTypes';

/**
 * The backend, as described by server/openapi.yaml. A call rejects with
 * ApiProblemError or ApiUnreachableError, unless its `signal` aborted it.
 */
export interface ApiClient {
  getRestrooms(geohashes: readonly string[]): Promise<Restroom[]>;
  addRestroom(request: AddRestroomRequest): Promise<Restroom>;
  submitConfirmation(request: ConfirmationRequest): Promise<Restroom>;
  reportClosed(
    restroomId: string,
    request: ClosedReportRequest,
  ): Promise<Restroom>;
  updateHours(restroomId: string, request: HoursRequest): Promise<Restroom>;
  searchPlaces(
    query: {q: string; geohash?: string},
    signal?: AbortSignal,
  ): Promise<Place[]>;
  getRoutes(request: RouteRequest, signal?: AbortSignal): Promise<Route[]>;
  verifyEntitlement(request: EntitlementRequest): Promise<Entitlement>;
  getRegion(
    geohashes: readonly string[],
    signal?: AbortSignal,
  ): Promise<Region>;
  getSources(): Promise<DataSource[]>;
  checkHealth(): Promise<void>;
  getTileUrl(style: TileStyle, tile: TileCoordinate): string;
}
