import type {Camera, Viewport} from '@/models/geometry';

const SCREEN_WIDTH_PT = 390;
const SCREEN_HEIGHT_PT = 844;

export function createViewport({center, zoom}: Camera): Viewport {
  const degreesPerPoint = 360 / (256 * 2 ** zoom);
  const halfWidth = (SCREEN_WIDTH_PT / 2) * degreesPerPoint;
  const halfHeight =
    (SCREEN_HEIGHT_PT / 2) *
    degreesPerPoint *
    Math.cos((center.lat * Math.PI) / 180);
  return {
    center,
    zoom,
    bounds: [
      center.lng - halfWidth,
      center.lat - halfHeight,
      center.lng + halfWidth,
      center.lat + halfHeight,
    ],
  };
}
