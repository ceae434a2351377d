import {useTranslation} from 'react-i18next';

import type {Coordinates} from '@/models/apiTypes';
import type {Trip} from '@/models/guidance/trip';

import {DirectionArrow} from '../compass/DirectionArrow';
import {useTrueHeading} from '../compass/useTrueHeading';
import {useGuidanceText} from '../useGuidanceText';
import {Banner, BANNER_GRAPHIC_SIZE_PT} from './Banner';

interface StraightLineBannerProps {
  trip: Trip;
  /** The arrow points here instead of at the destination. */
  joinPoint?: Coordinates;
}

export function StraightLineBanner({trip, joinPoint}: StraightLineBannerProps) {
  const {t} = useTranslation('guidance');
  const headingDegrees = useTrueHeading(trip.position);
  const {bearingDegrees, distance, direction} =
    useGuidanceText().describeStraightLine(trip, joinPoint);
  return (
    <Banner
      graphic={
        <DirectionArrow
          color="on-brand"
          headingDegrees={headingDegrees}
          size={BANNER_GRAPHIC_SIZE_PT}
          bearingDegrees={bearingDegrees}
        />
      }
      message={direction}
      note={headingDegrees === null ? t('compass.northUp') : undefined}
      title={distance}
    />
  );
}
