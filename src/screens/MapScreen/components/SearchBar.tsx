import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {isNeutralWordingAtom} from '@/atoms/discretion';
import {AppLogo} from '@/components/ui/AppLogo';
import {Icon} from '@/components/ui/Icon';
import {IconButton} from '@/components/ui/IconButton';
import {Text} from '@/components/ui/Text';
import {Touchable} from '@/components/ui/Touchable';
import {useIsLargeText} from '@/hooks/useIsLargeText';
import {SHADOWS} from '@/theme/tokens';

export function SearchBar() {
  const {t} = useTranslation(['map', 'common']);
  const navigation = useNavigation();
  const isNeutralWording = useAtomValue(isNeutralWordingAtom);
  const isLargeText = useIsLargeText();
  return (
    <View
      className="mx-4 mt-1.5 flex-row items-center rounded-sheet bg-surface pr-1"
      style={SHADOWS.floating}>
      <Touchable
        accessibilityLabel={t('searchPrompt')}
        className="min-h-14 flex-1 flex-row items-center gap-3 py-1.5 pl-3.5"
        onPress={() => navigation.navigate('Search')}>
        {isNeutralWording || isLargeText ? (
          <Icon icon={Search} />
        ) : (
          <AppLogo size={32} />
        )}
        <View className="flex-1">
          <Text weight="semibold">{t('common:appTitle')}</Text>
          {!isLargeText && (
            <Text className="-mt-0.5" color="muted" variant="secondary">
              {t('searchPrompt')}
            </Text>
          )}
        </View>
      </Touchable>
      <IconButton
        accessibilityLabel={t('settings')}
        icon={Settings}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}
