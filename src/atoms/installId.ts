import {atom} from 'jotai';
import {v4 as createUuid} from 'uuid';
import * as v from 'valibot';

import {servicesAtom} from './appStore';
import {readStoredValue, writeStoredValue} from './storage';

/** A credential, created on first use. Only contributions and receipt checks carry it. */
export const installIdAtom = atom(get => {
  const {storage} = get(servicesAtom);
  const installId = readStoredValue(
    storage,
    'installId',
    v.pipe(v.string(), v.uuid()),
    createUuid(),
  );
  writeStoredValue(storage, 'installId', installId);
  return installId;
});
