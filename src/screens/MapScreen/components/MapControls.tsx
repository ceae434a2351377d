import {useNavigation} from '@react-navigation/native';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IconButton} from '@/components/ui/IconButton';
import {QuickHideButton} from '@/components/ui/QuickHideButton';

/** A column in the bottom right corner, which wraps leftwards when a card leaves little height. */
export function MapControls({onLocate}: {onLocate: () => void}) {
  const {t} = useTranslation('map');
  const navigation = useNavigation();
  return (
    <View
      className="flex-1 flex-wrap-reverse content-start justify-end gap-3 overflow-hidden px-4 pb-3 pt-1"
      pointerEvents="box-none">
      <QuickHideButton isFloating />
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
    </View>
  );
}
