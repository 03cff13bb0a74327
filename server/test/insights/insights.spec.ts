import {afterAll, beforeAll, beforeEach, describe, expect, it} from 'vitest';

import type {
  InsightsTotalDto,
  WeekInsightsDto,
} from '../../src/insights/insights.dto.js';
import {
  type TestAccount,
  type TestServer,
  requireSuccess,
  startTestServer,
} from '../support/index.js';

const URGENT_MESSAGE = {from: 'Facilities Desk <desk@office.test>'};
const DAILY_MESSAGE = {from: 'City Library <holds@library.test>'};

let server: TestServer;
let account: TestAccount;

const getWeek = () =>
  requireSuccess(account.api.get<WeekInsightsDto>('/insights/week'));
const getTotal = () =>
  requireSuccess(account.api.get<InsightsTotalDto>('/insights/total'));

beforeAll(async () => {
  server = await startTestServer();
});

beforeEach(async () => {
  account = await server.createTestAccount({existingMessages: [DAILY_MESSAGE]});
  await account.deliverMessage(DAILY_MESSAGE);
  await account.createTestRule({
    conditions: [{field: 'fromDomain', value: 'office.test'}],
    targetIntray: 'now',
  });
});

afterAll(() => server.close());

describe('GET /insights/week', () => {
  it('counts only the mail that the rules sorted on arrival', async () => {
    await account.deliverMessage(URGENT_MESSAGE);
    await account.deliverMessage(DAILY_MESSAGE);

    expect(await getWeek()).toMatchObject({
      messageCount: 2,
      avoidedCount: 1,
      totals: {now: 1, daily: 1, weekly: 0},
    });
  });

  it('omits mail from before the last seven days', async () => {
    await account.deliverMessage(DAILY_MESSAGE);

    await server.advanceClock({days: 7});

    expect((await getWeek()).messageCount).toBe(0);
  });

  it('lists a sender whose held mail was opened', async () => {
    for (const message of [DAILY_MESSAGE, DAILY_MESSAGE]) {
      const {id} = await account.deliverMessage(message);
      await account.api.patch(`/messages/${id}`, {unread: false});
    }

    expect((await getWeek()).earlyOpenedSenders).toEqual([
      {
        fromName: 'City Library',
        fromAddress: 'holds@library.test',
        messageCount: 2,
      },
    ]);
  });

  it('lists a sender whose Now mail was never opened', async () => {
    await account.deliverMessage(URGENT_MESSAGE);
    await account.deliverMessage(URGENT_MESSAGE);

    expect((await getWeek()).unopenedSenders).toEqual([
      {
        fromName: 'Facilities Desk',
        fromAddress: 'desk@office.test',
        messageCount: 2,
      },
    ]);
  });
});

describe('GET /insights/total', () => {
  it('counts the mail held since the trial began', async () => {
    await account.deliverMessage(URGENT_MESSAGE);
    await account.deliverMessage(DAILY_MESSAGE);

    await server.advanceClock({days: 20});

    expect(await getTotal()).toEqual({avoidedCount: 1});
  });

  it('still counts mail whose row retention has deleted', async () => {
    const {id} = await account.deliverMessage(DAILY_MESSAGE);
    await account.api.patch(`/messages/${id}`, {archived: true});
    await account.waitUntilIdle();

    await server.advanceClock({days: 91});

    expect(await getTotal()).toEqual({avoidedCount: 1});
  });
});
