import {createI18n, MESSAGES_BY_LOCALE} from '@/i18n/createI18n';
import {type Language, LANGUAGES} from '@/models/languages';

import {flattenMessages, renderMessage} from '../messages';
import {RESTROOM_WORD_PATTERN} from './revealingWords';

/** The legal pages' own titles are not exempt, because Settings shows them. */
const LEGAL_TEXT_KEY = /^(legal:\w+\.\w+\.|terms:legal\.)/;

const keys = [...flattenMessages(MESSAGES_BY_LOCALE.en).keys()].filter(
  key => !LEGAL_TEXT_KEY.test(key),
);

function findRestroomMessages(
  language: Language,
  isNeutralWording: boolean,
): string[] {
  const i18n = createI18n(language, isNeutralWording);
  return keys
    .map(key => renderMessage(i18n, key))
    .filter(message => RESTROOM_WORD_PATTERN.test(message));
}

describe.each(LANGUAGES)('%s', language => {
  it('has no restroom word outside the legal pages with neutral wording', () => {
    expect(findRestroomMessages(language, true)).toEqual([]);
  });

  it('has restroom words that RESTROOM_WORD_PATTERN matches without neutral wording', () => {
    expect(findRestroomMessages(language, false)).not.toEqual([]);
  });
});
