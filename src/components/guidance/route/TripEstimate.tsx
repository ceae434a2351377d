import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {nowMsAtom} from '@/atoms/appState';
import {Text} from '@/components/ui/Text';
import {useFormatters} from '@/hooks/useFormatters';
import type {PositionFix} from '@/models/geometry';
import {
  getRemainingMeters,
  getRemainingSeconds,
  type RouteProgress,
} from '@/models/guidance/routeProgress';
import {joinForDisplay} from '@/utils/joinText';

interface TripEstimateProps {
  position: PositionFix;
  progress: RouteProgress;
}

export function TripEstimate({position, progress}: TripEstimateProps) {
  const {t} = useTranslation('guidance');
  const {formatClockTime, formatDistance, formatDuration} = useFormatters();
  // The latest fix is a finer clock than nowMsAtom, which changes once a minute.
  const nowMs = Math.max(useAtomValue(nowMsAtom), position.timestampMs);
  const remainingSeconds = getRemainingSeconds(progress);
  const duration = formatDuration(remainingSeconds);
  const distance = formatDistance(getRemainingMeters(progress));
  const time = formatClockTime(nowMs + remainingSeconds * 1000);
  return (
    <View
      accessible
      accessibilityLabel={t('estimate', {duration, distance, time})}
      accessibilityRole="timer"
      className="max-w-full flex-row flex-wrap items-baseline gap-x-2">
      <Text variant="title">{duration}</Text>
      <Text color="muted">{joinForDisplay([distance, time])}</Text>
    </View>
  );
}
