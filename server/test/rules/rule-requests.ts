import type {RuleDto, RuleListDto} from '../../src/rules/rule.dto.js';
import {type TestAccount, requireSuccess} from '../support/index.js';
import type {TestRuleInput} from '../support/test-account.js';

export const BANK_RULE = {
  name: 'Bank',
  conditions: [{field: 'fromDomain', value: 'bank.test'}],
  targetIntray: 'now',
} satisfies TestRuleInput;

export const ANA_RULE = {
  name: 'Ana',
  conditions: [{field: 'fromAddress', value: 'ana@team.test'}],
  targetIntray: 'now',
} satisfies TestRuleInput;

export async function listRules(account: TestAccount): Promise<RuleDto[]> {
  const {items} = await requireSuccess(account.api.get<RuleListDto>('/rules'));
  return items;
}

export async function listRuleNames(account: TestAccount): Promise<string[]> {
  return (await listRules(account)).map(rule => rule.name);
}
