import Config from 'react-native-config';
import {createMMKV} from 'react-native-mmkv';

import {createApiClient} from '@/api/createApiClient';

import type {Services} from '../Services';
import {createBillingService} from './billing';
import {
  connectivity,
  device,
  haptics,
  heading,
  keepAwake,
  screenPrivacy,
} from './deviceAdapters';
import {fileSystem} from './fileSystem';
import {createLocationService} from './location';
import {GoogleMap} from './map/GoogleMap';
import {GoogleMarker} from './map/GoogleMarker';
import {GooglePolyline} from './map/GooglePolyline';
import {createQuickActionService} from './quickAction';
import {screenReader} from './screenReader';
import {createSpeechService} from './speech';
import {TimePicker} from './timePicker/TimePicker';

export function createNativeServices(): Services {
  if (!Config.API_URL) {
    throw new Error(
      'API_URL is missing from the build configuration: set it in .env and rebuild',
    );
  }
  return {
    apiClient: createApiClient(Config.API_URL),
    billing: createBillingService(),
    connectivity,
    device,
    fileSystem,
    haptics,
    heading,
    keepAwake,
    location: createLocationService(),
    quickAction: createQuickActionService(),
    screenPrivacy,
    screenReader,
    speech: createSpeechService(),
    // AppDelegate.swift and AndroidManifest.xml exclude its directory from backups.
    storage: createMMKV(),
    map: {View: GoogleMap, Marker: GoogleMarker, Polyline: GooglePolyline},
    TimePicker,
  };
}
