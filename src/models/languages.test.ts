import {getDefaultLanguage} from './languages';

describe('getDefaultLanguage', () => {
  it.each([
    [['en-AU'], 'AU', 'en-AU'],
    [['en-US'], 'CA', 'en-CA'],
    [['fr-FR'], 'CA', 'fr-CA'],
    [['zh-Hans-US', 'es-419'], 'US', 'es-US'],
    [['de-DE'], 'DE', 'en-US'],
  ])('maps %j in %s to %s', (languageTags, countryCode, expectedLanguage) => {
    expect(getDefaultLanguage(languageTags, countryCode)).toBe(
      expectedLanguage,
    );
  });
});
