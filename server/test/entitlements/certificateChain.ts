import {webcrypto} from 'node:crypto';

import {
  BasicConstraintsExtension,
  Extension,
  type X509Certificate,
  X509CertificateGenerator,
} from '@peculiar/x509';
import {type JWTPayload, SignJWT} from 'jose';

import {getDateInDays} from '../support/requestBuilders.js';

type Identity = {certificate: X509Certificate; privateKey: webcrypto.CryptoKey};

const ALGORITHM = {name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256'};
const APPLE_INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const APPLE_RECEIPT_SIGNING_OID = '1.2.840.113635.100.6.11.1';
const DER_NULL = new Uint8Array([5, 0]);

/** A root, an intermediate and a leaf with the names and extensions that Apple's verifier requires. */
export async function createCertificateChain() {
  const authority = new BasicConstraintsExtension(true);
  const root = await createIdentity('Root', [authority]);
  const intermediate = await createIdentity(
    'Intermediate',
    [authority, new Extension(APPLE_INTERMEDIATE_OID, false, DER_NULL)],
    root,
  );
  const leaf = await createIdentity(
    'Leaf',
    [new Extension(APPLE_RECEIPT_SIGNING_OID, false, DER_NULL)],
    intermediate,
  );
  const x5c = [leaf, intermediate, root].map(({certificate}) =>
    certificate.toString('base64'),
  );

  return {
    rootCertificate: Buffer.from(root.certificate.rawData),
    signPayload: (payload: JWTPayload) =>
      new SignJWT(payload)
        .setProtectedHeader({alg: 'ES256', x5c})
        .sign(leaf.privateKey),
  };
}

async function createIdentity(
  commonName: string,
  extensions: Extension[],
  issuer?: Identity,
): Promise<Identity> {
  const {publicKey, privateKey} = await webcrypto.subtle.generateKey(
    ALGORITHM,
    true,
    ['sign', 'verify'],
  );
  const subject = `CN=${commonName}`;
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    notBefore: getDateInDays(-1),
    notAfter: getDateInDays(1),
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    signingAlgorithm: ALGORITHM,
    extensions,
  });
  return {certificate, privateKey};
}
