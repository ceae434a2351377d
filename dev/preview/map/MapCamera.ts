import {
  latLngBounds,
  type LatLngExpression,
  type Map as LeafletMap,
  point,
} from 'leaflet';

import type {Coordinates} from '@/models/apiTypes';
import {toCoordinates, type Viewport} from '@/models/geometry';
import type {MapViewProps} from '@/services/nativeViews';

const FIT_MARGIN_PX = 40;
const ANIMATION_DURATION_SECONDS = 0.4;

type CameraOptions = Required<
  Pick<MapViewProps, 'padding' | 'isAnimationEnabled'>
>;

/** The offset from the map's center to the center of its unpadded area. */
function getCenterOffset({top, bottom}: CameraOptions['padding']) {
  return point(0, (top - bottom) / 2);
}

/** Adds the phone map's padding to Leaflet's camera, which has none. */
export class MapCamera {
  private isStartingMove = false;

  constructor(private readonly map: LeafletMap) {}

  /** Valid during Leaflet's `movestart` event. */
  isMovedByUser(): boolean {
    return !this.isStartingMove;
  }

  getViewport(padding: CameraOptions['padding']): Viewport {
    const {map} = this;
    const bounds = map.wrapLatLngBounds(map.getBounds());
    const center = map.project(map.getCenter()).add(getCenterOffset(padding));
    return {
      center: toCoordinates(map.unproject(center).wrap()),
      zoom: map.getZoom(),
      bounds: [
        bounds.getWest(),
        bounds.getSouth(),
        bounds.getEast(),
        bounds.getNorth(),
      ],
    };
  }

  moveTo(
    {
      center,
      zoom: requestedZoom = this.map.getZoom(),
    }: {center: LatLngExpression; zoom?: number},
    {padding, isAnimationEnabled}: CameraOptions,
  ): void {
    const {map} = this;
    // At a fractional zoom, Leaflet scales the tiles and their labels.
    const zoom = Math.round(requestedZoom);
    const mapCenter = map.unproject(
      map.project(center, zoom).subtract(getCenterOffset(padding)),
      zoom,
    );
    const animation = {duration: ANIMATION_DURATION_SECONDS};

    this.isStartingMove = true;
    if (!isAnimationEnabled) {
      map.setView(mapCenter, zoom, {animate: false});
    } else if (zoom === map.getZoom()) {
      map.panTo(mapCenter, animation);
    } else {
      map.flyTo(mapCenter, zoom, animation);
    }
    this.isStartingMove = false;
  }

  fitCoordinates(coordinates: Coordinates[], options: CameraOptions): void {
    if (coordinates.length === 0) {
      return;
    }
    const bounds = latLngBounds(coordinates);
    const {top, bottom} = options.padding;
    const margins = point(
      2 * FIT_MARGIN_PX,
      // Large text on a small screen can cover the whole map.
      Math.min(
        top + bottom + 2 * FIT_MARGIN_PX,
        this.map.getSize().y - FIT_MARGIN_PX,
      ),
    );
    const zoom = this.map.getBoundsZoom(bounds, false, margins);
    this.moveTo({center: bounds.getCenter(), zoom}, options);
  }
}
