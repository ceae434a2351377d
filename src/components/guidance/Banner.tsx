import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Text} from '@/components/ui/Text';

export const BANNER_GRAPHIC_SIZE_PT = 48;

interface BannerProps {
  graphic: ReactNode;
  title: string;
  titleVariant?: 'display' | 'title';
  message: string;
  note?: string;
}

export function Banner({
  graphic,
  title,
  titleVariant = 'display',
  message,
  note,
}: BannerProps) {
  return (
    <View className="flex-row items-center gap-4 px-4 py-3.5">
      {graphic}
      <View accessible className="flex-1">
        {note !== undefined && (
          <Text color="on-brand" variant="secondary">
            {note}
          </Text>
        )}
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
