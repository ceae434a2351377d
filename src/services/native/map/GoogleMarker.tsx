import {useContext, useEffect, useState} from 'react';
import {Marker} from 'react-native-maps';

import type {MapMarkerProps} from '../../nativeViews';
import {toLatLng} from './latLng';
import {ScreenReaderContext} from './ScreenReaderContext';

const CENTER_ANCHOR = {x: 0.5, y: 0.5};

/** Time for the SVG children to draw. Until it passes, the map redraws the marker on every frame. */
const DRAW_DURATION_MS = 500;

export function GoogleMarker({
  coordinates,
  accessibilityLabel,
  size,
  zIndex,
  appearanceKey,
  onPress,
  children,
}: MapMarkerProps) {
  const isScreenReaderEnabled = useContext(ScreenReaderContext);
  const [drawnKey, setDrawnKey] = useState<string | null>(null);
  useEffect(() => {
    const timeout = setTimeout(
      () => setDrawnKey(appearanceKey),
      DRAW_DURATION_MS,
    );
    return () => {
      clearTimeout(timeout);
      setDrawnKey(null);
    };
  }, [appearanceKey]);

  return (
    <Marker
      // Android does not redraw a marker whose children change without a layout, so it is replaced.
      key={appearanceKey}
      anchor={CENTER_ANCHOR}
      coordinate={toLatLng(coordinates)}
      style={{width: size, height: size}}
      tappable={onPress !== undefined}
      // Screen readers get only `title`, but a marker with a title opens an info window when tapped.
      title={isScreenReaderEnabled ? accessibilityLabel : undefined}
      tracksViewChanges={drawnKey !== appearanceKey}
      zIndex={zIndex}
      onPress={() => onPress?.()}>
      {children}
    </Marker>
  );
}
