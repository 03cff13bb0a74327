import type {Condition, MatchMode} from 'src/apis/generatedApi';

import {createCondition} from '../ruleDrafts';
import {formatRuleSummary} from '../ruleSummary';

const negateCondition = (condition: Condition): Condition => ({
  ...condition,
  negate: true,
});
const getLabelName = (labelId: string) =>
  labelId === 'Label_1' ? 'Receipts' : 'Social';

const domain = createCondition('fromDomain', 'bank.test');
const subject = createCondition('subjectContains', 'invoice');
const toMeOnly = createCondition('toMeOnly');

it.each<[string, MatchMode, Condition[]]>([
  ['From bank.test', 'all', [domain]],
  ['Subject doesn’t contain “invoice”', 'all', [negateCondition(subject)]],
  ['From bank.test and sent only to me', 'all', [domain, toMeOnly]],
  [
    'From bank.test and not from ads.bank.test',
    'all',
    [domain, negateCondition(createCondition('fromDomain', 'ads.bank.test'))],
  ],
  [
    'Receipts or Social in Gmail',
    'any',
    [
      createCondition('hasGmailLabel', 'Label_1'),
      createCondition('hasGmailLabel', 'CATEGORY_SOCIAL'),
    ],
  ],
  ['From bank.test or 2 more', 'any', [domain, subject, toMeOnly]],
])('formats the summary %j', (expectedSummary, matchMode, conditions) => {
  expect(formatRuleSummary({matchMode, conditions}, getLabelName)).toBe(
    expectedSummary,
  );
});
