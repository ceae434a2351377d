import {useNavigation} from '@react-navigation/native';
import {useAtom, useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';

import {isNeedsFilterOnAtom} from '@/atoms/map';
import {needsAtom} from '@/atoms/profile';
import {Chip} from '@/components/ui/Chip';

export function NeedsChip() {
  const {t} = useTranslation('map');
  const navigation = useNavigation();
  const hasNeeds = useAtomValue(needsAtom).length > 0;
  const [isFilterOn, setIsFilterOn] = useAtom(isNeedsFilterOnAtom);
  const isSelected = isFilterOn && hasNeeds;

  function toggleFilter() {
    setIsFilterOn(!isSelected);
    if (!hasNeeds) {
      navigation.navigate('EditNeeds');
    }
  }

  return (
    <Chip
      isFloating
      accessibilityRole="checkbox"
      isSelected={isSelected}
      label={t('myNeeds')}
      onPress={toggleFilter}
    />
  );
}
