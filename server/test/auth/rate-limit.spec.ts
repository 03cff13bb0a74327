import {afterAll, beforeAll, describe, expect, it} from 'vitest';

import {type TestServer, startTestServer} from '../support/index.js';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({
    environment: {SIGN_IN_RATE_LIMIT: '2', TRUSTED_PROXY_COUNT: '1'},
  });
});
afterAll(() => server.close());

function postSignIn(clientAddress: string) {
  return server.api.post(
    '/auth/google',
    {},
    {'x-forwarded-for': clientAddress},
  );
}

describe('sign-in rate limit', () => {
  it('names the limit to a client that exceeds it', async () => {
    await Promise.all([postSignIn('192.0.2.1'), postSignIn('192.0.2.1')]);

    expect(await postSignIn('192.0.2.1')).toMatchObject({
      status: 429,
      body: {
        code: 'rate_limited',
        message: 'This route allows 2 requests in 60 seconds',
      },
    });
  });

  it('counts each client behind the proxy separately', async () => {
    await Promise.all([postSignIn('192.0.2.2'), postSignIn('192.0.2.2')]);

    expect(await postSignIn('192.0.2.3')).toMatchObject({
      body: {code: 'validation_failed'},
    });
  });
});
