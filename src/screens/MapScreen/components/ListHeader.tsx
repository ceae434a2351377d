import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {RadioList} from '@/components/form/RadioList';
import {Icon} from '@/components/ui/Icon';
import {Sheet} from '@/components/ui/Sheet';
import {Text} from '@/components/ui/Text';
import {Touchable} from '@/components/ui/Touchable';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {joinForSpeech} from '@/utils/joinText';

const SORT_ORDERS = ['distance', 'bestMatch'] as const;

export type SortOrder = (typeof SORT_ORDERS)[number];

interface ListHeaderProps {
  title: string;
  sortOrder: SortOrder;
  onSort: (sortOrder: SortOrder) => void;
}

export function ListHeader({title, sortOrder, onSort}: ListHeaderProps) {
  const {t} = useTranslation('map', {keyPrefix: 'list'});
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const sortName = t(`sort.${sortOrder}.name`);
  useAnnouncement(title);
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text accessibilityRole="header" className="max-w-full" variant="heading">
        {title}
      </Text>
      <Touchable
        accessibilityLabel={joinForSpeech([t('sortTitle'), sortName])}
        className="min-h-12 flex-row items-center gap-1"
        onPress={() => setIsSheetOpen(true)}>
        <Text color="brand" variant="secondary" weight="semibold">
          {sortName}
        </Text>
        <Icon color="brand" icon={ChevronDown} size={18} />
      </Touchable>
      <Sheet
        isOpen={isSheetOpen}
        title={t('sortTitle')}
        onClose={() => setIsSheetOpen(false)}>
        <RadioList
          accessibilityLabel={t('sortTitle')}
          options={SORT_ORDERS.map(value => ({
            value,
            title: t(`sort.${value}.name`),
            description: t(`sort.${value}.description`),
          }))}
          selectedValue={sortOrder}
          onSelect={value => {
            onSort(value);
            setIsSheetOpen(false);
          }}
        />
      </Sheet>
    </View>
  );
}
