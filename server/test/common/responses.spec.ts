import {afterAll, beforeAll, expect, it} from 'vitest';

import {
  type TestAccount,
  type TestServer,
  startTestServer,
} from '../support/index.js';

let server: TestServer;
let account: TestAccount;

beforeAll(async () => {
  server = await startTestServer();
  account = await server.createTestAccount();
});

afterAll(() => server.close());

it.each(['/messages', '/contacts', '/account'])(
  'keeps the response of %s out of HTTP caches',
  async path => {
    const {headers} = await account.api.get(path);

    expect(headers.get('cache-control')).toBe('no-store');
  },
);

it.each([
  ['/rules/1/held-matches', 'id'],
  ['/intrays/monthly/released-references', 'intray'],
  ['/messages/abc/attachments/-1', 'index'],
])('names the invalid parameter of %s', async (path, parameterName) => {
  expect(await account.api.get(path)).toMatchObject({
    status: 400,
    body: {fieldErrors: {[parameterName]: expect.any(String)}},
  });
});
