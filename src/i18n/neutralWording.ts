const NEUTRAL_SUFFIX = '_neutral';

export interface Messages {
  [key: string]: string | Messages;
}

/** Replaces each message by its sibling `<key>_neutral`, where one exists. */
export function applyNeutralWording(messages: Messages): Messages {
  return Object.fromEntries(
    Object.entries(messages).map(([key, message]) => [
      key,
      typeof message === 'string'
        ? (messages[key + NEUTRAL_SUFFIX] ?? message)
        : applyNeutralWording(message),
    ]),
  );
}
