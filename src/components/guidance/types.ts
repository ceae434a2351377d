import type {Coordinates, Restroom} from '@/models/apiTypes';
import type {Trip} from '@/models/guidance/trip';

import type {TripController} from './trip/TripController';

export type GuidancePurpose = 'emergency' | 'directions';

/** Returns the possible destinations, nearest first. It runs again when its identity changes. */
export type SelectCandidates = (position: Coordinates) => Restroom[];

export interface TripProps {
  purpose: GuidancePurpose;
  trip: Trip;
  controller: TripController;
}
