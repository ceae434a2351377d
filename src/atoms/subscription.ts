import {atom} from 'jotai';
import * as v from 'valibot';

import type {Entitlement} from '@/models/apiTypes';

import {nowMsAtom} from './appState';
import {createPersistedAtom} from './createPersistedAtom';

/** The server's last answer for this install's receipt. */
export const entitlementAtom = createPersistedAtom<Entitlement | null>(
  'entitlement',
  v.nullable(
    v.object({
      active: v.boolean(),
      plan: v.picklist(['monthly', 'yearly']),
      expiresAt: v.string(),
    }),
  ),
  null,
);

export const isSubscriberAtom = atom(get => {
  const entitlement = get(entitlementAtom);
  return (
    entitlement !== null &&
    entitlement.active &&
    Date.parse(entitlement.expiresAt) > get(nowMsAtom)
  );
});

/** Null while the upgrade sheet is closed. `lockedAction` runs if Plus starts while it is open. */
export const upgradePromptAtom = atom<{lockedAction?: () => void} | null>(null);
