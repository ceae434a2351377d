import {useAtomValue} from 'jotai';

import type {Restroom} from '@/models/apiTypes';
import {queuedRestroomsAtom} from '@/offline/contributionQueue';

/** Whether `restroom` was added on this phone and has not reached the server. */
export function useIsQueued(restroom: Restroom): boolean {
  return useAtomValue(queuedRestroomsAtom).some(({id}) => id === restroom.id);
}
