import {atom} from 'jotai';
import * as v from 'valibot';

import {createPersistedAtom} from './createPersistedAtom';
import {attributeSchema, keySchemeSchema} from './schemas';

const profileSchema = v.object({
  needs: v.array(attributeSchema),
  keyScheme: keySchemeSchema,
  discreet: v.boolean(),
  socialDiscretion: v.boolean(),
});

/** Never part of a request. */
export type Profile = v.InferOutput<typeof profileSchema>;

export const EMPTY_PROFILE: Profile = {
  needs: [],
  keyScheme: 'none',
  discreet: false,
  socialDiscretion: false,
};

export const profileAtom = createPersistedAtom(
  'profile',
  profileSchema,
  EMPTY_PROFILE,
);

export const updateProfileAtom = atom(
  null,
  (get, set, changes: Partial<Profile>) =>
    set(profileAtom, {...get(profileAtom), ...changes}),
);

export const needsAtom = atom(get => get(profileAtom).needs);
export const userKeyAtom = atom(get => get(profileAtom).keyScheme);

export const hasCompletedFirstRunAtom = createPersistedAtom(
  'hasCompletedFirstRun',
  v.boolean(),
  false,
);
