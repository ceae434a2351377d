import {
  check,
  checkLocationAccuracy,
  PERMISSIONS,
  request,
  requestLocationAccuracy,
  requestMultiple,
} from 'react-native-permissions';

import type {LocationAccess} from '../LocationService';

/** A key of NSLocationTemporaryUsageDescriptionDictionary in Info.plist. */
const PRECISE_LOCATION_PURPOSE_KEY = 'PreciseLocation';

export interface LocationPermission {
  check(): Promise<LocationAccess>;
  request(): Promise<void>;
  /** Called when the user may change the permission outside the app. */
  clearRefusal?(): void;
}

export function createIosPermission(): LocationPermission {
  const permission = PERMISSIONS.IOS.LOCATION_WHEN_IN_USE;
  return {
    async check() {
      const status = await check(permission);
      if (status === 'granted') {
        return (await checkLocationAccuracy()) === 'full'
          ? 'precise'
          : 'approximate';
      }
      // iOS prompts once. The library reports `denied` until then.
      return status === 'denied' ? 'notAsked' : 'blocked';
    },
    async request() {
      if ((await check(permission)) === 'granted') {
        await requestLocationAccuracy({
          purposeKey: PRECISE_LOCATION_PURPOSE_KEY,
        });
      } else {
        await request(permission);
      }
    },
  };
}

export function createAndroidPermission(): LocationPermission {
  const {ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION} = PERMISSIONS.ANDROID;
  // Android reveals whether it will prompt again only in the result of a request.
  let refusal: 'denied' | 'blocked' | null = null;
  return {
    async check() {
      if ((await check(ACCESS_FINE_LOCATION)) === 'granted') {
        return 'precise';
      }
      if ((await check(ACCESS_COARSE_LOCATION)) === 'granted') {
        return 'approximate';
      }
      return refusal ?? 'notAsked';
    },
    async request() {
      // Android 12 ignores a request for the fine permission alone.
      const statuses = await requestMultiple([
        ACCESS_FINE_LOCATION,
        ACCESS_COARSE_LOCATION,
      ]);
      const status = statuses[ACCESS_COARSE_LOCATION];
      refusal = status === 'denied' || status === 'blocked' ? status : null;
    },
    clearRefusal() {
      refusal = null;
    },
  };
}
