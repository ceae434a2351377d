import {useEffect, useState} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import MapView, {PROVIDER_GOOGLE} from 'react-native-maps';

import type {MapViewProps, SavedTileSet} from '../../nativeViews';
import {screenReader} from '../screenReader';
import {fromLatLng} from './latLng';
import {MAP_STYLES} from './mapStyles';
import {SavedTiles} from './SavedTiles';
import {ScreenReaderContext} from './ScreenReaderContext';
import {TileCredit} from './TileCredit';
import {useGoogleCamera} from './useGoogleCamera';
import {useTwoFingerTap} from './useTwoFingerTap';

const MIN_ZOOM = 2;
const MAX_ZOOM = 20;

/** Android enlarges the deepest saved tiles. iOS has no `maximumNativeZ`, so it stops at them. */
function getMaxZoom(savedTileSets: readonly SavedTileSet[]): number {
  return Platform.OS === 'ios' && savedTileSets.length > 0
    ? Math.max(...savedTileSets.map(({maxZoom}) => maxZoom))
    : MAX_ZOOM;
}

export function GoogleMap(props: MapViewProps) {
  const {
    accessibilityLabel,
    mapStyle,
    savedTileSets,
    padding,
    isInteractive = true,
    onPress,
    onLongPress,
    onTwoFingerTap,
    children,
  } = props;
  const {isReady, cameraProps} = useGoogleCamera(props);
  // A scrollable Android map calls requestDisallowInterceptTouchEvent, which cancels every gesture handler.
  const touchProps = useTwoFingerTap(
    Platform.OS === 'android' && isInteractive ? onTwoFingerTap : undefined,
  );
  const [isScreenReaderEnabled, setIsScreenReaderEnabled] = useState(false);
  useEffect(() => screenReader.watchEnabled(setIsScreenReaderEnabled), []);

  return (
    <View className="flex-1" {...touchProps}>
      <MapView
        {...cameraProps}
        accessibilityLabel={accessibilityLabel}
        customMapStyle={MAP_STYLES[mapStyle]}
        // iOS reports ready when it starts to render tiles, so it needs a basemap until then.
        mapType={savedTileSets && isReady ? 'none' : 'standard'}
        maxZoomLevel={getMaxZoom(savedTileSets ?? [])}
        minZoomLevel={MIN_ZOOM}
        moveOnMarkerPress={false}
        pitchEnabled={false}
        provider={PROVIDER_GOOGLE}
        rotateEnabled={false}
        scrollEnabled={isInteractive}
        showsBuildings={false}
        showsIndoors={false}
        showsMyLocationButton={false}
        style={StyleSheet.absoluteFill}
        toolbarEnabled={false}
        zoomControlEnabled={false}
        zoomEnabled={isInteractive}
        onLongPress={({nativeEvent}) =>
          onLongPress?.(fromLatLng(nativeEvent.coordinate))
        }
        onPress={({nativeEvent}) => {
          // A marker's press event bubbles to the map.
          if (nativeEvent.action !== 'marker-press') {
            onPress?.();
          }
        }}>
        {savedTileSets?.map(tileSet => (
          <SavedTiles key={tileSet.pathTemplate} {...tileSet} />
        ))}
        <ScreenReaderContext value={isScreenReaderEnabled}>
          {children}
        </ScreenReaderContext>
      </MapView>
      {savedTileSets && <TileCredit bottom={padding?.bottom ?? 0} />}
    </View>
  );
}
