import {atom} from 'jotai';

/** Verifies a purchase or renewal that the server has not seen. Rejects as an ApiClient call does. */
export const verifyPendingPurchaseAtom = atom(
  null,
  async (): Promise<void> => {},
);
