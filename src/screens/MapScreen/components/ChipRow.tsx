import {useAtomValue} from 'jotai';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {isOnlineAtom} from '@/atoms/connectivity';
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
  const isOnline = useAtomValue(isOnlineAtom);
  return (
    <View className="items-center" pointerEvents="box-none">
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        className="w-full grow-0"
        contentContainerClassName="grow items-center gap-2 px-4 py-1"
        showsHorizontalScrollIndicator={false}>
        <Chip
          isFloating
          icon={isListShown ? MapIcon : List}
          label={t(isListShown ? 'showMap' : 'showList')}
          onPress={onToggleList}
        />
        <NeedsChip />
        <FilterChip />
        <View className="-mx-1.5 grow items-start">
          <LegendChip />
        </View>
        {isOnline && <ConnectionBadge />}
      </ScrollView>
      {/* The offline warning must not scroll out of view. */}
      {!isOnline && <ConnectionBadge />}
    </View>
  );
}
