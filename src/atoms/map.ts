import {atom} from 'jotai';
import * as v from 'valibot';

import {getCountryCamera} from '@/models/camera';
import {type CategoryFilter, EMPTY_CATEGORY_FILTER} from '@/models/filters';
import type {Camera} from '@/models/geometry';

import {servicesAtom} from './appStore';
import {createPersistedAtom} from './createPersistedAtom';
import {coordinatesSchema, roomTypeSchema} from './schemas';
import {isSubscriberAtom} from './subscription';

export const lastCameraAtom = createPersistedAtom<Camera | null>(
  'lastCamera',
  v.nullable(v.object({center: coordinatesSchema, zoom: v.number()})),
  null,
);

/** The camera of a map that has no position fix yet. */
export const startCameraAtom = atom(
  get =>
    get(lastCameraAtom) ??
    getCountryCamera(get(servicesAtom).device.getCountryCode()),
);

export const isNeedsFilterOnAtom = atom(false);

export const categoryFilterAtom = createPersistedAtom<CategoryFilter>(
  'categoryFilter',
  v.object({roomTypes: v.array(roomTypeSchema), isOpenNowOnly: v.boolean()}),
  EMPTY_CATEGORY_FILTER,
);

export const activeCategoryFilterAtom = atom(get =>
  get(isSubscriberAtom) ? get(categoryFilterAtom) : EMPTY_CATEGORY_FILTER,
);

export const clearFiltersAtom = atom(null, (_get, set) => {
  set(isNeedsFilterOnAtom, false);
  set(categoryFilterAtom, EMPTY_CATEGORY_FILTER);
});
