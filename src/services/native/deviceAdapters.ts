import NetInfo from '@react-native-community/netinfo';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {PixelRatio} from 'react-native';
import {CaptureProtection} from 'react-native-capture-protection';
import CompassHeading from 'react-native-compass-heading';
import {getVersion} from 'react-native-device-info';
import {trigger} from 'react-native-haptic-feedback';
import {getCountry, getLocales, uses24HourClock} from 'react-native-localize';

import {COLORS} from '@/theme/tokens';

import type {
  ConnectivityService,
  DeviceService,
  HapticsService,
  HeadingService,
  KeepAwakeService,
  ScreenPrivacyService,
} from '../deviceServices';
import {logFailure} from './logFailure';
import {shareWatch} from './shareWatch';

const HEADING_STEP_DEGREES = 3;

const FEEDBACK_TYPES = {
  selection: 'selection',
  turn: 'impactHeavy',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

/** The library types its colors as `#${string}`. */
const toHexColor = (color: string): `#${string}` => `#${color.slice(1)}`;

const APP_SWITCHER_COVER = {
  text: 'Alcove',
  textColor: toHexColor(COLORS.light.white),
  backgroundColor: toHexColor(COLORS.light.navy),
};

export const connectivity: ConnectivityService = {
  watchConnection(listener) {
    // By default NetInfo polls a Google address.
    NetInfo.configure({reachabilityShouldRun: () => false});
    // An unknown state counts as connected, so that the next request decides.
    return NetInfo.addEventListener(({isConnected}) =>
      listener(isConnected !== false),
    );
  },
};

export const device: DeviceService = {
  getAppVersion: getVersion,
  getLanguageTags: () => getLocales().map(locale => locale.languageTag),
  getCountryCode: getCountry,
  uses24HourClock,
  getFontScale: () => PixelRatio.getFontScale(),
};

export const haptics: HapticsService = {
  playCue: cue => trigger(FEEDBACK_TYPES[cue]),
};

export const heading: HeadingService = {
  // The library keeps only its latest listener.
  watchMagneticHeading: shareWatch(listener => {
    CompassHeading.start(HEADING_STEP_DEGREES, (reading: {heading: number}) =>
      listener(reading.heading),
    ).catch(logFailure('CompassHeading.start'));
    return () => void CompassHeading.stop();
  }),
};

export const keepAwake: KeepAwakeService = {
  setEnabled: isEnabled =>
    isEnabled ? activateKeepAwake() : deactivateKeepAwake(),
};

export const screenPrivacy: ScreenPrivacyService = {
  // Android ignores the options and sets FLAG_SECURE, which also blocks screenshots.
  setAppSwitcherCover(isEnabled) {
    const change = isEnabled
      ? CaptureProtection.prevent({appSwitcher: APP_SWITCHER_COVER})
      : CaptureProtection.allow({appSwitcher: true});
    change.catch(logFailure('setAppSwitcherCover'));
  },
};
