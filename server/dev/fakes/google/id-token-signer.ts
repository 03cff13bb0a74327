import jwt from 'jsonwebtoken';
import {generateKeyPairSync, randomUUID} from 'node:crypto';

/** Signs Google ID tokens. They expire in real time, because google-auth-library verifies them against `Date`. */
export class IdTokenSigner {
  private readonly keyId = randomUUID();
  private readonly keyPair = generateKeyPairSync('rsa', {modulusLength: 2048});

  /** `claims` can override `iss` and `exp`. */
  signToken(claims: object): string {
    const defaultClaims = {
      iss: 'https://accounts.google.com',
      exp: Math.floor(Date.now() / 1000) + 3600,
    };
    return jwt.sign({...defaultClaims, ...claims}, this.keyPair.privateKey, {
      algorithm: 'RS256',
      keyid: this.keyId,
    });
  }

  getCertificates(): Record<string, string> {
    return {
      [this.keyId]: this.keyPair.publicKey
        .export({type: 'spki', format: 'pem'})
        .toString(),
    };
  }
}
