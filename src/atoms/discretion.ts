import {atom} from 'jotai';

import {profileAtom} from './profile';
import {isSubscriberAtom} from './subscription';

/** Ignores the subscription, so a lapse leaves Social Discretion's wording neutral. */
export const isNeutralWordingAtom = atom(get => {
  const {discreet, socialDiscretion} = get(profileAtom);
  return discreet || socialDiscretion;
});

export const isSocialDiscretionAtom = atom(
  get => get(profileAtom).socialDiscretion && get(isSubscriberAtom),
);

export const isQuickHiddenAtom = atom(false);
