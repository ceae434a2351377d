import {useNavigation} from '@react-navigation/native';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Search from 'lucide-react-native/icons/search';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {Button} from '@/components/ui/Button';
import {ButtonRow} from '@/components/ui/ButtonRow';
import {Text} from '@/components/ui/Text';
import {SHADOWS} from '@/theme/tokens';

export function LocationPromptCard({onLocate}: {onLocate: () => void}) {
  const {t} = useTranslation('map', {keyPrefix: 'locationPrompt'});
  const navigation = useNavigation();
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
        <ButtonRow>
          <Button
            isCompact
            icon={Search}
            label={t('search')}
            variant="secondary"
            onPress={() => navigation.navigate('Search')}
          />
          <Button
            isCompact
            icon={LocateFixed}
            label={t('enable')}
            onPress={onLocate}
          />
        </ButtonRow>
      </ScrollView>
    </View>
  );
}
