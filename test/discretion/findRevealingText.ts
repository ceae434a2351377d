import type {TestServices} from '../createTestServices';
import {getPerceivableText} from '../getPerceivableText';
import {REVEALING_WORD_PATTERN} from './revealingWords';

/** Searches the current screen, and everything announced or spoken since launch. */
export function findRevealingText({
  quickAction,
  screenReader,
  speech,
}: TestServices): string[] {
  return [
    ...getPerceivableText(),
    ...screenReader.announcements,
    ...speech.utterances,
    quickAction.title ?? '',
  ].filter(text => REVEALING_WORD_PATTERN.test(text));
}
