import type {Profile} from '@/atoms/profile';
import type {StorageKey} from '@/atoms/storage';
import type {Coordinates, Place, Restroom} from '@/models/apiTypes';
import type {LocationAccess} from '@/services/LocationService';
import type {Services} from '@/services/Services';

import {FakeApiClient} from '../dev/fakes/FakeApiClient';
import {
  FakeConnectivityService,
  FakeDeviceService,
  FakeHapticsService,
  FakeHeadingService,
  FakeKeepAwakeService,
  FakeQuickActionService,
  FakeScreenPrivacyService,
  FakeScreenReaderService,
  FakeSpeechService,
} from '../dev/fakes/fakeDeviceServices';
import {FakeLocationService} from '../dev/fakes/FakeLocationService';
import {createEntitlement, createProfile, USER_POSITION} from './builders';
import {createFakePurchase, FakeBillingService} from './FakeBillingService';
import {FakeMap} from './FakeMap';
import {FakeTimePicker} from './FakeTimePicker';
import {MemoryFileSystem} from './MemoryFileSystem';
import {MemoryStorage} from './MemoryStorage';

export interface TestOptions {
  /** What the backend holds. */
  restrooms?: Restroom[];
  places?: Place[];
  profile?: Partial<Profile>;
  subscription?: 'active' | 'lapsed';
  position?: Coordinates | null;
  locationAccess?: LocationAccess;
  languageTag?: string;
  /** Written last. First run is complete unless this says otherwise. */
  storedValues?: Partial<Record<StorageKey, unknown>>;
}

function createStorage({
  profile,
  subscription,
  storedValues,
}: TestOptions): MemoryStorage {
  const storage = new MemoryStorage();
  const entitlement = subscription
    ? createEntitlement(subscription === 'active' ? 30 : -1)
    : null;
  const values = {
    hasCompletedFirstRun: true,
    profile: createProfile(profile),
    entitlement,
    ...storedValues,
  };
  Object.entries(values).forEach(([key, value]) =>
    storage.set(key, JSON.stringify(value)),
  );
  return storage;
}

export function createTestServices(options: TestOptions = {}) {
  const {
    restrooms,
    places,
    subscription,
    position = USER_POSITION,
    locationAccess,
    languageTag,
  } = options;
  const billing = new FakeBillingService();
  billing.activePurchase =
    subscription === 'active' ? createFakePurchase('yearly') : null;
  return {
    apiClient: new FakeApiClient({restrooms, places}),
    billing,
    connectivity: new FakeConnectivityService(),
    device: new FakeDeviceService(languageTag),
    fileSystem: new MemoryFileSystem(),
    haptics: new FakeHapticsService(),
    heading: new FakeHeadingService(),
    keepAwake: new FakeKeepAwakeService(),
    location: new FakeLocationService(position, locationAccess),
    quickAction: new FakeQuickActionService(),
    screenPrivacy: new FakeScreenPrivacyService(),
    screenReader: new FakeScreenReaderService(),
    speech: new FakeSpeechService(),
    storage: createStorage(options),
    map: new FakeMap(),
    TimePicker: FakeTimePicker,
  } satisfies Services;
}

export type TestServices = ReturnType<typeof createTestServices>;
