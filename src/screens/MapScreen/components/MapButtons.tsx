import {useNavigation} from '@react-navigation/native';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import {useTranslation} from 'react-i18next';

import {MapControls} from '@/components/maps/MapControls';
import {IconButton} from '@/components/ui/IconButton';

export function MapButtons({onLocate}: {onLocate: () => void}) {
  const {t} = useTranslation('map');
  const navigation = useNavigation();
  return (
    <MapControls>
      <IconButton
        isFloating
        accessibilityLabel={t('add')}
        icon={MapPinPlus}
        onPress={() => navigation.navigate('AddRestroom')}
      />
      <IconButton
        isFloating
        accessibilityLabel={t('locate')}
        icon={LocateFixed}
        onPress={onLocate}
      />
    </MapControls>
  );
}
