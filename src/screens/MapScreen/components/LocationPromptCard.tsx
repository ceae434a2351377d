import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {Text} from '@/components/ui/Text';
import {SHADOWS} from '@/theme/tokens';

import {LocationPromptActions} from './LocationPromptActions';

export function LocationPromptCard({onLocate}: {onLocate: () => void}) {
  const {t} = useTranslation('map', {keyPrefix: 'locationPrompt'});
  return (
    <View
      className="mx-4 mb-3 shrink rounded-card bg-surface"
      style={SHADOWS.floating}>
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="p-4">
        <Text accessibilityRole="header" variant="heading">
          {t('title')}
        </Text>
        <Text className="mb-3 mt-0.5" color="muted" variant="secondary">
          {t('message')}
        </Text>
        <LocationPromptActions onLocate={onLocate} />
      </ScrollView>
    </View>
  );
}
