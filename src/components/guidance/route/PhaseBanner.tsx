import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import RouteOff from 'lucide-react-native/icons/route-off';
import {useTranslation} from 'react-i18next';
import {match} from 'ts-pattern';

import {Icon} from '@/components/ui/Icon';
import {useFormatters} from '@/hooks/useFormatters';
import {useRestroomName} from '@/hooks/useRestroomName';
import type {MapPhase} from '@/models/guidance/guidancePhase';
import {findDepartureStep} from '@/models/guidance/routeProgress';
import {getDestination, type Trip} from '@/models/guidance/trip';

import {useGuidanceText} from '../useGuidanceText';
import {Banner, BANNER_GRAPHIC_SIZE_PT} from './Banner';
import {MANEUVER_ICONS} from './maneuverIcons';
import {StraightLineBanner} from './StraightLineBanner';

const ICON_PROPS = {color: 'on-brand', size: BANNER_GRAPHIC_SIZE_PT} as const;

/** What to do next. */
export function PhaseBanner({phase, trip}: {phase: MapPhase; trip: Trip}) {
  const {t} = useTranslation('guidance');
  const {formatDistance} = useFormatters();
  const {getInstruction} = useGuidanceText();
  const name = useRestroomName(getDestination(trip));
  return match(phase)
    .with({kind: 'turn'}, ({progress, step, distanceMeters}) => (
      <Banner
        graphic={<Icon icon={MANEUVER_ICONS[step.maneuver]} {...ICON_PROPS} />}
        message={getInstruction(step)}
        note={findDepartureStep(progress)?.instruction}
        title={formatDistance(distanceMeters)}
      />
    ))
    .with({kind: 'offRoute'}, ({canRecalculate}) => (
      <Banner
        graphic={<Icon icon={RouteOff} {...ICON_PROPS} />}
        message={t(
          canRecalculate ? 'offRoute.recalculating' : 'offRoute.rejoin',
        )}
        title={t('offRoute.title')}
        titleVariant="title"
      />
    ))
    .with({kind: 'arrived'}, () => (
      <Banner
        graphic={<Icon icon={MapPinCheck} {...ICON_PROPS} />}
        message={name}
        title={t('arrival.title')}
        titleVariant="title"
      />
    ))
    .with({kind: 'awaitingRoute'}, {kind: 'finalApproach'}, () => (
      <StraightLineBanner trip={trip} />
    ))
    .with({kind: 'joiningRoute'}, ({joinPoint}) => (
      <StraightLineBanner joinPoint={joinPoint} trip={trip} />
    ))
    .exhaustive();
}
