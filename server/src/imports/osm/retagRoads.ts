import {driveSide} from '@rapideditor/country-coder';

import {parseOplPosition, parseOplTags, replaceOplTags} from './opl.js';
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

function retagNode(line: string): string {
  const tags = parseOplTags(line);
  if (!isBarrierNode(tags)) {
    return line;
  }
  // Valhalla applies a node's wheelchair tag only where it splits the way, as it does at a gate.
  const barrier =
    VALHALLA_NODE_BARRIERS.find(value => value === tags.barrier) ?? 'gate';
  return replaceOplTags(line, {...tags, barrier, wheelchair: 'no'});
}

function retagWay(line: string, drivingSide: string): string {
  const tags = parseOplTags(line);
  if (isBarrierWay(tags)) {
    tags.wheelchair = 'no';
  } else {
    // In Valhalla, wheelchair=yes overrides access=no and foot=no.
    delete tags.wheelchair;
  }
  return replaceOplTags(line, {driving_side: drivingSide, ...tags});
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
      return retagNode(line);
    }
    if (line.startsWith('w')) {
      return retagWay(line, leftSideMajority > 0 ? 'left' : 'right');
    }
    return line;
  };
}
