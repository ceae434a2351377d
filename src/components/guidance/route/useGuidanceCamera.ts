import {useEffect, useEffectEvent, useRef, useState} from 'react';

import type {Coordinates, TravelMode} from '@/models/apiTypes';
import {toCoordinates} from '@/models/geometry';
import {getDestination, hasArrived, type Trip} from '@/models/guidance/trip';
import {hasLeftRoute} from '@/models/guidance/tripTracking';
import type {MapHandle} from '@/services/nativeViews';

const FOLLOWING_ZOOMS: Record<TravelMode, number> = {
  walking: 18,
  driving: 16,
};

/** The whole route stays in view for this much of the way. */
const OVERVIEW_METERS = 15;

/** The share of the route's width that is added to its east, where the map's buttons are. */
const CONTROLS_MARGIN_RATIO = 0.2;

function getOverviewCoordinates(trip: Trip): Coordinates[] {
  const {position, progress} = trip;
  const coordinates = [
    position,
    ...(progress?.path.points ?? [getDestination(trip)]),
  ].map(toCoordinates);
  const west = coordinates.reduce(
    (min, {lng}) => Math.min(min, lng),
    position.lng,
  );
  const east = coordinates.reduce(
    (max, {lng}) => Math.max(max, lng),
    position.lng,
  );
  return [
    ...coordinates,
    {lat: position.lat, lng: east + (east - west) * CONTROLS_MARGIN_RATIO},
  ];
}

/** Shows the whole route, then follows the user, until they pan the map. */
export function useGuidanceCamera(
  trip: Trip,
  padding: {top: number; bottom: number},
) {
  const {mode, position, preferences, progress} = trip;
  const destination = getDestination(trip);
  const mapRef = useRef<MapHandle>(null);

  // A pan or recenter holds until the user picks another destination, mode or variant.
  const selectionKey = [destination.id, mode, preferences.variant].join();
  const [override, setOverride] = useState<{
    selectionKey: string;
    cameraMode: 'following' | 'manual';
  }>();
  const isUnderway =
    hasArrived(trip) ||
    (progress !== null &&
      progress.traveledMeters > OVERVIEW_METERS &&
      !hasLeftRoute(trip));
  const automaticMode = isUnderway ? 'following' : 'overview';
  const cameraMode =
    override?.selectionKey === selectionKey
      ? override.cameraMode
      : automaticMode;

  const offRoutePosition = hasLeftRoute(trip) ? position : null;
  const showOverview = useEffectEvent(() =>
    mapRef.current?.fitCoordinates(getOverviewCoordinates(trip)),
  );
  useEffect(() => {
    if (cameraMode === 'overview') {
      showOverview();
    }
  }, [cameraMode, destination, offRoutePosition, padding, progress?.path]);

  const {lat, lng} = position;
  useEffect(() => {
    if (cameraMode === 'following') {
      mapRef.current?.moveCamera({
        center: {lat, lng},
        zoom: FOLLOWING_ZOOMS[mode],
      });
    }
  }, [cameraMode, lat, lng, mode, padding]);

  return {
    mapRef,
    isFollowing: cameraMode === 'following',
    startFollowing: () => setOverride({selectionKey, cameraMode: 'following'}),
    stopFollowing: () => setOverride({selectionKey, cameraMode: 'manual'}),
  };
}
