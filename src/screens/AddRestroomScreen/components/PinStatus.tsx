import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';

import {positionAtom} from '@/atoms/location';
import {Text} from '@/components/ui/Text';
import {useFormatters} from '@/hooks/useFormatters';
import type {Coordinates} from '@/models/apiTypes';
import {getDistanceMeters} from '@/models/geometry';

/** A fix drifts by about this much while the phone is still. */
const SAME_SPOT_RADIUS_METERS = 15;

interface PinStatusProps {
  pinPosition: Coordinates | null;
  isLocating: boolean;
}

/** Says where the pin is, for those who cannot see or load the map. */
export function PinStatus({pinPosition, isLocating}: PinStatusProps) {
  const {t} = useTranslation('contributions', {keyPrefix: 'add'});
  const {formatDistance} = useFormatters();
  const userPosition = useAtomValue(positionAtom);

  function getMessage(): string {
    if (!pinPosition) {
      return t(isLocating ? 'pinLocating' : 'pinMissing');
    }
    if (!userPosition) {
      return t('pinPlaced');
    }
    const distanceMeters = getDistanceMeters(userPosition, pinPosition);
    return distanceMeters <= SAME_SPOT_RADIUS_METERS
      ? t('pinAtUser')
      : t('pinNearUser', {distance: formatDistance(distanceMeters)});
  }

  return (
    <Text className="mt-2" color="muted" variant="secondary">
      {getMessage()}
    </Text>
  );
}
