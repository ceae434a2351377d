import {generateKeyPairSync} from 'node:crypto';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {createServer} from 'node:http';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {AppStoreServerAPIClient} from '@apple/app-store-server-library';
import express from 'express';
import {jwtVerify} from 'jose';
import fetch from 'node-fetch';
import {onTestFinished} from 'vitest';

import {createAppStoreVerifier} from '../../src/entitlements/appStoreVerifier.js';
import type {ReceiptVerifier} from '../../src/entitlements/ReceiptVerifier.js';
import type {AppStoreSettings} from '../../src/settings.js';
import {listenOnLoopback} from '../support/loopback.js';
import {
  PRODUCT_IDS,
  sendStoreReply,
  type StoreReply,
} from './storeTestSupport.js';

export const BUNDLE_ID = 'com.example.alcove';
export const TRANSACTION_ID = '2000000123456789';
const ISSUER_ID = 'issuer';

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
        issuer: ISSUER_ID,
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

  const directory = await mkdtemp(path.join(tmpdir(), 'alcove-app-store-'));
  onTestFinished(() => rm(directory, {recursive: true}));
  const privateKeyFile = path.join(directory, 'key.p8');
  const rootCertificateFile = path.join(directory, 'root.cer');
  await writeFile(
    privateKeyFile,
    apiKey.privateKey.export({type: 'pkcs8', format: 'pem'}),
  );
  await writeFile(rootCertificateFile, rootCertificate);

  return createAppStoreVerifier(
    {
      bundleId: BUNDLE_ID,
      appId: 1,
      issuerId: ISSUER_ID,
      keyId: 'key',
      privateKeyFile,
      rootCertificateFiles: [rootCertificateFile],
      environments,
      productIds: PRODUCT_IDS,
    },
    LoopbackApiClient,
  );
}
