import Shortcuts from '@rn-org/react-native-shortcuts';
import {Mutex} from 'async-mutex';

import type {QuickActionService} from '../deviceServices';
import {logFailure} from './logFailure';

const SHORTCUT_ID = 'nearest';

async function saveShortcut(title: string): Promise<void> {
  const shortcut = {
    id: SHORTCUT_ID,
    title,
    iconName: 'ic_shortcut_nearest',
    symbolName: 'location.fill',
  };
  // On iOS, addShortcut appends a second item with the same id.
  if (await Shortcuts.isShortcutExists(SHORTCUT_ID)) {
    await Shortcuts.updateShortcut(shortcut);
  } else {
    await Shortcuts.addShortcut(shortcut);
  }
}

export function createQuickActionService(): QuickActionService {
  const mutex = new Mutex();
  // The library returns the launch shortcut on every call, not only the first.
  let hasHandledLaunch = false;

  return {
    setTitle(title) {
      mutex
        .runExclusive(() => saveShortcut(title))
        .catch(logFailure('saveShortcut'));
    },
    watchActivation(listener) {
      let isWatching = true;
      function handleShortcut(id: string) {
        if (id === SHORTCUT_ID) {
          listener();
        }
      }
      const subscription = Shortcuts.addOnShortcutUsedListener(handleShortcut);
      Shortcuts.getInitialShortcutId().then(id => {
        if (isWatching && !hasHandledLaunch) {
          hasHandledLaunch = true;
          handleShortcut(id);
        }
      }, logFailure('getInitialShortcutId'));
      return () => {
        isWatching = false;
        subscription.remove();
      };
    },
  };
}
