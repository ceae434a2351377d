import {Map as LeafletMap} from 'leaflet';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';

import type {Coordinates} from '@/models/apiTypes';
import type {MapViewProps} from '@/services/nativeViews';

import {MapCamera} from './MapCamera';
import {watchPresses} from './watchPresses';

const MIN_ZOOM = 2;
const MAX_ZOOM = 19;
const NO_PADDING = {top: 0, bottom: 0};
const GESTURE_HANDLERS = [
  'dragging',
  'touchZoom',
  'doubleClickZoom',
  'scrollWheelZoom',
  'keyboard',
] as const;

/** Creates a Leaflet map in `containerRef`, and connects it to the view's props. */
export function useLeafletMap({
  ref,
  initialCamera,
  padding = NO_PADDING,
  isAnimationEnabled,
  isInteractive = true,
  onViewportChange,
  onUserPan,
  onPress,
  onLongPress,
}: MapViewProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  // A parent may move the camera in its first effect, before `map` is set.
  const cameraRef = useRef<MapCamera>(null);
  const [map, setMap] = useState<LeafletMap | null>(null);

  const showInitialCamera = useEffectEvent((camera: MapCamera) =>
    camera.moveTo(initialCamera, {padding, isAnimationEnabled: false}),
  );
  const reportViewport = useEffectEvent((camera: MapCamera) =>
    onViewportChange?.(camera.getViewport(padding)),
  );
  const reportMoveStart = useEffectEvent((camera: MapCamera) => {
    if (camera.isMovedByUser()) {
      onUserPan?.();
    }
  });
  const reportPress = useEffectEvent(() => onPress?.());
  const reportLongPress = useEffectEvent((coordinates: Coordinates) =>
    onLongPress?.(coordinates),
  );

  useLayoutEffect(() => {
    const container = containerRef.current;
    if (!container) {
      return;
    }
    const leafletMap = new LeafletMap(container, {
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      zoomControl: false,
      attributionControl: false,
      boxZoom: false,
      fadeAnimation: false,
      trackResize: false,
    });
    const camera = new MapCamera(leafletMap);
    showInitialCamera(camera);
    leafletMap.on('movestart', () => reportMoveStart(camera));
    leafletMap.on('moveend', () => reportViewport(camera));
    const unwatchPresses = watchPresses(
      leafletMap,
      () => reportPress(),
      coordinates => reportLongPress(coordinates),
    );

    const updateSize = () => {
      // A covered screen has no size in the browser; on a phone it keeps its size.
      if (container.clientHeight > 0) {
        leafletMap.invalidateSize();
        reportViewport(camera);
      }
    };
    // react-native-web calls onLayout from a timeout, even after an unmount, and
    // FlashList throws if a new viewport has removed that row by then.
    const resizeObserver = new ResizeObserver(() =>
      requestAnimationFrame(() => setTimeout(updateSize)),
    );
    resizeObserver.observe(container);

    cameraRef.current = camera;
    setMap(leafletMap);
    return () => {
      cameraRef.current = null;
      resizeObserver.disconnect();
      unwatchPresses();
      leafletMap.off('movestart moveend').remove();
    };
  }, []);

  useEffect(() => {
    for (const name of GESTURE_HANDLERS) {
      if (isInteractive) {
        map?.[name].enable();
      } else {
        map?.[name].disable();
      }
    }
    map?.getContainer().setAttribute('tabindex', isInteractive ? '0' : '-1');
  }, [map, isInteractive]);

  useImperativeHandle(ref, () => {
    const options = {padding, isAnimationEnabled};
    return {
      moveCamera: camera => cameraRef.current?.moveTo(camera, options),
      fitCoordinates: coordinates =>
        cameraRef.current?.fitCoordinates(coordinates, options),
    };
  }, [padding, isAnimationEnabled]);

  return {containerRef, map};
}
