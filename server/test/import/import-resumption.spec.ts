import {range, sumBy} from 'es-toolkit';
import {IsNull} from 'typeorm';
import {afterEach, beforeEach, describe, expect, it} from 'vitest';

import type {AccountDto} from '../../src/accounts/account.dto.js';
import {MINUTE_MS, addMilliseconds} from '../../src/common/durations.js';
import {Correspondent} from '../../src/sent-mail/correspondent.entity.js';
import {SentMessage} from '../../src/sent-mail/sent-message.entity.js';
import {
  type MessageInput,
  type TestAccount,
  type TestServer,
  requireSuccess,
  startTestServer,
} from '../support/index.js';

let server: TestServer;
let account: TestAccount;
beforeEach(async () => {
  server = await startTestServer();
  account = await server.createTestAccount({skipSetup: true});
});
afterEach(() => server.close());

/** Returns the ids, newest first. */
async function fillMailbox(
  messageCount: number,
  getFields: (index: number) => MessageInput = () => ({}),
): Promise<string[]> {
  const now = server.clock.now();
  const messages = await Promise.all(
    range(messageCount).map(index =>
      account.mailbox.deliverMessage({
        receivedAt: addMilliseconds(now, -index * MINUTE_MS),
        ...getFields(index),
      }),
    ),
  );
  return messages.map(({id}) => id);
}

async function getProgress() {
  const {importProgress} = await requireSuccess(
    account.api.get<AccountDto>('/account'),
  );
  return importProgress;
}

async function runFirstMinute(): Promise<void> {
  await account.completeSetup();
  await account.waitUntilIdle();
}

async function advanceUntilComplete(stepSeconds = 61): Promise<void> {
  while (!(await getProgress())?.isComplete) {
    await server.advanceClock({seconds: stepSeconds});
  }
}

function getCalls(...methods: string[]) {
  return account.mailbox.calls.filter(call => methods.includes(call.method));
}

describe('a large import', () => {
  it('reports its progress while it waits for quota', async () => {
    await fillMailbox(250);

    await runFirstMinute();

    expect(await getProgress()).toEqual({
      importedCount: 196,
      totalCount: 250,
      isComplete: false,
    });
  });

  it('reads the newest inbox mail first', async () => {
    const inboxIds = await fillMailbox(200);
    await fillMailbox(5, () => ({labelIds: []}));

    await runFirstMinute();

    const readIds = getCalls('messages.get').flatMap(call => call.messageIds);
    expect(new Set(readIds)).toEqual(new Set(inboxIds.slice(0, 196)));
  });

  it('spends at most 4,000 units in any 60 seconds', async () => {
    await fillMailbox(520);

    await runFirstMinute();
    await advanceUntilComplete(25);

    const calls = getCalls('messages.list', 'messages.get', 'history.list');
    const windowTotals = calls.map(({at: start}) =>
      sumBy(
        calls.filter(
          ({at}) => at >= start && at < addMilliseconds(start, MINUTE_MS),
        ),
        call => call.quotaUnits,
      ),
    );
    expect(Math.max(...windowTotals)).toBeLessThanOrEqual(4000);
  });

  it('continues after a restart and reads each message once', async () => {
    await fillMailbox(220);
    await runFirstMinute();

    await server.stopApp();
    await server.startApp();
    await advanceUntilComplete();

    expect(getCalls('messages.get')).toHaveLength(220);
    expect(await account.api.get('/intrays')).toMatchObject({
      body: {daily: {totalCount: 220}},
    });
  });

  it('reads the newest 1,000 sent messages, and only the ids of older ones', async () => {
    await fillMailbox(1010, index => ({
      labelIds: ['SENT'],
      to: `person${index}@team.test`,
      receivedAt: new Date('2025-06-01T12:00:00Z'),
    }));

    await runFirstMinute();
    await advanceUntilComplete();

    const {manager} = server.dataSource;
    expect(await manager.count(Correspondent)).toBe(1000);
    expect(await manager.countBy(SentMessage, {sentAt: IsNull()})).toBe(10);
  });
});

describe('an import with faults', () => {
  it('backs off and resumes after 403 rateLimitExceeded, without requiring a reconnect', async () => {
    await fillMailbox(3);
    account.mailbox.faults.inject({
      kind: 'quotaExceeded',
      method: 'messages.get',
      count: 2,
    });

    await runFirstMinute();

    expect(await account.listMessages('daily')).toHaveLength(3);
    expect(await account.api.get('/account')).toMatchObject({
      body: {sortingState: 'noRules'},
    });
  });

  it('retries a message whose read failed', async () => {
    const [messageId] = await fillMailbox(2);
    account.mailbox.faults.inject({kind: 'serverError', messageId});

    await runFirstMinute();
    await advanceUntilComplete();

    expect(await account.listMessages('daily')).toHaveLength(2);
  });

  it.each(['serverError', 'notFound'] as const)(
    'completes without a message that always gives %s',
    async kind => {
      const [messageId, readableId] = await fillMailbox(2);
      account.mailbox.faults.inject({kind, messageId, count: 100});

      await runFirstMinute();
      await advanceUntilComplete(130);

      expect(await account.listMessages('daily')).toMatchObject([
        {id: readableId},
      ]);
    },
  );

  it('resumes after the user reconnects a revoked grant', async () => {
    await fillMailbox(200);
    await runFirstMinute();
    account.mailbox.revokeGrant();
    await server.advanceClock({minutes: 2});

    await account.reconnect();
    await server.advanceClock({minutes: 2});

    expect(await getProgress()).toEqual({
      importedCount: 200,
      totalCount: 200,
      isComplete: true,
    });
  });
});
