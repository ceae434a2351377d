import NetInfo from '@react-native-community/netinfo';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {CaptureProtection} from 'react-native-capture-protection';
import CompassHeading from 'react-native-compass-heading';
import {trigger} from 'react-native-haptic-feedback';

import {getLatestCall} from '../../../test/native/getLatestCall';
import {
  connectivity,
  device,
  haptics,
  heading,
  keepAwake,
  screenPrivacy,
} from './deviceAdapters';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-capture-protection', () =>
  jest.requireActual(
    'react-native-capture-protection/jest/capture-protection-mock',
  ),
);
jest.mock('react-native-compass-heading', () => ({
  start: jest.fn(async () => true),
  stop: jest.fn(),
}));
jest.mock('react-native-device-info', () =>
  jest.requireActual(
    'react-native-device-info/jest/react-native-device-info-mock',
  ),
);
jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));
jest.mock('react-native-localize', () =>
  jest.requireActual('react-native-localize/mock'),
);

beforeEach(() => jest.clearAllMocks());

it('disables the reachability probe of NetInfo', () => {
  connectivity.watchConnection(jest.fn());
  expect(getLatestCall(NetInfo.configure)[0].reachabilityShouldRun?.()).toBe(
    false,
  );
});

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as %s', (isConnected, expectedState) => {
  const listener = jest.fn();
  const mockAddListener: jest.Mock = jest.mocked(NetInfo.addEventListener);
  mockAddListener.mockImplementationOnce(emitState => emitState({isConnected}));
  connectivity.watchConnection(listener);
  expect(listener).toHaveBeenCalledWith(expectedState);
});

it('lists language tags in order of preference', () => {
  expect(device.getLanguageTags()).toEqual(['en-US', 'fr-FR']);
});

it('plays a heavy impact for a turn', () => {
  haptics.playCue('turn');
  expect(trigger).toHaveBeenCalledWith('impactHeavy');
});

it('keeps reporting headings after another listener unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribeOther = heading.watchMagneticHeading(jest.fn());
  const unsubscribe = heading.watchMagneticHeading(listener);
  unsubscribeOther();
  const [, emitHeading] = CompassHeading.start.mock.lastCall;
  emitHeading({heading: 90, accuracy: 1});
  expect(listener).toHaveBeenCalledWith(90);
  expect(CompassHeading.stop).not.toHaveBeenCalled();
  unsubscribe();
});

it('stops the compass when the last listener unsubscribes', () => {
  heading.watchMagneticHeading(jest.fn())();
  expect(CompassHeading.stop).toHaveBeenCalledTimes(1);
});

it.each([
  [true, activateKeepAwake],
  [false, deactivateKeepAwake],
])('sets keep-awake to %s', (isEnabled, expectedFunction) => {
  keepAwake.setEnabled(isEnabled);
  expect(expectedFunction).toHaveBeenCalledTimes(1);
});

it('covers only the app switcher', () => {
  screenPrivacy.setAppSwitcherCover(true);
  expect(CaptureProtection.prevent).toHaveBeenCalledWith({
    appSwitcher: {
      text: 'Alcove',
      textColor: '#FFFFFF',
      backgroundColor: '#12356F',
    },
  });
});

it('removes the app-switcher cover', () => {
  screenPrivacy.setAppSwitcherCover(false);
  expect(CaptureProtection.allow).toHaveBeenCalledWith({appSwitcher: true});
});
