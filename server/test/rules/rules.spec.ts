import {range} from 'es-toolkit';
import {randomUUID} from 'node:crypto';
import {afterAll, beforeAll, beforeEach, describe, expect, it} from 'vitest';

import {Account} from '../../src/accounts/account.entity.js';
import {createCondition} from '../../src/rules/condition.js';
import {Rule} from '../../src/rules/rule.entity.js';
import {
  type TestAccount,
  type TestServer,
  requireSuccess,
  startTestServer,
} from '../support/index.js';
import {buildRule} from './rule-factories.js';
import {
  ANA_RULE,
  BANK_RULE,
  listRuleNames,
  listRules,
} from './rule-requests.js';

let server: TestServer;
let account: TestAccount;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  account = await server.createTestAccount();
});

describe('POST /rules', () => {
  it('appends the rule under the id that the app chose', async () => {
    await account.createTestRule(ANA_RULE);
    const id = randomUUID();

    const response = await account.api.post('/rules', {...BANK_RULE, id});

    expect(response).toMatchObject({
      status: 201,
      body: {...BANK_RULE, id, position: 1, enabled: true, origin: 'user'},
    });
  });

  it('inserts the rule at the requested position', async () => {
    await account.createTestRule(ANA_RULE);

    await account.createTestRule({...BANK_RULE, position: 0});

    expect(await listRuleNames(account)).toEqual(['Bank', 'Ana']);
  });

  it('keeps one rule, with the latest content, when an id is repeated', async () => {
    const id = randomUUID();
    await account.api.post('/rules', {...BANK_RULE, id});

    await account.api.post('/rules', {...BANK_RULE, id, targetIntray: 'daily'});

    expect(await listRules(account)).toMatchObject([
      {id, name: 'Bank', targetIntray: 'daily'},
    ]);
  });

  it('reports every invalid field at once', async () => {
    const response = await account.api.post('/rules', {
      ...BANK_RULE,
      name: ' ',
      conditions: [
        {field: 'toMeOnly'},
        {field: 'fromDomain', value: '@x.test'},
      ],
    });

    expect(response).toMatchObject({
      status: 400,
      body: {
        fieldErrors: {
          name: 'Give this rule a name',
          'conditions.1.value': 'Leave out the @, like x.test',
        },
      },
    });
  });

  it.each([
    [{name: 'Use at most 60 characters'}, {name: 'x'.repeat(61)}],
    [{conditions: 'Add at least one condition'}, {conditions: []}],
    [
      {conditions: 'Use at most 10 conditions'},
      {conditions: range(11).map(() => ({field: 'toMeOnly'}))},
    ],
  ])('names the limit in %j', async (fieldErrors, overrides) => {
    const response = await account.api.post('/rules', {
      ...BANK_RULE,
      ...overrides,
    });

    expect(response).toMatchObject({status: 400, body: {fieldErrors}});
  });

  it('rejects a name that differs from another only in case and spaces', async () => {
    await account.createTestRule(BANK_RULE);

    const {body} = await account.api.post('/rules', {
      ...ANA_RULE,
      name: ' bank ',
    });

    expect(body).toMatchObject({
      fieldErrors: {name: 'You already have a rule with this name'},
    });
  });

  it('gives concurrent creations distinct positions', async () => {
    await Promise.all(
      range(4).map(index =>
        account.createTestRule({...BANK_RULE, name: `Bank ${index}`}),
      ),
    );

    expect((await listRules(account)).map(rule => rule.position)).toEqual([
      0, 1, 2, 3,
    ]);
  });

  it('refuses rule 201', async () => {
    const rules = range(200).map(position =>
      buildRule([createCondition('toMeOnly')], {
        accountId: account.id,
        name: `Rule ${position}`,
        position,
      }),
    );
    await server.dataSource.manager.insert(Rule, rules);

    const response = await account.api.post('/rules', BANK_RULE);

    expect(response).toMatchObject({
      status: 409,
      body: {message: 'An account can have at most 200 rules'},
    });
  });
});

describe('/rules/{id}', () => {
  it('changes only the given fields', async () => {
    const rule = await account.createTestRule({
      ...BANK_RULE,
      matchMode: 'any',
      enabled: false,
    });

    await account.api.patch(`/rules/${rule.id}`, {name: 'BANK'});

    expect(await listRules(account)).toEqual([{...rule, name: 'BANK'}]);
  });

  it('refuses a rename to a taken name', async () => {
    await account.createTestRule(BANK_RULE);
    const {id} = await account.createTestRule(ANA_RULE);

    const response = await account.api.patch(`/rules/${id}`, {name: 'Bank'});

    expect(response).toMatchObject({
      status: 400,
      body: {fieldErrors: {name: 'You already have a rule with this name'}},
    });
  });

  it('closes the gap that a deletion leaves', async () => {
    const {id} = await account.createTestRule(BANK_RULE);
    await account.createTestRule(ANA_RULE);

    await account.api.delete(`/rules/${id}`);

    expect(await listRules(account)).toMatchObject([
      {name: 'Ana', position: 0},
    ]);
  });

  it.each(['patch', 'delete'] as const)(
    'keeps the rule name on sorted mail after %s',
    async method => {
      const {id} = await account.createTestRule(BANK_RULE);
      await account.deliverMessage({from: 'alerts@bank.test'});

      await requireSuccess(
        account.api[method](`/rules/${id}`, {name: 'Money'}),
      );

      expect(await account.listMessages('now')).toMatchObject([
        {placedByRuleName: 'Bank'},
      ]);
    },
  );

  it.each(['patch', 'delete'] as const)(
    'answers %s of another account’s rule with 404',
    async method => {
      const otherAccount = await server.createTestAccount();
      const {id} = await otherAccount.createTestRule(BANK_RULE);

      const response = await account.api[method](`/rules/${id}`, {
        enabled: false,
      });

      expect(response).toMatchObject({
        status: 404,
        body: {code: 'rule_not_found'},
      });
    },
  );
});

describe('PUT /rules/order', () => {
  it('changes which rule sorts the next message', async () => {
    const nowRule = await account.createTestRule(BANK_RULE);
    const weeklyRule = await account.createTestRule({
      ...BANK_RULE,
      name: 'Statements',
      targetIntray: 'weekly',
    });

    await account.api.put('/rules/order', {
      ruleIds: [weeklyRule.id, nowRule.id],
    });
    await account.deliverMessage({from: 'alerts@bank.test'});

    expect(await account.listMessages('weekly')).toMatchObject([
      {placedByRuleName: 'Statements'},
    ]);
  });

  it('rejects a list that is not a permutation of the rules', async () => {
    const {id} = await account.createTestRule(BANK_RULE);
    await account.createTestRule(ANA_RULE);

    const response = await account.api.put('/rules/order', {ruleIds: [id, id]});

    expect(response).toMatchObject({
      status: 400,
      body: {fieldErrors: {ruleIds: 'Your rules have changed. Try again.'}},
    });
  });
});

describe('the first enabled rule', () => {
  async function getTrialStart(): Promise<Date | null> {
    const {trialStartedAt} = await server.dataSource.manager.findOneByOrFail(
      Account,
      {id: account.id},
    );
    return trialStartedAt;
  }

  it('is required for the trial to start', async () => {
    await account.createTestRule({...BANK_RULE, enabled: false});

    expect(await getTrialStart()).toBeNull();
  });

  it('starts the trial', async () => {
    const {id} = await account.createTestRule({...BANK_RULE, enabled: false});

    await account.api.patch(`/rules/${id}`, {enabled: true});

    const {body} = await account.api.get('/account');
    expect(body).toMatchObject({
      sortingState: 'active',
      entitlement: {status: 'trial', remainingDayCount: 30},
    });
  });

  it('creates the Triage labels', async () => {
    await account.createTestRule(BANK_RULE);
    await account.waitUntilIdle();

    expect(account.mailbox.labels.list().map(label => label.name)).toContain(
      'Triage/Now',
    );
  });

  it('does not restart the trial after every rule was deleted', async () => {
    const {id} = await account.createTestRule(BANK_RULE);
    const expectedStart = await getTrialStart();
    await requireSuccess(account.api.delete(`/rules/${id}`));
    await server.advanceClock({seconds: 5});

    await account.createTestRule(ANA_RULE);

    expect(await getTrialStart()).toEqual(expectedStart);
  });
});
