import {useTranslation} from 'react-i18next';

import {useFormatters} from '@/hooks/useFormatters';
import type {RouteStep} from '@/models/apiTypes';
import {getBearingDegrees, getCompassPoint} from '@/models/compass';
import {getDistanceMeters} from '@/models/geometry';
import {getDestination, type Trip} from '@/models/trip';

/** Wording that the screen and the voice share. None of it names the destination. */
export function useGuidanceText() {
  const {t} = useTranslation('guidance');
  const {formatDistance} = useFormatters();

  function describeStraightLine(trip: Trip) {
    const destination = getDestination(trip);
    const compassPoint = getCompassPoint(
      getBearingDegrees(trip.position, destination),
    );
    return {
      distance: formatDistance(getDistanceMeters(trip.position, destination)),
      direction: t('compass.straightLine', {
        direction: t(`compass.point.${compassPoint}`),
      }),
    };
  }

  /** The server words the last step as already done. */
  function getInstruction({maneuver, instruction}: RouteStep): string {
    return maneuver === 'arrive' ? t('arriveInstruction') : instruction;
  }

  return {describeStraightLine, getInstruction};
}
