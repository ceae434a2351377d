import Supercluster from 'supercluster';

import type {Attribute, Coordinates, Restroom} from './apiTypes';
import {type ConfidenceLevel, getConfidenceLevel} from './confidence';
import {type Viewport, toLngLat} from './geometry';

/** 100 markers, less the position dot and the selected pin. */
const MAX_ITEM_COUNT = 98;
const CLUSTER_RADIUS_PT = 40;
const TILE_SIZE_PT = 256;

/** Restrooms that still overlap at this zoom are too close to separate on the map. */
export const MAX_CLUSTER_ZOOM = 19;

export interface PinItem {
  kind: 'pin';
  restroom: Restroom;
  level: ConfidenceLevel;
}

export interface ClusterItem {
  kind: 'cluster';
  id: number;
  coordinates: Coordinates;
  restroomCount: number;
  greenCount: number;
}

export type ClusterIndex = Supercluster<
  PinItem,
  {kind: 'cluster'; greenCount: number}
>;

export function createClusterIndex(
  restrooms: readonly Restroom[],
  needs: readonly Attribute[],
): ClusterIndex {
  const index: ClusterIndex = new Supercluster({
    radius: CLUSTER_RADIUS_PT,
    extent: TILE_SIZE_PT,
    maxZoom: MAX_CLUSTER_ZOOM,
    map: ({level}) => ({
      kind: 'cluster',
      greenCount: Number(level === 'green'),
    }),
    reduce: (total, {greenCount}) => {
      total.greenCount += greenCount;
    },
  });
  return index.load(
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

export function getMapItems(
  index: ClusterIndex,
  {bounds, zoom}: Viewport,
): Array<PinItem | ClusterItem> {
  let clusterZoom = Math.min(Math.round(zoom), MAX_CLUSTER_ZOOM);
  let features = index.getClusters(bounds, clusterZoom);
  while (features.length > MAX_ITEM_COUNT && clusterZoom > 0) {
    clusterZoom -= 1;
    features = index.getClusters(bounds, clusterZoom);
  }
  return features.map(({geometry, properties}) => {
    if (properties.kind === 'pin') {
      return properties;
    }
    const [lng = 0, lat = 0] = geometry.coordinates;
    return {
      kind: 'cluster',
      id: properties.cluster_id,
      coordinates: {lat, lng},
      restroomCount: properties.point_count,
      greenCount: properties.greenCount,
    };
  });
}

export function getClusterRestrooms(
  index: ClusterIndex,
  cluster: ClusterItem,
): Restroom[] {
  return index
    .getLeaves(cluster.id, Infinity)
    .map(leaf => leaf.properties.restroom);
}
