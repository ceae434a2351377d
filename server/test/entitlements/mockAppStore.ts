import {generateKeyPairSync} from 'node:crypto';
import {createServer} from 'node:http';

import {AppStoreServerAPIClient} from '@apple/app-store-server-library';
import express from 'express';
import {jwtVerify} from 'jose';
import fetch from 'node-fetch';

import {createAppStoreVerifier} from '../../src/entitlements/appStoreVerifier.js';
import type {ReceiptVerifier} from '../../src/entitlements/ReceiptVerifier.js';
import type {AppStoreSettings} from '../../src/settings.js';
import {listenOnLoopback} from '../support/loopback.js';
import {writeTemporaryFile} from '../support/temporaryFiles.js';
import {
  PRODUCT_IDS,
  sendStoreReply,
  type StoreReply,
} from './storeTestSupport.js';

export const BUNDLE_ID = 'com.example.alcove';
export const TRANSACTION_ID = '2000000123456789';
export const APP_IDENTIFIERS = {
  bundleId: BUNDLE_ID,
  appId: 1,
  issuerId: 'issuer',
  keyId: 'key',
  productIds: PRODUCT_IDS,
};

/** The real verifier, trusting rootCertificate and calling a loopback App Store Server API that sends `reply`. */
export async function createVerifierWithMockStore(
  rootCertificate: Buffer,
  reply: StoreReply,
  environments: AppStoreSettings['environments'],
): Promise<ReceiptVerifier> {
  const apiKey = generateKeyPairSync('ec', {namedCurve: 'P-256'});
  const store = express().get(
    `/inApps/v1/subscriptions/${TRANSACTION_ID}`,
    async (request, response) => {
      const token = request.headers.authorization?.replace('Bearer ', '') ?? '';
      await jwtVerify(token, apiKey.publicKey, {
        issuer: APP_IDENTIFIERS.issuerId,
        audience: 'appstoreconnect-v1',
      });
      sendStoreReply(response, reply);
    },
  );
  const storeUrl = await listenOnLoopback(createServer(store));

  class LoopbackApiClient extends AppStoreServerAPIClient {
    protected override makeFetchRequest(
      requestPath: string,
      query: URLSearchParams,
      method: string,
      body: string | Buffer | undefined,
      headers: Record<string, string>,
    ) {
      return fetch(new URL(`${requestPath}?${query}`, storeUrl), {
        method,
        body,
        headers,
      });
    }
  }

  const privateKeyFile = writeTemporaryFile(
    'key.p8',
    apiKey.privateKey.export({type: 'pkcs8', format: 'pem'}),
  );
  return createAppStoreVerifier(
    {
      ...APP_IDENTIFIERS,
      privateKeyFile,
      rootCertificateFiles: [writeTemporaryFile('root.cer', rootCertificate)],
      environments,
    },
    LoopbackApiClient,
  );
}
