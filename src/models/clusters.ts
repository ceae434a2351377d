import Supercluster from 'supercluster';

import type {Attribute, Coordinates, Restroom} from './apiTypes';
import {CITY_ZOOM} from './camera';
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

interface PinItem {
  kind: 'pin';
  restroom: Restroom;
  level: ConfidenceLevel;
}

export interface ClusterItem {
  kind: 'cluster';
  /** The id of its first restroom, so that its marker stays mounted when other cells load. */
  id: string;
  coordinates: Coordinates;
  restroomCount: number;
  greenCount: number;
  getRestrooms: () => Restroom[];
}

/** A cluster has its first point's `restroom`, and the sum of `greenCount`. */
type PointProperties = {restroom: Restroom; greenCount: number};

/** The clusters of one zoom level, and the coarser ones that follow from them. */
type ClusterLayer = Supercluster<PointProperties, PointProperties>;

/** Clusters only the cells on screen, and no deeper than the map's zoom, to keep a pan within its frame. */
interface ClusterIndex {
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
    maxZoom: zoom,
    reduce: (total, added) => {
      total.greenCount += added.greenCount;
    },
  });
  return layer.load(
    restrooms.map(restroom => ({
      type: 'Feature',
      geometry: {type: 'Point', coordinates: toLngLat(restroom)},
      properties: {
        restroom,
        greenCount: Number(getConfidenceLevel(restroom, needs) === 'green'),
      },
    })),
  );
}

/** A layer covers whole cells, so that a pan within them moves no cluster. Zoomed out, it covers all that are loaded. */
function getLayer(
  {restrooms, needs, latestLayerByZoom}: ClusterIndex,
  bounds: Bounds,
  zoom: number,
): ClusterLayer {
  const layerBounds = zoom <= CITY_ZOOM ? WORLD_BOUNDS : expandToCells(bounds);
  const boundsKey = layerBounds.join();
  const latest = latestLayerByZoom.get(zoom);
  if (latest?.boundsKey === boundsKey) {
    return latest.layer;
  }
  const layer = createLayer(
    restrooms.filter(restroom => isInBounds(restroom, layerBounds)),
    needs,
    zoom,
  );
  latestLayerByZoom.set(zoom, {boundsKey, layer});
  return layer;
}

export function getMapItems(
  index: ClusterIndex,
  {bounds, zoom}: Viewport,
): Array<PinItem | ClusterItem> {
  let clusterZoom = Math.min(Math.max(Math.round(zoom), 0), MAX_CLUSTER_ZOOM);
  const layer = getLayer(index, bounds, clusterZoom);
  let features = layer.getClusters(bounds, clusterZoom);
  while (features.length > MAX_ITEM_COUNT && clusterZoom > 0) {
    clusterZoom -= 1;
    features = layer.getClusters(bounds, clusterZoom);
  }
  return features.map(({geometry, properties}) => {
    const {restroom, greenCount} = properties;
    if (!('cluster_id' in properties)) {
      const level = getConfidenceLevel(restroom, index.needs);
      return {kind: 'pin', restroom, level};
    }
    const [lng = 0, lat = 0] = geometry.coordinates;
    return {
      kind: 'cluster',
      id: restroom.id,
      coordinates: {lat, lng},
      restroomCount: properties.point_count,
      greenCount,
      getRestrooms: () =>
        layer
          .getLeaves(properties.cluster_id, Infinity)
          .map(leaf => leaf.properties.restroom),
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
  const layer = createLayer(cluster.getRestrooms(), [], zoom);
  return layer.getClusters(WORLD_BOUNDS, zoom).length > 1
    ? zoom
    : getExpansionZoom(cluster, zoom);
}
