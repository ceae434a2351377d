import {constants, setPriority} from 'node:os';

import {createCanvas} from '@napi-rs/canvas';
import workerpool from 'workerpool';

import type {Label} from '../labels/label.js';
import {placeLineLabels} from '../labels/lineLabels.js';
import {placePointLabels} from '../labels/pointLabels.js';
import {TILE_SIZE_PIXELS} from '../tileGrid.js';
import type {NamedFeature} from '../tileQueries.js';
import {drawTile, type TileContent} from './drawTile.js';
import {createPngEncoder} from './indexedPng.js';
import {MAP_COLORS} from './mapColors.js';

const canvas = createCanvas(TILE_SIZE_PIXELS, TILE_SIZE_PIXELS);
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
    drawTile(canvas.getContext('2d'), content);
    return pngEncoders[content.style](canvas.data());
  },
};

export type RenderWorker = typeof methods;

// Drawing yields the processor to routing and every other request.
setPriority(constants.priority.PRIORITY_BELOW_NORMAL);
workerpool.worker(methods);
