import {driveSide} from '@rapideditor/country-coder';

import {
  hasOplTags,
  parseOplPosition,
  parseOplTags,
  replaceOplTags,
} from './opl.js';
import type {OsmTags} from './osmFeature.js';
import {isBarrierNode, isBarrierWay} from './stepFreeBarriers.js';

const DRIVING_SIDE_SAMPLE_INTERVAL = 1000;

/** Valhalla splits a way at these barriers, and each stops cars in its own manner. */
const VALHALLA_NODE_BARRIERS = [
  'bar',
  'block',
  'bollard',
  'chain',
  'cycle_barrier',
  'kissing_gate',
  'motorcycle_barrier',
  'sump_buster',
];

/** Keeps the wheelchair tag only on a barrier: in Valhalla, `yes` overrides access=no and foot=no. */
function setWheelchairTag(tags: OsmTags, isBarrier: boolean): OsmTags {
  if (isBarrier) {
    return {...tags, wheelchair: 'no'};
  }
  return Object.fromEntries(
    Object.entries(tags).filter(([key]) => key !== 'wheelchair'),
  );
}

function retagNode(line: string): string {
  const tags = parseOplTags(line);
  const isBarrier = isBarrierNode(tags);
  if (isBarrier && !VALHALLA_NODE_BARRIERS.includes(tags.barrier ?? '')) {
    // Valhalla applies a node's wheelchair tag only where it splits the way, as it does at a gate.
    tags.barrier = 'gate';
  }
  return replaceOplTags(line, setWheelchairTag(tags, isBarrier));
}

function retagWay(line: string, drivingSide: string): string {
  const tags = {driving_side: drivingSide, ...parseOplTags(line)};
  return replaceOplTags(line, setWheelchairTag(tags, isBarrierWay(tags)));
}

/**
 * Returns a function that rewrites the OPL lines of one extract, in file order, for Valhalla.
 *
 * Valhalla's wheelchair profile passes most barriers unless they have `wheelchair=no`. It also
 * takes the driving side from country borders, which a city or state extract lacks, so each way
 * is tagged with the side at the majority of the extract's nodes.
 */
export function createRoadRetagger(): (line: string) => string {
  let nodeCount = 0;
  let leftSideMajority = 0;

  return line => {
    if (line.startsWith('n')) {
      if (nodeCount % DRIVING_SIDE_SAMPLE_INTERVAL === 0) {
        leftSideMajority +=
          driveSide(parseOplPosition(line)) === 'left' ? 1 : -1;
      }
      nodeCount += 1;
      return hasOplTags(line) ? retagNode(line) : line;
    }
    if (line.startsWith('w')) {
      return retagWay(line, leftSideMajority > 0 ? 'left' : 'right');
    }
    return line;
  };
}
