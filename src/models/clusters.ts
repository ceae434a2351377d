import type {Attribute, Coordinates, Restroom} from './apiTypes';
import {expandToGrid} from './cells';
import {type ConfidenceLevel, getConfidenceLevel} from './confidence';
import {
  type Bounds,
  isInBounds,
  toCoordinates,
  type Viewport,
} from './geometry';
import {type Group, groupNearbyItems} from './groupNearbyItems';

/** 100 markers, less the position dot and the selected pin. */
const MAX_ITEM_COUNT = 98;
/** One touch target. A cluster is drawn at its first restroom, so markers are at least this far apart. */
const CLUSTER_RADIUS_PT = 48;
const BLOCK_SIZE_TILES = 2;

/** Up to this zoom, most loaded restrooms are on screen, so they are all grouped once and reused by each pan. */
const MAX_CACHED_ZOOM = 14;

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
  restrooms: Restroom[];
  restroomCount: number;
  greenCount: number;
}

type MapItem = PinItem | ClusterItem;

function createMapItem(
  restrooms: Group<Restroom>,
  needs: readonly Attribute[],
): MapItem {
  const [first] = restrooms;
  const restroomCount = restrooms.length;
  if (restroomCount === 1) {
    return {
      kind: 'pin',
      restroom: first,
      level: getConfidenceLevel(first, needs),
    };
  }
  return {
    kind: 'cluster',
    id: first.id,
    coordinates: toCoordinates(first),
    restrooms,
    restroomCount,
    greenCount: restrooms.filter(
      restroom => getConfidenceLevel(restroom, needs) === 'green',
    ).length,
  };
}

const groupCache = new WeakMap<
  readonly Restroom[],
  Map<number, Group<Restroom>[]>
>();

function getGroups(
  restrooms: readonly Restroom[],
  bounds: Bounds,
  zoom: number,
): Group<Restroom>[] {
  if (zoom > MAX_CACHED_ZOOM) {
    // Grouping whole blocks keeps a short pan from regrouping the restrooms on screen.
    const blockBounds = expandToGrid(
      bounds,
      (BLOCK_SIZE_TILES * 360) / 2 ** zoom,
    );
    const nearby = restrooms.filter(restroom =>
      isInBounds(restroom, blockBounds),
    );
    return groupNearbyItems(nearby, CLUSTER_RADIUS_PT, zoom);
  }
  const groupsByZoom =
    groupCache.get(restrooms) ?? new Map<number, Group<Restroom>[]>();
  const groups =
    groupsByZoom.get(zoom) ??
    groupNearbyItems(restrooms, CLUSTER_RADIUS_PT, zoom);
  groupCache.set(restrooms, groupsByZoom.set(zoom, groups));
  return groups;
}

export function getMapItems(
  restrooms: readonly Restroom[],
  needs: readonly Attribute[],
  viewport: Viewport,
): MapItem[] {
  const zoom = Math.min(Math.round(viewport.zoom), MAX_CLUSTER_ZOOM);
  const groups = getGroups(restrooms, viewport.bounds, zoom).filter(group =>
    group.some(restroom => isInBounds(restroom, viewport.bounds)),
  );
  return groups.length > MAX_ITEM_COUNT
    ? getMapItems(restrooms, needs, {...viewport, zoom: zoom - 1})
    : groups.map(group => createMapItem(group, needs));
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
  return groupNearbyItems(cluster.restrooms, CLUSTER_RADIUS_PT, zoom).length > 1
    ? zoom
    : getExpansionZoom(cluster, zoom);
}
