import {randomBytes} from 'node:crypto';
import {describe, expect, it} from 'vitest';

import {TokenCipher} from './token-cipher.js';

describe('TokenCipher', () => {
  const cipher = new TokenCipher(randomBytes(32));

  it('decrypts what it encrypted', () => {
    expect(cipher.decryptText(cipher.encryptText('1//token'))).toBe('1//token');
  });

  it('encrypts the same text differently each time', () => {
    expect(cipher.encryptText('1//token')).not.toBe(
      cipher.encryptText('1//token'),
    );
  });

  it('rejects a modified ciphertext', () => {
    const bytes = Buffer.from(cipher.encryptText('1//token'), 'base64url');
    const modified = Buffer.concat([bytes, Buffer.of(0)]).toString('base64url');

    expect(() => cipher.decryptText(modified)).toThrow(
      'unable to authenticate',
    );
  });

  it('rejects a ciphertext of another key', () => {
    const ciphertext = new TokenCipher(randomBytes(32)).encryptText('1//token');

    expect(() => cipher.decryptText(ciphertext)).toThrow(
      'unable to authenticate',
    );
  });
});
