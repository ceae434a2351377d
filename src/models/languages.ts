export const LANGUAGES = ['en-US', 'en-CA', 'en-AU', 'fr-CA', 'es-US'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each in its own language, so they are never translated. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  'en-US': 'English (US)',
  'en-CA': 'English (Canada)',
  'en-AU': 'English (Australia)',
  'fr-CA': 'Français (Canada)',
  'es-US': 'Español',
};

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

const ENGLISH_BY_COUNTRY: Record<string, Language> = {
  CA: 'en-CA',
  AU: 'en-AU',
  GB: 'en-AU',
  IE: 'en-AU',
  NZ: 'en-AU',
};

/** The first of the phone's `languageTags` that the app has. `countryCode` selects the variety of English. */
export function getDefaultLanguage(
  languageTags: readonly string[],
  countryCode: string,
): Language {
  const english = ENGLISH_BY_COUNTRY[countryCode] ?? 'en-US';
  const languageByCode: Record<string, Language> = {
    en: english,
    fr: 'fr-CA',
    es: 'es-US',
  };
  return (
    languageTags
      .map(tag => languageByCode[tag.replace(/-.*/, '')])
      .find(Boolean) ?? english
  );
}

export function getDefaultUnitSystem(countryCode: string): UnitSystem {
  return countryCode === 'US' ? 'imperial' : 'metric';
}
