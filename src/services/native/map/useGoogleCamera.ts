import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import type {default as MapView, Details, Region} from 'react-native-maps';

import type {MapHandle, MapViewProps} from '../../nativeViews';
import {logFailure} from '../logFailure';
import {fromLatLng, toLatLng} from './latLng';
import {getFittingCamera, getViewport, type MapFrame} from './projection';

const ANIMATION_DURATION_MS = 400;

/** Android runs view commands before the prop updates of the same frame, so a move has to wait for new padding. */
const PROP_UPDATE_DELAY_MS = 50;

type CameraMove = (frame: MapFrame) => Parameters<MapHandle['moveCamera']>[0];

/**
 * Repeats the latest move, unless the user has panned since, whenever the native
 * map may have lost it: before it was ready, when new padding cancelled the
 * animation, and when Android recreated it on return from another screen.
 */
export function useGoogleCamera({
  ref,
  initialCamera,
  padding,
  isAnimationEnabled,
  onUserPan,
  onViewportChange,
}: MapViewProps) {
  const mapRef = useRef<MapView>(null);
  const latestMoveRef = useRef<CameraMove | null>(null);
  const [readyCount, setReadyCount] = useState(0);
  const [{width, height}, setSize] = useState({width: 0, height: 0});
  const [nativeInitialCamera] = useState({
    center: toLatLng(initialCamera.center),
    zoom: initialCamera.zoom,
    heading: 0,
    pitch: 0,
  });
  const {top = 0, bottom = 0} = padding ?? {};
  const frame = {width, height, top, bottom};
  const isReady = readyCount > 0 && width > 0;

  function applyMove(move: CameraMove | null): void {
    latestMoveRef.current = move;
    if (!move || !isReady) {
      return;
    }
    const {center, zoom} = move(frame);
    const camera = {center: toLatLng(center), zoom};
    if (isAnimationEnabled) {
      mapRef.current?.animateCamera(camera, {duration: ANIMATION_DURATION_MS});
    } else {
      mapRef.current?.setCamera(camera);
    }
  }

  function reportViewport(): void {
    if (isReady && onViewportChange) {
      mapRef.current
        ?.getCamera()
        .then(
          ({center, zoom = initialCamera.zoom}) =>
            onViewportChange(
              getViewport({center: fromLatLng(center), zoom}, frame),
            ),
          logFailure('getCamera'),
        );
    }
  }

  useImperativeHandle(ref, () => ({
    moveCamera: camera => applyMove(() => camera),
    fitCoordinates: coordinates => {
      if (coordinates.length > 0) {
        applyMove(currentFrame => getFittingCamera(coordinates, currentFrame));
      }
    },
  }));

  const synchronizeCamera = useEffectEvent(() => {
    applyMove(latestMoveRef.current);
    reportViewport();
  });
  useEffect(() => {
    const timeout = setTimeout(() => synchronizeCamera(), PROP_UPDATE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [readyCount, width, height, top, bottom]);

  return {
    isReady,
    cameraProps: {
      ref: mapRef,
      initialCamera: nativeInitialCamera,
      // Android defers padding that arrives before the map has a size, and may never apply it.
      mapPadding: isReady ? {top, bottom, left: 0, right: 0} : undefined,
      onLayout: ({nativeEvent}: LayoutChangeEvent) =>
        setSize(nativeEvent.layout),
      onMapReady: () => setReadyCount(count => count + 1),
      onRegionChangeStart: (_region: Region, {isGesture}: Details) => {
        if (isGesture) {
          latestMoveRef.current = null;
          onUserPan?.();
        }
      },
      onRegionChangeComplete: reportViewport,
    },
  };
}
