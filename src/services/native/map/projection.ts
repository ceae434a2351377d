import {toMercator, toWgs84} from '@turf/projection';

import type {Coordinates} from '@/models/apiTypes';
import {type Camera, toLngLat, type Viewport} from '@/models/geometry';

const HALF_WORLD_METERS = 20_037_508.34;
const METERS_PER_POINT_AT_ZOOM_0 = (2 * HALF_WORLD_METERS) / 256;
const FIT_MARGIN_PT = 40;
const MAX_FIT_ZOOM = 19;

/** The map's size and padding, in points. */
export interface MapFrame {
  width: number;
  height: number;
  top: number;
  bottom: number;
}

function fromMercator(x: number, y: number): Coordinates {
  const clampedX = Math.max(-HALF_WORLD_METERS, Math.min(x, HALF_WORLD_METERS));
  const [lng, lat] = toWgs84<[number, number]>([clampedX, y]);
  return {lat, lng};
}

/** Google's visible region omits the padding, where pins still show between the controls. These bounds include it. */
export function getViewport(
  camera: Camera,
  {width, height, top, bottom}: MapFrame,
): Viewport {
  const metersPerPoint = METERS_PER_POINT_AT_ZOOM_0 / 2 ** camera.zoom;
  const [x, y] = toMercator(toLngLat(camera.center));
  const halfWidthMeters = (width / 2) * metersPerPoint;
  const northY = y + ((height + top - bottom) / 2) * metersPerPoint;
  const northEast = fromMercator(x + halfWidthMeters, northY);
  const southWest = fromMercator(
    x - halfWidthMeters,
    northY - height * metersPerPoint,
  );
  return {
    ...camera,
    bounds: [southWest.lng, southWest.lat, northEast.lng, northEast.lat],
  };
}

function getExtent(values: readonly number[]) {
  const min = values.reduce((first, second) => Math.min(first, second));
  const max = values.reduce((first, second) => Math.max(first, second));
  return {middle: (min + max) / 2, length: max - min};
}

/** Replaces `fitToCoordinates`, which has no zoom limit and needs the padding to leave room. */
export function getFittingCamera(
  coordinates: readonly Coordinates[],
  {width, height, top, bottom}: MapFrame,
): Camera {
  const points = coordinates.map(point => toMercator(toLngLat(point)));
  const horizontal = getExtent(points.map(([x]) => x));
  const vertical = getExtent(points.map(([, y]) => y));
  const subtractMargins = (lengthPt: number) =>
    Math.max(lengthPt - 2 * FIT_MARGIN_PT, FIT_MARGIN_PT);
  const metersPerPoint = Math.max(
    horizontal.length / subtractMargins(width),
    vertical.length / subtractMargins(height - top - bottom),
  );
  return {
    center: fromMercator(horizontal.middle, vertical.middle),
    zoom: Math.min(
      Math.log2(METERS_PER_POINT_AT_ZOOM_0 / metersPerPoint),
      MAX_FIT_ZOOM,
    ),
  };
}
