import {setImmediate as flushPromises} from 'node:timers/promises';

import {AccessibilityInfo} from 'react-native';

import {screenReader} from './screenReader';

beforeEach(() => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(true);
});

it('reports the initial state', async () => {
  const listener = jest.fn();
  screenReader.watchEnabled(listener);
  await flushPromises();
  expect(listener.mock.calls).toEqual([[true]]);
});

it('reports nothing after unsubscription', async () => {
  const listener = jest.fn();
  screenReader.watchEnabled(listener)();
  await flushPromises();
  expect(listener).not.toHaveBeenCalled();
});

it('queues an announcement', () => {
  screenReader.announce('Turn left');
  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ).toHaveBeenCalledWith('Turn left', {queue: true});
});
