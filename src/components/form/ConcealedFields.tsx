import {useAtomValue} from 'jotai';
import Eye from 'lucide-react-native/icons/eye';
import {type ReactNode, useState} from 'react';

import {isSocialDiscretionAtom} from '@/atoms/discretion';
import {Button} from '@/components/ui/Button';

interface ConcealedFieldsProps {
  revealLabel: string;
  children: ReactNode;
}

/** In Social Discretion Mode, keeps fields that reveal the app's purpose collapsed until tapped. */
export function ConcealedFields({revealLabel, children}: ConcealedFieldsProps) {
  const isSocialDiscretion = useAtomValue(isSocialDiscretionAtom);
  const [isRevealed, setIsRevealed] = useState(false);
  if (isSocialDiscretion && !isRevealed) {
    return (
      <Button
        isCompact
        className="mt-5"
        icon={Eye}
        label={revealLabel}
        variant="secondary"
        onPress={() => setIsRevealed(true)}
      />
    );
  }
  return children;
}
