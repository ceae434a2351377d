import {clsx} from 'clsx';
import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useIsCompactLayout} from '@/hooks/useIsCompactLayout';

import {Icon} from './Icon';
import {Text} from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** The action, where the screen has no footer to hold it. */
  children?: ReactNode;
}

export function EmptyState({icon, title, message, children}: EmptyStateProps) {
  useAnnouncement(title);
  const hasHalo = !useIsCompactLayout();
  return (
    <View className="grow items-center justify-center py-4">
      <View
        className={clsx('rounded-full bg-surface-tint', hasHalo && 'mb-2 p-5')}>
        <View className="h-24 w-24 items-center justify-center rounded-full bg-brand-tint">
          <Icon icon={icon} color="brand" size={44} strokeWidth={1.7} />
        </View>
      </View>
      <Text
        accessibilityRole="header"
        className="mt-4 max-w-full text-center"
        variant="title">
        {title}
      </Text>
      <Text className="mt-2 max-w-full px-3 text-center" color="muted">
        {message}
      </Text>
      {children && <View className="mt-5 min-w-48 max-w-full">{children}</View>}
    </View>
  );
}
