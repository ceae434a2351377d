import {atom} from 'jotai';
import {selectAtom} from 'jotai/utils';

import {getCell} from '@/models/cells';
import {getDistanceMeters, type PositionFix} from '@/models/geometry';
import type {LocationAccess} from '@/services/LocationService';

const COARSE_POSITION_STEP_METERS = 100;

/** Null until the system has answered. */
export const locationAccessAtom = atom<LocationAccess | null>(null);

/** Changes about once a second, so only leaf components read it. It is never stored. */
export const positionAtom = atom<PositionFix | null>(null);

/** The position, changing only after a move of COARSE_POSITION_STEP_METERS. */
export const coarsePositionAtom = selectAtom<
  PositionFix | null,
  PositionFix | null
>(
  positionAtom,
  position => position,
  (previous, next) =>
    previous !== null &&
    next !== null &&
    getDistanceMeters(previous, next) < COARSE_POSITION_STEP_METERS,
);

export const positionCellAtom = atom(get => {
  const position = get(positionAtom);
  return position && getCell(position);
});
