import Car from 'lucide-react-native/icons/car';
import Footprints from 'lucide-react-native/icons/footprints';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {OptionButton} from '@/components/form/OptionButton';

import type {TripProps} from '../types';

const MODES = [
  {mode: 'walking', icon: Footprints},
  {mode: 'driving', icon: Car},
] as const;

interface TravelModeRowProps extends Omit<TripProps, 'purpose'> {
  /** A further OptionButton at the end of the row. */
  children?: ReactNode;
}

export function TravelModeRow({
  trip,
  controller,
  children,
}: TravelModeRowProps) {
  const {t} = useTranslation('guidance');
  return (
    <View className="flex-row flex-wrap gap-2">
      {MODES.map(({mode, icon}) => (
        <OptionButton
          key={mode}
          icon={icon}
          isSelected={mode === trip.mode}
          label={t(`mode.${mode}`)}
          onPress={() => controller.selectMode(mode)}
        />
      ))}
      {children}
    </View>
  );
}
