import type {Attribute, Restroom, RoomType} from './apiTypes';
import {isConfirmed, isListedOnly} from './attributes';
import {isReportedClosed} from './confidence';
import {getOpenStatus} from './hours';

export const ROOM_TYPES: readonly RoomType[] = [
  'single',
  'family',
  'accessible',
  'multi',
  'unknown',
];

export interface CategoryFilter {
  /** Empty means every room type. */
  roomTypes: RoomType[];
  isOpenNowOnly: boolean;
}

export const EMPTY_CATEGORY_FILTER: CategoryFilter = {
  roomTypes: [],
  isOpenNowOnly: false,
};

export function countFilterCriteria({
  roomTypes,
  isOpenNowOnly,
}: CategoryFilter): number {
  return roomTypes.length + Number(isOpenNowOnly);
}

export function matchesCategoryFilter(
  restroom: Restroom,
  {roomTypes, isOpenNowOnly}: CategoryFilter,
  nowMs: number,
): boolean {
  if (roomTypes.length > 0 && !roomTypes.includes(restroom.roomType)) {
    return false;
  }
  return (
    !isOpenNowOnly ||
    (getOpenStatus(restroom, nowMs).isOpen === true &&
      !isReportedClosed(restroom, nowMs))
  );
}

export function matchesNeeds(
  restroom: Restroom,
  needs: readonly Attribute[],
): boolean {
  return needs.every(
    need => isConfirmed(restroom, need) || isListedOnly(restroom, need),
  );
}
