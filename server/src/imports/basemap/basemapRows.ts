import type {Geometry} from 'geojson';

import {type Layer, LAYER_MIN_ZOOMS} from '../../tiles/layers.js';
import type {OsmFeature} from '../osm/osmFeature.js';
import {getAreaLayer, getLineLayer, getPointLayer} from './classifyFeature.js';

const AREA_LABEL_LAYERS: Partial<Record<Layer, Layer>> = {
  park: 'parkName',
  water: 'waterName',
  building: 'buildingName',
};

/** A place of this size appears one zoom earlier, and so outranks the other labels of its layer. */
const LARGE_PLACE_POPULATIONS: Partial<Record<Layer, number>> = {
  cityName: 600_000,
  townName: 30_000,
};

type BasemapRow = {
  osmId: string;
  layer: Layer;
  minZoom: number;
  isBridge: boolean;
  /** An area with a name is stored as a label point inside it. */
  name: string | null;
  geometry: Geometry;
};

function createRow(
  feature: OsmFeature,
  layer: Layer,
  name?: string,
): BasemapRow {
  const isLargePlace =
    Number(feature.properties.population) >=
    (LARGE_PLACE_POPULATIONS[layer] ?? Infinity);
  return {
    osmId: feature.id,
    layer,
    minZoom: LAYER_MIN_ZOOMS[layer] - (isLargePlace ? 1 : 0),
    isBridge: (feature.properties.bridge ?? 'no') !== 'no',
    name: name ?? null,
    geometry: feature.geometry,
  };
}

function getAreaRows(feature: OsmFeature): BasemapRow[] {
  const tags = feature.properties;
  const layer = getAreaLayer(tags, feature.id.startsWith('r'));
  if (!layer) {
    return [];
  }
  const labelLayer = AREA_LABEL_LAYERS[layer];
  // A river is labelled along its centre line.
  const isRiver = tags.water === 'river' || tags.waterway === 'riverbank';
  return labelLayer && tags.name && !isRiver
    ? [createRow(feature, layer), createRow(feature, labelLayer, tags.name)]
    : [createRow(feature, layer)];
}

export function getBasemapRows(feature: OsmFeature): BasemapRow[] {
  const {geometry, properties: tags} = feature;
  if (geometry.type === 'Polygon' || geometry.type === 'MultiPolygon') {
    const stationRows =
      getPointLayer(tags) === 'stationName'
        ? [createRow(feature, 'stationName', tags.name)]
        : [];
    return [...getAreaRows(feature), ...stationRows];
  }
  const layer =
    geometry.type === 'Point' ? getPointLayer(tags) : getLineLayer(tags);
  return layer ? [createRow(feature, layer, tags.name)] : [];
}
