// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import {createInstance, type i18n as I18n} from 'i18next';

import type {Language} from '@/models/languages';

import {en} from './locales/en';
import enAu from './locales/en-AU.json';
import enCa from './locales/en-CA.json';
import {es} from './locales/es';
import {fr} from './locales/fr';
import {applyNeutralWording, type Messages} from './neutralWording';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

/** `en` is US English. `en-AU` and `en-CA` hold only the messages that differ from it. */
export const MESSAGES_BY_LOCALE = {
  en,
  'en-AU': enAu,
  'en-CA': enCa,
  es,
  fr,
} satisfies Record<string, Messages>;

export function createI18n(
  language: Language,
  isNeutralWording: boolean,
): I18n {
  const resources = Object.fromEntries(
    Object.entries(MESSAGES_BY_LOCALE).map(([locale, messages]) => [
      locale,
      isNeutralWording ? applyNeutralWording(messages) : messages,
    ]),
  );
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    resources,
    initAsync: false,
    // React Native renders text, never markup.
    interpolation: {escapeValue: false},
  });
  // French and Spanish write a weekday in lower case inside a sentence.
  i18n.services.formatter?.add('lowercase', (text: string) =>
    text.toLowerCase(),
  );
  return i18n;
}
