import {describe, expect, it} from 'vitest';

import {parseBillingConfig} from './billing-config.js';

describe('parseBillingConfig', () => {
  it('leaves out a store that has no variables', () => {
    expect(parseBillingConfig({})).toMatchObject({
      appStore: undefined,
      play: undefined,
    });
  });

  it('names the missing variables of a partly configured store', () => {
    expect(() => parseBillingConfig({APP_STORE_KEY_ID: 'key'})).toThrow(
      'APP_STORE_PRIVATE_KEY',
    );
  });

  it('accepts a private key with escaped line breaks', () => {
    const {play} = parseBillingConfig({
      PLAY_SERVICE_ACCOUNT: 'play@example.com',
      PLAY_PRIVATE_KEY: 'PRIVATE KEY-----\\nkey',
    });

    expect(play?.privateKey).toBe('PRIVATE KEY-----\nkey');
  });
});
