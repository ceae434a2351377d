import {clsx} from 'clsx';
import {useCallback, useEffect, useEffectEvent, useState} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {EmergencyButton} from '@/components/EmergencyButton';
import {BaseMap} from '@/components/maps/BaseMap';
import {PositionMarker} from '@/components/maps/PositionMarker';
import {StatusBarScrim} from '@/components/maps/StatusBarScrim';
import {QuickHideButton} from '@/components/ui/QuickHideButton';
import {useBottomPadding} from '@/hooks/useBottomPadding';
import {useIsScreenReaderEnabled} from '@/hooks/useIsScreenReaderEnabled';
import {useMeasuredHeight} from '@/hooks/useMeasuredHeight';
import {usePositionWatch} from '@/hooks/usePositionWatch';
import type {Restroom} from '@/models/apiTypes';
import {toCoordinates} from '@/models/geometry';
import type {ScreenProps} from '@/navigation/types';

import {ChipRow} from './components/ChipRow';
import {MapOverlay} from './components/MapOverlay';
import {RestroomList} from './components/RestroomList';
import {RestroomMarkers} from './components/RestroomMarkers';
import {SearchBar} from './components/SearchBar';
import {StackedRestroomsSheet} from './components/StackedRestroomsSheet';
import {useMapCamera} from './useMapCamera';
import {useMapResults} from './useMapResults';

export function MapScreen({navigation, route}: ScreenProps<'Map'>) {
  usePositionWatch();
  const camera = useMapCamera(route.params?.place);
  const results = useMapResults(camera);
  const {viewport, moveCamera} = camera;

  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const [isListChosen, setIsListChosen] = useState<boolean | null>(null);
  const isListShown = isListChosen ?? isScreenReaderEnabled;

  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedRestroom = results.matchingRestrooms.find(
    ({id}) => id === selectedId,
  );
  const [stackedRestrooms, setStackedRestrooms] = useState<Restroom[]>([]);
  const selectRestroom = useCallback(
    (restroom: Restroom) => {
      setSelectedId(restroom.id);
      moveCamera({center: toCoordinates(restroom)});
    },
    [moveCamera],
  );

  const paddingTop = useSafeAreaInsets().top;
  const paddingBottom = useBottomPadding();
  const [headerHeight, measureHeader] = useMeasuredHeight();
  const [footerHeight, measureFooter] = useMeasuredHeight();
  const [cardHeight, measureCard] = useMeasuredHeight();

  // The card is measured after the selection, and could otherwise cover its pin.
  const centerSelection = useEffectEvent(() => {
    if (selectedRestroom) {
      selectRestroom(selectedRestroom);
    }
  });
  useEffect(() => centerSelection(), [cardHeight]);

  return (
    <View className="flex-1 bg-surface">
      <View aria-hidden={isListShown} className="absolute inset-0">
        <BaseMap
          {...camera.mapProps}
          isInteractive={!isListShown}
          padding={{top: headerHeight, bottom: footerHeight + cardHeight}}
          onLongPress={coordinates =>
            navigation.navigate('AddRestroom', {coordinates})
          }
          onPress={() => setSelectedId(null)}>
          <PositionMarker />
          {viewport && !isListShown && (
            <RestroomMarkers
              restrooms={results.matchingRestrooms}
              selectedRestroom={selectedRestroom}
              viewport={viewport}
              onSelect={selectRestroom}
              onSelectStack={setStackedRestrooms}
              onZoom={moveCamera}
            />
          )}
        </BaseMap>
        <StatusBarScrim />
      </View>

      <View
        className={clsx(
          'flex-1',
          isListShown ? 'bg-surface' : 'bg-transparent',
        )}
        pointerEvents={isListShown ? 'auto' : 'box-none'}>
        <View
          pointerEvents="box-none"
          style={{paddingTop}}
          onLayout={measureHeader}>
          <SearchBar />
          <ChipRow
            isListShown={isListShown}
            onToggleList={() => setIsListChosen(!isListShown)}
          />
        </View>
        {isListShown ? (
          <RestroomList camera={camera} results={results} />
        ) : (
          <MapOverlay
            camera={camera}
            results={results}
            selectedRestroom={selectedRestroom}
            onCardLayout={measureCard}
            onDeselect={() => setSelectedId(null)}
          />
        )}
        <View
          className="flex-row items-center gap-3 px-4"
          pointerEvents="box-none"
          style={{paddingBottom}}
          onLayout={measureFooter}>
          <View className="flex-1">
            <EmergencyButton onPress={() => navigation.navigate('Emergency')} />
          </View>
          {isListShown && <QuickHideButton isFloating />}
        </View>
      </View>

      {stackedRestrooms.length > 0 && (
        <StackedRestroomsSheet
          restrooms={stackedRestrooms}
          onClose={() => setStackedRestrooms([])}
        />
      )}
    </View>
  );
}
