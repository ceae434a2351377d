import {useTranslation} from 'react-i18next';

import type {Trip} from '@/models/trip';

import {Banner, BANNER_GRAPHIC_SIZE_PT} from './Banner';
import {DirectionArrow} from './DirectionArrow';
import {useGuidanceText} from './useGuidanceText';
import {useTrueHeading} from './useTrueHeading';

export function StraightLineBanner({trip}: {trip: Trip}) {
  const {t} = useTranslation('guidance');
  const headingDegrees = useTrueHeading(trip.position);
  const {distance, direction} = useGuidanceText().describeStraightLine(trip);
  return (
    <Banner
      graphic={
        <DirectionArrow
          color="on-brand"
          headingDegrees={headingDegrees}
          size={BANNER_GRAPHIC_SIZE_PT}
          trip={trip}
        />
      }
      message={direction}
      note={headingDegrees === null ? t('compass.northUp') : undefined}
      title={distance}
    />
  );
}
