import {generateKeyPairSync} from 'node:crypto';
import {describe, expect, it} from 'vitest';

import {parseConfig} from './config.js';

const PRIVATE_KEY = generateKeyPairSync('ed25519')
  .privateKey.export({type: 'pkcs8', format: 'pem'})
  .toString();

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/stillpost',
  PUBLIC_URL: 'https://api.example.com',
  TOKEN_ENCRYPTION_KEY: Buffer.alloc(32).toString('base64'),
  GOOGLE_CLIENT_ID: 'id',
  GOOGLE_CLIENT_SECRET: 'secret',
  PLAY_SERVICE_ACCOUNT: 'play@example.com',
  PLAY_PRIVATE_KEY: PRIVATE_KEY,
};

function parsePlayConfig(overrides: NodeJS.ProcessEnv = {}) {
  return parseConfig({
    ...REQUIRED_VARIABLES,
    BILLING_STORES: 'play',
    ...overrides,
  });
}

describe('parseConfig', () => {
  it.each(Object.keys(REQUIRED_VARIABLES))('names a missing %s', name => {
    expect(() => parsePlayConfig({[name]: undefined})).toThrow(name);
  });

  it('requires both stores by default', () => {
    expect(() => parsePlayConfig({BILLING_STORES: undefined})).toThrow(
      'APP_STORE_PRIVATE_KEY',
    );
  });

  it('omits a store that BILLING_STORES does not list', () => {
    expect(parsePlayConfig().billing.appStore).toBeUndefined();
  });

  it.each([
    ['PUBLIC_URL', 'api.example.com:4000'],
    ['PUBLIC_URL', 'https://example.com/api'],
    ['TOKEN_ENCRYPTION_KEY', 'c2hvcnQ='],
    ['DATABASE_POOL_SIZE', '1'],
    ['BILLING_STORES', 'none'],
    ['PLAY_PRIVATE_KEY', '-----BEGIN PRIVATE KEY-----'],
  ])('refuses %s=%s', (name, value) => {
    expect(() => parsePlayConfig({[name]: value})).toThrow(name);
  });

  it('gives a blank variable its default', () => {
    expect(parsePlayConfig({PORT: ''}).port).toBe(4000);
  });

  it('accepts a private key with escaped line breaks', () => {
    const {billing} = parsePlayConfig({
      PLAY_PRIVATE_KEY: PRIVATE_KEY.replaceAll('\n', '\\n'),
    });

    expect(billing.play?.privateKey).toBe(PRIVATE_KEY);
  });
});
