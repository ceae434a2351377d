import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {positionAtom} from '@/atoms/location';
import {toCoordinates} from '@/models/geometry';
import {SHADOWS} from '@/theme/tokens';

import {CenteredMarker, MARKER_Z_INDEXES} from './CenteredMarker';

const HALO_SIZE_PT = 52;

export function PositionMarker() {
  const {t} = useTranslation();
  const position = useAtomValue(positionAtom);
  if (!position) {
    return null;
  }
  return (
    <CenteredMarker
      accessibilityLabel={t('yourPosition')}
      appearanceKey="position"
      coordinates={toCoordinates(position)}
      size={HALO_SIZE_PT}
      zIndex={MARKER_Z_INDEXES.position}>
      <View className="absolute inset-0 rounded-full bg-position opacity-20" />
      <View
        className="h-4.5 w-4.5 rounded-full border-[3px] border-white bg-position"
        style={SHADOWS.pin}
      />
    </CenteredMarker>
  );
}
