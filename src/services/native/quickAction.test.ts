import {setImmediate as flushPromises} from 'node:timers/promises';

import Shortcuts from '@rn-org/react-native-shortcuts';

import {getLatestCall} from '../../../test/native/getLatestCall';
import {createQuickActionService} from './quickAction';

jest.mock('@rn-org/react-native-shortcuts', () => ({
  addShortcut: jest.fn(),
  updateShortcut: jest.fn(),
  isShortcutExists: jest.fn(),
  getInitialShortcutId: jest.fn(),
  addOnShortcutUsedListener: jest.fn(() => ({remove: jest.fn()})),
}));

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(Shortcuts.getInitialShortcutId).mockResolvedValue('');
});

it.each([
  [false, 'addShortcut'],
  [true, 'updateShortcut'],
] as const)(
  'when isShortcutExists is %s, saves the title with %s',
  async (isPresent, method) => {
    jest.mocked(Shortcuts.isShortcutExists).mockResolvedValue(isPresent);
    createQuickActionService().setTitle('Nearest');
    await flushPromises();
    expect(Shortcuts[method]).toHaveBeenCalledWith(
      expect.objectContaining({id: 'nearest', title: 'Nearest'}),
    );
  },
);

it('reports a cold start only once', async () => {
  jest.mocked(Shortcuts.getInitialShortcutId).mockResolvedValue('nearest');
  const quickAction = createQuickActionService();
  const listener = jest.fn();
  quickAction.watchActivation(listener);
  await flushPromises();
  quickAction.watchActivation(listener);
  await flushPromises();
  expect(listener).toHaveBeenCalledTimes(1);
});

it('reports nothing after an ordinary launch', async () => {
  const listener = jest.fn();
  createQuickActionService().watchActivation(listener);
  await flushPromises();
  expect(listener).not.toHaveBeenCalled();
});

it('reports a use while the app is running', () => {
  const listener = jest.fn();
  createQuickActionService().watchActivation(listener);
  getLatestCall(Shortcuts.addOnShortcutUsedListener)[0]('nearest');
  expect(listener).toHaveBeenCalledTimes(1);
});
