import {useAtomValue} from 'jotai';
import {useState} from 'react';

import {isSocialDiscretionAtom} from '@/atoms/discretion';

/** Names, needs and attributes stay collapsed in Social Discretion Mode until `reveal` is called. */
export function useReveal() {
  const isSocialDiscretion = useAtomValue(isSocialDiscretionAtom);
  const [wasRevealed, setWasRevealed] = useState(false);
  return {
    isRevealed: wasRevealed || !isSocialDiscretion,
    reveal: () => setWasRevealed(true),
  };
}
