import {useAtomValue} from 'jotai';
import {View} from 'react-native';

import {nowMsAtom} from '@/atoms/appState';
import {
  useEntryBadges,
  useLevelBadge,
} from '@/components/restroom/useRestroomBadges';
import {Badge} from '@/components/ui/Badge';
import {Text} from '@/components/ui/Text';
import {useOpenStatusText} from '@/hooks/useOpenStatusText';
import {useRestroomName} from '@/hooks/useRestroomName';
import type {Restroom} from '@/models/apiTypes';
import type {PinLevel} from '@/models/confidence';
import {getOpenStatus} from '@/models/hours';

interface DestinationLineProps {
  destination: Restroom;
  level: PinLevel;
}

/** The destination's name, and whatever could keep the user out of it. */
export function DestinationLine({destination, level}: DestinationLineProps) {
  const name = useRestroomName(destination);
  const levelBadge = useLevelBadge(level);
  const entryBadges = useEntryBadges(destination);
  const openStatusText = useOpenStatusText(destination);
  const {isOpen} = getOpenStatus(destination, useAtomValue(nowMsAtom));
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1.5">
      <Badge {...levelBadge} />
      <Text accessibilityRole="header" className="max-w-full" weight="semibold">
        {name}
      </Text>
      {isOpen === false && <Badge label={openStatusText} tone="danger" />}
      {entryBadges.map(badge => (
        <Badge key={badge.label} {...badge} />
      ))}
    </View>
  );
}
