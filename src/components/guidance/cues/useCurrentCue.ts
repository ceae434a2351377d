import {useTranslation} from 'react-i18next';
import {match} from 'ts-pattern';

import {useFormatters} from '@/hooks/useFormatters';
import type {Coordinates} from '@/models/apiTypes';
import type {GuidancePhase} from '@/models/guidance/guidancePhase';
import {findDepartureStep} from '@/models/guidance/routeProgress';
import {getDestination, type Trip} from '@/models/guidance/trip';
import type {HapticCue} from '@/services/deviceServices';
import {joinForSpeech} from '@/utils/joinText';

import {useGuidanceText} from '../useGuidanceText';

export interface GuidanceCue {
  /** A cue plays when this changes, not each time the distance in `message` does. */
  id: string;
  message: string;
  haptic?: HapticCue;
}

export function useCurrentCue(trip: Trip, phase: GuidancePhase): GuidanceCue {
  const {t} = useTranslation('guidance');
  const {formatDistance} = useFormatters();
  const {describeStraightLine, getInstruction} = useGuidanceText();

  function createStraightLineCue(
    id: string,
    joinPoint?: Coordinates,
  ): GuidanceCue {
    const {distance, direction} = describeStraightLine(trip, joinPoint);
    return {id, message: joinForSpeech([distance, direction])};
  }

  const cue = match(phase)
    .returnType<GuidanceCue>()
    .with({kind: 'turn'}, ({progress, step, distanceMeters, isImminent}) => {
      const id = [
        progress.path.lengthMeters,
        step.offsetMeters,
        isImminent,
      ].join();
      const instruction = getInstruction(step);
      const turnText = isImminent
        ? instruction
        : t('upcomingTurn', {
            distance: formatDistance(distanceMeters),
            instruction,
          });
      return {
        id,
        message: joinForSpeech([
          findDepartureStep(progress)?.instruction,
          turnText,
        ]),
        haptic: isImminent ? 'turn' : undefined,
      };
    })
    .with({kind: 'arrived'}, ({kind}) => ({
      id: kind,
      message: t('arrival.title'),
      haptic: 'success',
    }))
    .with({kind: 'offRoute'}, ({kind}) => ({
      id: kind,
      message: t('offRoute.title'),
      haptic: 'warning',
    }))
    .with({reason: 'noStepFreeRoute'}, ({reason}) => ({
      id: reason,
      message: t(`compass.reason.${reason}`),
      haptic: 'warning',
    }))
    .with({kind: 'joiningRoute'}, ({kind, joinPoint}) =>
      createStraightLineCue(kind, joinPoint),
    )
    .with(
      {kind: 'awaitingRoute'},
      {kind: 'compass'},
      {kind: 'finalApproach'},
      ({kind}) => createStraightLineCue(kind),
    )
    .exhaustive();
  return {...cue, id: [getDestination(trip).id, cue.id].join()};
}
