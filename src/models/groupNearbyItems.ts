import {degreesToRadians} from '@turf/helpers';

import type {Coordinates} from './apiTypes';

const TILE_SIZE_PT = 256;

/** A grid square is two radii wide, so a circle reaches this far from its center, in squares. */
const CIRCLE_EXTENTS = [-0.5, 0.5];

/** A bucket's key has this many low bits of a row and of a column, since a Map is fastest with small integers. */
const KEY_BIT_COUNT = 12;
const KEY_MASK = 2 ** KEY_BIT_COUNT - 1;

export type Group<Item> = [Item, ...Item[]];

/** A group's first item. */
interface Anchor<Item> extends Coordinates {
  /** The length on the map of a degree of latitude, in degrees of longitude. */
  latScale: number;
  group: Group<Item>;
}

function getBucketKey(column: number, row: number): number {
  return (
    ((Math.floor(row) & KEY_MASK) << KEY_BIT_COUNT) |
    (Math.floor(column) & KEY_MASK)
  );
}

function isWithinRadius(
  anchor: Anchor<unknown>,
  {lat, lng}: Coordinates,
  radiusDegrees: number,
): boolean {
  const dx = lng - anchor.lng;
  const dy = (lat - anchor.lat) * anchor.latScale;
  return dx * dx + dy * dy <= radiusDegrees * radiusDegrees;
}

/**
 * Adds each item to a group whose first item is within `radiusPt` on a map at
 * `zoom`, or else starts a group with it. Supercluster takes longer, because it
 * projects every item and builds a k-d tree first.
 */
export function groupNearbyItems<Item extends Coordinates>(
  items: readonly Item[],
  radiusPt: number,
  zoom: number,
): Group<Item>[] {
  const radiusDegrees = (radiusPt * 360) / (TILE_SIZE_PT * 2 ** zoom);
  const squareDegrees = 2 * radiusDegrees;
  const groups: Group<Item>[] = [];
  // A grid square's bucket lists the anchors that can reach into it.
  const buckets = new Map<number, Anchor<Item>[]>();

  function findAnchor(item: Item): Anchor<Item> | undefined {
    return buckets
      .get(getBucketKey(item.lng / squareDegrees, item.lat / squareDegrees))
      ?.find(anchor => isWithinRadius(anchor, item, radiusDegrees));
  }

  function addAnchor(item: Item): Anchor<Item> {
    const {lat, lng} = item;
    const latScale = 1 / Math.cos(degreesToRadians(lat));
    const anchor: Anchor<Item> = {lat, lng, latScale, group: [item]};
    groups.push(anchor.group);
    for (const rowOffset of CIRCLE_EXTENTS) {
      for (const columnOffset of CIRCLE_EXTENTS) {
        const key = getBucketKey(
          lng / squareDegrees + columnOffset,
          lat / squareDegrees + rowOffset,
        );
        const anchors = buckets.get(key) ?? [];
        anchors.push(anchor);
        buckets.set(key, anchors);
      }
    }
    return anchor;
  }

  let anchor: Anchor<Item> | undefined;
  for (const item of items) {
    // Restrooms come in geohash order, so most belong with the previous one.
    if (!anchor || !isWithinRadius(anchor, item, radiusDegrees)) {
      anchor = findAnchor(item);
    }
    if (anchor) {
      anchor.group.push(item);
    } else {
      anchor = addAnchor(item);
    }
  }
  return groups;
}
