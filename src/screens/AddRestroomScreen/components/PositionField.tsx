import {clsx} from 'clsx';
import {useAtomValue} from 'jotai';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import {useRef} from 'react';
import {type Control, useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {needsAtom} from '@/atoms/profile';
import {BaseMap} from '@/components/maps/BaseMap';
import {RestroomMarker} from '@/components/maps/RestroomMarker';
import {Pin} from '@/components/restroom/Pin';
import {IconButton} from '@/components/ui/IconButton';
import {Text} from '@/components/ui/Text';
import {useIsLargeText} from '@/hooks/useIsLargeText';
import type {Restroom} from '@/models/apiTypes';
import {getConfidenceLevel} from '@/models/confidence';
import type {MapHandle} from '@/services/nativeViews';

import type {AddRestroomValues} from '../formValues';
import {usePinPlacement} from '../usePinPlacement';
import {MapHint} from './MapHint';
import {PinStatus} from './PinStatus';

const PIN_SIZE_PT = 44;

interface PositionFieldProps {
  control: Control<AddRestroomValues>;
  nearbyRestrooms: readonly Restroom[];
  onPinMove: () => void;
}

export function PositionField({
  control,
  nearbyRestrooms,
  onPinMove,
}: PositionFieldProps) {
  const {t} = useTranslation('contributions', {keyPrefix: 'add'});
  const needs = useAtomValue(needsAtom);
  const mapRef = useRef<MapHandle>(null);
  const {field} = useController({
    control,
    name: 'position',
    rules: {required: t('positionRequired')},
  });
  const {isLocating, isZoomedOut, locateUser, mapProps} = usePinPlacement(
    mapRef,
    field.value,
    position => {
      field.onChange(position);
      onPinMove();
    },
  );
  const isLargeText = useIsLargeText();
  const hint = t(isZoomedOut ? 'zoomHint' : 'mapHint');
  return (
    <View>
      {isLargeText && (
        <Text className="mb-2" variant="badge">
          {hint}
        </Text>
      )}
      <View className="h-48 overflow-hidden rounded-card border border-divider bg-surface-tint">
        <BaseMap ref={mapRef} {...mapProps}>
          {nearbyRestrooms.map(restroom => (
            <RestroomMarker
              key={restroom.id}
              level={getConfidenceLevel(restroom, needs)}
              restroom={restroom}
            />
          ))}
        </BaseMap>
        <View
          className={clsx(
            'pointer-events-none absolute inset-0 items-center justify-center',
            field.value ? 'opacity-100' : 'opacity-40',
          )}>
          <Pin level="blue" size={PIN_SIZE_PT} />
        </View>
        {!isLargeText && <MapHint text={hint} />}
        <View className="absolute bottom-2.5 right-2.5">
          <IconButton
            isFloating
            accessibilityLabel={t('useMyLocation')}
            icon={LocateFixed}
            onPress={locateUser}
          />
        </View>
      </View>
      <PinStatus isLocating={isLocating} pinPosition={field.value} />
    </View>
  );
}
