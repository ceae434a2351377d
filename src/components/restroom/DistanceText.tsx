import {Text} from '@/components/ui/Text';
import {useDistanceText} from '@/hooks/useDistanceText';
import type {Coordinates} from '@/models/apiTypes';

interface DistanceTextProps {
  destination: Coordinates;
  variant?: 'body' | 'secondary';
}

/** A leaf, so that a position update re-renders nothing around it. */
export function DistanceText({destination, variant}: DistanceTextProps) {
  const distanceText = useDistanceText(destination);
  if (distanceText === null) {
    return null;
  }
  return (
    <Text variant={variant} weight="semibold">
      {distanceText}
    </Text>
  );
}
