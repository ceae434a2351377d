import {randomUUID} from 'node:crypto';

import type {Response} from 'express';
import type {Pool} from 'pg';

import type {Entitlement, Problem, Store} from '../../src/apiTypes.js';
import {createEntitlementsRouter} from '../../src/entitlements/entitlementsRouter.js';
import type {ReceiptVerifiers} from '../../src/entitlements/ReceiptVerifier.js';
import {getDateInDays} from '../support/requestBuilders.js';
import {createTestApp} from '../support/testApp.js';

/** A mock store's reply. With 'disconnect' it drops the connection instead. */
export type StoreReply = {status: number; body: object} | 'disconnect';

export const PRODUCT_IDS = {monthly: 'plus.monthly', yearly: 'plus.yearly'};
export const FUTURE_DATE = getDateInDays(20);
export const PAST_DATE = getDateInDays(-2);

export async function requestVerification(
  pool: Pool,
  verifiers: ReceiptVerifiers,
  request: {store: Store; receipt: string; installId?: string},
): Promise<Entitlement | Problem> {
  const api = createTestApp({
    routers: [createEntitlementsRouter(pool, verifiers)],
  });
  const response = await api
    .post('/entitlements/verify')
    .send({installId: randomUUID(), ...request});
  return response.body;
}

export function sendStoreReply(response: Response, reply: StoreReply): void {
  if (reply === 'disconnect') {
    response.destroy();
  } else {
    response.status(reply.status).json(reply.body);
  }
}
