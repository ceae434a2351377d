import {useAtom} from 'jotai';
import Clock from 'lucide-react-native/icons/clock';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {categoryFilterAtom} from '@/atoms/map';
import {ConcealedFields} from '@/components/form/ConcealedFields';
import {SwitchRow} from '@/components/form/SwitchRow';
import {Button} from '@/components/ui/Button';
import {ButtonRow} from '@/components/ui/ButtonRow';
import {Chip} from '@/components/ui/Chip';
import {SectionHeading} from '@/components/ui/SectionHeading';
import {Sheet, type SheetControlProps} from '@/components/ui/Sheet';
import {EMPTY_CATEGORY_FILTER, ROOM_TYPES} from '@/models/filters';
import {toggleItem} from '@/utils/toggleItem';

export function FilterSheet({isOpen, onClose}: SheetControlProps) {
  const {t} = useTranslation(['map', 'restroom', 'common']);
  const [filter, setFilter] = useAtom(categoryFilterAtom);
  return (
    <Sheet
      isOpen={isOpen}
      subtitle={t('filter.subtitle')}
      title={t('filter.title')}
      onClose={onClose}>
      <SwitchRow
        description={t('filter.openNowDescription')}
        icon={Clock}
        isOn={filter.isOpenNowOnly}
        title={t('filter.openNow')}
        onChange={isOpenNowOnly => setFilter({...filter, isOpenNowOnly})}
      />
      <SectionHeading title={t('filter.roomType')} />
      <View className="mb-6 mt-2 flex-row flex-wrap gap-x-2 gap-y-1">
        <ConcealedFields>
          {ROOM_TYPES.map(roomType => (
            <Chip
              key={roomType}
              accessibilityRole="checkbox"
              isSelected={filter.roomTypes.includes(roomType)}
              label={t(`restroom:roomType.${roomType}`)}
              onPress={() =>
                setFilter({
                  ...filter,
                  roomTypes: toggleItem(filter.roomTypes, roomType),
                })
              }
            />
          ))}
        </ConcealedFields>
      </View>
      <ButtonRow>
        <Button
          label={t('filter.clear')}
          variant="secondary"
          onPress={() => setFilter(EMPTY_CATEGORY_FILTER)}
        />
        <Button label={t('common:done')} onPress={onClose} />
      </ButtonRow>
    </Sheet>
  );
}
