import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Sheet} from '@/components/ui/Sheet';
import type {Restroom} from '@/models/apiTypes';

import {RestroomRow} from './RestroomRow';

interface StackedRestroomsSheetProps {
  restrooms: Restroom[];
  onClose: () => void;
}

/** Lists restrooms whose pins cover each other, such as those on the floors of one station. */
export function StackedRestroomsSheet({
  restrooms,
  onClose,
}: StackedRestroomsSheetProps) {
  const {t} = useTranslation('map');
  const navigation = useNavigation();

  function openDetail(restroom: Restroom) {
    onClose();
    navigation.navigate('RestroomDetail', {restroom});
  }

  return (
    <Sheet
      isOpen
      title={t('list.inArea', {count: restrooms.length})}
      onClose={onClose}>
      {restrooms.map(restroom => (
        <RestroomRow
          key={restroom.id}
          restroom={restroom}
          onPress={openDetail}
        />
      ))}
    </Sheet>
  );
}
