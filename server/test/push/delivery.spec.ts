import {afterAll, beforeAll, beforeEach, describe, expect, it} from 'vitest';

import {Account} from '../../src/accounts/account.entity.js';
import {JobQueue} from '../../src/jobs/job-queue.service.js';
import {PushEntry} from '../../src/push/push-entry.entity.js';
import type {Settings} from '../../src/settings/settings.entity.js';
import {
  type TestAccount,
  type TestServer,
  startTestServer,
  waitUntil,
} from '../support/index.js';
import {BANK_MESSAGE, createNowAccount, holdDailyMessage} from './support.js';

let server: TestServer;
let account: TestAccount;
let pushToken: string;

beforeAll(async () => {
  server = await startTestServer({environment: {LOG_LEVEL: 'silent'}});
});
beforeEach(async () => {
  account = await createNowAccount(server);
  pushToken = account.pushToken;
});
afterAll(() => server.close());

const getStoredToken = async () =>
  (await account.api.get<Settings>('/settings')).body.pushToken;

describe('a failed push', () => {
  it.each([
    {stage: 'request', error: 'serverError'},
    {stage: 'request', error: 'rateLimited'},
    {stage: 'request', error: 'timeout'},
    {stage: 'ticket', error: 'MessageRateExceeded'},
  ] as const)('is retried after the $stage error $error', async fault => {
    server.fakes.expo.injectFault({pushToken, ...fault});

    await account.deliverMessage(BANK_MESSAGE);

    expect(account.getPushTitles()).toEqual(['Harbor Bank']);
  });

  it('is retried after its job is gone', async () => {
    server.fakes.expo.injectFault({
      pushToken,
      stage: 'request',
      error: 'serverError',
    });
    await account.mailbox.deliverMessage(BANK_MESSAGE);
    await account.waitUntilIdle({ignoreRetries: true});
    await server.app
      .get(JobQueue)
      .deleteAccountJobs(server.dataSource.manager, account.id);

    await server.advanceClock({minutes: 1});

    await waitUntil(() => account.getPushes().length > 0);
    expect(account.getPushTitles()).toEqual(['Harbor Bank']);
  });

  it('announces a release under one collapse key when the response is dropped', async () => {
    await holdDailyMessage(account);
    server.fakes.expo.injectFault({
      pushToken,
      stage: 'request',
      error: 'responseDropped',
    });

    await server.advanceClockToTime('17:00');
    await account.waitUntilIdle();

    const collapseKeys = account
      .getPushes()
      .flatMap(push => [push.collapseId, push.tag]);
    expect(collapseKeys).toHaveLength(4);
    expect([...new Set(collapseKeys)]).toEqual([
      expect.stringMatching(/^release-/),
    ]);
  });
});

describe('DeviceNotRegistered', () => {
  it.each(['ticket', 'receipt'] as const)(
    'in a %s clears the token and marks the device as lost',
    async stage => {
      server.fakes.expo.injectFault({
        pushToken,
        stage,
        error: 'DeviceNotRegistered',
      });

      await account.deliverMessage(BANK_MESSAGE);
      await server.advanceClock({minutes: 16});

      // Read first, because a request from the app resets deviceLostAt.
      expect(
        await server.dataSource.manager.findOneBy(Account, {id: account.id}),
      ).toMatchObject({deviceLostAt: expect.any(Date)});
      expect(await getStoredToken()).toBeNull();
    },
  );

  it('does not clear a token that was registered after the push', async () => {
    server.fakes.expo.injectFault({
      pushToken,
      stage: 'receipt',
      error: 'DeviceNotRegistered',
    });
    await account.deliverMessage(BANK_MESSAGE);
    await account.api.patch('/settings', {
      pushToken: 'ExponentPushToken[new-phone]',
    });

    await server.advanceClock({minutes: 16});

    expect(await getStoredToken()).toBe('ExponentPushToken[new-phone]');
  });
});

describe('a receipt', () => {
  it('removes the outbox entry when it reports success', async () => {
    await account.deliverMessage(BANK_MESSAGE);

    await server.advanceClock({minutes: 16});

    expect(
      await server.dataSource.manager.countBy(PushEntry, {
        accountId: account.id,
      }),
    ).toBe(0);
  });

  it('resends the push when it reports a transient error', async () => {
    server.fakes.expo.injectFault({
      pushToken,
      stage: 'receipt',
      error: 'MessageRateExceeded',
    });
    await account.deliverMessage(BANK_MESSAGE);

    await server.advanceClock({minutes: 16});
    await server.advanceClock({minutes: 1});

    expect(account.getPushTitles()).toEqual(['Harbor Bank', 'Harbor Bank']);
  });
});
