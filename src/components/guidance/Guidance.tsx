import {useAtomValue} from 'jotai';
import type {ReactNode} from 'react';

import {locationAccessAtom, positionCellAtom} from '@/atoms/location';
import {usePositionWatch} from '@/hooks/usePositionWatch';
import {hasArrived} from '@/models/guidance/trip';
import {isLocationGranted} from '@/services/LocationService';

import {LocatingView} from './location/LocatingView';
import {LocationRequiredView} from './location/LocationRequiredView';
import {useLocationPrompt} from './location/useLocationPrompt';
import {useTrip} from './trip/useTrip';
import {TripGuidance} from './TripGuidance';
import type {GuidancePurpose, SelectCandidates} from './types';
import {useKeepAwake} from './useKeepAwake';

interface GuidanceProps {
  purpose: GuidancePurpose;
  selectCandidates: SelectCandidates;
  /** Shown while there is a position and no candidate. */
  fallback?: ReactNode;
}

/** The body of Emergency and Directions, from the location prompt to arrival. */
export function Guidance({purpose, selectCandidates, fallback}: GuidanceProps) {
  usePositionWatch();
  useLocationPrompt();
  const access = useAtomValue(locationAccessAtom);
  const hasPosition = useAtomValue(positionCellAtom) !== null;
  const {trip, controller} = useTrip(selectCandidates);
  useKeepAwake(trip !== null && !hasArrived(trip));

  if (access !== null && !isLocationGranted(access)) {
    return <LocationRequiredView purpose={purpose} />;
  }
  if (!hasPosition) {
    return <LocatingView />;
  }
  return trip ? (
    <TripGuidance controller={controller} purpose={purpose} trip={trip} />
  ) : (
    fallback
  );
}
