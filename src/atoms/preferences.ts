import {atom} from 'jotai';
import * as v from 'valibot';

import {
  getDefaultLanguage,
  getDefaultUnitSystem,
  LANGUAGES,
  UNIT_SYSTEMS,
} from '@/models/languages';

import {servicesAtom} from './appStore';
import {createPersistedAtom} from './createPersistedAtom';

/** Null follows the phone. */
export const languagePreferenceAtom = createPersistedAtom(
  'language',
  v.nullable(v.picklist(LANGUAGES)),
  null,
);

/** Null follows the phone. */
export const unitSystemPreferenceAtom = createPersistedAtom(
  'unitSystem',
  v.nullable(v.picklist(UNIT_SYSTEMS)),
  null,
);

export const languageAtom = atom(get => {
  const {device} = get(servicesAtom);
  return (
    get(languagePreferenceAtom) ??
    getDefaultLanguage(device.getLanguageTags(), device.getCountryCode())
  );
});

export const unitSystemAtom = atom(
  get =>
    get(unitSystemPreferenceAtom) ??
    getDefaultUnitSystem(get(servicesAtom).device.getCountryCode()),
);
