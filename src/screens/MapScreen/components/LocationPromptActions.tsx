import {useNavigation} from '@react-navigation/native';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Search from 'lucide-react-native/icons/search';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/ui/Button';
import {ButtonRow} from '@/components/ui/ButtonRow';

export function LocationPromptActions({onLocate}: {onLocate: () => void}) {
  const {t} = useTranslation('map', {keyPrefix: 'locationPrompt'});
  const navigation = useNavigation();
  return (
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
  );
}
