import {afterAll, beforeAll, beforeEach, describe, expect, it} from 'vitest';

import {
  type TestAccount,
  type TestServer,
  startTestServer,
} from '../support/index.js';
import {
  DAILY_MAIL,
  NOW_MAIL,
  createSortingAccount,
} from '../support/sorting-account.js';

let server: TestServer;
let account: TestAccount;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  account = await createSortingAccount(server);
});
afterAll(() => server.close());

async function getSortingState() {
  return (await account.api.get<{sortingState: string}>('/account')).body
    .sortingState;
}

async function revokeGrant() {
  account.mailbox.revokeGrant();
  await account.sync();
}

describe('a refused Google token', () => {
  it('is refreshed after a single 401', async () => {
    account.mailbox.faults.inject({kind: 'unauthorized'});

    await account.sync();

    expect(await getSortingState()).toBe('active');
  });

  it('requires reconnecting once the grant is revoked', async () => {
    await revokeGrant();

    expect(await getSortingState()).toBe('reconnectRequired');
  });

  it('causes one push, however often the app syncs', async () => {
    await revokeGrant();
    await account.sync();

    expect(account.getPushTitles()).toHaveLength(1);
  });

  it('makes message actions answer reconnect_required', async () => {
    const {id} = await account.deliverMessage(NOW_MAIL);
    await revokeGrant();

    const response = await account.api.patch(`/messages/${id}`, {
      archived: true,
    });

    expect(response).toMatchObject({
      status: 409,
      body: {code: 'reconnect_required'},
    });
  });

  it('delays releases only until the account reconnects', async () => {
    const {id} = await account.deliverMessage(DAILY_MAIL);
    await revokeGrant();
    await server.advanceClock({days: 2});

    await account.reconnect();

    expect(account.mailbox.getLabelNames(id)).toContain('INBOX');
  });
});
