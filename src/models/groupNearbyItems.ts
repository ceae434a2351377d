import {toMercator} from '@turf/projection';

import type {Coordinates} from './apiTypes';
import {toLngLat} from './geometry';

const EQUATOR_METERS = 40_075_017;
const TILE_SIZE_PT = 256;
const NEIGHBOR_OFFSETS = [-1, 0, 1];

export type Group<Item> = [Item, ...Item[]];

interface Anchor<Item> {
  x: number;
  y: number;
  group: Group<Item>;
}

function isWithinRadius(dx: number, dy: number, radius: number): boolean {
  return dx * dx + dy * dy <= radius * radius;
}

/**
 * Adds each item to the first group whose first item is within `radiusPt` on a
 * map at `zoom`, or else starts a group with it. Supercluster forms the same
 * groups, but takes longer, because it builds a k-d tree first.
 */
export function groupNearbyItems<Item extends Coordinates>(
  items: readonly Item[],
  radiusPt: number,
  zoom: number,
): Group<Item>[] {
  const radiusMeters = (radiusPt * EQUATOR_METERS) / (TILE_SIZE_PT * 2 ** zoom);
  const groups: Group<Item>[] = [];
  // A row is one radius high, and lists the anchors that can reach into it.
  const anchorsByRow = new Map<number, Anchor<Item>[]>();

  for (const item of items) {
    const [x, y] = toMercator(toLngLat(item));
    const row = Math.floor(y / radiusMeters);
    const nearAnchor = anchorsByRow
      .get(row)
      ?.find(anchor =>
        isWithinRadius(anchor.x - x, anchor.y - y, radiusMeters),
      );
    if (nearAnchor) {
      nearAnchor.group.push(item);
      continue;
    }
    const anchor: Anchor<Item> = {x, y, group: [item]};
    groups.push(anchor.group);
    for (const offset of NEIGHBOR_OFFSETS) {
      const anchors = anchorsByRow.get(row + offset) ?? [];
      anchors.push(anchor);
      anchorsByRow.set(row + offset, anchors);
    }
  }
  return groups;
}
