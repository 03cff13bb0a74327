import 'reflect-metadata';

import {
  BasicConstraintsExtension,
  Extension,
  type X509Certificate,
  X509CertificateGenerator,
} from '@peculiar/x509';
import jwt from 'jsonwebtoken';
import {KeyObject} from 'node:crypto';

const KEY_ALGORITHM = {name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256'};
// Apple's verifier requires these marker extensions.
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';
const DER_NULL = new Uint8Array([5, 0]);

interface Identity {
  certificate: X509Certificate;
  privateKey: CryptoKey;
}

export interface AppStoreSigner {
  /** DER in base64. */
  rootCertificate: string;
  signPayload(payload: object): string;
}

/** Without `issuer`, the certificate is self-signed. */
async function createIdentity(
  name: string,
  extensions: Extension[],
  issuer?: Identity,
): Promise<Identity> {
  const {publicKey, privateKey} = await crypto.subtle.generateKey(
    KEY_ALGORITHM,
    true,
    ['sign', 'verify'],
  );
  const subject = `CN=Stillpost test ${name}`;
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    notBefore: new Date('2020-01-01'),
    notAfter: new Date('2049-01-01'),
    signingAlgorithm: KEY_ALGORITHM,
    signingKey: issuer?.privateKey ?? privateKey,
    publicKey,
    extensions,
  });
  return {certificate, privateKey};
}

/** Generates a three-certificate chain with the structure of Apple's. */
export async function createAppStoreSigner(): Promise<AppStoreSigner> {
  const authorityExtension = new BasicConstraintsExtension(true);
  const root = await createIdentity('root', [authorityExtension]);
  const intermediate = await createIdentity(
    'intermediate',
    [authorityExtension, new Extension(INTERMEDIATE_OID, false, DER_NULL)],
    root,
  );
  const leaf = await createIdentity(
    'leaf',
    [new Extension(LEAF_OID, false, DER_NULL)],
    intermediate,
  );
  const x5c = [leaf, intermediate, root].map(({certificate}) =>
    certificate.toString('base64'),
  );
  return {
    rootCertificate: root.certificate.toString('base64'),
    signPayload: payload =>
      jwt.sign(payload, KeyObject.from(leaf.privateKey), {
        algorithm: 'ES256',
        header: {alg: 'ES256', x5c},
        noTimestamp: true,
      }),
  };
}
