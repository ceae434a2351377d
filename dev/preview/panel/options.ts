import {
  type ControlState,
  DEFAULT_CONTROL_STATE,
} from '../controls/PreviewControls';

type Options<Name extends keyof ControlState> = [
  value: ControlState[Name],
  label: string,
][];

export const POSITION_OPTIONS: Options<'position'> = [
  [DEFAULT_CONTROL_STATE.position, 'Flinders Street'],
  [{lat: -37.8102, lng: 144.9628}, 'Melbourne Central'],
  [{lat: -37.6536, lng: 145.1}, 'Outside Melbourne'],
  [{lat: 40.7128, lng: -74.006}, 'New York'],
  [{lat: 43.6532, lng: -79.3832}, 'Toronto'],
  [{lat: 49.2827, lng: -123.1207}, 'Vancouver'],
  [{lat: -36.8509, lng: 174.7645}, 'Auckland (unsupported)'],
];

export const PROMPT_ANSWER_OPTIONS: Options<'promptAnswer'> = [
  ['precise', 'Precise'],
  ['approximate', 'Approximate'],
  ['denied', 'Denied'],
  ['blocked', 'Blocked'],
];

export const LOCATION_ACCESS_OPTIONS: Options<'locationAccess'> = [
  ['notAsked', 'Not asked yet'],
  ...PROMPT_ANSWER_OPTIONS,
  ['servicesOff', 'Services off'],
];

export const GPS_SIGNAL_OPTIONS: Options<'gpsSignal'> = [
  ['live', 'Live'],
  ['searching', 'No fix yet'],
  ['stale', 'Stale fix'],
];

export const SUBSCRIPTION_OPTIONS: Options<'subscription'> = [
  ['none', 'None'],
  ['active', 'Active'],
  ['lapsed', 'Lapsed'],
];

export const PURCHASE_RESULT_OPTIONS: Options<'nextPurchaseResult'> = [
  ['purchased', 'Succeeds'],
  ['pending', 'Stays pending'],
  ['cancelled', 'Is cancelled'],
  ['failed', 'Fails'],
];

export const LOCALE_OPTIONS: Options<'locale'> = [
  ['en-AU', 'English (Australia)'],
  ['en-US', 'English (US)'],
  ['en-CA', 'English (Canada)'],
  ['fr-CA', 'French (Canada)'],
  ['es-US', 'Spanish (US)'],
  ['de-DE', 'German (untranslated)'],
];
