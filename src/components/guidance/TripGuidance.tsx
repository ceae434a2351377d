import {useAtomValue} from 'jotai';

import {isOnlineAtom} from '@/atoms/connectivity';
import {getGuidancePhase} from '@/models/guidancePhase';

import {CompassView} from './CompassView';
import {RouteView} from './RouteView';
import type {TripProps} from './types';
import {useCuePlayback} from './useCuePlayback';
import {useCurrentCue} from './useCurrentCue';

export function TripGuidance(props: TripProps) {
  const phase = getGuidancePhase(props.trip, useAtomValue(isOnlineAtom));
  useCuePlayback(useCurrentCue(props.trip, phase));
  return phase.kind === 'compass' ? (
    <CompassView {...props} reason={phase.reason} />
  ) : (
    <RouteView {...props} phase={phase} />
  );
}
