import {atom} from 'jotai';
import {atomWithDefault, selectAtom} from 'jotai/utils';

import {servicesAtom} from '@/atoms/appStore';
import {
  type ContributionState,
  EMPTY_CONTRIBUTION_STATE,
} from '@/models/contributions';
import {createUnconfirmedRestroom} from '@/models/newRestroom';

import type {SendStatus} from './ContributionSender';
import {
  readContributionState,
  writeContributionState,
} from './contributionStorage';

const loadedStateAtom = atomWithDefault(get =>
  readContributionState(get(servicesAtom).storage),
);

/** Takes one of the functions in `contributionTransitions`, and stores its result. */
export const contributionStateAtom = atom(
  get => get(loadedStateAtom),
  (get, set, update: (state: ContributionState) => ContributionState) => {
    const previous = get(loadedStateAtom);
    const next = update(previous);
    writeContributionState(get(servicesAtom).storage, previous, next);
    set(loadedStateAtom, next);
  },
);

export const pendingContributionsAtom = atom(
  get => get(contributionStateAtom).pending,
);

export const sendStatusAtom = atom<SendStatus>('idle');

/** The contribution of the open form, which shows a refusal itself. */
export const openFormContributionIdAtom = atom<string | null>(null);

// Keeps its identity while other kinds come and go, because every pin depends on it.
const pendingAdditionsAtom = selectAtom(
  pendingContributionsAtom,
  pending =>
    pending.filter(contribution => contribution.kind === 'newRestroom'),
  (previous, next) =>
    previous.length === next.length &&
    previous.every(addition => next.includes(addition)),
);

/** Restrooms added on this phone that the server has not accepted yet. */
export const queuedRestroomsAtom = atom(get =>
  get(pendingAdditionsAtom).map(({id, fields, createdAtMs}) =>
    createUnconfirmedRestroom(id, fields, createdAtMs),
  ),
);

export const waitingItemCountAtom = atom(get => {
  const {pending, refusals} = get(contributionStateAtom);
  return pending.length + refusals.length;
});

/** Erases the queue, the refusals and the user's previous answers. */
export const clearContributionsAtom = atom(null, (_get, set) =>
  set(contributionStateAtom, () => EMPTY_CONTRIBUTION_STATE),
);
