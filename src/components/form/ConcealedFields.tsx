import type {ReactNode} from 'react';

import {RevealButton} from '@/components/discretion/RevealButton';
import {useReveal} from '@/hooks/useReveal';

/** In Social Discretion Mode, keeps fields that reveal the app's purpose collapsed until tapped. */
export function ConcealedFields({children}: {children: ReactNode}) {
  const {isRevealed, reveal} = useReveal();
  return isRevealed ? children : <RevealButton onPress={reveal} />;
}
