import type {Feature, Geometry} from 'geojson';
import type {PoolClient} from 'pg';

export type OsmTags = Record<string, string>;

/** `id` is the OSM type and id: `n123`, `w45`, `r6`. An area has the id of its way or relation. */
export type OsmFeature = Feature<Geometry, OsmTags> & {id: string};

export type Bounds = [west: number, south: number, east: number, north: number];

/** `id` is stable across imports of the same area. The bounds of different regions may overlap. */
export type OsmRegion = {id: number; name: string; bounds: Bounds};

export type OsmLoaderInput = {
  client: PoolClient;
  region: OsmRegion;
  features: AsyncIterable<OsmFeature>;
  supportedCountries: string[];
  /** Accepts a refresh that drops an unusually large share of the region's restrooms. */
  allowRemovals?: boolean;
};
