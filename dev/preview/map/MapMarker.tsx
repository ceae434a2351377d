import {divIcon, marker as createMarker} from 'leaflet';
import {useEffect, useMemo, useState} from 'react';
import {createPortal} from 'react-dom';

import type {MapMarkerProps} from '@/services/nativeViews';

import {useMapLayer} from './useMapLayer';

/** Leaflet adds the marker's pixel row to its z-index; one step must outweigh that. */
const Z_INDEX_STEP = 10_000;

export function MapMarker({
  coordinates: {lat, lng},
  accessibilityLabel,
  size,
  zIndex,
  onPress,
  children,
}: MapMarkerProps) {
  const [element] = useState(() => document.createElement('div'));
  const isPressable = onPress !== undefined;
  const marker = useMemo(
    () =>
      createMarker([0, 0], {
        icon: divIcon({html: element, className: '', iconSize: [0, 0]}),
        interactive: isPressable,
        keyboard: false,
      }),
    [element, isPressable],
  );

  useEffect(() => {
    marker.setLatLng([lat, lng]).setZIndexOffset(zIndex * Z_INDEX_STEP);
  }, [marker, lat, lng, zIndex]);

  // Unlike a DOM click, Leaflet's does not follow a drag or reach the map.
  useEffect(() => {
    const handleClick = () => onPress?.();
    marker.on('click', handleClick);
    return () => {
      marker.off('click', handleClick);
    };
  }, [marker, onPress]);

  useMapLayer(marker);

  const contentProps = {
    'aria-label': accessibilityLabel,
    className: 'map-marker',
    style: {width: size, height: size, margin: -size / 2},
    children,
  };
  return createPortal(
    isPressable ? (
      <button {...contentProps} />
    ) : (
      <div role="img" {...contentProps} />
    ),
    element,
  );
}
