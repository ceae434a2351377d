import type {i18n as I18n} from 'i18next';

import type {Messages} from '@/i18n/neutralWording';

function listMessages(messages: Messages, prefix = ''): [string, string][] {
  return Object.entries(messages).flatMap(
    ([name, value]): [string, string][] =>
      typeof value === 'string'
        ? [[prefix + name, value]]
        : listMessages(value, prefix === '' ? `${name}:` : `${prefix}${name}.`),
  );
}

/** Each message of a locale by its full key, such as `map:list.nearby_one`. */
export function flattenMessages(messages: Messages): Map<string, string> {
  return new Map(listMessages(messages));
}

/** Sorted, and without their formats. */
export function getPlaceholders(message: string): string[] {
  return (message.match(/(?<=\{\{)\w+/g) ?? []).sort();
}

/** Translates `key`, with each placeholder set to `values[placeholder]` or else to "2". */
export function renderMessage(
  i18n: I18n,
  key: string,
  values: Record<string, string> = {},
): string {
  const template = i18n.t(key, {defaultValue: key, skipInterpolation: true});
  const replace = Object.fromEntries(
    getPlaceholders(template).map(name => [name, values[name] ?? '2']),
  );
  return i18n.t(key, {defaultValue: key, replace});
}
