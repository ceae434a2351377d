import {clsx} from 'clsx';
import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';

import {Icon} from './Icon';
import {Text} from './Text';
import {type Tone, TONES} from './tones';

interface NoticeProps {
  icon: LucideIcon;
  message: string;
  title?: string;
  tone?: Tone;
  className?: string;
}

export function Notice({
  icon,
  message,
  title,
  tone = 'neutral',
  className,
}: NoticeProps) {
  const {backgroundClass, color} = TONES[tone];
  return (
    <View
      className={clsx(
        'flex-row items-center gap-3 rounded-button px-4 py-3.5',
        backgroundClass,
        className,
      )}>
      <Icon icon={icon} color={color} size={20} />
      <View className="flex-1">
        {title !== undefined && (
          <Text color={color} weight="semibold">
            {title}
          </Text>
        )}
        <Text color={color} variant="secondary" weight="medium">
          {message}
        </Text>
      </View>
    </View>
  );
}
