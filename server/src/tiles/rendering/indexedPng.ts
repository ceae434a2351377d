import {encode} from 'fast-png';

import {TILE_SIZE_PIXELS} from '../tileGrid.js';
import type {ColorName, MapColors} from './mapColors.js';

type Rgb = [red: number, green: number, blue: number];

const SURFACE_COLORS: ColorName[] = [
  'land',
  'building',
  'park',
  'water',
  'road',
  'casing',
  'rail',
];
const TEXT_ON_HALO_COLORS: [ColorName, ColorName][] = [
  ['label', 'road'],
  ['label', 'building'],
  ['placeLabel', 'land'],
  ['parkLabel', 'park'],
  ['waterLabel', 'water'],
];
const SURFACE_BLEND_STEPS = 4;
const TEXT_BLEND_STEPS = 12;
const RGB_VALUE_COUNT = 2 ** 24;
const COMPRESSION_LEVEL = 6;

/** Evenly spaced colours from `fromHex` towards `toHex`, without the latter. */
function createGradient(
  fromHex: string,
  toHex: string,
  stepCount: number,
): Rgb[] {
  const from = Buffer.from(fromHex.slice(1), 'hex');
  const to = Buffer.from(toHex.slice(1), 'hex');
  return Array.from({length: stepCount}, (_, step) => {
    const blendChannel = (channel: number) =>
      Math.round(
        from.readUInt8(channel) +
          ((to.readUInt8(channel) - from.readUInt8(channel)) * step) /
            stepCount,
      );
    return [blendChannel(0), blendChannel(1), blendChannel(2)];
  });
}

/** A style's colours and the blends that antialiasing makes of them. Index 0 is land. */
function createPalette(colors: MapColors): Rgb[] {
  const blends = [
    ...SURFACE_COLORS.flatMap((from, index) =>
      SURFACE_COLORS.slice(index).flatMap(to =>
        createGradient(colors[from], colors[to], SURFACE_BLEND_STEPS),
      ),
    ),
    ...TEXT_ON_HALO_COLORS.flatMap(([text, halo]) =>
      createGradient(colors[text], colors[halo], TEXT_BLEND_STEPS),
    ),
  ];
  return [...new Map(blends.map(color => [color.join(), color])).values()];
}

function findNearestIndex(
  palette: Rgb[],
  [red = 0, green = 0, blue = 0]: Uint8ClampedArray,
): number {
  const distances = palette.map(
    color =>
      (color[0] - red) ** 2 + (color[1] - green) ** 2 + (color[2] - blue) ** 2,
  );
  return distances.indexOf(Math.min(...distances));
}

function encodeIndices(data: Uint8Array, palette: Rgb[]): Uint8Array {
  return encode(
    {
      width: TILE_SIZE_PIXELS,
      height: TILE_SIZE_PIXELS,
      channels: 1,
      data,
      palette,
    },
    {zlib: {level: COMPRESSION_LEVEL}},
  );
}

export function encodeEmptyTile(colors: MapColors): Uint8Array {
  return encodeIndices(
    new Uint8Array(TILE_SIZE_PIXELS ** 2),
    createPalette(colors).slice(0, 1),
  );
}

/**
 * Returns an encoder of RGBA pixels to an indexed PNG, which is a fraction of a true-colour one. The palette is
 * fixed for the style, because one chosen per tile would shift colours at tile edges.
 */
export function createPngEncoder(colors: MapColors) {
  const palette = createPalette(colors);
  // Holds the palette index plus 1; 0 means not yet computed.
  const lookupTable = new Uint8Array(RGB_VALUE_COUNT);

  return function encodePng(pixels: Uint8ClampedArray): Uint8Array {
    const pixelView = new DataView(pixels.buffer, pixels.byteOffset);
    const indices = new Uint8Array(TILE_SIZE_PIXELS ** 2);
    for (let pixelIndex = 0; pixelIndex < indices.length; pixelIndex++) {
      const offset = pixelIndex * 4;
      const rgb = pixelView.getUint32(offset) >>> 8;
      lookupTable[rgb] ||=
        findNearestIndex(palette, pixels.subarray(offset)) + 1;
      indices[pixelIndex] = lookupTable[rgb] - 1;
    }
    return encodeIndices(indices, palette);
  };
}
