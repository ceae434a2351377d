import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Text} from '@/components/ui/Text';
import {Touchable} from '@/components/ui/Touchable';

const LEGAL_PAGES = ['terms', 'privacy'] as const;

export function LegalLinks({onLeave}: {onLeave: () => void}) {
  const {t} = useTranslation('subscription');
  const navigation = useNavigation();
  return (
    <View className="flex-row flex-wrap items-center justify-center gap-x-1">
      <Text
        className="max-w-full text-center"
        color="muted"
        variant="badge"
        weight="regular">
        {t('renewal')}
      </Text>
      {LEGAL_PAGES.map(page => (
        <Touchable
          key={page}
          accessibilityLabel={t(`${page}Link`)}
          accessibilityRole="link"
          className="min-h-12 min-w-12 items-center justify-center px-1"
          onPress={() => {
            onLeave();
            navigation.navigate('Legal', {page});
          }}>
          <Text
            className="underline"
            color="muted"
            variant="badge"
            weight="regular">
            {t(`${page}Link`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
