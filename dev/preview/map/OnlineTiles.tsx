import {useMemo} from 'react';

import type {TileStyle} from '@/models/apiTypes';

import {useSimulator} from '../phone/SimulatorContext';
import {AsyncTileLayer} from './AsyncTileLayer';
import {useMapLayer} from './useMapLayer';

/** Stands in for Google's basemap, so a slow or hanging backend does not affect it. */
export function OnlineTiles({mapStyle}: {mapStyle: TileStyle}) {
  const {apiClient} = useSimulator().services;
  const layer = useMemo(
    () =>
      new AsyncTileLayer(tile =>
        Promise.resolve(apiClient.getTileUrl(mapStyle, tile)),
      ),
    [apiClient, mapStyle],
  );
  useMapLayer(layer);
  return null;
}
