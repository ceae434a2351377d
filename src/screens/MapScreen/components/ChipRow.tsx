import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {Chip} from '@/components/ui/Chip';

import {ConnectionBadge} from './ConnectionBadge';
import {FilterChip} from './FilterChip';
import {LegendChip} from './LegendChip';
import {NeedsChip} from './NeedsChip';

interface ChipRowProps {
  isListShown: boolean;
  onToggleList: () => void;
}

export function ChipRow({isListShown, onToggleList}: ChipRowProps) {
  const {t} = useTranslation('map');
  return (
    <View
      className="flex-row flex-wrap items-center justify-center"
      pointerEvents="box-none">
      <ScrollView
        horizontal
        className="grow basis-3/5"
        contentContainerClassName="gap-2 py-1 pl-4"
        showsHorizontalScrollIndicator={false}>
        <Chip
          isFloating
          icon={isListShown ? MapIcon : List}
          label={t(isListShown ? 'showMap' : 'showList')}
          onPress={onToggleList}
        />
        <NeedsChip />
        <FilterChip />
        <View className="-ml-1.5">
          <LegendChip />
        </View>
      </ScrollView>
      <ConnectionBadge />
    </View>
  );
}
