import type {PositionFix} from '@/models/geometry';

import type {Unsubscribe} from './deviceServices';

/** After `denied` the system prompt can be shown again; after `blocked` it cannot. */
export type LocationAccess =
  'notAsked' | 'denied' | 'blocked' | 'servicesOff' | 'approximate' | 'precise';

export interface LocationService {
  /** Never prompts. */
  getAccess(): Promise<LocationAccess>;
  /** Shows the system prompt where possible. With `approximate` access it asks for `precise`. */
  requestAccess(): Promise<LocationAccess>;
  /**
   * Reports a first fix as soon as one exists, then about one a second while
   * the phone moves. The watch continues after `onError`.
   */
  watchPosition(
    onFix: (fix: PositionFix) => void,
    onError: () => void,
  ): Unsubscribe;
  /** Opens the system page on which the user can change `access`. */
  openSettings(access: LocationAccess): Promise<void>;
}

export function isLocationGranted(access: LocationAccess | null): boolean {
  return access === 'precise' || access === 'approximate';
}
