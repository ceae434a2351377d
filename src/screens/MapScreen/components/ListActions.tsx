import {useNavigation} from '@react-navigation/native';
import {clsx} from 'clsx';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {TextButton} from '@/components/ui/TextButton';

interface ListActionsProps {
  onLocate: () => void;
  className?: string;
}

/** The list's counterpart of the buttons that float over the map. */
export function ListActions({onLocate, className}: ListActionsProps) {
  const {t} = useTranslation('map');
  const navigation = useNavigation();
  return (
    <View className={clsx('flex-row flex-wrap gap-x-5', className)}>
      <TextButton icon={LocateFixed} label={t('locate')} onPress={onLocate} />
      <TextButton
        icon={MapPinPlus}
        label={t('add')}
        onPress={() => navigation.navigate('AddRestroom')}
      />
    </View>
  );
}
