import type {NamedFeature} from '../tileQueries.js';
import {measureTextWidth} from './fonts.js';
import {
  areColliding,
  getHalfExtent,
  isRepeatedWithin,
  type Label,
} from './label.js';
import {BLOCK_SIZE_POINTS, LABEL_OVERFLOW_POINTS} from './labelBlock.js';
import {getLineHeight, LINE_LABEL_STYLES} from './labelStyles.js';
import {abbreviateStreetName} from './labelText.js';

const GAP_POINTS = 8;
const REPEAT_DISTANCE_POINTS = 300;
const CANDIDATE_STEP_POINTS = 20;
/** A street that its name would nearly cover is labelled at a deeper zoom. */
const MIN_LINE_TO_LABEL_RATIO = 1.6;
/** The clearance from a block's edge along the street, where the next block may repeat the name. */
const EDGE_CLEARANCE_POINTS = 48;

/** The straight segments of a line, longest first, each with the angle at which its text is upright. */
function getSegments(positions: NamedFeature['positions']) {
  return positions
    .flatMap(([endX, endY], index) => {
      const start = positions[index - 1];
      if (!start) {
        return [];
      }
      const [startX, startY] = start;
      return {
        centerX: (startX + endX) / 2,
        centerY: (startY + endY) / 2,
        length: Math.hypot(endX - startX, endY - startY),
        angle: Math.atan((endY - startY) / (endX - startX)),
      };
    })
    .sort((first, second) => second.length - first.length);
}

/** Yields each position where the name fits on a segment, from the segment's centre outwards. */
function* generateCandidates({
  layer,
  name,
  positions,
}: NamedFeature): Generator<Label> {
  const style = LINE_LABEL_STYLES.find(candidate => candidate.layer === layer);
  if (!style) {
    return;
  }
  const text = abbreviateStreetName(name);
  const width = measureTextWidth(text, style);
  const label = {textLines: [text], style, width, height: getLineHeight(style)};
  const segments = getSegments(positions);
  const lineLength = segments.reduce((total, {length}) => total + length, 0);
  if (lineLength < width * MIN_LINE_TO_LABEL_RATIO) {
    return;
  }
  for (const {centerX, centerY, length, angle} of segments) {
    for (
      let distance = 0;
      distance <= (length - width) / 2;
      distance += CANDIDATE_STEP_POINTS
    ) {
      for (const offset of [distance, -distance]) {
        yield {
          ...label,
          angle,
          x: centerX + offset * Math.cos(angle),
          y: centerY + offset * Math.sin(angle),
        };
      }
    }
  }
}

function isInsideBlock(label: Label): boolean {
  const padded = {...label, width: label.width + 2 * EDGE_CLEARANCE_POINTS};
  const center = BLOCK_SIZE_POINTS / 2;
  const reach = center - LABEL_OVERFLOW_POINTS;
  return (
    Math.abs(label.x - center) + getHalfExtent(padded, 0) < reach &&
    Math.abs(label.y - center) + getHalfExtent(padded, Math.PI / 2) < reach
  );
}

/** Places names greedily along `lines`. They stay inside the block, so no other block depends on them. */
export function placeLineLabels(
  lines: NamedFeature[],
  pointLabels: Label[],
): Label[] {
  const lineLabels: Label[] = [];
  for (const line of lines) {
    for (const label of generateCandidates(line)) {
      const collides = (other: Label) => areColliding(label, other, GAP_POINTS);
      if (
        isInsideBlock(label) &&
        !lineLabels.some(other =>
          isRepeatedWithin(label, other, REPEAT_DISTANCE_POINTS),
        ) &&
        !lineLabels.some(collides) &&
        !pointLabels.some(collides)
      ) {
        lineLabels.push(label);
      }
    }
  }
  return lineLabels;
}
