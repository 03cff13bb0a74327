import {describe, expect, it} from 'vitest';

import {
  ARCHIVED_UNREAD_EVENT,
  REPLIED_EVENT,
  createMessageUsages,
} from '../../../test/support/create-message-usage.js';
import {createCondition} from '../../rules/condition.js';
import {buildSuggestions} from '../build-suggestions.js';
import {applyAnalysis} from './apply-analysis.js';

const SHOP_ADDRESSES = ['news@shop.test', 'offers@shop.test'];
const SHOP_CONDITION = createCondition('fromDomain', 'shop.test');

const messages = [
  ...SHOP_ADDRESSES,
  'club@gmail.com',
  'digest@forum.test',
].flatMap(fromAddress =>
  createMessageUsages(25, {fromAddress, events: ARCHIVED_UNREAD_EVENT}),
);
const drafts = buildSuggestions({
  messages,
  rules: [],
  earlierSuggestions: [],
  observedSince: new Date('2027-01-01'),
  now: new Date('2027-01-11'),
});

describe('applyAnalysis', () => {
  it('merges the senders of one domain into one suggestion', () => {
    const analyses = SHOP_ADDRESSES.map(senderAddress => ({
      senderAddress,
      mergedCondition: SHOP_CONDITION,
    }));

    expect(applyAnalysis(drafts, analyses, messages)).toMatchObject([
      {proposedRule: {conditions: [SHOP_CONDITION]}, matchCount: 50},
      {senderAddress: 'club@gmail.com'},
      {senderAddress: 'digest@forum.test'},
    ]);
  });

  it.each([
    [
      'fails the Condition schema',
      'news@shop.test',
      createCondition('fromDomain', '@shop.test'),
    ],
    ['is not an object', 'news@shop.test', 'shop.test'],
    ['is negated', 'news@shop.test', {...SHOP_CONDITION, negate: true}],
    ['has another field', 'news@shop.test', createCondition('toMeOnly')],
    [
      'names a top-level domain',
      'news@shop.test',
      createCondition('fromDomain', 'test'),
    ],
    [
      'names a shared mail domain',
      'club@gmail.com',
      createCondition('fromDomain', 'gmail.com'),
    ],
    ['does not match the sender', 'digest@forum.test', SHOP_CONDITION],
  ])(
    'discards a merged condition that %s',
    (_description, senderAddress, mergedCondition) => {
      expect(
        applyAnalysis(drafts, [{senderAddress, mergedCondition}], messages),
      ).toEqual(drafts);
    },
  );

  it('discards a merged condition that would hold mail from someone the user replies to', () => {
    const answeredMessages = createMessageUsages(1, {
      fromAddress: 'support@shop.test',
      events: REPLIED_EVENT,
    });
    const analyses = [
      {senderAddress: 'news@shop.test', mergedCondition: SHOP_CONDITION},
    ];

    expect(
      applyAnalysis(drafts, analyses, [...messages, ...answeredMessages]),
    ).toEqual(drafts);
  });

  it.each([
    ['blank', ' \n'],
    ['too long', 'x'.repeat(201)],
    ['not a string', 7],
  ])('keeps the template when the reason is %s', (_description, reason) => {
    expect(
      applyAnalysis(
        drafts,
        [{senderAddress: 'news@shop.test', reason}],
        messages,
      ),
    ).toEqual(drafts);
  });
});
