import {range} from 'es-toolkit';
import {afterAll, beforeAll, beforeEach, describe, expect, it} from 'vitest';

import {Message} from '../../src/messages/message.entity.js';
import type {RulePreviewDto} from '../../src/rules/preview/rule-preview.dto.js';
import {
  type TestAccount,
  type TestServer,
  requireSuccess,
  startTestServer,
} from '../support/index.js';
import type {TestRuleInput} from '../support/test-account.js';
import {ANA_RULE} from './rule-requests.js';

const REPORT_RULE = {
  name: 'Reports',
  conditions: [{field: 'subjectContains', value: 'report'}],
  targetIntray: 'weekly',
} satisfies TestRuleInput;

describe('POST /rules/preview', () => {
  let server: TestServer;
  let account: TestAccount;

  beforeAll(async () => {
    server = await startTestServer();
  });
  afterAll(() => server.close());
  beforeEach(async () => {
    account = await server.createTestAccount({
      existingMessages: [
        {from: 'ana@team.test', subject: 'Weekly report'},
        {from: 'ana@team.test', subject: 'Archived note', labelIds: []},
        {from: 'alerts@bank.test', subject: 'Statement'},
      ],
    });
  });

  function previewRule(request: object): Promise<RulePreviewDto> {
    return requireSuccess(
      account.api.post<RulePreviewDto>('/rules/preview', request),
    );
  }

  it('counts matches, archived mail included', async () => {
    expect(await previewRule(ANA_RULE)).toMatchObject({
      messageCount: 3,
      matchCount: 2,
    });
  });

  it('returns sample matches', async () => {
    const {sampleMessages} = await previewRule(REPORT_RULE);

    expect(sampleMessages).toMatchObject([
      {fromAddress: 'ana@team.test', subject: 'Weekly report'},
    ]);
  });

  it('examines only the newest 500 messages', async () => {
    const {manager} = server.dataSource;
    const statement = await manager.findOneByOrFail(Message, {
      accountId: account.id,
      subject: 'Statement',
    });
    await manager.insert(
      Message,
      range(500).map(index => ({
        ...statement,
        id: `copy${index}`,
        receivedAt: server.clock.now(),
      })),
    );

    expect(await previewRule(ANA_RULE)).toMatchObject({
      messageCount: 500,
      matchCount: 0,
    });
  });

  it('reports an earlier rule that would win', async () => {
    const {id} = await account.createTestRule(REPORT_RULE);

    const {shadowingRules} = await previewRule(ANA_RULE);

    expect(shadowingRules).toEqual([
      {id, name: 'Reports', targetIntray: 'weekly', messageCount: 1},
    ]);
  });

  it('ignores the rules below the one being edited', async () => {
    const {id} = await account.createTestRule(ANA_RULE);
    await account.createTestRule(REPORT_RULE);

    expect(await previewRule({...ANA_RULE, id})).toMatchObject({
      shadowingRules: [],
    });
  });

  it('previews a correction at the position that it will get', async () => {
    await account.createTestRule(REPORT_RULE);

    expect(
      await previewRule({...ANA_RULE, origin: 'correction'}),
    ).toMatchObject({shadowingRules: []});
  });
});
