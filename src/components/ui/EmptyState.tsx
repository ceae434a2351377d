import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {useAnnouncement} from '@/hooks/useAnnouncement';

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
  return (
    <View className="grow items-center justify-center py-6">
      <View className="h-34 w-34 items-center justify-center rounded-full bg-surface-tint">
        <View className="h-24 w-24 items-center justify-center rounded-full bg-brand-tint">
          <Icon icon={icon} color="brand" size={44} strokeWidth={1.7} />
        </View>
      </View>
      <Text
        accessibilityRole="header"
        className="mt-6 max-w-full text-center"
        variant="title">
        {title}
      </Text>
      <Text className="mt-2 max-w-full px-3 text-center" color="muted">
        {message}
      </Text>
      {children && <View className="mt-6 max-w-full">{children}</View>}
    </View>
  );
}
