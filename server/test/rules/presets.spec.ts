import {afterAll, beforeAll, beforeEach, describe, expect, it} from 'vitest';

import {HOUR_MS, addMilliseconds} from '../../src/common/durations.js';
import {PRESET_KEYS} from '../../src/rules/presets/preset-definitions.js';
import type {PresetListDto} from '../../src/rules/presets/preset.dto.js';
import {
  type TestAccount,
  type TestServer,
  requireSuccess,
  startTestServer,
} from '../support/index.js';
import {listRuleNames} from './rule-requests.js';

let server: TestServer;
let account: TestAccount;
let promotionId: string;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

/** Imports a question, the user's answer, a follow-up and a promotion. */
beforeEach(async () => {
  account = await server.createTestAccount({skipSetup: true});
  const {mailbox} = account;
  const getPastTime = (hourCount: number) =>
    addMilliseconds(server.clock.now(), -hourCount * HOUR_MS);
  const from = 'ana@team.test';
  const {threadId} = await mailbox.deliverMessage({
    from,
    subject: 'Question',
    receivedAt: getPastTime(5),
  });
  await mailbox.sendMessage({to: from, threadId, receivedAt: getPastTime(4)});
  await mailbox.deliverMessage({
    from,
    subject: 'Follow-up',
    threadId,
    receivedAt: getPastTime(3),
  });
  const promotion = await mailbox.deliverMessage({
    from: 'sale@shop.test',
    labelIds: ['INBOX', 'UNREAD', 'CATEGORY_PROMOTIONS'],
    receivedAt: getPastTime(2),
  });
  promotionId = promotion.id;
  await account.completeSetup();
  await account.waitUntilIdle();
});

async function acceptPresets(
  selection: object = {presetKeys: PRESET_KEYS},
): Promise<void> {
  await requireSuccess(account.api.post('/rules/presets', selection));
  await account.waitUntilIdle();
}

async function listPresets({
  api,
}: TestAccount): Promise<PresetListDto['items']> {
  return (await requireSuccess(api.get<PresetListDto>('/rules/presets'))).items;
}

describe('GET /rules/presets', () => {
  it('omits Colleagues for a gmail.com address', async () => {
    const gmailAccount = await server.createTestAccount({
      emailAddress: 'sam@gmail.com',
    });

    const presets = await listPresets(gmailAccount);

    expect(presets.map(({key}) => key)).toEqual(
      PRESET_KEYS.filter(key => key !== 'colleagues'),
    );
  });

  it('marks the accepted presets', async () => {
    await acceptPresets({presetKeys: ['colleagues']});

    const presets = await listPresets(account);

    expect(presets.filter(({accepted}) => accepted)).toMatchObject([
      {key: 'colleagues'},
    ]);
  });
});

describe('POST /rules/presets/preview', () => {
  const previewPresets = () =>
    requireSuccess(
      account.api.post('/rules/presets/preview', {presetKeys: PRESET_KEYS}),
    );

  it('sorts the imported mail by its facts at the time of receipt', async () => {
    expect(await previewPresets()).toMatchObject({
      messageCount: 3,
      intrayCounts: {now: 1, daily: 1, weekly: 1},
    });
  });

  it('counts a message as answered only when sent mail follows it', async () => {
    expect(await previewPresets()).toMatchObject({
      answeredCount: 1,
      caughtCount: 0,
      missedMessages: [{subject: 'Question'}],
    });
  });
});

describe('POST /rules/presets', () => {
  it('creates the rules in order', async () => {
    await acceptPresets();

    expect(await listRuleNames(account)).toEqual([
      'Sign-in codes',
      'Replies to me',
      'People I write to',
      'Colleagues',
      'Time-sensitive',
      'Promotions and social',
    ]);
  });

  it('sends a chosen sender’s mail to Now', async () => {
    await acceptPresets({
      presetKeys: ['promotionsAndSocial'],
      senderAddresses: ['Shop <Sale@shop.test>'],
    });

    expect(await account.listMessages('now')).toMatchObject([
      {id: promotionId, placedByRuleName: 'Always reach me'},
    ]);
  });

  it('rejects an invalid sender', async () => {
    const response = await account.api.post('/rules/presets', {
      presetKeys: [],
      senderAddresses: ['ana'],
    });

    expect(response).toMatchObject({
      status: 400,
      body: {
        fieldErrors: {
          'senderAddresses.0': 'Enter one full address, like name@example.com',
        },
      },
    });
  });

  it('re-sorts imported mail without holding it', async () => {
    await acceptPresets();

    expect(await account.listMessages('weekly')).toMatchObject([
      {
        id: promotionId,
        placedByRuleName: 'Promotions and social',
        heldUntil: null,
      },
    ]);
  });

  it('changes no label of imported mail', async () => {
    await acceptPresets();

    expect(account.mailbox.labelChanges).toEqual([]);
  });

  it('sends no notification for imported mail', async () => {
    await acceptPresets();

    expect(account.getPushTitles()).toEqual([]);
  });

  it('leaves mail that the user moved', async () => {
    await account.api.patch(`/messages/${promotionId}`, {intray: 'now'});

    await acceptPresets({presetKeys: ['promotionsAndSocial']});

    expect(await account.listMessages('now')).toMatchObject([
      {id: promotionId},
    ]);
  });
});
