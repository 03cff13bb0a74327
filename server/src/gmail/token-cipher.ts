import {createCipheriv, createDecipheriv, randomBytes} from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const IV_LENGTH = 12;
const AUTH_TAG_LENGTH = 16;

/** Authenticated encryption. A ciphertext is base64url of IV, tag and data. */
export class TokenCipher {
  constructor(private readonly key: Buffer) {}

  encryptText(plaintext: string): string {
    const iv = randomBytes(IV_LENGTH);
    const cipher = createCipheriv(ALGORITHM, this.key, iv);
    const data = Buffer.concat([
      cipher.update(plaintext, 'utf8'),
      cipher.final(),
    ]);
    return Buffer.concat([iv, cipher.getAuthTag(), data]).toString('base64url');
  }

  /** Throws when `ciphertext` was modified or encrypted with another key. */
  decryptText(ciphertext: string): string {
    const bytes = Buffer.from(ciphertext, 'base64url');
    const dataOffset = IV_LENGTH + AUTH_TAG_LENGTH;
    const decipher = createDecipheriv(
      ALGORITHM,
      this.key,
      bytes.subarray(0, IV_LENGTH),
      {authTagLength: AUTH_TAG_LENGTH},
    );
    decipher.setAuthTag(bytes.subarray(IV_LENGTH, dataOffset));
    return Buffer.concat([
      decipher.update(bytes.subarray(dataOffset)),
      decipher.final(),
    ]).toString('utf8');
  }
}
