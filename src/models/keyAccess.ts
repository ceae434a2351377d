import type {KeyScheme, Restroom} from './apiTypes';
import {getOpenStatus} from './hours';

export const KEY_SCHEMES: readonly KeyScheme[] = [
  'none',
  'MLAK',
  'RADAR',
  'Eurokey',
];

type KeyStatus = 'notNeeded' | 'userKeyOpens' | 'keyRequired';

/** The key that the door needs at `nowMs`. An after-hours key counts only while known hours say closed. */
export function getRequiredKey(restroom: Restroom, nowMs: number): KeyScheme {
  if (
    restroom.keyScheme !== 'none' ||
    restroom.afterHoursKeyScheme === 'none'
  ) {
    return restroom.keyScheme;
  }
  return getOpenStatus(restroom, nowMs).isOpen === false
    ? restroom.afterHoursKeyScheme
    : 'none';
}

export function getKeyStatus(
  restroom: Restroom,
  userKey: KeyScheme,
  nowMs: number,
): KeyStatus {
  const requiredKey = getRequiredKey(restroom, nowMs);
  if (requiredKey === 'none') {
    return 'notNeeded';
  }
  return requiredKey === userKey ? 'userKeyOpens' : 'keyRequired';
}
