import type {ComponentType} from 'react';

import type {ApiClient} from '@/api/ApiClient';

import type {BillingService} from './BillingService';
import type {
  ConnectivityService,
  DeviceService,
  HapticsService,
  HeadingService,
  KeepAwakeService,
  QuickActionService,
  ScreenPrivacyService,
  ScreenReaderService,
  SpeechService,
  StorageService,
} from './deviceServices';
import type {FileSystemService} from './FileSystemService';
import type {LocationService} from './LocationService';
import type {MapComponents, TimePickerProps} from './nativeViews';

/** Everything outside the app's own code. Each entry point hands one to `App`. */
export interface Services {
  apiClient: ApiClient;
  billing: BillingService;
  connectivity: ConnectivityService;
  device: DeviceService;
  fileSystem: FileSystemService;
  haptics: HapticsService;
  heading: HeadingService;
  keepAwake: KeepAwakeService;
  location: LocationService;
  quickAction: QuickActionService;
  screenPrivacy: ScreenPrivacyService;
  screenReader: ScreenReaderService;
  speech: SpeechService;
  storage: StorageService;
  map: MapComponents;
  TimePicker: ComponentType<TimePickerProps>;
}
