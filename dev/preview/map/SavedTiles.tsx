import {latLngBounds, Util} from 'leaflet';
import {useMemo} from 'react';

import type {SavedTileSet} from '@/services/nativeViews';

import {useSimulator} from '../phone/SimulatorContext';
import {AsyncTileLayer} from './AsyncTileLayer';
import {useMapLayer} from './useMapLayer';

/** Past `maxZoom`, the deepest saved tiles are enlarged. */
export function SavedTiles({pathTemplate, bounds, maxZoom}: SavedTileSet) {
  const {fileSystem} = useSimulator().services;
  const [west, south, east, north] = bounds;
  const layer = useMemo(
    () =>
      new AsyncTileLayer(
        tile => fileSystem.getFileUri(Util.template(pathTemplate, tile)),
        {
          bounds: latLngBounds([south, west], [north, east]),
          maxNativeZoom: maxZoom,
          zIndex: maxZoom,
        },
      ),
    [fileSystem, pathTemplate, maxZoom, west, south, east, north],
  );
  useMapLayer(layer);
  return null;
}
