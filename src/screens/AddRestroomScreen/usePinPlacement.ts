import {useStore} from 'jotai';
import {
  type RefObject,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';

import {positionAtom} from '@/atoms/location';
import {startCameraAtom} from '@/atoms/map';
import {useLocationAccess} from '@/hooks/useLocationAccess';
import {usePositionWatch} from '@/hooks/usePositionWatch';
import type {Coordinates} from '@/models/apiTypes';
import {type Camera, toCoordinates, type Viewport} from '@/models/geometry';
import {canLocateUser} from '@/models/proximity';
import type {MapHandle} from '@/services/nativeViews';

const PIN_ZOOM = 17;

/** Below this zoom the pin covers a city block. */
const MIN_PIN_ZOOM = 14;

function useInitialCamera(position: Coordinates | null): Camera {
  const store = useStore();
  const [camera] = useState(() => {
    const center = position ?? store.get(positionAtom);
    return center
      ? {center: toCoordinates(center), zoom: PIN_ZOOM}
      : store.get(startCameraAtom);
  });
  return camera;
}

/** Places the pin at the first reliable fix, or at the map's center once the user moves the map. */
export function usePinPlacement(
  mapRef: RefObject<MapHandle | null>,
  position: Coordinates | null,
  setPosition: (position: Coordinates | null) => void,
) {
  usePositionWatch();
  const store = useStore();
  const {access, enableLocation} = useLocationAccess();
  const initialCamera = useInitialCamera(position);
  const [isWaitingForFix, setIsWaitingForFix] = useState(position === null);
  const [isZoomedOut, setIsZoomedOut] = useState(
    initialCamera.zoom < MIN_PIN_ZOOM,
  );
  const isMovedByUserRef = useRef(false);

  const placePinAtFix = useEffectEvent(() => {
    const fix = store.get(positionAtom);
    if (!fix) {
      return;
    }
    const center = toCoordinates(fix);
    mapRef.current?.moveCamera({center, zoom: PIN_ZOOM});
    if (canLocateUser(fix, Date.now())) {
      setPosition(center);
    }
  });
  const needsFix = isWaitingForFix && position === null;
  useEffect(() => {
    if (needsFix) {
      placePinAtFix();
      return store.sub(positionAtom, () => placePinAtFix());
    }
  }, [needsFix, store]);

  return {
    isLocating: needsFix && access === 'precise',
    isZoomedOut,
    locateUser: () => {
      isMovedByUserRef.current = false;
      setPosition(null);
      setIsWaitingForFix(true);
      if (access !== 'precise') {
        void enableLocation();
      }
    },
    mapProps: {
      initialCamera,
      onUserPan: () => {
        isMovedByUserRef.current = true;
        setIsWaitingForFix(false);
      },
      onViewportChange: ({center, zoom}: Viewport) => {
        setIsZoomedOut(zoom < MIN_PIN_ZOOM);
        if (isMovedByUserRef.current) {
          setPosition(zoom < MIN_PIN_ZOOM ? null : center);
        }
      },
    },
  };
}
