import {describe, expect, it} from 'vitest';

import {conditionInputSchema} from './condition.js';

describe('conditionInputSchema', () => {
  it.each([
    ['fromAddress', '  Ana@Team.test\n', 'ana@team.test'],
    ['fromAddress', '"Silva, Ana" <Ana@team.test>, ', 'ana@team.test'],
    ['fromAddress', 'mailto:ana@team.test', 'ana@team.test'],
    ['fromAddress', 'mailto:ana@team.test?subject=Hi', 'ana@team.test'],
    ['fromAddress', 'ana@team.test.', 'ana@team.test'],
    ['fromAddress', '“ana@team.test”', 'ana@team.test'],
    ['fromAddress', 'ana@team.test <ana@team.test>', 'ana@team.test'],
    ['fromAddress', 'o’brien@team.test', "o'brien@team.test"],
    ['fromDomain', ' Bank.TEST. ', 'bank.test'],
    ['fromDomain', 'www.bank.test', 'bank.test'],
    ['fromDomain', 'https://bank.test:8443/', 'bank.test'],
    ['fromDomain', 'https://www.bank.test/login?next=1', 'bank.test'],
    ['subjectContains', '  Final   Notice\0', 'Final Notice'],
    ['subjectContains', '🎉'.repeat(100), '🎉'.repeat(100)],
    ['hasGmailLabel', 'Label_7', 'Label_7'],
    ['toMeOnly', 'ignored', ''],
  ])(
    'stores the %s value %j in its clean form',
    (field, value, expectedValue) => {
      expect(conditionInputSchema.parse({field, value})).toEqual({
        field,
        value: expectedValue,
        negate: false,
      });
    },
  );

  it.each([
    ['fromAddress', ' ', 'Enter the sender’s address'],
    ['fromAddress', 'ana', 'Enter one full address, like name@example.com'],
    [
      'fromAddress',
      'Ana <a@x.test>, Bo <b@x.test>',
      'Enter one full address, like name@example.com',
    ],
    [
      'fromAddress',
      'b@x.test, Ana <a@x.test>',
      'Enter one full address, like name@example.com',
    ],
    ['fromDomain', '', 'Enter a domain, like example.com'],
    ['fromDomain', '@x.test', 'Leave out the @, like x.test'],
    ['fromDomain', 'Ana <ana@team.test>', 'Leave out the @, like team.test'],
    ['fromDomain', 'a.test, b.test', 'Enter one domain, like example.com'],
    ['subjectContains', '\u200b', 'Enter the words to look for'],
    ['subjectContains', 'x'.repeat(101), 'Use at most 100 characters'],
    ['hasGmailLabel', '', 'Choose a label'],
  ])('rejects the %s value %j', (field, value, message) => {
    const {error} = conditionInputSchema.safeParse({field, value});

    expect(error?.issues).toMatchObject([{path: ['value'], message}]);
  });

  it.each([
    'toMeOnly',
    'threadIRepliedTo',
    'senderIsPriorRecipient',
    'containsSignInCode',
  ])('needs no value for %s', field => {
    expect(conditionInputSchema.safeParse({field}).success).toBe(true);
  });

  it('rejects an unknown field', () => {
    const {error} = conditionInputSchema.safeParse({field: 'body', value: 'x'});

    expect(error?.issues).toMatchObject([{path: ['field']}]);
  });

  it('rejects a value that is not a string', () => {
    const {error} = conditionInputSchema.safeParse({
      field: 'fromDomain',
      value: 7,
    });

    expect(error?.issues).toMatchObject([{path: ['value']}]);
  });
});
