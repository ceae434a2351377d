import {constants, getPriority, setPriority} from 'node:os';

import workerpool from 'workerpool';

import type {Label} from '../labels/label.js';
import {placeLineLabels} from '../labels/lineLabels.js';
import {placePointLabels} from '../labels/pointLabels.js';
import type {NamedFeature} from '../tileQueries.js';
import {drawTile, type TileContent} from './drawTile.js';
import {createPngEncoder} from './indexedPng.js';
import {MAP_COLORS} from './mapColors.js';

const NICENESS_INCREMENT = 10;

const pngEncoders = {
  light: createPngEncoder(MAP_COLORS.light),
  dark: createPngEncoder(MAP_COLORS.dark),
  neutral: createPngEncoder(MAP_COLORS.neutral),
};

const methods = {
  placeLabels(points: NamedFeature[], lines: NamedFeature[]): Label[] {
    const pointLabels = placePointLabels(points);
    return [...placeLineLabels(lines, pointLabels), ...pointLabels];
  },

  renderPng(content: TileContent): Uint8Array {
    return pngEncoders[content.style](drawTile(content));
  },
};

export type RenderWorker = typeof methods;

// Drawing yields the processor to routing and every other request.
setPriority(
  Math.min(getPriority() + NICENESS_INCREMENT, constants.priority.PRIORITY_LOW),
);
workerpool.worker(methods);
