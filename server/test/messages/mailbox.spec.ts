import {range} from 'es-toolkit';
import {afterAll, beforeAll, describe, expect, it} from 'vitest';

import type {GmailLabelListDto} from '../../src/messages/mailbox.dto.js';
import type {MessagePageDto} from '../../src/messages/message-list.dto.js';
import {
  type MessageInput,
  type TestAccount,
  type TestServer,
  startTestServer,
} from '../support/index.js';
import {listAllSubjects} from './message-queries.js';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

function createAccountWithOldMail(
  messages: MessageInput[],
): Promise<TestAccount> {
  const receivedAt = new Date('2025-06-01T12:00:00Z');
  return server.createTestAccount({
    existingMessages: messages.map(message => ({...message, receivedAt})),
  });
}

function searchGmail(account: TestAccount, query: string): Promise<string[]> {
  return listAllSubjects(account, {query}, '/gmail/messages');
}

describe('GET /gmail/messages', () => {
  it('pages through mail that is older than the import', async () => {
    const account = await createAccountWithOldMail(
      range(25).map(index => ({subject: `Lease ${index}`})),
    );

    expect(new Set(await searchGmail(account, 'lease')).size).toBe(25);
  });

  it('treats Gmail operators as text', async () => {
    const account = await createAccountWithOldMail([
      {subject: 'Lease'},
      {subject: 'About is:unread'},
    ]);

    expect(await searchGmail(account, '" is:unread')).toEqual([
      'About is:unread',
    ]);
  });

  it('adds no old inbox mail to an intray', async () => {
    const account = await createAccountWithOldMail([{subject: 'Lease'}]);

    expect(await searchGmail(account, 'lease')).toEqual(['Lease']);
    expect(await account.listMessages('daily')).toEqual([]);
  });

  it.each(['now', 'daily'] as const)(
    'lists a hit once it is moved to %s',
    async intray => {
      const account = await createAccountWithOldMail([{subject: 'Lease'}]);
      const {body} = await account.api.get<MessagePageDto>(
        '/gmail/messages?query=lease',
      );

      await account.api.patch(`/messages/${body.items[0]?.id}`, {intray});

      expect(await account.listMessages(intray)).toMatchObject([
        {subject: 'Lease'},
      ]);
    },
  );

  it('leaves a hit that just arrived to the sync', async () => {
    const account = await server.createTestAccount();
    await account.createTestRule({
      conditions: [{field: 'toMeOnly'}],
      targetIntray: 'weekly',
    });
    account.mailbox.faults.inject({kind: 'notificationDropped'});
    await account.mailbox.deliverMessage({subject: 'Lease'});

    await searchGmail(account, 'lease');
    await account.waitUntilIdle();

    expect(await account.listMessages('weekly')).toMatchObject([
      {section: 'held'},
    ]);
  });

  it.each(['%20', '%22'])(
    'refuses the query %s, which has no word',
    async query => {
      const account = await server.createTestAccount();

      expect(
        await account.api.get(`/gmail/messages?query=${query}`),
      ).toMatchObject({
        status: 400,
        body: {fieldErrors: {query: 'Enter something to search for.'}},
      });
    },
  );

  it('reports an outage, not an empty result, when no hit can be read', async () => {
    const account = await createAccountWithOldMail([{subject: 'Lease'}]);
    account.mailbox.faults.inject({
      kind: 'serverError',
      method: 'messages.get',
    });

    expect(await account.api.get('/gmail/messages?query=lease')).toMatchObject({
      status: 503,
      body: {code: 'gmail_unavailable'},
    });
  });

  it('requires Setup', async () => {
    const account = await server.createTestAccount({skipSetup: true});

    expect(await account.api.get('/gmail/messages?query=lease')).toMatchObject({
      status: 409,
      body: {code: 'setup_required'},
    });
  });
});

describe('GET /gmail/labels', () => {
  it("lists Gmail's categories and the user's labels, without the Triage labels", async () => {
    const account = await server.createTestAccount({skipSetup: true});
    for (const name of ['Triage', 'Triage/Now', 'Triage notes', 'Receipts']) {
      account.mailbox.labels.create(name);
    }

    const {body} = await account.api.get<GmailLabelListDto>('/gmail/labels');

    expect(body.items.map(label => label.name)).toEqual([
      'Important',
      'Starred',
      'Primary',
      'Promotions',
      'Social',
      'Updates',
      'Forums',
      'Receipts',
      'Triage notes',
    ]);
  });
});

describe('Gmail errors in a route', () => {
  it.each(['rateLimited', 'serverError'] as const)(
    'answers gmail_unavailable for %s',
    async kind => {
      const account = await server.createTestAccount({skipSetup: true});
      account.mailbox.faults.inject({kind});

      expect(await account.api.get('/gmail/labels')).toMatchObject({
        status: 503,
        body: {code: 'gmail_unavailable'},
      });
    },
  );

  it('starts the reconnect state for a revoked grant', async () => {
    const account = await server.createTestAccount();
    account.mailbox.revokeGrant();

    const response = await account.api.get('/gmail/labels');
    await account.waitUntilIdle();

    expect(response).toMatchObject({
      status: 409,
      body: {code: 'reconnect_required'},
    });
    expect(await account.api.get('/account')).toMatchObject({
      body: {sortingState: 'reconnectRequired'},
    });
  });
});
