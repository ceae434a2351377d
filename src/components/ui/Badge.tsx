import {clsx} from 'clsx';
import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';

import {InlineIcon} from './InlineIcon';
import {Text} from './Text';
import {type Tone, TONES} from './tones';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({label, tone = 'neutral', icon}: BadgeProps) {
  const {backgroundClass, color} = TONES[tone];
  return (
    <View
      className={clsx(
        'min-h-6.5 max-w-full flex-row items-center gap-1 rounded-badge px-2 py-0.5',
        backgroundClass,
      )}>
      {icon && (
        <InlineIcon icon={icon} color={color} size={14} strokeWidth={2.4} />
      )}
      <Text className="shrink" color={color} variant="badge">
        {label}
      </Text>
    </View>
  );
}
