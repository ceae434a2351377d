import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Text} from '@/components/ui/Text';
import {useIsCompactLayout} from '@/hooks/useIsCompactLayout';

import {RegionThumbnail} from './RegionThumbnail';

interface RegionRowLayoutProps {
  name: string;
  thumbnailPath?: string;
  action: ReactNode;
  children: ReactNode;
}

export function RegionRowLayout({
  name,
  thumbnailPath,
  action,
  children,
}: RegionRowLayoutProps) {
  const isCompactLayout = useIsCompactLayout();
  return (
    <View className="flex-row items-center gap-3 border-b border-divider py-3.5">
      {!isCompactLayout && <RegionThumbnail path={thumbnailPath} />}
      <View className="flex-1 gap-0.5">
        <Text weight="semibold">{name}</Text>
        {children}
      </View>
      <View className="-mr-3">{action}</View>
    </View>
  );
}
