import type {Map as LeafletMap} from 'leaflet';

import type {Coordinates} from '@/models/apiTypes';
import {toCoordinates} from '@/models/geometry';
import type {Unsubscribe} from '@/services/deviceServices';

const LONG_PRESS_DURATION_MS = 500;

/** Leaflet has no long press for a mouse, and would report its release as a click. */
export function watchPresses(
  map: LeafletMap,
  onPress: () => void,
  onLongPress: (coordinates: Coordinates) => void,
): Unsubscribe {
  let timerId: number | undefined;
  let wasLongPress = false;

  const cancelTimer = () => window.clearTimeout(timerId);
  const startTimer = (event: PointerEvent) => {
    cancelTimer();
    wasLongPress = false;
    if (event.isPrimary) {
      timerId = window.setTimeout(() => {
        wasLongPress = true;
        onLongPress(toCoordinates(map.mouseEventToLatLng(event).wrap()));
      }, LONG_PRESS_DURATION_MS);
    }
  };
  const mapHandlers = {
    dragstart: cancelTimer,
    click: () => {
      if (!wasLongPress) {
        onPress();
      }
    },
  };

  const container = map.getContainer();
  container.addEventListener('pointerdown', startTimer);
  window.addEventListener('pointerup', cancelTimer);
  window.addEventListener('pointercancel', cancelTimer);
  map.on(mapHandlers);
  return () => {
    cancelTimer();
    container.removeEventListener('pointerdown', startTimer);
    window.removeEventListener('pointerup', cancelTimer);
    window.removeEventListener('pointercancel', cancelTimer);
    map.off(mapHandlers);
  };
}
