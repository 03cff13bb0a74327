import {afterAll, beforeAll, beforeEach, describe, expect, it} from 'vitest';

import {Account} from '../../src/accounts/account.entity.js';
import {GmailClientFactory} from '../../src/gmail/gmail-client.factory.js';
import type {GmailClient} from '../../src/gmail/gmail-client.js';
import {
  type TestAccount,
  type TestServer,
  startTestServer,
} from '../support/index.js';

let server: TestServer;
let account: TestAccount;
let gmail: GmailClient;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  // Without Setup, no background job calls this mailbox.
  account = await server.createTestAccount({skipSetup: true});
  gmail = await createClient();
});
afterAll(() => server.close());

async function createClient(): Promise<GmailClient> {
  const row = await server.dataSource.manager.findOneByOrFail(Account, {
    id: account.id,
  });
  return server.app.get(GmailClientFactory).createClient(row);
}

function countTokenRefreshes(): number {
  const grants = [...server.fakes.oauth.state.accessTokens.values()];
  return (
    grants.filter(grant => grant.emailAddress === account.emailAddress).length -
    1
  );
}

describe('access tokens', () => {
  it('shares one refresh among concurrent calls that get a 401', async () => {
    const pausedCall = account.mailbox.faults.pauseCall({method: 'getProfile'});
    account.mailbox.faults.inject({kind: 'unauthorized', method: 'getProfile'});
    account.mailbox.faults.inject({
      kind: 'unauthorized',
      method: 'labels.list',
    });

    await Promise.all([
      gmail.getProfile(),
      gmail.listLabels().then(() => pausedCall.resume()),
    ]);

    expect(countTokenRefreshes()).toBe(1);
  });

  it('stores a refreshed token for later clients', async () => {
    await server.advanceClock({hours: 2});
    await gmail.getProfile();

    await (await createClient()).getProfile();

    expect(countTokenRefreshes()).toBe(1);
  });

  it('does not repeat a call that exceeded the quota', async () => {
    account.mailbox.faults.inject({kind: 'quotaExceeded'});

    await expect(gmail.getProfile()).rejects.toMatchObject({
      code: 'rateLimited',
    });
    expect(account.mailbox.calls).toHaveLength(1);
  });

  it('reports grantRevoked when the grant is revoked a second time', async () => {
    await gmail.revokeGrant();

    await expect(gmail.revokeGrant()).rejects.toMatchObject({
      code: 'grantRevoked',
    });
  });
});

describe('errors', () => {
  it.each([
    ['unauthorized', 'grantRevoked'],
    ['grantRevoked', 'grantRevoked'],
    ['rateLimited', 'rateLimited'],
    ['serverError', 'unavailable'],
    ['timeout', 'unavailable'],
    ['responseDropped', 'unavailable'],
  ] as const)('reports a lasting %s fault as %s', async (kind, code) => {
    account.mailbox.faults.inject({kind, count: 2});

    await expect(gmail.createLabel('Receipts')).rejects.toMatchObject({
      name: 'GmailError',
      code,
    });
  });

  it('reports an unknown label as invalidLabel', async () => {
    const {id} = await account.mailbox.deliverMessage();

    const write = gmail.modifyMessage(id, {
      addLabelIds: ['Label_404'],
      removeLabelIds: [],
    });

    await expect(write).rejects.toMatchObject({code: 'invalidLabel'});
  });

  it('reports a stale cursor as notFound', async () => {
    const {historyId} = await gmail.getProfile();
    account.mailbox.expireHistory();

    await expect(gmail.listHistory(historyId)).rejects.toMatchObject({
      code: 'notFound',
    });
  });
});

describe('listHistory', () => {
  it('returns the changes after an empty page, in order', async () => {
    const {historyId} = await gmail.getProfile();
    const {id} = await account.mailbox.deliverMessage();
    account.mailbox.modifyLabels(id, {remove: ['UNREAD']});
    account.mailbox.deleteMessage(id);
    account.mailbox.faults.inject({kind: 'emptyHistoryPage'});

    const {changes} = await gmail.listHistory(historyId);

    expect(changes.map(change => change.kind)).toEqual([
      'messageAdded',
      'labelsRemoved',
      'messageDeleted',
    ]);
  });
});
