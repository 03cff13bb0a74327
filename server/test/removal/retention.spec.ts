import {afterAll, beforeAll, beforeEach, describe, expect, it} from 'vitest';

import {Account} from '../../src/accounts/account.entity.js';
import {Message} from '../../src/messages/message.entity.js';
import {UsageEvent} from '../../src/usage/usage-event.entity.js';
import {
  type TestAccount,
  type TestServer,
  startTestServer,
} from '../support/index.js';
import {
  DAILY_MAIL,
  NOW_MAIL,
  WEEKLY_MAIL,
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

function findAccount() {
  return server.dataSource.manager.findOneBy(Account, {id: account.id});
}

describe('an abandoned account', () => {
  it('gets its held mail back three days after sign-out', async () => {
    const yesterday = (server.clock.now().getUTCDay() + 6) % 7;
    await account.api.patch('/settings', {weeklyReleaseDay: yesterday});
    const {id} = await account.deliverMessage(WEEKLY_MAIL);
    await account.api.post('/auth/revoke');

    await server.advanceClock({days: 3, minutes: 1});

    expect(account.mailbox.getLabelNames(id)).toContain('INBOX');
  });

  it('holds no further mail', async () => {
    await account.api.post('/auth/revoke');
    await server.advanceClock({days: 3, minutes: 1});

    const {id} = await account.deliverMessage(DAILY_MAIL);

    expect(account.mailbox.getLabelNames(id)).toContain('INBOX');
  });

  it('keeps sorting when the user signs in again in time', async () => {
    await account.api.post('/auth/revoke');
    await account.reconnect();

    await server.advanceClock({days: 4});

    expect(await findAccount()).toMatchObject({sortingStoppedAt: null});
  });
});

describe('retention', () => {
  it('erases an account that has needed reconnecting for 90 days', async () => {
    account.mailbox.revokeGrant();
    await account.sync();

    await server.advanceClock({days: 91});

    expect(await findAccount()).toBeNull();
  });

  it('deletes archived rows after 90 days and keeps inbox rows', async () => {
    const archived = await account.deliverMessage(NOW_MAIL);
    const inInbox = await account.deliverMessage(NOW_MAIL);
    await account.api.patch(`/messages/${archived.id}`, {archived: true});
    await account.waitUntilIdle();

    await server.advanceClock({days: 91});

    expect(
      await server.dataSource.manager.findBy(Message, {accountId: account.id}),
    ).toMatchObject([{id: inInbox.id}]);
  });

  it('deletes usage events after 90 days', async () => {
    const {id} = await account.deliverMessage(NOW_MAIL);
    await account.api.patch(`/messages/${id}`, {unread: false});

    await server.advanceClock({days: 91});

    expect(
      await server.dataSource.manager.countBy(UsageEvent, {
        accountId: account.id,
      }),
    ).toBe(0);
  });
});
