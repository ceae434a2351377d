import type {Coordinates} from '@/models/apiTypes';
import type {PurchaseResult} from '@/services/BillingService';
import type {Unsubscribe} from '@/services/deviceServices';
import type {LocationAccess} from '@/services/LocationService';

/** The state of the simulated phone and its surroundings. */
export interface ControlState {
  position: Coordinates;
  accuracyMeters: number;
  /** `searching` reports no fix, and `stale` only an old one. */
  gpsSignal: 'live' | 'searching' | 'stale';
  /** Moves `position` along the route on the map, and resets at its end. */
  isWalking: boolean;
  locationAccess: LocationAccess;
  /** What the user answers when the app shows the system's location prompt. */
  promptAnswer: LocationAccess;
  headingDegrees: number;
  hasCompass: boolean;
  isAirplaneMode: boolean;
  isServerHanging: boolean;
  latencyMs: number;
  subscription: 'none' | 'active' | 'lapsed';
  nextPurchaseResult: PurchaseResult['status'] | 'failed';
  isDiskFull: boolean;
  isScreenReaderEnabled: boolean;
  /** BCP 47 tag with a region. The app reads it at launch. */
  locale: string;
  fontScale: number;
}

export const DEFAULT_CONTROL_STATE: ControlState = {
  position: {lat: -37.8174, lng: 144.966},
  accuracyMeters: 10,
  gpsSignal: 'live',
  isWalking: false,
  locationAccess: 'precise',
  promptAnswer: 'precise',
  headingDegrees: 0,
  hasCompass: true,
  isAirplaneMode: false,
  isServerHanging: false,
  latencyMs: 0,
  subscription: 'none',
  nextPurchaseResult: 'purchased',
  isDiskFull: false,
  isScreenReaderEnabled: false,
  locale: 'en-AU',
  fontScale: 1,
};

/** The localStorage key of a partial ControlState as JSON, read at launch. */
export const CONTROL_STORAGE_KEY = 'preview.controls';

export interface ControlStore {
  getState: () => ControlState;
  setState: (changes: Partial<ControlState>) => void;
  subscribe: (listener: () => void) => Unsubscribe;
}

/** Drives the simulated phone, from the control panel or from Playwright. */
export interface PreviewControls extends ControlStore {
  /** Returns false at the end of the route, or when the map shows none. */
  advanceAlongRoute: (distanceMeters: number) => boolean;
  /** Moves far enough from the route on the map to cause a recalculation. */
  leaveRoute: () => void;
  triggerQuickAction: () => void;
  /** Reloads the page as a cold start from the quick action. */
  launchFromQuickAction: () => void;
}

/** A URL query parameter that makes the launch a cold start from the quick action. */
export const QUICK_ACTION_PARAMETER = 'quickAction';

declare global {
  interface Window {
    preview: PreviewControls;
  }
}
