import {View} from 'react-native';

import {Text} from '@/components/ui/Text';
import {SHADOWS} from '@/theme/tokens';

/** Floats at the top of the map, because the map's logo in the bottom corner must stay visible. */
export function MapHint({text}: {text: string}) {
  return (
    <View className="pointer-events-none absolute inset-x-2.5 top-2.5 items-start">
      <View
        className="rounded-button bg-surface px-3 py-1.5"
        style={SHADOWS.floating}>
        <Text variant="badge">{text}</Text>
      </View>
    </View>
  );
}
