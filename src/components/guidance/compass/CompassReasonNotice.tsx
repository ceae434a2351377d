import RouteOff from 'lucide-react-native/icons/route-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/ui/Button';
import {Notice} from '@/components/ui/Notice';
import type {CompassReason} from '@/models/guidance/guidancePhase';
import {getDestination} from '@/models/guidance/trip';

import type {TripProps} from '../types';

const REASON_ICONS = {
  offline: WifiOff,
  unavailable: RouteOff,
  noRoute: RouteOff,
  noStepFreeRoute: TriangleAlert,
};

/** Says why there is an arrow instead of a route. */
export function CompassReasonNotice({
  reason,
  purpose,
  trip,
  controller,
}: TripProps & {reason: CompassReason}) {
  const {t} = useTranslation('guidance');
  const isNearestSaved =
    reason === 'offline' &&
    purpose === 'emergency' &&
    getDestination(trip) === trip.candidates[0];
  return (
    <>
      <Notice
        icon={REASON_ICONS[reason]}
        message={t(
          `compass.reason.${isNearestSaved ? 'offlineEmergency' : reason}`,
        )}
        tone="warning"
      />
      {reason === 'noStepFreeRoute' && (
        <Button
          isCompact
          label={t('stepFree.showOtherRoute')}
          variant="secondary"
          onPress={() => controller.acceptSteps()}
        />
      )}
    </>
  );
}
