import {createControlStore} from '../controls/controlStore';
import {QUICK_ACTION_PARAMETER} from '../controls/PreviewControls';
import {RouteSimulator} from '../controls/RouteSimulator';
import {createPreviewServices} from '../services/createPreviewServices';
import {
  defineCurrentlyFocusedInput,
  makeHiddenViewsInert,
  simulateReturnFromSettings,
} from './platformShims';
import type {Simulator} from './SimulatorContext';

/** Several times walking speed, so that a route takes under a minute. */
const WALK_STEP_METERS = 8;
const WALK_STEP_INTERVAL_MS = 1000;

/** Creates the simulated phone, and publishes its controls as `window.preview`. */
export function startSimulator(): Simulator {
  const store = createControlStore();
  const services = createPreviewServices(store);
  const routeSimulator = new RouteSimulator(store);
  defineCurrentlyFocusedInput();
  makeHiddenViewsInert();

  window.setInterval(() => {
    if (store.getState().isWalking) {
      store.setState({
        isWalking: routeSimulator.advanceAlongRoute(WALK_STEP_METERS),
      });
    }
  }, WALK_STEP_INTERVAL_MS);

  const url = new URL(window.location.href);
  if (url.searchParams.has(QUICK_ACTION_PARAMETER)) {
    url.searchParams.delete(QUICK_ACTION_PARAMETER);
    window.history.replaceState(null, '', url);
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
      url.searchParams.set(QUICK_ACTION_PARAMETER, '');
      window.location.replace(url);
    },
  };
  return {store, services, routeSimulator};
}
