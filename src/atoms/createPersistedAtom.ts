import {atom} from 'jotai';
import {atomWithDefault, RESET} from 'jotai/utils';
import type * as v from 'valibot';

import {servicesAtom} from './appStore';
import {readStoredValue, type StorageKey, writeStoredValue} from './storage';

/** An atom that reads `key` on first use and writes each change through. `RESET` removes the key. */
export function createPersistedAtom<Value>(
  key: StorageKey,
  schema: v.GenericSchema<unknown, Value>,
  defaultValue: NoInfer<Value>,
) {
  const valueAtom = atomWithDefault(get =>
    readStoredValue(get(servicesAtom).storage, key, schema, defaultValue),
  );
  return atom(
    get => get(valueAtom),
    (get, set, value: Value | typeof RESET) => {
      const {storage} = get(servicesAtom);
      if (value === RESET) {
        storage.remove(key);
        set(valueAtom, defaultValue);
      } else {
        writeStoredValue(storage, key, value);
        set(valueAtom, value);
      }
    },
  );
}
