import type {Layer} from '../layers.js';
import type {ColorName} from '../rendering/mapColors.js';

export const FONT_WEIGHTS = ['Medium', 'SemiBold'] as const;

const LINE_HEIGHT_RATIO = 1.15;

export type LabelStyle = {
  layer: Layer;
  sizePoints: number;
  weight: (typeof FONT_WEIGHTS)[number];
  color: ColorName;
  haloColor: ColorName | null;
  minZoom: number;
  maxZoom: number;
};

const DEFAULTS = {
  weight: 'Medium',
  color: 'label',
  haloColor: 'land',
  minZoom: 0,
  maxZoom: Infinity,
} as const;
const PLACE = {...DEFAULTS, weight: 'SemiBold', color: 'placeLabel'} as const;
const STREET = {...DEFAULTS, sizePoints: 10, haloColor: 'road'} as const;
const WATER = {
  ...DEFAULTS,
  sizePoints: 10,
  color: 'waterLabel',
  // A halo would cut through the bridges that a river's name crosses.
  haloColor: null,
} as const;

/** In descending priority. */
export const POINT_LABEL_STYLES: LabelStyle[] = [
  {...PLACE, layer: 'cityName', sizePoints: 16, maxZoom: 14},
  {...PLACE, layer: 'townName', sizePoints: 13, maxZoom: 14},
  {...PLACE, layer: 'suburbName', sizePoints: 11.5, maxZoom: 15},
  {...PLACE, layer: 'neighbourhoodName', sizePoints: 10.5, maxZoom: 15},
  {...PLACE, layer: 'stationName', sizePoints: 10},
  {...WATER, layer: 'waterName'},
  {
    ...DEFAULTS,
    layer: 'parkName',
    sizePoints: 10,
    color: 'parkLabel',
    haloColor: 'park',
  },
  {...DEFAULTS, layer: 'buildingName', sizePoints: 9.5, haloColor: 'building'},
];

/** In descending priority. */
export const LINE_LABEL_STYLES: LabelStyle[] = [
  {...STREET, layer: 'motorway', minZoom: 13},
  {...STREET, layer: 'primary', minZoom: 13},
  {...WATER, layer: 'river', minZoom: 14},
  {...STREET, layer: 'secondary', minZoom: 14},
  {...STREET, layer: 'tertiary', minZoom: 15},
  {...STREET, layer: 'street', minZoom: 16, sizePoints: 9.5},
  {...STREET, layer: 'pedestrian', minZoom: 16, sizePoints: 9.5},
  {...WATER, layer: 'stream', minZoom: 16, sizePoints: 9},
  {...STREET, layer: 'service', minZoom: 17, sizePoints: 9},
  {...STREET, layer: 'path', minZoom: 18, sizePoints: 9},
];

export function getLabelledLayers(styles: LabelStyle[], zoom: number): Layer[] {
  return styles
    .filter(style => zoom >= style.minZoom && zoom <= style.maxZoom)
    .map(style => style.layer);
}

export function getLineHeight(style: LabelStyle): number {
  return Math.ceil(style.sizePoints * LINE_HEIGHT_RATIO);
}
