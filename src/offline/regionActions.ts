import {atom} from 'jotai';
import {RESET} from 'jotai/utils';

import {servicesAtom} from '@/atoms/appStore';
import {offlineRegionsAtom} from '@/atoms/offlineRegions';

export const deleteAllRegionsAtom = atom(null, async (get, set) => {
  set(offlineRegionsAtom, RESET);
  await get(servicesAtom).fileSystem.removeDirectory('regions');
});
