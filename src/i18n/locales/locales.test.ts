import {flattenMessages, getPlaceholders} from '../../../test/messages';
import {MESSAGES_BY_LOCALE} from '../createI18n';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)(?=$|_neutral$)/;
/** No count in the app reaches the million at which French and Spanish use `many`. */
const SAMPLE_COUNTS = Array.from({length: 200}, (_, count) => count);

const english = flattenMessages(MESSAGES_BY_LOCALE.en);
const locales = Object.entries(MESSAGES_BY_LOCALE).map(
  ([locale, messages]) => ({
    locale,
    messages: flattenMessages(messages),
  }),
);
const translations = locales.filter(({locale}) => !locale.startsWith('en'));
const regionalLocales = locales.filter(({locale}) => locale.startsWith('en-'));

function removeNeutralSuffix(key: string): string {
  return key.replace(/_neutral$/, '');
}

/** The English keys, with the plural forms of `locale`. Only English has `terms`. */
function getRequiredKeys(locale: string): string[] {
  const pluralRules = new Intl.PluralRules(locale);
  const categories = [
    ...new Set(SAMPLE_COUNTS.map(count => pluralRules.select(count))),
  ];
  const keys = [...english.keys()]
    .filter(key => !key.startsWith('terms:'))
    .flatMap(key =>
      categories.map(category => key.replace(PLURAL_SUFFIX, `_${category}`)),
    );
  return [...new Set(keys)];
}

/** The full key of each `$t(…)` in the message at `key`. */
function getNestedKeys([key, message]: [string, string]): string[] {
  return (message.match(/(?<=\$t\()[^)]+/g) ?? []).map(nestedKey =>
    nestedKey.includes(':') ? nestedKey : key.replace(/:.*/, `:${nestedKey}`),
  );
}

describe.each(translations)('translation $locale', ({locale, messages}) => {
  const requiredKeys = getRequiredKeys(locale);

  it('has every key and plural form', () => {
    expect(requiredKeys.filter(key => !messages.get(key))).toEqual([]);
  });

  it('has no other keys than those and their neutral siblings', () => {
    expect(
      [...messages.keys()].filter(
        key => !requiredKeys.includes(removeNeutralSuffix(key)),
      ),
    ).toEqual([]);
  });

  it('nests only its own messages', () => {
    expect(
      [...messages].flatMap(getNestedKeys).filter(key => !messages.has(key)),
    ).toEqual([]);
  });
});

describe.each(regionalLocales)('regional file $locale', ({messages}) => {
  it('overrides only existing keys', () => {
    expect([...messages.keys()].filter(key => !english.has(key))).toEqual([]);
  });

  it('has the neutral sibling of each message that it overrides', () => {
    expect(
      [...messages.keys()]
        .map(key => `${key}_neutral`)
        .filter(key => english.has(key) && !messages.has(key)),
    ).toEqual([]);
  });
});

describe.each(locales)('locale $locale', ({messages}) => {
  it('has the placeholders of the English in each message', () => {
    const mismatches = [...messages].filter(([key, message]) => {
      const englishKey = removeNeutralSuffix(key).replace(
        PLURAL_SUFFIX,
        '_other',
      );
      const expectedPlaceholders = getPlaceholders(
        english.get(englishKey) ?? '',
      );
      return getPlaceholders(message).join() !== expectedPlaceholders.join();
    });

    expect(mismatches).toEqual([]);
  });

  it('nests only existing keys', () => {
    expect(
      [...messages].flatMap(getNestedKeys).filter(key => !english.has(key)),
    ).toEqual([]);
  });

  it('has no straight quotation mark or apostrophe', () => {
    expect(
      [...messages.values()].filter(message => /['"]/.test(message)),
    ).toEqual([]);
  });
});

it('has both plural forms of each English message', () => {
  expect(getRequiredKeys('en').filter(key => !english.has(key))).toEqual([]);
});

it('spaces French punctuation as Canadian typography does', () => {
  const misspacedPunctuation = /\s[?!;]|[^\u00a0][:»]|«[^\u00a0]/;

  expect(
    [...flattenMessages(MESSAGES_BY_LOCALE.fr).values()].filter(message =>
      misspacedPunctuation.test(message.replace(/\$t\([^)]+\)/g, '')),
    ),
  ).toEqual([]);
});
