import Ban from 'lucide-react-native/icons/ban';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';

import {getClosedReason, isChairExcluded} from '@/models/guidance/emergency';
import {getDestination} from '@/models/guidance/trip';

import {PositionWarning} from './location/PositionWarning';
import type {TripProps} from './types';
import {WarningNotice} from './WarningNotice';

/** Reasons not to rely on the destination or the position. */
export function TripWarnings({purpose, trip}: Omit<TripProps, 'controller'>) {
  const {t} = useTranslation('guidance', {keyPrefix: 'notice'});
  const destination = getDestination(trip);
  const {needs, userKey} = trip.preferences;
  const context = {userKey, nowMs: trip.startedAtMs};
  const closedReason =
    purpose === 'emergency' && getClosedReason(destination, context);
  return (
    <>
      {closedReason && (
        <WarningNotice
          icon={Ban}
          message={t(`closed.${closedReason}`)}
          tone="danger"
        />
      )}
      {isChairExcluded(destination, needs, context) && (
        <WarningNotice icon={TriangleAlert} message={t('chairExcluded')} />
      )}
      <PositionWarning position={trip.position} />
    </>
  );
}
