import {EMPTY_PROFILE, type Profile} from '@/atoms/profile';

export const KEY_HOLDER_PROFILE: Profile = {
  ...EMPTY_PROFILE,
  needs: ['singleOccupancy', 'secureLock', 'wheelchair'],
  keyScheme: 'MLAK',
};

export const WHEELCHAIR_PROFILE: Profile = {
  ...EMPTY_PROFILE,
  needs: ['wheelchair'],
};

/** No seeded restroom, and none that a test adds, is within 100 km. */
export const DESERT_POSITION = {lat: -24.5, lng: 126.5};
