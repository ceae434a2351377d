import Geolocation from '@react-native-community/geolocation';
import {Linking, Platform} from 'react-native';
import {isLocationEnabled} from 'react-native-device-info';
import {
  check,
  checkLocationAccuracy,
  PERMISSIONS,
  type PermissionStatus,
  request,
  requestLocationAccuracy,
  requestMultiple,
} from 'react-native-permissions';

import {getLatestCall} from '../../../test/native/getLatestCall';
import {createLocationService} from './location';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
}));
jest.mock('react-native-device-info', () =>
  jest.requireActual(
    'react-native-device-info/jest/react-native-device-info-mock',
  ),
);
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);

const {ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION} = PERMISSIONS.ANDROID;

function createService(platform: 'android' | 'ios') {
  jest.replaceProperty(Platform, 'OS', platform);
  return createLocationService();
}

function setAndroidPromptResult(status: PermissionStatus) {
  const mockRequest: jest.Mock = jest.mocked(requestMultiple);
  mockRequest.mockResolvedValue({
    [ACCESS_COARSE_LOCATION]: status,
    [ACCESS_FINE_LOCATION]: status,
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(Linking.openSettings).mockResolvedValue();
  jest.mocked(Linking.sendIntent).mockResolvedValue();
  jest.mocked(isLocationEnabled).mockResolvedValue(true);
  jest.mocked(check).mockResolvedValue('denied');
});

it.each(['android', 'ios'] as const)(
  'reports servicesOff on %s',
  async platform => {
    jest.mocked(isLocationEnabled).mockResolvedValue(false);
    expect(await createService(platform).getAccess()).toBe('servicesOff');
  },
);

it('reports denied when the permission check fails', async () => {
  jest.spyOn(console, 'warn').mockReturnValueOnce();
  jest.mocked(check).mockRejectedValue(new Error('no activity'));
  expect(await createService('android').getAccess()).toBe('denied');
});

describe('on iOS', () => {
  it.each([
    ['denied', 'full', 'notAsked'],
    ['blocked', 'full', 'blocked'],
    ['granted', 'reduced', 'approximate'],
    ['granted', 'full', 'precise'],
  ] as const)(
    'maps status %s with %s accuracy to %s',
    async (status, accuracy, expectedAccess) => {
      jest.mocked(check).mockResolvedValue(status);
      jest.mocked(checkLocationAccuracy).mockResolvedValue(accuracy);
      expect(await createService('ios').getAccess()).toBe(expectedAccess);
    },
  );

  it('requests when-in-use access', async () => {
    await createService('ios').requestAccess();
    expect(request).toHaveBeenCalledWith(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE);
  });

  it('requests full accuracy once access is granted', async () => {
    jest.mocked(check).mockResolvedValue('granted');
    await createService('ios').requestAccess();
    expect(requestLocationAccuracy).toHaveBeenCalledWith({
      purposeKey: 'PreciseLocation',
    });
  });
});

describe('on Android', () => {
  it.each<[string[], string]>([
    [[], 'notAsked'],
    [[ACCESS_COARSE_LOCATION], 'approximate'],
    [[ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION], 'precise'],
  ])(
    'maps the granted permissions %j to %s',
    async (grantedPermissions, expectedAccess) => {
      jest
        .mocked(check)
        .mockImplementation(async permission =>
          grantedPermissions.includes(permission) ? 'granted' : 'denied',
        );
      expect(await createService('android').getAccess()).toBe(expectedAccess);
    },
  );

  it('requests the fine and coarse permissions together', async () => {
    setAndroidPromptResult('granted');
    await createService('android').requestAccess();
    expect(requestMultiple).toHaveBeenCalledWith([
      ACCESS_FINE_LOCATION,
      ACCESS_COARSE_LOCATION,
    ]);
  });

  it.each(['denied', 'blocked'] as const)(
    'keeps reporting a %s request',
    async status => {
      const location = createService('android');
      setAndroidPromptResult(status);
      await location.requestAccess();
      expect(await location.getAccess()).toBe(status);
    },
  );

  it('allows another prompt after a visit to the app settings', async () => {
    const location = createService('android');
    setAndroidPromptResult('blocked');
    await location.openSettings(await location.requestAccess());
    expect(await location.getAccess()).toBe('notAsked');
  });

  it('opens the system location page when services are off', async () => {
    await createService('android').openSettings('servicesOff');
    expect(Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.LOCATION_SOURCE_SETTINGS',
    );
  });
});

describe('watchPosition', () => {
  it('reports a fix with its own timestamp', () => {
    const onFix = jest.fn();
    const unsubscribe = createService('ios').watchPosition(onFix, jest.fn());
    const [emitPosition] = getLatestCall(Geolocation.watchPosition);
    emitPosition({
      coords: {
        latitude: -37.8,
        longitude: 144.9,
        accuracy: 5,
        altitude: null,
        altitudeAccuracy: null,
        heading: null,
        speed: null,
      },
      timestamp: 1234,
    });
    unsubscribe();
    expect(onFix).toHaveBeenCalledWith({
      lat: -37.8,
      lng: 144.9,
      accuracyMeters: 5,
      timestampMs: 1234,
    });
  });

  it('reports an error', () => {
    const onError = jest.fn();
    const unsubscribe = createService('ios').watchPosition(jest.fn(), onError);
    const [, emitError] = getLatestCall(Geolocation.watchPosition);
    emitError?.({
      code: 2,
      message: 'unavailable',
      PERMISSION_DENIED: 1,
      POSITION_UNAVAILABLE: 2,
      TIMEOUT: 3,
    });
    unsubscribe();
    expect(onError).toHaveBeenCalledTimes(1);
  });

  it('requests accurate fixes from a stationary phone', () => {
    createService('ios').watchPosition(jest.fn(), jest.fn())();
    const [, , options] = getLatestCall(Geolocation.watchPosition);
    expect(options).toMatchObject({
      enableHighAccuracy: true,
      distanceFilter: 0,
    });
  });

  it('keeps one native watch until the last listener unsubscribes', () => {
    const location = createService('ios');
    const unsubscribeFirst = location.watchPosition(jest.fn(), jest.fn());
    const unsubscribeSecond = location.watchPosition(jest.fn(), jest.fn());
    unsubscribeFirst();
    expect(Geolocation.clearWatch).not.toHaveBeenCalled();
    unsubscribeSecond();
    expect(jest.mocked(Geolocation.clearWatch).mock.calls).toEqual([[1000]]);
  });
});
