import 'leaflet/dist/leaflet.css';
import './map.css';

import type {MapViewProps} from '@/services/nativeViews';
import {MAP_COLORS} from '@/theme/tokens';

import {useControl} from '../controls/controlStore';
import {useSimulator} from '../phone/SimulatorContext';
import {OnlineTiles} from './OnlineTiles';
import {SavedTiles} from './SavedTiles';
import {useLeafletMap} from './useLeafletMap';
import {LeafletMapContext} from './useMapLayer';

export function MapView(props: MapViewProps) {
  const {accessibilityLabel, mapStyle, savedTileSets, padding, children} =
    props;
  const {containerRef, map} = useLeafletMap(props);
  const isAirplaneMode = useControl(useSimulator().store, 'isAirplaneMode');

  return (
    <div className="map-view">
      <div
        ref={containerRef}
        role="group"
        aria-label={accessibilityLabel}
        style={{background: MAP_COLORS[mapStyle].land}}
      />
      <span className="map-credit" style={{bottom: padding?.bottom ?? 0}}>
        © OpenStreetMap contributors
      </span>
      {map && (
        <LeafletMapContext value={map}>
          {!savedTileSets && !isAirplaneMode && (
            <OnlineTiles mapStyle={mapStyle} />
          )}
          {savedTileSets?.map(tileSet => (
            <SavedTiles key={tileSet.pathTemplate} {...tileSet} />
          ))}
          {children}
        </LeafletMapContext>
      )}
    </div>
  );
}
