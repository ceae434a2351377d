import type {NamedFeature} from '../tileQueries.js';
import {measureTextWidth} from './fonts.js';
import {areColliding, isRepeatedWithin, type Label} from './label.js';
import {getLineHeight, POINT_LABEL_STYLES} from './labelStyles.js';
import {getStationLabel, wrapText} from './labelText.js';

const MAX_WIDTH_POINTS = 160;
const MAX_TEXT_LINES = 3;
const GAP_POINTS = 14;
const REPEAT_DISTANCE_POINTS = 170;

function createPointLabels({layer, name, positions}: NamedFeature): Label[] {
  const style = POINT_LABEL_STYLES.find(candidate => candidate.layer === layer);
  if (!style) {
    return [];
  }
  const textLines = wrapText(
    layer === 'stationName' ? getStationLabel(name) : name,
  );
  const width = Math.max(
    0,
    ...textLines.map(line => measureTextWidth(line, style)),
  );
  const height = textLines.length * getLineHeight(style);
  return width > MAX_WIDTH_POINTS || textLines.length > MAX_TEXT_LINES
    ? []
    : positions.map(([x, y]) => ({
        textLines,
        style,
        x,
        y,
        angle: 0,
        width,
        height,
      }));
}

/**
 * A point label may cross a block's edge, so both blocks must decide alike. It therefore yields to every
 * candidate of higher priority, shown or not, which keeps the decision within POINT_LABEL_MARGIN_POINTS.
 */
export function placePointLabels(points: NamedFeature[]): Label[] {
  const candidates = points.flatMap(createPointLabels);
  return candidates.filter(
    (label, index) =>
      !candidates
        .slice(0, index)
        .some(
          other =>
            areColliding(label, other, GAP_POINTS) ||
            isRepeatedWithin(label, other, REPEAT_DISTANCE_POINTS),
        ),
  );
}
