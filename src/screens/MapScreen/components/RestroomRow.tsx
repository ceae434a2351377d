import {useAtomValue} from 'jotai';
import {memo} from 'react';
import {View} from 'react-native';

import {needsAtom} from '@/atoms/profile';
import {DistanceText} from '@/components/restroom/DistanceText';
import {Pin} from '@/components/restroom/Pin';
import {useRestroomBadges} from '@/components/restroom/useRestroomBadges';
import {BadgeRow} from '@/components/ui/BadgeRow';
import {Text} from '@/components/ui/Text';
import {useIsLargeText} from '@/hooks/useIsLargeText';
import {useRestroomName} from '@/hooks/useRestroomName';
import {useRestroomSummary} from '@/hooks/useRestroomSummary';
import type {Restroom} from '@/models/apiTypes';
import {getConfidenceLevel} from '@/models/confidence';

import {DistanceTouchable} from './DistanceTouchable';

interface RestroomRowProps {
  restroom: Restroom;
  onPress: (restroom: Restroom) => void;
}

export const RestroomRow = memo(function RestroomRow({
  restroom,
  onPress,
}: RestroomRowProps) {
  const level = getConfidenceLevel(restroom, useAtomValue(needsAtom));
  const name = useRestroomName(restroom);
  const summary = useRestroomSummary(restroom);
  const badges = useRestroomBadges(restroom, level);
  const isLargeText = useIsLargeText();
  return (
    <DistanceTouchable
      destination={restroom}
      details={[...badges.map(badge => badge.label), summary]}
      name={name}
      onPress={() => onPress(restroom)}>
      <View className="flex-row gap-3 border-b border-divider py-3.5">
        <Pin level={level} size={38} />
        <View className="flex-1">
          <View
            className={
              isLargeText ? 'flex-col' : 'flex-row justify-between gap-3'
            }>
            <Text className="shrink" weight="semibold">
              {name}
            </Text>
            <View>
              <DistanceText destination={restroom} />
            </View>
          </View>
          <Text className="mb-2" color="muted" variant="secondary">
            {summary}
          </Text>
          <BadgeRow badges={badges} />
        </View>
      </View>
    </DistanceTouchable>
  );
});
