import {useAtomValue} from 'jotai';

import {positionCellAtom} from '@/atoms/location';
import {Text} from '@/components/ui/Text';
import type {Coordinates} from '@/models/apiTypes';

import {DistanceText} from './DistanceText';

interface SummaryLineProps {
  destination: Coordinates;
  summary: string;
  variant?: 'body' | 'secondary';
}

/** The live distance in bold, followed by `summary`. */
export function SummaryLine({
  destination,
  summary,
  variant = 'secondary',
}: SummaryLineProps) {
  const hasPosition = useAtomValue(positionCellAtom) !== null;
  return (
    <Text color="muted" variant={variant}>
      <DistanceText destination={destination} variant={variant} />
      {hasPosition && summary !== '' && ' · '}
      {summary}
    </Text>
  );
}
