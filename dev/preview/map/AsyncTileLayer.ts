import {
  type Coords,
  type DoneCallback,
  GridLayer,
  type GridLayerOptions,
} from 'leaflet';

import type {TileCoordinate} from '@/models/apiTypes';

/** A tile stays blank when `getTileUri` rejects or its image fails to load. */
export class AsyncTileLayer extends GridLayer {
  constructor(
    private readonly getTileUri: (tile: TileCoordinate) => Promise<string>,
    options?: GridLayerOptions,
  ) {
    super({updateWhenZooming: false, updateWhenIdle: false, ...options});
  }

  protected createTile({z, x, y}: Coords, done: DoneCallback): HTMLElement {
    const image = new Image();
    image.alt = '';
    image.ariaBusy = 'true';

    const finishLoading = (error?: Error) => {
      image.ariaBusy = null;
      done(error, image);
    };
    this.getTileUri({z, x, y})
      .then(uri => {
        image.src = uri;
        return image.decode();
      })
      .then(
        () => finishLoading(),
        () => finishLoading(new Error(`tile ${z}/${x}/${y} did not load`)),
      );
    return image;
  }
}
