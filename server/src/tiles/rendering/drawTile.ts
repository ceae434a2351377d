import {createCanvas, Path2D, type SKRSContext2D} from '@napi-rs/canvas';

import type {TileStyle} from '../../apiTypes.js';
import {getFont} from '../labels/fonts.js';
import type {Label} from '../labels/label.js';
import {getLineHeight} from '../labels/labelStyles.js';
import type {Layer} from '../layers.js';
import {
  PATH_OFFSET_POINTS,
  PIXELS_PER_POINT,
  TILE_SIZE_PIXELS,
  TILE_SIZE_POINTS,
} from '../tileGrid.js';
import type {TileShapes} from '../tileQueries.js';
import {getLineWidth, type LineLayer} from './lineWidths.js';
import {MAP_COLORS} from './mapColors.js';

export type TileContent = {
  style: TileStyle;
  zoom: number;
  shapes: TileShapes[];
  labels: Label[];
};

const ROAD_LAYERS: LineLayer[] = [
  'sidewalk',
  'path',
  'service',
  'pedestrian',
  'street',
  'link',
  'tertiary',
  'secondary',
  'primary',
  'motorway',
];
const MAX_CASING_POINTS = 0.8;
const CASING_TO_WIDTH_RATIO = 0.4;
/** A thinner road's fill and casing would blend into the land colour, so it is one plain line. */
const MIN_CASED_ROAD_POINTS = 0.7;
/** An outline in the fill colour covers the antialiasing gaps between the pieces of a subdivided area. */
const AREA_OUTLINE_POINTS = 0.8;
const BUILDING_OUTLINE_POINTS = 0.5;
const BUILDING_OUTLINE_MIN_ZOOM = 17;
const HALO_POINTS = 1.25;
/** Skia antialiases a shape differently when the canvas clips it, so the canvas extends past the tile. */
const CANVAS_MARGIN_PIXELS = 256;
const CANVAS_SIZE_PIXELS = TILE_SIZE_PIXELS + 2 * CANVAS_MARGIN_PIXELS;
/** Keeps coordinates off Skia's subpixel boundaries, where rounding would depend on the position in the tile. */
const ROUNDING_BIAS_PIXELS = 2 ** -10;

const canvas = createCanvas(CANVAS_SIZE_PIXELS, CANVAS_SIZE_PIXELS);

function getPaths(
  {shapes}: TileContent,
  layer: Layer,
  isBridge = false,
): Path2D[] {
  const layerShapes = shapes.find(
    candidate => candidate.layer === layer && candidate.isBridge === isBridge,
  );
  return layerShapes?.paths.split('\n').map(path => new Path2D(path)) ?? [];
}

function fillPaths(context: SKRSContext2D, paths: Path2D[], color: string) {
  context.fillStyle = color;
  paths.forEach(path => context.fill(path, 'evenodd'));
}

function strokePaths(
  context: SKRSContext2D,
  paths: Path2D[],
  color: string,
  widthPoints: number,
) {
  context.strokeStyle = color;
  context.lineWidth = widthPoints;
  paths.forEach(path => context.stroke(path));
}

function drawGround(context: SKRSContext2D, content: TileContent) {
  const colors = MAP_COLORS[content.style];
  const drawAreas = (layer: Layer, color: string) => {
    const paths = getPaths(content, layer);
    fillPaths(context, paths, color);
    strokePaths(context, paths, color, AREA_OUTLINE_POINTS);
  };
  const drawLines = (layer: LineLayer, color: string) => {
    const paths = [
      ...getPaths(content, layer),
      ...getPaths(content, layer, true),
    ];
    strokePaths(context, paths, color, getLineWidth(layer, content.zoom));
  };

  drawAreas('park', colors.park);
  drawAreas('sea', colors.water);
  drawAreas('water', colors.water);
  drawLines('river', colors.water);
  drawLines('stream', colors.water);
  drawAreas('pierArea', colors.land);
  drawLines('pier', colors.land);
  drawAreas('plaza', colors.land);
  drawLines('runway', colors.casing);

  const buildings = getPaths(content, 'building');
  fillPaths(context, buildings, colors.building);
  if (content.zoom >= BUILDING_OUTLINE_MIN_ZOOM) {
    strokePaths(context, buildings, colors.casing, BUILDING_OUTLINE_POINTS);
  }
  drawLines('railSiding', colors.rail);
  drawLines('rail', colors.rail);
}

/** All casings go under all fills, so roads of one level merge at their junctions. */
function drawRoads(
  context: SKRSContext2D,
  content: TileContent,
  isBridge: boolean,
) {
  const colors = MAP_COLORS[content.style];
  const roads = ROAD_LAYERS.map(layer => ({
    paths: getPaths(content, layer, isBridge),
    width: getLineWidth(layer, content.zoom),
  }));
  const casedRoads = roads.filter(road => road.width >= MIN_CASED_ROAD_POINTS);
  for (const road of roads.filter(
    candidate => !casedRoads.includes(candidate),
  )) {
    strokePaths(context, road.paths, colors.rail, road.width);
  }
  // A round cap on a bridge's casing would cross the road that leads onto it.
  context.lineCap = isBridge ? 'butt' : 'round';
  for (const {paths, width} of casedRoads) {
    const casingWidth = Math.min(
      MAX_CASING_POINTS,
      width * CASING_TO_WIDTH_RATIO,
    );
    strokePaths(context, paths, colors.casing, width + 2 * casingWidth);
  }
  context.lineCap = 'round';
  for (const {paths, width} of casedRoads) {
    strokePaths(context, paths, colors.road, width);
  }
}

function drawLabels(context: SKRSContext2D, content: TileContent) {
  const colors = MAP_COLORS[content.style];
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.lineWidth = 2 * HALO_POINTS;
  for (const {textLines, style, x, y, angle} of content.labels) {
    context.save();
    context.translate(x, y);
    context.rotate(angle);
    context.font = getFont(style);
    context.strokeStyle = style.haloColor
      ? colors[style.haloColor]
      : 'transparent';
    context.fillStyle = colors[style.color];
    const getLineY = (index: number) =>
      (index - (textLines.length - 1) / 2) * getLineHeight(style);
    textLines.forEach((text, index) =>
      context.strokeText(text, 0, getLineY(index)),
    );
    textLines.forEach((text, index) =>
      context.fillText(text, 0, getLineY(index)),
    );
    context.restore();
  }
}

/** Returns the tile's RGBA pixels. */
export function drawTile(content: TileContent): Uint8ClampedArray {
  const context = canvas.getContext('2d');
  context.reset();
  context.translate(CANVAS_MARGIN_PIXELS, CANVAS_MARGIN_PIXELS);
  context.translate(ROUNDING_BIAS_PIXELS, ROUNDING_BIAS_PIXELS);
  context.scale(PIXELS_PER_POINT, PIXELS_PER_POINT);
  context.lineJoin = 'round';
  context.lineCap = 'round';
  context.fillStyle = MAP_COLORS[content.style].land;
  context.fillRect(0, 0, TILE_SIZE_POINTS, TILE_SIZE_POINTS);
  context.translate(-PATH_OFFSET_POINTS, -PATH_OFFSET_POINTS);
  drawGround(context, content);
  drawRoads(context, content, false);
  drawRoads(context, content, true);
  context.translate(PATH_OFFSET_POINTS, PATH_OFFSET_POINTS);
  drawLabels(context, content);
  return context.getImageData(
    CANVAS_MARGIN_PIXELS,
    CANVAS_MARGIN_PIXELS,
    TILE_SIZE_PIXELS,
    TILE_SIZE_PIXELS,
  ).data;
}
