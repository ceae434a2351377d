import {View} from 'react-native';

import {Badge, type BadgeProps} from './Badge';

export function BadgeRow({badges}: {badges: readonly BadgeProps[]}) {
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {badges.map(badge => (
        <Badge key={badge.label} {...badge} />
      ))}
    </View>
  );
}
