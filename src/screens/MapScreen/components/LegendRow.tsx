import {View} from 'react-native';

import {Pin} from '@/components/restroom/Pin';
import {Text} from '@/components/ui/Text';
import type {PinLevel} from '@/models/confidence';

interface LegendRowProps {
  level: PinLevel;
  hasKeyBadge?: boolean;
  title: string;
  description: string;
}

export function LegendRow({
  level,
  hasKeyBadge,
  title,
  description,
}: LegendRowProps) {
  return (
    <View accessible className="flex-row gap-4 py-2.5">
      <Pin hasKeyBadge={hasKeyBadge} level={level} size={40} />
      <View className="flex-1">
        <Text weight="semibold">{title}</Text>
        <Text color="muted" variant="secondary">
          {description}
        </Text>
      </View>
    </View>
  );
}
