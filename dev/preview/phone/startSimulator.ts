import {Dimensions} from 'react-native';

import {createControlStore, watchControls} from '../controls/controlStore';
import {
  type ControlStore,
  QUICK_ACTION_PARAMETER,
} from '../controls/PreviewControls';
import {RouteSimulator} from '../controls/RouteSimulator';
import {createPreviewServices} from '../services/createPreviewServices';
import {
  applyFontScale,
  defineCurrentlyFocusedInput,
  simulateReturnFromSettings,
} from './platformShims';
import type {Simulator} from './SimulatorContext';

/** Several times walking speed, so that a route takes under a minute. */
const WALK_STEP_METERS = 8;
const WALK_STEP_INTERVAL_MS = 1000;

function applySystemSettings(store: ControlStore) {
  applyFontScale(store.getState().fontScale);
  Dimensions.addEventListener('change', () =>
    applyFontScale(store.getState().fontScale),
  );
  // The resize makes Dimensions notify its listeners, the one above first.
  watchControls(store, ['fontScale'], () =>
    window.visualViewport?.dispatchEvent(new Event('resize')),
  );

  // A phone restarts the app when the language changes.
  const launchLocale = store.getState().locale;
  watchControls(store, ['locale'], ({locale}) => {
    if (locale !== launchLocale) {
      window.location.reload();
    }
  });
}

/** Creates the simulated phone, and publishes its controls as `window.preview`. */
export function startSimulator(): Simulator {
  const store = createControlStore();
  const services = createPreviewServices(store);
  const routeSimulator = new RouteSimulator(store);
  defineCurrentlyFocusedInput();
  applySystemSettings(store);

  window.setInterval(() => {
    if (store.getState().isWalking) {
      store.setState({
        isWalking: routeSimulator.advanceAlongRoute(WALK_STEP_METERS),
      });
    }
  }, WALK_STEP_INTERVAL_MS);

  if (new URLSearchParams(window.location.search).has(QUICK_ACTION_PARAMETER)) {
    window.history.replaceState(null, '', window.location.pathname);
    services.quickAction.activate();
  }

  window.preview = {
    ...store,
    setState: changes => {
      store.setState(changes);
      if (changes.locationAccess) {
        simulateReturnFromSettings();
      }
    },
    advanceAlongRoute: distanceMeters =>
      routeSimulator.advanceAlongRoute(distanceMeters),
    leaveRoute: () => routeSimulator.leaveRoute(),
    triggerQuickAction: () => services.quickAction.activate(),
    launchFromQuickAction: () => {
      window.location.search = QUICK_ACTION_PARAMETER;
    },
  };
  return {store, services, routeSimulator};
}
