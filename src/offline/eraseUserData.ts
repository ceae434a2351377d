import {atom} from 'jotai';
import {RESET} from 'jotai/utils';

import {clearFiltersAtom, lastCameraAtom} from '@/atoms/map';
import {updateProfileAtom} from '@/atoms/profile';
import {queryClientAtom} from '@/atoms/queryClient';
import {recentSearchesAtom} from '@/atoms/recentSearches';

import {clearContributionsAtom} from './contributionQueue';
import {deleteAllRegionsAtom} from './regionActions';
import {restroomCacheAtom} from './restroomCache';

/** Keeps the settings, the entitlement, and the `installId`, so that erasing gives no second vote. */
export const eraseUserDataAtom = atom(null, async (get, set) => {
  set(updateProfileAtom, {needs: [], keyScheme: 'none'});
  set(clearFiltersAtom);
  set(clearContributionsAtom);
  set(lastCameraAtom, RESET);
  set(recentSearchesAtom, RESET);
  set(restroomCacheAtom, RESET);
  get(queryClientAtom).removeQueries({type: 'inactive'});
  await set(deleteAllRegionsAtom);
});
