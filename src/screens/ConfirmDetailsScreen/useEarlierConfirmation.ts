import {useStore} from 'jotai';
import {useState} from 'react';

import {
  type AttributeAnswers,
  findOwnConfirmation,
  findPending,
} from '@/models/contributions';
import {contributionStateAtom} from '@/offline/contributionQueue';

interface EarlierConfirmation {
  /** The queued answers, or else the last sent ones. */
  previousAnswers: AttributeAnswers | undefined;
  nextAllowedAtMs: number;
}

/** Read once, so that sending the form does not replace it with the cooldown state. */
export function useEarlierConfirmation(
  restroomId: string,
): EarlierConfirmation {
  const store = useStore();
  const [state] = useState(() => store.get(contributionStateAtom));
  const sent = findOwnConfirmation(state, restroomId);
  const queued = findPending(state, 'confirmation', restroomId);
  return {
    previousAnswers: (queued ?? sent)?.answers,
    nextAllowedAtMs: sent?.nextAllowedAtMs ?? 0,
  };
}
