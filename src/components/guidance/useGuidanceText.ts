import {useTranslation} from 'react-i18next';

import {useFormatters} from '@/hooks/useFormatters';
import type {Coordinates, RouteStep} from '@/models/apiTypes';
import {getDistanceMeters} from '@/models/geometry';
import {getBearingDegrees, getCompassPoint} from '@/models/guidance/compass';
import {getDestination, type Trip} from '@/models/guidance/trip';

/** Wording that the screen and the voice share. None of it names the destination. */
export function useGuidanceText() {
  const {t} = useTranslation('guidance');
  const {formatDistance} = useFormatters();

  /** Describes the line to `joinPoint`, or to the destination without one. */
  function describeStraightLine(trip: Trip, joinPoint?: Coordinates) {
    const target = joinPoint ?? getDestination(trip);
    const bearingDegrees = getBearingDegrees(trip.position, target);
    return {
      bearingDegrees,
      distance: formatDistance(getDistanceMeters(trip.position, target)),
      direction: t(joinPoint ? 'compass.joinRoute' : 'compass.straightLine', {
        direction: t(`compass.point.${getCompassPoint(bearingDegrees)}`),
      }),
    };
  }

  /** The server words the last step as already done. */
  function getInstruction({maneuver, instruction}: RouteStep): string {
    return maneuver === 'arrive' ? t('arriveInstruction') : instruction;
  }

  return {describeStraightLine, getInstruction};
}
