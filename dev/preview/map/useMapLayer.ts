import type {Layer, Map as LeafletMap} from 'leaflet';
import {createContext, useContext, useEffect} from 'react';

export const LeafletMapContext = createContext<LeafletMap | null>(null);

/** Keeps `layer` on the enclosing map while the caller is mounted. */
export function useMapLayer(layer: Layer): void {
  const map = useContext(LeafletMapContext);
  if (!map) {
    throw new Error('a map layer was rendered outside the map View');
  }
  useEffect(() => {
    layer.addTo(map);
    return () => {
      layer.remove();
    };
  }, [layer, map]);
}
