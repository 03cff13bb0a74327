import {afterAll, beforeAll, beforeEach, describe, expect, it} from 'vitest';

import {
  type TestAccount,
  type TestServer,
  requireSuccess,
  startTestServer,
} from '../support/index.js';
import {ANA_RULE, BANK_RULE, listRuleNames} from './rule-requests.js';

let server: TestServer;
let account: TestAccount;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  account = await server.createTestAccount();
});

describe('"Always do this"', () => {
  async function correctMessage(
    messageId: string,
    targetIntray: string,
  ): Promise<void> {
    await requireSuccess(
      account.api.patch(`/messages/${messageId}`, {intray: targetIntray}),
    );
    await requireSuccess(
      account.api.post('/rules', {
        ...ANA_RULE,
        targetIntray,
        origin: 'correction',
        correctedMessageId: messageId,
      }),
    );
  }

  async function overrideWeeklyRule(): Promise<void> {
    await account.createTestRule({...ANA_RULE, targetIntray: 'weekly'});
    const {id} = await account.deliverMessage({from: 'ana@team.test'});
    await correctMessage(id, 'now');
  }

  it('pushes the next message of a sender who had a Weekly rule', async () => {
    await overrideWeeklyRule();

    const {id} = await account.deliverMessage({from: 'ana@team.test'});

    expect(account.getPushes().filter(push => push.title)).toMatchObject([
      {data: {messageId: id}},
    ]);
  });

  it('inserts the rule directly above its shadow, under a unique name', async () => {
    await account.createTestRule(BANK_RULE);

    await overrideWeeklyRule();

    expect(await listRuleNames(account)).toEqual(['Bank', 'Ana 2', 'Ana']);
  });

  it.each([
    ['Lunch?', ['Sign-in codes', 'Ana']],
    ['Your verification code', ['Ana', 'Sign-in codes']],
  ])(
    'on a message with the subject %j gives the order %j',
    async (subject, expectedNames) => {
      await account.api.post('/rules/presets', {presetKeys: ['signInCodes']});
      await account.deliverMessage({
        from: 'ana@team.test',
        subject: 'Your sign-in code',
      });
      const {id} = await account.deliverMessage({
        from: 'ana@team.test',
        subject,
      });

      await correctMessage(id, 'weekly');

      expect(await listRuleNames(account)).toEqual(expectedNames);
    },
  );
});

describe('applying a rule to held mail', () => {
  let heldMessageId: string;
  let ruleId: string;

  beforeEach(async () => {
    await account.createTestRule(BANK_RULE);
    await account.deliverMessage({from: 'news@paper.test'});
    heldMessageId = (await account.deliverMessage({from: 'ana@team.test'})).id;
    ruleId = (await account.createTestRule(ANA_RULE)).id;
  });

  async function moveHeldMatches(): Promise<void> {
    await requireSuccess(
      account.api.post(`/rules/${ruleId}/held-matches/move`),
    );
    await account.waitUntilIdle();
  }

  it('counts the held messages that the rule would move', async () => {
    const {body} = await account.api.get(`/rules/${ruleId}/held-matches`);

    expect(body).toEqual({messageCount: 1});
  });

  it('moves nothing until the user accepts', async () => {
    expect(await account.listMessages('now')).toEqual([]);
  });

  it('moves only the matches, under the rule’s name', async () => {
    await moveHeldMatches();

    expect(await account.listMessages('now')).toMatchObject([
      {id: heldMessageId, placedByRuleName: 'Ana', heldUntil: null},
    ]);
  });

  it('restores INBOX on mail that moves to Now', async () => {
    await moveHeldMatches();

    expect(account.mailbox.getLabelNames(heldMessageId).toSorted()).toEqual([
      'INBOX',
      'Triage/Now',
      'UNREAD',
    ]);
  });
});
