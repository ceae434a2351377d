// Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';

import {useState} from 'react';
import {AppRegistry} from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import type {Services} from '@/services/Services';

import {App} from './App';

/** MainActivity.kt and AppDelegate.swift start the component of this name. */
const ROOT_COMPONENT_NAME = 'Alcove';

/** Android mounts the root once for each activity, and each mount calls `createServices`. */
export function registerApp(createServices: () => Services): void {
  function Root() {
    const [services] = useState(createServices);
    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <App services={services} />
      </SafeAreaProvider>
    );
  }
  AppRegistry.registerComponent(ROOT_COMPONENT_NAME, () => Root);
}
