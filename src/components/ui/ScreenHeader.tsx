import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IconButton} from './IconButton';
import {QuickHideButton} from './QuickHideButton';
import {Text} from './Text';

interface ScreenHeaderProps {
  title?: string;
  /** Forms and guidance close; other screens go back. */
  exitKind?: 'back' | 'close';
  /** Shown at the end of the row, or across it when there is no `title`. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  exitKind = 'back',
  children,
}: ScreenHeaderProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="min-h-13 flex-row items-center px-1">
      <IconButton
        accessibilityLabel={t(exitKind)}
        icon={exitKind === 'back' ? ChevronLeft : X}
        onPress={navigation.goBack}
      />
      <View className="flex-1 flex-row items-center justify-end">
        {title !== undefined && (
          <Text accessibilityRole="header" className="flex-1" variant="heading">
            {title}
          </Text>
        )}
        {children}
      </View>
      <QuickHideButton />
    </View>
  );
}
