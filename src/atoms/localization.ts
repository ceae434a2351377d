import {atom} from 'jotai';

import {createFormatters} from '@/i18n/createFormatters';
import {createI18n} from '@/i18n/createI18n';

import {servicesAtom} from './appStore';
import {isNeutralWordingAtom} from './discretion';
import {languageAtom, unitSystemAtom} from './preferences';

export const i18nAtom = atom(get =>
  createI18n(get(languageAtom), get(isNeutralWordingAtom)),
);

export const formattersAtom = atom(get =>
  createFormatters({
    i18n: get(i18nAtom),
    unitSystem: get(unitSystemAtom),
    uses24HourClock: get(servicesAtom).device.uses24HourClock(),
  }),
);
