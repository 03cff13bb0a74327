import {sumBy} from 'es-toolkit';
import * as fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {buildMessage, buildRule} from '../../test/rules/rule-factories.js';
import {
  type Condition,
  type ConditionField,
  MAX_CONDITION_COUNT,
} from './condition.js';
import {
  type MessageFacts,
  type RuleCriteria,
  compileRules,
  evaluateRules,
  filterMatchingMessages,
} from './evaluate-rules.js';
import {normalizeText} from './normalize-text.js';
import {buildRulePreview} from './preview/build-rule-preview.js';
import {assignPositions, findInsertionIndex} from './rule-insertion.js';

fc.configureGlobal({seed: 20_270_110, numRuns: 300});

// Small pools make matches and overlaps frequent.
const ADDRESSES = ['ana@team.test', 'Bo@Mail.Team.test', 'alerts@bank.test'];
const SUBJECTS = ['Invoice', 'invoice 50%', 'Café', 'a.b_c'];
const LABEL_IDS = ['CATEGORY_SOCIAL', 'Label_1'];

function createConditionArbitrary(field: ConditionField, values = ['']) {
  return fc.record({
    field: fc.constant(field),
    value: fc.constantFrom(...values),
    negate: fc.boolean(),
  });
}

const conditionArbitrary = fc.oneof(
  createConditionArbitrary('fromAddress', ADDRESSES),
  createConditionArbitrary('fromDomain', [
    'team.test',
    'mail.team.test',
    'bank.test',
  ]),
  createConditionArbitrary('subjectContains', SUBJECTS),
  createConditionArbitrary('hasGmailLabel', LABEL_IDS),
  createConditionArbitrary('toMeOnly'),
  createConditionArbitrary('threadIRepliedTo'),
  createConditionArbitrary('senderIsPriorRecipient'),
  createConditionArbitrary('containsSignInCode'),
);

const ruleArbitrary = fc
  .record({
    conditions: fc.oneof(
      fc.array(conditionArbitrary, {minLength: 1, maxLength: 3}),
      fc.array(conditionArbitrary, {
        minLength: 1,
        maxLength: MAX_CONDITION_COUNT,
      }),
    ),
    matchMode: fc.constantFrom('all', 'any'),
    enabled: fc.boolean(),
  })
  .map(fields => buildRule(fields.conditions, fields));

const rulesArbitrary = fc
  .array(ruleArbitrary, {maxLength: 8})
  .map(assignPositions);

const messageArbitrary = fc
  .record({
    fromAddress: fc.constantFrom(...ADDRESSES),
    subject: fc.constantFrom(...SUBJECTS),
    receivedLabelIds: fc.subarray(LABEL_IDS),
    toMeOnly: fc.boolean(),
    threadIRepliedTo: fc.boolean(),
    senderIsPriorRecipient: fc.boolean(),
    containsSignInCode: fc.boolean(),
  })
  .map(buildMessage);

function isMatch(criteria: RuleCriteria, message: MessageFacts): boolean {
  return filterMatchingMessages(criteria, [message]).length === 1;
}

/** The specification of a condition, without an index. */
function isSatisfied({field, value, negate}: Condition, message: MessageFacts) {
  const text = normalizeText(value);
  const address = normalizeText(message.fromAddress);
  const resultByField = {
    ...message,
    fromAddress: address === text,
    fromDomain: address.endsWith(`@${text}`) || address.endsWith(`.${text}`),
    subjectContains: normalizeText(message.subject).includes(text),
    hasGmailLabel: message.receivedLabelIds.map(normalizeText).includes(text),
  };
  return resultByField[field] !== negate;
}

describe('the index of conditions', () => {
  it('selects the same rules as testing each condition on each message', () =>
    fc.assert(
      fc.property(
        rulesArbitrary,
        fc.array(messageArbitrary),
        (rules, messages) => {
          const expectedRules = messages.map(message =>
            rules.find(({enabled, matchMode, conditions}) => {
              const results = conditions.map(condition =>
                isSatisfied(condition, message),
              );
              return (
                enabled &&
                (matchMode === 'all'
                  ? !results.includes(false)
                  : results.includes(true))
              );
            }),
          );

          expect(messages.map(compileRules(rules))).toEqual(expectedRules);
        },
      ),
    ));
});

describe('first-match order', () => {
  it('selects the enabled match with the lowest position, in any input order', () =>
    fc.assert(
      fc.property(rulesArbitrary, messageArbitrary, (rules, message) => {
        const expectedRule = rules.find(
          rule => rule.enabled && isMatch(rule, message),
        );

        expect(evaluateRules(rules.toReversed(), message)).toBe(expectedRule);
      }),
    ));

  it('lets a correction win on the corrected message', () =>
    fc.assert(
      fc.property(rulesArbitrary, messageArbitrary, (rules, message) => {
        const correction = buildRule([
          {field: 'fromAddress', value: message.fromAddress, negate: false},
        ]);
        const placedByRuleId = evaluateRules(rules, message)?.id ?? null;

        const index = findInsertionIndex(rules, correction, [], {
          ...message,
          placedByRuleId,
        });

        const correctedRules = assignPositions(
          rules.toSpliced(index, 0, correction),
        );
        expect(evaluateRules(correctedRules, message)?.id).toBe(correction.id);
      }),
    ));
});

describe('negation', () => {
  it('inverts a rule when every condition is negated and all and any are swapped', () =>
    fc.assert(
      fc.property(ruleArbitrary, messageArbitrary, (rule, message) => {
        const inverse: RuleCriteria = {
          matchMode: rule.matchMode === 'all' ? 'any' : 'all',
          conditions: rule.conditions.map(condition => ({
            ...condition,
            negate: !condition.negate,
          })),
        };

        expect(isMatch(inverse, message)).toBe(!isMatch(rule, message));
      }),
    ));
});

describe('preview and sorting', () => {
  const scenarioArbitrary = fc
    .tuple(
      rulesArbitrary,
      ruleArbitrary,
      fc.array(messageArbitrary, {maxLength: 30}),
    )
    .map(([earlierRules, draft, messages]) => {
      const rule = {...draft, enabled: true, position: earlierRules.length};
      const findSortedMessages = (ruleId: string) =>
        messages.filter(
          message =>
            evaluateRules([...earlierRules, rule], message)?.id === ruleId,
        );
      return {
        rule,
        findSortedMessages,
        preview: buildRulePreview(rule, earlierRules, messages),
      };
    });

  it('agree on how many messages the rule sorts', () =>
    fc.assert(
      fc.property(scenarioArbitrary, ({rule, findSortedMessages, preview}) => {
        const shadowedCount = sumBy(
          preview.shadowingRules,
          ({messageCount}) => messageCount,
        );

        expect(findSortedMessages(rule.id)).toHaveLength(
          preview.matchCount - shadowedCount,
        );
      }),
    ));

  it('agree on how many matches each earlier rule takes', () =>
    fc.assert(
      fc.property(scenarioArbitrary, ({rule, findSortedMessages, preview}) => {
        const expectedCounts = preview.shadowingRules.map(
          ({id}) => filterMatchingMessages(rule, findSortedMessages(id)).length,
        );

        expect(
          preview.shadowingRules.map(({messageCount}) => messageCount),
        ).toEqual(expectedCounts);
      }),
    ));
});
