import {polyline as createPolyline, svg} from 'leaflet';
import {useEffect, useMemo, useState} from 'react';

import type {MapPolylineProps} from '@/services/nativeViews';

import {useSimulator} from '../phone/SimulatorContext';
import {useMapLayer} from './useMapLayer';

export function MapPolyline({
  coordinates,
  color,
  width,
  zIndex,
  isDashed,
}: MapPolylineProps) {
  const {routeSimulator} = useSimulator();
  // SVG paths have no z-index, so each polyline gets an SVG element of its own.
  const [renderer] = useState(() => svg({padding: 1}));
  const polyline = useMemo(
    () =>
      createPolyline(coordinates, {
        renderer,
        color,
        weight: width,
        dashArray: isDashed ? [width, 2 * width] : undefined,
        interactive: false,
      }),
    [renderer, coordinates, color, width, isDashed],
  );
  useMapLayer(renderer);
  useMapLayer(polyline);

  useEffect(() => {
    polyline
      .getElement()
      ?.closest('svg')
      ?.style.setProperty('z-index', String(zIndex));
  }, [polyline, zIndex]);

  useEffect(
    () => routeSimulator.registerPolyline({coordinates, zIndex}),
    [routeSimulator, coordinates, zIndex],
  );
  return null;
}
