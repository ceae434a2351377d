import type {ReactNode} from 'react';

import {Touchable} from '@/components/ui/Touchable';
import {useDistanceText} from '@/hooks/useDistanceText';
import type {Coordinates} from '@/models/apiTypes';
import {joinForSpeech} from '@/utils/joinText';

interface DistanceTouchableProps {
  name: string;
  destination: Coordinates;
  details: string[];
  onPress: () => void;
  children: ReactNode;
}

/** Keeps the spoken distance current without re-rendering `children`. */
export function DistanceTouchable({
  name,
  destination,
  details,
  onPress,
  children,
}: DistanceTouchableProps) {
  const distanceText = useDistanceText(destination);
  return (
    <Touchable
      accessibilityLabel={joinForSpeech([name, distanceText, ...details])}
      onPress={onPress}>
      {children}
    </Touchable>
  );
}
