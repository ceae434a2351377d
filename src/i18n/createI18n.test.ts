import {LANGUAGES} from '@/models/languages';

import {
  flattenMessages,
  getPlaceholders,
  renderMessage,
} from '../../test/messages';
import {createI18n, MESSAGES_BY_LOCALE} from './createI18n';

/** These receive text that a visitor, a data source or OpenStreetMap wrote. */
const EXTERNAL_TEXT_PLACEHOLDERS = ['instruction', 'name', 'note', 'source'];
const TEMPLATE_SYNTAX = '{{limit}} {{-name}} $t(common:back) $& <b>';

const externalTextUses = [...flattenMessages(MESSAGES_BY_LOCALE.en)].flatMap(
  ([key, message]) =>
    getPlaceholders(message)
      .filter(placeholder => EXTERNAL_TEXT_PLACEHOLDERS.includes(placeholder))
      .map(placeholder => ({key, placeholder})),
);

it.each(LANGUAGES)(
  'keeps template syntax in a name as plain text in %s',
  language => {
    const i18n = createI18n(language, false);
    const renderMessages = (text: string) =>
      externalTextUses.map(({key, placeholder}) =>
        renderMessage(i18n, key, {[placeholder]: text}),
      );

    expect(
      renderMessages(TEMPLATE_SYNTAX).map(message =>
        message.split(TEMPLATE_SYNTAX),
      ),
    ).toEqual(renderMessages('Depot').map(message => message.split('Depot')));
  },
);

it.each([
  ['en-US', 'Add a restroom'],
  ['en-CA', 'Add a washroom'],
  ['en-AU', 'Add a toilet'],
  ['fr-CA', 'Ajouter une toilette'],
  ['es-US', 'Agregar un baño'],
] as const)('uses the local noun in %s', (language, expectedText) => {
  expect(createI18n(language, false).t('add', {ns: 'map'})).toBe(expectedText);
});

it.each([
  ['en-US', 'find restrooms'],
  ['en-CA', 'find washrooms'],
  ['en-AU', 'find toilets'],
  ['fr-CA', 'trouver des toilettes'],
  ['es-US', 'encontrar baños'],
] as const)(
  'keeps the local noun on legal pages with neutral wording in %s',
  (language, expectedText) => {
    expect(
      createI18n(language, true).t('terms.advice.body', {ns: 'legal'}),
    ).toContain(expectedText);
  },
);

it.each([
  ['en-US', 0, '0 places here'],
  ['fr-CA', 0, '0 lieu ici'],
  ['fr-CA', 2, '2 lieux ici'],
  ['es-US', 0, '0 lugares aquí'],
  ['es-US', 1, '1 lugar aquí'],
] as const)(
  'selects the neutral plural form in %s for %d',
  (language, count, expectedText) => {
    expect(
      createI18n(language, true).t('list.inArea', {ns: 'map', count}),
    ).toBe(expectedText);
  },
);
