import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';

import {Icon} from './Icon';

export function IconTile({icon}: {icon: LucideIcon}) {
  return (
    <View className="h-10 w-10 items-center justify-center rounded-[12px] bg-brand-tint">
      <Icon icon={icon} color="brand" size={20} />
    </View>
  );
}
