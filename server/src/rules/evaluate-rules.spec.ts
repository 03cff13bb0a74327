import {describe, expect, it} from 'vitest';

import {buildMessage, buildRule} from '../../test/rules/rule-factories.js';
import {type Condition, createCondition} from './condition.js';
import {type MessageFacts, evaluateRules} from './evaluate-rules.js';

function isMatch(condition: Condition, facts: Partial<MessageFacts>): boolean {
  return (
    evaluateRules([buildRule([condition])], buildMessage(facts)) !== undefined
  );
}

describe('evaluateRules', () => {
  it.each([
    ['alerts@bank.test', true],
    ['alerts@MAIL.Bank.test', true],
    ['alerts@notbank.test', false],
    ['alerts@bank.test.other.test', false],
    ['bank.test@other.test', false],
    ['', false],
  ])('fromDomain bank.test on %j gives %s', (fromAddress, expected) => {
    expect(
      isMatch(createCondition('fromDomain', 'bank.test'), {fromAddress}),
    ).toBe(expected);
  });

  it('matches a Unicode domain against its Punycode form', () => {
    expect(
      isMatch(createCondition('fromDomain', 'bücher.test'), {
        fromAddress: 'shop@xn--bcher-kva.test',
      }),
    ).toBe(true);
  });

  it.each([
    ['ANA@team.test', true],
    ['dana@team.test', false],
  ])('fromAddress ana@team.test on %j gives %s', (fromAddress, expected) => {
    expect(
      isMatch(createCondition('fromAddress', 'ana@team.test'), {fromAddress}),
    ).toBe(expected);
  });

  it.each([
    ['invoice', 'Your INVOICE is ready'],
    ['caf\u00e9', 'Cafe\u0301 booking'],
    ['strasse', 'Hauptstraße 5'],
    ['urgent', 'ＵＲＧＥＮＴ'],
    ['you’re in', "You're\u00a0 in!"],
    ['50% (off)', 'Now 50% (off)'],
  ])('subjectContains %j matches %j', (value, subject) => {
    expect(isMatch(createCondition('subjectContains', value), {subject})).toBe(
      true,
    );
  });

  it.each(['%', 'i_voice', '.*', '[a-z]', '"invoice"', '\\'])(
    'treats %j as plain text',
    value => {
      expect(
        isMatch(createCondition('subjectContains', value), {
          subject: 'Invoice',
        }),
      ).toBe(false);
    },
  );

  it.each([
    [['INBOX', 'Label_1'], true],
    [['INBOX', 'Label_12'], false],
  ])('hasGmailLabel Label_1 on %j gives %s', (receivedLabelIds, expected) => {
    expect(
      isMatch(createCondition('hasGmailLabel', 'Label_1'), {receivedLabelIds}),
    ).toBe(expected);
  });

  it.each([
    'toMeOnly',
    'threadIRepliedTo',
    'senderIsPriorRecipient',
    'containsSignInCode',
  ] as const)('%s follows the stored fact', field => {
    const results = [true, false].map(fact =>
      isMatch(createCondition(field), {[field]: fact}),
    );

    expect(results).toEqual([true, false]);
  });

  it.each([
    ['all', false],
    ['any', true],
  ] as const)(
    'matchMode %s with one of two conditions true gives %s',
    (matchMode, expected) => {
      const rule = buildRule(
        [createCondition('toMeOnly'), createCondition('containsSignInCode')],
        {matchMode},
      );

      expect(
        evaluateRules([rule], buildMessage({toMeOnly: true})) === rule,
      ).toBe(expected);
    },
  );
});
