import {useAtomValue, useStore} from 'jotai';
import {useCallback, useEffect, useRef, useState} from 'react';

import {positionAtom, positionCellAtom} from '@/atoms/location';
import {lastCameraAtom, startCameraAtom} from '@/atoms/map';
import {recentSearchesAtom} from '@/atoms/recentSearches';
import {useLocationAccess} from '@/hooks/useLocationAccess';
import type {Coordinates, Place} from '@/models/apiTypes';
import {getPlaceCamera, STREET_ZOOM} from '@/models/camera';
import {toCoordinates, type Viewport} from '@/models/geometry';
import {isLocationGranted} from '@/services/LocationService';
import type {MapHandle} from '@/services/nativeViews';

/**
 * The map opens where it was left. It then goes to the user, or without location
 * access to the last searched place, unless the user has moved it meanwhile.
 */
export function useMapCamera(searchedPlace: Place | undefined) {
  const store = useStore();
  const mapRef = useRef<MapHandle>(null);
  const isUserControlledRef = useRef(false);
  const [initialCamera] = useState(() => store.get(startCameraAtom));
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const isMapReady = viewport !== null;
  const positionCell = useAtomValue(positionCellAtom);
  const {access, enableLocation} = useLocationAccess();
  const isLocationUnavailable = access !== null && !isLocationGranted(access);

  const moveCamera = useCallback(
    (camera: {center: Coordinates; zoom?: number}) => {
      isUserControlledRef.current = true;
      mapRef.current?.moveCamera(camera);
    },
    [],
  );

  const moveToUser = useCallback(() => {
    isUserControlledRef.current = false;
    const position = store.get(positionAtom);
    if (position) {
      mapRef.current?.moveCamera({
        center: toCoordinates(position),
        zoom: STREET_ZOOM,
      });
    }
  }, [store]);

  useEffect(() => {
    if (!isMapReady || isUserControlledRef.current) {
      return;
    }
    const [lastSearchedPlace] = store.get(recentSearchesAtom);
    if (positionCell) {
      moveToUser();
    } else if (isLocationUnavailable && lastSearchedPlace) {
      mapRef.current?.moveCamera(getPlaceCamera(lastSearchedPlace));
    }
  }, [isLocationUnavailable, isMapReady, moveToUser, positionCell, store]);

  useEffect(() => {
    if (searchedPlace && isMapReady) {
      moveCamera(getPlaceCamera(searchedPlace));
    }
  }, [isMapReady, moveCamera, searchedPlace]);

  return {
    viewport,
    isLocationUnavailable,
    moveCamera,
    locateUser: () => {
      moveToUser();
      if (isLocationUnavailable) {
        enableLocation();
      }
    },
    zoomTo: (zoom: number) =>
      viewport && moveCamera({center: viewport.center, zoom}),
    mapProps: {
      ref: mapRef,
      initialCamera,
      onUserPan: () => {
        isUserControlledRef.current = true;
      },
      onViewportChange: (nextViewport: Viewport) => {
        setViewport(nextViewport);
        store.set(lastCameraAtom, {
          center: nextViewport.center,
          zoom: nextViewport.zoom,
        });
      },
    },
  };
}

export type MapCamera = ReturnType<typeof useMapCamera>;
