import {atom} from 'jotai';
import * as v from 'valibot';

import type {Place} from '@/models/apiTypes';

import {createPersistedAtom} from './createPersistedAtom';
import {coordinatesSchema} from './schemas';

const MAX_RECENT_SEARCH_COUNT = 8;

const placeSchema = v.object({
  ...coordinatesSchema.entries,
  id: v.string(),
  name: v.string(),
  placeType: v.picklist([
    'city',
    'town',
    'suburb',
    'postalCode',
    'street',
    'station',
    'park',
    'landmark',
  ]),
  description: v.string(),
  countryCode: v.string(),
});

/** The most recent comes first. */
export const recentSearchesAtom = createPersistedAtom<Place[]>(
  'recentSearches',
  v.array(placeSchema),
  [],
);

export const addRecentSearchAtom = atom(null, (get, set, place: Place) => {
  const otherPlaces = get(recentSearchesAtom).filter(({id}) => id !== place.id);
  set(
    recentSearchesAtom,
    [place, ...otherPlaces].slice(0, MAX_RECENT_SEARCH_COUNT),
  );
});
