import {createApiClient} from '@/api/createApiClient';
import type {Services} from '@/services/Services';

import {
  FakeConnectivityService,
  FakeHapticsService,
  FakeHeadingService,
  FakeKeepAwakeService,
  FakeQuickActionService,
  FakeScreenPrivacyService,
  FakeScreenReaderService,
  FakeSpeechService,
} from '../../fakes/fakeDeviceServices';
import {watchControls} from '../controls/controlStore';
import type {ControlStore} from '../controls/PreviewControls';
import {MapMarker} from '../map/MapMarker';
import {MapPolyline} from '../map/MapPolyline';
import {MapView} from '../map/MapView';
import {TimePicker} from '../phone/TimePicker';
import {browserStorage} from './browserStorage';
import {IndexedDbFileSystem} from './IndexedDbFileSystem';
import {PreviewBillingService} from './PreviewBillingService';
import {PreviewDeviceService} from './PreviewDeviceService';
import {PreviewLocationService} from './PreviewLocationService';
import {withSimulatedNetwork} from './simulatedNetwork';

/** webpack.config.js proxies this path to the server. */
const API_PATH = '/api';

export function createPreviewServices(store: ControlStore) {
  const services = {
    apiClient: withSimulatedNetwork(
      createApiClient(window.location.origin + API_PATH),
      store,
    ),
    billing: new PreviewBillingService(store),
    connectivity: new FakeConnectivityService(),
    device: new PreviewDeviceService(store),
    fileSystem: new IndexedDbFileSystem(store),
    haptics: new FakeHapticsService(),
    heading: new FakeHeadingService(),
    keepAwake: new FakeKeepAwakeService(),
    location: new PreviewLocationService(store),
    quickAction: new FakeQuickActionService(),
    screenPrivacy: new FakeScreenPrivacyService(),
    screenReader: new FakeScreenReaderService(),
    speech: new FakeSpeechService(),
    storage: browserStorage,
    map: {View: MapView, Marker: MapMarker, Polyline: MapPolyline},
    TimePicker,
  } satisfies Services;

  watchControls(store, ['isAirplaneMode'], state =>
    services.connectivity.setConnected(!state.isAirplaneMode),
  );
  watchControls(store, ['hasCompass', 'headingDegrees'], state =>
    services.heading.setHeading(state.hasCompass ? state.headingDegrees : null),
  );
  watchControls(store, ['isScreenReaderEnabled'], state =>
    services.screenReader.setEnabled(state.isScreenReaderEnabled),
  );
  return services;
}
