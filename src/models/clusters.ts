import Supercluster from 'supercluster';

import type {Attribute, Coordinates, Restroom} from './apiTypes';
import {expandToCells} from './cells';
import {type ConfidenceLevel, getConfidenceLevel} from './confidence';
import {type Bounds, isInBounds, toLngLat, type Viewport} from './geometry';

/** 100 markers, less the position dot and the selected pin. */
const MAX_ITEM_COUNT = 98;
const CLUSTER_RADIUS_PT = 40;
const TILE_SIZE_PT = 256;
const WORLD_BOUNDS: Bounds = [-180, -90, 180, 90];

/** Restrooms that still overlap at this zoom are too close to separate on the map. */
export const MAX_CLUSTER_ZOOM = 19;

export interface PinItem {
  kind: 'pin';
  restroom: Restroom;
  level: ConfidenceLevel;
}

export interface ClusterItem {
  kind: 'cluster';
  /** The id of its first restroom, so that its marker stays mounted when other cells load. */
  id: string;
  coordinates: Coordinates;
  restrooms: Restroom[];
  restroomCount: number;
  greenCount: number;
}

/** The clusters of one zoom level. */
type ClusterLayer = Supercluster<
  PinItem,
  Pick<ClusterItem, 'kind' | 'id' | 'restrooms' | 'greenCount'>
>;

/** Clusters only the zoom levels and cells that are shown, since clustering them all takes several frames. */
export interface ClusterIndex {
  restrooms: readonly Restroom[];
  needs: readonly Attribute[];
  latestLayerByZoom: Map<number, {boundsKey: string; layer: ClusterLayer}>;
}

export function createClusterIndex(
  restrooms: readonly Restroom[],
  needs: readonly Attribute[],
): ClusterIndex {
  return {restrooms, needs, latestLayerByZoom: new Map()};
}

function createLayer(
  restrooms: readonly Restroom[],
  needs: readonly Attribute[],
  zoom: number,
): ClusterLayer {
  const layer: ClusterLayer = new Supercluster({
    radius: CLUSTER_RADIUS_PT,
    extent: TILE_SIZE_PT,
    minZoom: zoom,
    maxZoom: zoom,
    map: ({restroom, level}) => ({
      kind: 'cluster',
      id: restroom.id,
      restrooms: [restroom],
      greenCount: Number(level === 'green'),
    }),
    reduce: (total, added) => {
      total.restrooms.push(...added.restrooms);
      total.greenCount += added.greenCount;
    },
  });
  return layer.load(
    restrooms.map(restroom => ({
      type: 'Feature',
      geometry: {type: 'Point', coordinates: toLngLat(restroom)},
      properties: {
        kind: 'pin',
        restroom,
        level: getConfidenceLevel(restroom, needs),
      },
    })),
  );
}

/** A layer covers whole cells, so that a pan within them moves no cluster. */
function getLayer(
  {restrooms, needs, latestLayerByZoom}: ClusterIndex,
  bounds: Bounds,
  zoom: number,
): ClusterLayer {
  const cellBounds = expandToCells(bounds);
  const boundsKey = cellBounds.join();
  const latest = latestLayerByZoom.get(zoom);
  if (latest?.boundsKey === boundsKey) {
    return latest.layer;
  }
  const layer = createLayer(
    restrooms.filter(restroom => isInBounds(restroom, cellBounds)),
    needs,
    zoom,
  );
  latestLayerByZoom.set(zoom, {boundsKey, layer});
  return layer;
}

export function getMapItems(
  index: ClusterIndex,
  viewport: Viewport,
): Array<PinItem | ClusterItem> {
  const {bounds} = viewport;
  const zoom = Math.min(
    Math.max(Math.round(viewport.zoom), 0),
    MAX_CLUSTER_ZOOM,
  );
  const features = getLayer(index, bounds, zoom).getClusters(bounds, zoom);
  if (features.length > MAX_ITEM_COUNT && zoom > 0) {
    return getMapItems(index, {...viewport, zoom: zoom - 1});
  }
  return features.map(({geometry, properties}) => {
    if (properties.kind === 'pin') {
      return properties;
    }
    const {id, restrooms, greenCount} = properties;
    const [lng = 0, lat = 0] = geometry.coordinates;
    return {
      kind: 'cluster',
      id,
      coordinates: {lat, lng},
      restrooms,
      restroomCount: restrooms.length,
      greenCount,
    };
  });
}

/** The first zoom level past `currentZoom` that splits `cluster`, or Infinity when none does. */
export function getExpansionZoom(
  cluster: ClusterItem,
  currentZoom: number,
): number {
  const zoom = Math.round(currentZoom) + 1;
  if (zoom > MAX_CLUSTER_ZOOM) {
    return Infinity;
  }
  const layer = createLayer(cluster.restrooms, [], zoom);
  return layer.getClusters(WORLD_BOUNDS, zoom).length > 1
    ? zoom
    : getExpansionZoom(cluster, zoom);
}
