import type {Pool} from 'pg';

import type {Store} from '../apiTypes.js';
import {type Queryable, withTransaction} from '../database/pool.js';
import {getInstallDigest, getPurchaseDigest} from '../digests.js';
import type {VerifiedPurchase} from './ReceiptVerifier.js';

const MAX_INSTALLS_PER_PURCHASE = 5;

export async function isSubscriber(
  database: Queryable,
  installId: string,
  now: Date,
): Promise<boolean> {
  const {rows} = await database.query({
    name: 'is-subscriber',
    text: `
      SELECT FROM entitlements JOIN purchases USING (purchase_digest)
      WHERE install_digest = $1 AND expires_at > $2`,
    values: [getInstallDigest(installId), now],
  });
  return rows.length > 0;
}

/** Stores the purchase's expiry for all of its installs, and makes installId the most recent of them. */
export function saveEntitlement(
  pool: Pool,
  installId: string,
  store: Store,
  purchase: VerifiedPurchase,
): Promise<void> {
  const purchaseDigest = getPurchaseDigest(store, purchase.purchaseId);
  return withTransaction(pool, async client => {
    // The row lock from this upsert serialises concurrent verifications of one purchase.
    await client.query(
      `INSERT INTO purchases (purchase_digest, expires_at) VALUES ($1, $2)
       ON CONFLICT (purchase_digest) DO UPDATE SET expires_at = excluded.expires_at`,
      [purchaseDigest, purchase.expiresAt],
    );
    await client.query(
      `INSERT INTO entitlements (install_digest, purchase_digest, verified_at)
       VALUES ($1, $2, clock_timestamp())
       ON CONFLICT (install_digest, purchase_digest) DO UPDATE SET verified_at = excluded.verified_at`,
      [getInstallDigest(installId), purchaseDigest],
    );
    await client.query(
      `DELETE FROM entitlements
       WHERE purchase_digest = $1 AND install_digest IN (
         SELECT install_digest FROM entitlements
         WHERE purchase_digest = $1
         ORDER BY verified_at DESC OFFSET $2
       )`,
      [purchaseDigest, MAX_INSTALLS_PER_PURCHASE],
    );
    if (purchase.replacedPurchaseId) {
      await client.query(
        'DELETE FROM entitlements WHERE purchase_digest = $1',
        [getPurchaseDigest(store, purchase.replacedPurchaseId)],
      );
    }
  });
}
