import {createHash} from 'node:crypto';

import type {Store} from './apiTypes.js';

export function getInstallDigest(installId: string): Buffer {
  return getSha256(installId.toLowerCase());
}

/** Differs at each restroom, so stored contributions cannot be joined into one person's movements. */
export function getContributorDigest(
  installId: string,
  restroomId: string,
): Buffer {
  return getSha256(`${installId}:${restroomId}`.toLowerCase());
}

export function getPurchaseDigest(store: Store, purchaseId: string): Buffer {
  return getSha256(`${store}:${purchaseId}`);
}

function getSha256(text: string): Buffer {
  return createHash('sha256').update(text).digest();
}
