import {UrlTile} from 'react-native-maps';

import type {SavedTileSet} from '../../nativeViews';
import {toFileUri} from '../fileSystem';

const TILE_SIZE_PX = 512;

/** Tile layers and polylines share one order, in which polylines start at 1. */
const BASE_Z_INDEX = -100;

export function SavedTiles({pathTemplate, maxZoom}: SavedTileSet) {
  return (
    <UrlTile
      maximumNativeZ={maxZoom}
      tileSize={TILE_SIZE_PX}
      urlTemplate={toFileUri(pathTemplate)}
      zIndex={BASE_Z_INDEX + maxZoom}
    />
  );
}
