import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Text} from '@/components/ui/Text';
import {useIsCompactLayout} from '@/hooks/useIsCompactLayout';

export const BANNER_GRAPHIC_SIZE_PT = 48;

interface BannerProps {
  graphic: ReactNode;
  title: string;
  titleVariant?: 'display' | 'title';
  message: string;
  note?: string;
}

/** In a compact layout, `note` and `message` take the full width so that the map stays visible. */
export function Banner({
  graphic,
  title,
  titleVariant = 'display',
  message,
  note,
}: BannerProps) {
  const isCompactLayout = useIsCompactLayout();
  const noteText = note !== undefined && (
    <Text color="on-brand" variant="secondary">
      {note}
    </Text>
  );

  if (isCompactLayout) {
    return (
      <View accessible className="px-4 py-2">
        {noteText}
        <View className="flex-row items-center gap-3">
          {graphic}
          <Text className="flex-1" color="on-brand" variant="heading">
            {title}
          </Text>
        </View>
        <Text color="on-brand" weight="medium">
          {message}
        </Text>
      </View>
    );
  }
  return (
    <View className="flex-row items-center gap-4 px-4 py-3.5">
      {graphic}
      <View accessible className="flex-1">
        {noteText}
        <Text color="on-brand" variant={titleVariant}>
          {title}
        </Text>
        <Text color="on-brand" variant="heading" weight="medium">
          {message}
        </Text>
      </View>
    </View>
  );
}
