import {
  afterAll,
  assert,
  beforeAll,
  beforeEach,
  describe,
  expect,
  it,
} from 'vitest';

import type {RuleListDto} from '../../src/rules/rule.dto.js';
import type {SuggestionDto} from '../../src/suggestions/suggestion.dto.js';
import {
  type TestAccount,
  type TestServer,
  startTestServer,
} from '../support/index.js';
import {
  SENDER,
  createObservedAccount,
  listSuggestions,
} from './create-observed-account.js';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});

afterAll(() => server.close());

describe('the nightly run', () => {
  it('starts at 03:00 in the account’s timezone', async () => {
    await server.advanceClockToTime('12:00', 'Asia/Tokyo');
    const account = await createObservedAccount(server, 'Asia/Tokyo');
    await server.advanceClock({days: 6, hours: 23});

    await server.advanceClockToTime('02:55', 'Asia/Tokyo');
    expect(await listSuggestions(account)).toEqual([]);

    await server.advanceClockToTime('03:00', 'Asia/Tokyo');
    expect(await listSuggestions(account)).toMatchObject([
      {
        senderAddress: 'dana@team.test',
        evidenceCount: 3,
        proposedRule: {targetIntray: 'now'},
      },
    ]);
  });
});

describe('a pending suggestion', () => {
  let account: TestAccount;
  let suggestion: SuggestionDto;

  const acceptSuggestion = (body?: object) =>
    account.api.post(`/suggestions/${suggestion.id}/accept`, body);
  const listRules = async () =>
    (await account.api.get<RuleListDto>('/rules')).body.items;
  const createDomainRule = (targetIntray: 'now' | 'weekly') =>
    account.createTestRule({
      conditions: [{field: 'fromDomain', value: 'team.test'}],
      targetIntray,
    });

  beforeEach(async () => {
    account = await createObservedAccount(server);
    await server.advanceClock({days: 8});
    const [firstSuggestion] = await listSuggestions(account);
    assert(firstSuggestion);
    suggestion = firstSuggestion;
  });

  it('keeps its id through the next nightly run', async () => {
    await server.advanceClock({days: 1});

    expect(await listSuggestions(account)).toEqual([suggestion]);
  });

  it('wins over a shadowing rule once it is accepted', async () => {
    await createDomainRule('weekly');

    await acceptSuggestion();
    const {id} = await account.deliverMessage({from: SENDER});

    expect(await account.listMessages('now')).toMatchObject([
      {id, placedByRuleName: 'Dana Okafor'},
    ]);
  });

  it('creates one rule when the acceptance is repeated', async () => {
    await acceptSuggestion();
    await acceptSuggestion();

    expect(await listRules()).toMatchObject([
      {...suggestion.proposedRule, origin: 'suggestion'},
    ]);
  });

  it('creates the edited rule instead of the proposed one', async () => {
    const rule = {
      ...suggestion.proposedRule,
      name: 'Dana',
      targetIntray: 'daily',
    };

    await acceptSuggestion(rule);

    expect(await listRules()).toMatchObject([rule]);
    expect(await listSuggestions(account)).toEqual([]);
  });

  it('rejects an invalid edited rule with field errors', async () => {
    const response = await acceptSuggestion({name: ''});

    expect(response).toMatchObject({
      status: 400,
      body: {fieldErrors: {name: 'Give this rule a name'}},
    });
  });

  it('is not offered again after a dismissal', async () => {
    await account.api.post(`/suggestions/${suggestion.id}/dismiss`);
    await server.advanceClock({days: 1});

    expect(await listSuggestions(account)).toEqual([]);
  });

  it('disappears when the user writes an equivalent rule', async () => {
    await createDomainRule('now');

    expect(await listSuggestions(account)).toEqual([]);
  });

  it('cannot be accepted by another account', async () => {
    const otherAccount = await server.createTestAccount();

    const response = await otherAccount.api.post(
      `/suggestions/${suggestion.id}/accept`,
    );

    expect(response.status).toBe(404);
  });
});
