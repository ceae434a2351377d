import {type LayoutChangeEvent, View} from 'react-native';

import {useMeasuredHeight} from '@/hooks/useMeasuredHeight';
import type {Restroom} from '@/models/apiTypes';

import type {MapCamera} from '../useMapCamera';
import type {MapResults} from '../useMapResults';
import {LocationPromptCard} from './LocationPromptCard';
import {MapButtons} from './MapButtons';
import {PinPreviewSheet} from './PinPreviewSheet';
import {StatusPill} from './StatusPill';

interface MapOverlayProps {
  camera: MapCamera;
  results: MapResults;
  selectedRestroom: Restroom | undefined;
  /** Reports the area that a card covers at the bottom. */
  onCardLayout: (event: LayoutChangeEvent) => void;
  onDeselect: () => void;
}

/** Everything that floats over the map between the chips and the Emergency button. */
export function MapOverlay({
  camera,
  results,
  selectedRestroom,
  onCardLayout,
  onDeselect,
}: MapOverlayProps) {
  const [previewHeight, measurePreview] = useMeasuredHeight();
  const showsLocationPrompt = results.needsStartingPlace && !selectedRestroom;
  return (
    <View className="flex-1" pointerEvents="box-none">
      {!showsLocationPrompt && !selectedRestroom && (
        <StatusPill results={results} />
      )}
      <MapButtons onLocate={camera.locateUser} />
      <View className="shrink" pointerEvents="box-none" onLayout={onCardLayout}>
        {showsLocationPrompt && (
          <LocationPromptCard onLocate={camera.locateUser} />
        )}
        {selectedRestroom && (
          <View pointerEvents="none" style={{height: previewHeight}} />
        )}
      </View>
      {selectedRestroom && (
        <PinPreviewSheet
          restroom={selectedRestroom}
          onClose={onDeselect}
          onLayout={measurePreview}
        />
      )}
    </View>
  );
}
