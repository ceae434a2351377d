import {useAtomValue} from 'jotai';

import {isOnlineAtom} from '@/atoms/connectivity';
import {getGuidancePhase} from '@/models/guidance/guidancePhase';

import {CompassView} from './compass/CompassView';
import {useCuePlayback} from './cues/useCuePlayback';
import {useCurrentCue} from './cues/useCurrentCue';
import {RouteView} from './route/RouteView';
import type {TripProps} from './types';

export function TripGuidance(props: TripProps) {
  const phase = getGuidancePhase(props.trip, useAtomValue(isOnlineAtom));
  useCuePlayback(useCurrentCue(props.trip, phase));
  return phase.kind === 'compass' ? (
    <CompassView {...props} reason={phase.reason} />
  ) : (
    <RouteView {...props} phase={phase} />
  );
}
