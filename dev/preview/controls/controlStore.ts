import {atom, createStore} from 'jotai';
import {createJSONStorage} from 'jotai/utils';
import {useSyncExternalStore} from 'react';

import type {Unsubscribe} from '@/services/deviceServices';

import {
  CONTROL_STORAGE_KEY,
  type ControlState,
  type ControlStore,
  DEFAULT_CONTROL_STATE,
} from './PreviewControls';

export function createControlStore(): ControlStore {
  const storage = createJSONStorage<Partial<ControlState>>(() => localStorage);
  const stateAtom = atom({
    ...DEFAULT_CONTROL_STATE,
    ...storage.getItem(CONTROL_STORAGE_KEY, {}),
  });
  const store = createStore();

  return {
    getState: () => store.get(stateAtom),
    setState: changes => {
      const state = {...store.get(stateAtom), ...changes};
      storage.setItem(CONTROL_STORAGE_KEY, state);
      store.set(stateAtom, state);
    },
    subscribe: listener => store.sub(stateAtom, listener),
  };
}

/** Calls `listener` now, and whenever one of the controls in `names` changes. */
export function watchControls(
  store: ControlStore,
  names: (keyof ControlState)[],
  listener: (state: ControlState) => void,
): Unsubscribe {
  let previousState = store.getState();
  listener(previousState);
  return store.subscribe(() => {
    const state = store.getState();
    const hasChanged = names.some(name => state[name] !== previousState[name]);
    previousState = state;
    if (hasChanged) {
      listener(state);
    }
  });
}

export function useControl<Name extends keyof ControlState>(
  store: ControlStore,
  name: Name,
): ControlState[Name] {
  return useSyncExternalStore(store.subscribe, () => store.getState()[name]);
}
