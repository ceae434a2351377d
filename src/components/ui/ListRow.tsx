import {clsx} from 'clsx';
import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {useIsLargeText} from '@/hooks/useIsLargeText';
import type {ColorToken} from '@/theme/tokens';

import {Icon} from './Icon';
import {IconTile} from './IconTile';
import {Text} from './Text';

export interface ListRowContent {
  title: string;
  description?: string;
  icon?: LucideIcon;
  /** Puts the icon on a tinted tile and makes the title heavier. */
  isProminent?: boolean;
  /** Colors the title and a plain icon. */
  color?: ColorToken;
}

interface ListRowProps extends ListRowContent {
  /** A value or badge, which moves under the title when both do not fit. */
  detail?: ReactNode;
  /** A fixed-size element at the end of the row. */
  accessory?: ReactNode;
}

export function ListRow({
  title,
  description,
  icon,
  isProminent,
  color,
  detail,
  accessory,
}: ListRowProps) {
  const isLargeText = useIsLargeText();
  return (
    <View className="min-h-14 flex-row items-center gap-3 border-b border-divider py-2.5">
      {icon &&
        (isProminent ? (
          <IconTile icon={icon} />
        ) : (
          <Icon icon={icon} color={color ?? 'muted'} />
        ))}
      <View
        className={clsx(
          'flex-1',
          isLargeText
            ? 'items-start gap-1'
            : 'flex-row flex-wrap items-center gap-x-3 gap-y-1',
        )}>
        <View className={isLargeText ? 'w-full' : 'grow basis-2/5'}>
          <Text color={color} weight={isProminent ? 'semibold' : 'medium'}>
            {title}
          </Text>
          {description !== undefined && (
            <Text className="mt-0.5" color="muted" variant="secondary">
              {description}
            </Text>
          )}
        </View>
        {detail}
      </View>
      {accessory}
    </View>
  );
}
