import memoizeOne from 'memoize-one';

import type {Attribute, Coordinates, Restroom} from './apiTypes';
import {expandToGrid} from './cells';
import {
  type ConfidenceLevel,
  countGreenRestrooms,
  getConfidenceLevel,
} from './confidence';
import {
  type Bounds,
  createBoundsPredicate,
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
const MAX_CACHED_ZOOM = 13;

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
    greenCount: countGreenRestrooms(restrooms, needs),
  };
}

const groupAllRestrooms = memoizeOne(groupNearbyItems<Restroom>);

function getGroups(
  restrooms: readonly Restroom[],
  bounds: Bounds,
  zoom: number,
): Group<Restroom>[] {
  if (zoom <= MAX_CACHED_ZOOM) {
    return groupAllRestrooms(restrooms, CLUSTER_RADIUS_PT, zoom);
  }
  // Grouping whole blocks keeps a short pan from regrouping the restrooms on screen.
  const blockBounds = expandToGrid(
    bounds,
    (BLOCK_SIZE_TILES * 360) / 2 ** zoom,
  );
  const nearby = restrooms.filter(createBoundsPredicate(blockBounds));
  return groupNearbyItems(nearby, CLUSTER_RADIUS_PT, zoom);
}

/** Joins whole groups, which is much less work than grouping their restrooms again. */
function joinNearbyGroups(
  groups: Group<Restroom>[],
  zoom: number,
): Group<Restroom>[] {
  const anchors = groups.map(group => ({
    lat: group[0].lat,
    lng: group[0].lng,
    group,
  }));
  return groupNearbyItems(anchors, CLUSTER_RADIUS_PT, zoom).map(
    ([first, ...others]) => {
      const joined: Group<Restroom> = [...first.group];
      others.forEach(({group}) => joined.push(...group));
      return joined;
    },
  );
}

export function getMapItems(
  restrooms: readonly Restroom[],
  needs: readonly Attribute[],
  viewport: Viewport,
): MapItem[] {
  const isVisible = createBoundsPredicate(viewport.bounds);
  const createItems = (groups: Group<Restroom>[], zoom: number): MapItem[] => {
    const visibleGroups = groups.filter(group => group.some(isVisible));
    // Groups off the screen are joined too, so that a short pan changes no cluster.
    return visibleGroups.length > MAX_ITEM_COUNT
      ? createItems(joinNearbyGroups(groups, zoom - 1), zoom - 1)
      : visibleGroups.map(group => createMapItem(group, needs));
  };
  const zoom = Math.min(Math.round(viewport.zoom), MAX_CLUSTER_ZOOM);
  return createItems(getGroups(restrooms, viewport.bounds, zoom), zoom);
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
