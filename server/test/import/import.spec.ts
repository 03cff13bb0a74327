import {afterAll, beforeAll, describe, expect, it} from 'vitest';

import {DAY_MS, addMilliseconds} from '../../src/common/durations.js';
import {Message} from '../../src/messages/message.entity.js';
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

function getPastDate(dayCount: number): Date {
  return addMilliseconds(server.clock.now(), -dayCount * DAY_MS);
}

function loadRows({id}: TestAccount): Promise<Message[]> {
  return server.dataSource.manager.find(Message, {
    where: {accountId: id},
    order: {receivedAt: 'ASC'},
  });
}

/** A thread in which the user replied between two received messages. */
async function createAccountWithReply(): Promise<TestAccount> {
  const account = await server.createTestAccount({skipSetup: true});
  const from = 'ana@team.test';
  const {threadId} = await account.mailbox.deliverMessage({
    from,
    subject: 'Question',
    receivedAt: getPastDate(3),
  });
  await account.mailbox.sendMessage({
    to: from,
    threadId,
    receivedAt: getPastDate(2),
  });
  await account.mailbox.deliverMessage({
    from,
    subject: 'Thanks',
    threadId,
    receivedAt: getPastDate(1),
  });
  return account;
}

async function runImport(account: TestAccount): Promise<void> {
  await account.completeSetup();
  await account.waitUntilIdle();
}

describe('import', () => {
  it('lists the inbox mail of the last 30 days in the unmatched intray', async () => {
    const account = await server.createTestAccount({
      settings: {unmatchedIntray: 'weekly'},
      existingMessages: [
        {subject: 'Recent', receivedAt: getPastDate(29)},
        {subject: 'Old', receivedAt: getPastDate(31)},
      ],
    });

    expect(await account.listMessages('weekly')).toMatchObject([
      {subject: 'Recent', section: 'earlier'},
    ]);
  });

  it('stores archived mail as archived', async () => {
    const account = await server.createTestAccount({
      existingMessages: [{labelIds: []}],
    });

    expect(await loadRows(account)).toMatchObject([{archived: true}]);
  });

  it('stores no row for spam, trash, drafts or sent mail', async () => {
    const existingMessages = ['SPAM', 'TRASH', 'DRAFT', 'SENT'].map(
      labelId => ({labelIds: [labelId]}),
    );

    expect(
      await loadRows(await server.createTestAccount({existingMessages})),
    ).toEqual([]);
  });

  it('lists a malformed message', async () => {
    const account = await server.createTestAccount({
      existingMessages: [{raw: 'From: <<<\r\nSubject: a\0b\r\n\r\n\0'}],
    });

    expect(await account.listMessages('daily')).toMatchObject([
      {subject: 'ab'},
    ]);
  });

  it('computes the sent-mail facts as they were at the time of receipt', async () => {
    const account = await createAccountWithReply();

    await runImport(account);

    expect(await loadRows(account)).toMatchObject([
      {
        subject: 'Question',
        threadIRepliedTo: false,
        senderIsPriorRecipient: false,
      },
      {subject: 'Thanks', threadIRepliedTo: true, senderIsPriorRecipient: true},
    ]);
  });

  it.each([
    {field: 'subjectContains', value: 'thanks'},
    {field: 'threadIRepliedTo'},
    {field: 'senderIsPriorRecipient'},
  ] as const)(
    'takes the intray from an existing $field rule',
    async condition => {
      const account = await createAccountWithReply();
      const rule = await account.createTestRule({
        conditions: [condition],
        targetIntray: 'now',
      });

      await runImport(account);

      expect(await account.listMessages('now')).toMatchObject([
        {subject: 'Thanks', placedByRuleName: rule.name},
      ]);
    },
  );

  it('neither labels, holds nor pushes', async () => {
    const account = await createAccountWithReply();
    await account.createTestRule({
      conditions: [{field: 'subjectContains', value: 'thanks'}],
      targetIntray: 'now',
    });

    await runImport(account);

    expect(account.mailbox.labelChanges).toEqual([]);
    expect(await loadRows(account)).toMatchObject([
      {heldUntil: null},
      {heldUntil: null},
    ]);
    expect(account.getPushes()).toEqual([]);
  });

  it('leaves a message that arrives during the import to be sorted and listed once', async () => {
    const account = await server.createTestAccount({skipSetup: true});
    await account.createTestRule({
      conditions: [{field: 'toMeOnly'}],
      targetIntray: 'weekly',
    });
    const listCall = account.mailbox.faults.pauseCall({
      method: 'messages.list',
    });
    const syncCall = account.mailbox.faults.pauseCall({method: 'history.list'});
    const importCall = account.mailbox.faults.pauseCall({
      method: 'history.list',
      stage: 'response',
    });
    await account.completeSetup();
    await Promise.all([listCall.reached, syncCall.reached]);

    // The import lists and reads the message before the sync sees it.
    const {id} = await account.mailbox.deliverMessage();
    listCall.resume();
    await importCall.reached;
    importCall.resume();
    syncCall.resume();
    await account.waitUntilIdle();

    expect(await account.listMessages('weekly')).toMatchObject([
      {id, section: 'held'},
    ]);
  });
});
