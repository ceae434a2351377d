import type {OsmTags} from './osmFeature.js';

const MAX_INCLINE_PERCENT = 8.3;
const STEPPED_HIGHWAYS = ['steps', 'escalator', 'ladder'];
const IMPASSABLE_BARRIERS = [
  'step',
  'stile',
  'horse_stile',
  'kissing_gate',
  'turnstile',
  'full-height_turnstile',
];
const PASSABLE_KERBS = ['lowered', 'flush', 'no', 'none'];

/** Reads `12%`, `-12`, `7°`, `1:8` and the steeper end of `5-12%`. `up` and `down` give 0. */
function parseInclinePercent(incline: string): number {
  const numbers = (incline.replaceAll(',', '.').match(/\d*\.?\d+/g) ?? []).map(
    Number,
  );
  const [rise, run] = numbers;
  if (incline.includes(':') && rise && run) {
    return (100 * rise) / run;
  }
  const steepest = Math.max(0, ...numbers);
  return incline.includes('°')
    ? 100 * Math.tan((steepest * Math.PI) / 180)
    : steepest;
}

function isTooSteep(incline = ''): boolean {
  // Rounded so that 1:12, the standard ramp that the limit describes, is within it.
  const inclinePercent = Math.round(parseInclinePercent(incline) * 10) / 10;
  return incline.includes('steep') || inclinePercent > MAX_INCLINE_PERCENT;
}

/** A mapped kerb counts as raised unless its tags say otherwise. */
function hasRaisedKerb(tags: OsmTags): boolean {
  if (tags.kerb === undefined) {
    return tags.barrier === 'kerb' && tags.wheelchair !== 'yes';
  }
  return tags.kerb.split(';').some(kerb => !PASSABLE_KERBS.includes(kerb));
}

function hasBarrierTag(tags: OsmTags): boolean {
  return (
    tags.wheelchair === 'no' ||
    STEPPED_HIGHWAYS.includes(tags.highway ?? '') ||
    IMPASSABLE_BARRIERS.includes(tags.barrier ?? '') ||
    Number(tags.step_count) > 0 ||
    isTooSteep(tags.incline)
  );
}

export function isBarrierNode(tags: OsmTags): boolean {
  return hasBarrierTag(tags) || hasRaisedKerb(tags);
}

export function isBarrierWay(tags: OsmTags): boolean {
  const isConveying = (tags.conveying ?? 'no') !== 'no';
  // On any other way, `kerb` describes the kerb alongside, which a route does not cross.
  const isCrossing = [tags.footway, tags.cycleway, tags.path].includes(
    'crossing',
  );
  return (
    hasBarrierTag(tags) || isConveying || (isCrossing && hasRaisedKerb(tags))
  );
}
