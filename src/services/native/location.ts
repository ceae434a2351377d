import Geolocation from '@react-native-community/geolocation';
import {Linking, Platform} from 'react-native';
import {isLocationEnabled} from 'react-native-device-info';

import type {PositionFix} from '@/models/geometry';

import type {LocationAccess, LocationService} from '../LocationService';
import {
  createAndroidPermission,
  createIosPermission,
} from './locationPermission';
import {logFailure} from './logFailure';
import {shareWatch} from './shareWatch';

const FIX_INTERVAL_MS = 1000;
const MAX_CACHED_FIX_AGE_MS = 30_000;

/**
 * Reports null for an error. The watch is shared because the library derives
 * watch ids from the number of watches, so overlapping ones get the same id.
 */
const watchFixes = shareWatch<PositionFix | null>(listener => {
  const watchId = Geolocation.watchPosition(
    ({coords, timestamp}) =>
      listener({
        lat: coords.latitude,
        lng: coords.longitude,
        accuracyMeters: coords.accuracy,
        timestampMs: timestamp,
      }),
    () => listener(null),
    {
      enableHighAccuracy: true,
      // A stationary phone must keep reporting, or its fix counts as stale.
      distanceFilter: 0,
      interval: FIX_INTERVAL_MS,
      fastestInterval: FIX_INTERVAL_MS,
      maximumAge: MAX_CACHED_FIX_AGE_MS,
    },
  );
  return () => Geolocation.clearWatch(watchId);
});

export function createLocationService(): LocationService {
  const isAndroid = Platform.OS === 'android';
  const permission = isAndroid
    ? createAndroidPermission()
    : createIosPermission();
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // `auto` never selects the fused provider, which is the one that works indoors.
    locationProvider: 'playServices',
  });

  async function getAccess(): Promise<LocationAccess> {
    try {
      return (await isLocationEnabled())
        ? await permission.check()
        : 'servicesOff';
    } catch (error) {
      logFailure('getAccess')(error);
      // This state offers the user another request.
      return 'denied';
    }
  }

  return {
    getAccess,
    async requestAccess() {
      // A permission is of no use until location services are on.
      if ((await getAccess()) !== 'servicesOff') {
        await permission.request().catch(logFailure('requestAccess'));
      }
      return getAccess();
    },
    watchPosition: (onFix, onError) =>
      watchFixes(fix => (fix ? onFix(fix) : onError())),
    async openSettings(access) {
      if (isAndroid && access === 'servicesOff') {
        await Linking.sendIntent(
          'android.settings.LOCATION_SOURCE_SETTINGS',
        ).catch(logFailure('sendIntent'));
      } else {
        permission.clearRefusal?.();
        await Linking.openSettings().catch(logFailure('openSettings'));
      }
    },
  };
}
