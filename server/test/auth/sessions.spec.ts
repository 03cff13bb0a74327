import {afterAll, beforeAll, describe, expect, it} from 'vitest';

import {signIn} from '../../dev/sign-in.js';
import openApiDocument from '../../openapi.json' with {type: 'json'};
import {Account} from '../../src/accounts/account.entity.js';
import {
  type TestAccount,
  type TestServer,
  startTestServer,
} from '../support/index.js';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

function loadAccountRow({id}: TestAccount): Promise<Account> {
  return server.dataSource.manager.findOneByOrFail(Account, {id});
}

describe('session guard', () => {
  const protectedRoutes = Object.entries(openApiDocument.paths)
    .filter(([path]) => !/^\/(auth\/google|webhooks)/.test(path))
    .flatMap(([path, operations]) =>
      Object.keys(operations).map(method => ({
        method: method.toUpperCase(),
        path,
      })),
    );

  it.each(protectedRoutes)(
    'requires a session for $method $path',
    async ({method, path}) => {
      const response = await fetch(server.url + path, {method});

      expect(response.status).toBe(401);
    },
  );

  it.each(['Bearer unknown', 'Bearer', 'Basic YTpi'])(
    'refuses the header "%s"',
    async authorization => {
      const response = await server.api.get('/account', undefined, {
        authorization,
      });

      expect(response).toMatchObject({
        status: 401,
        body: {code: 'unauthorized'},
      });
    },
  );

  it('leaves a recent lastSeenAt unwritten', async () => {
    const account = await server.createTestAccount({skipSetup: true});
    const {lastSeenAt} = await loadAccountRow(account);
    await server.advanceClock({minutes: 1});

    await account.api.get('/account');

    expect(await loadAccountRow(account)).toMatchObject({lastSeenAt});
  });

  it('updates an outdated lastSeenAt', async () => {
    const account = await server.createTestAccount({skipSetup: true});
    await server.advanceClock({hours: 1});
    const requestTimeMs = server.clock.now().getTime();

    await account.api.get('/account');

    const {lastSeenAt} = await loadAccountRow(account);
    expect(lastSeenAt.getTime()).toBeGreaterThanOrEqual(requestTimeMs);
  });
});

describe('sign-out', () => {
  async function signOutOneOfTwoSessions() {
    const account = await server.createTestAccount();
    const otherSession = await signIn(
      server.stack,
      account.emailAddress,
      'UTC',
    );
    await account.api.post('/auth/revoke');
    return {account, otherSession};
  }

  it('ends only the session that requested it', async () => {
    const {account, otherSession} = await signOutOneOfTwoSessions();

    expect(await account.api.get('/account')).toMatchObject({status: 401});
    expect(await otherSession.get('/account')).toMatchObject({status: 200});
  });

  it('clears the push token', async () => {
    const {otherSession} = await signOutOneOfTwoSessions();

    expect(await otherSession.get('/settings')).toMatchObject({
      body: {pushToken: null},
    });
  });

  it('keeps the Google grant', async () => {
    const {account} = await signOutOneOfTwoSessions();

    expect(account.mailbox.state.hasGrant).toBe(true);
  });

  it('marks the device as lost until the next authenticated request', async () => {
    const {account, otherSession} = await signOutOneOfTwoSessions();
    expect(await loadAccountRow(account)).toMatchObject({
      deviceLostAt: expect.any(Date),
    });

    await otherSession.get('/account');

    expect(await loadAccountRow(account)).toMatchObject({deviceLostAt: null});
  });
});
