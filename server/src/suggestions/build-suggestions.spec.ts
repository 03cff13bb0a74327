import {describe, expect, it} from 'vitest';

import {
  ARCHIVED_UNREAD_EVENT,
  createMessageUsages,
  createMovedEvent,
  createOpenedEvent,
} from '../../test/support/create-message-usage.js';
import {DAY_MS, addMilliseconds} from '../common/durations.js';
import {createCondition} from '../rules/condition.js';
import {type RuleDraft, ruleDraftSchema} from '../rules/rule.dto.js';
import type {MessageUsage} from '../usage/message-usage.js';
import {type SuggestionInput, buildSuggestions} from './build-suggestions.js';

const NOW = new Date('2027-01-11T03:00:00Z');
const QUICK_OPEN = {events: createOpenedEvent(290)};
const SENDER_RULE: RuleDraft = {
  name: 'Dana Okafor',
  matchMode: 'all',
  conditions: [createCondition('fromAddress', 'dana@team.test')],
  targetIntray: 'now',
  enabled: true,
};

const subtractDays = (dayCount: number) =>
  addMilliseconds(NOW, -dayCount * DAY_MS);

function padMessages(
  messages: MessageUsage[],
  totalCount = 100,
): MessageUsage[] {
  return [
    ...messages,
    ...createMessageUsages(totalCount - messages.length, {
      fromAddress: 'other@elsewhere.test',
      imported: true,
    }),
  ];
}

function buildWith(overrides: Partial<SuggestionInput>) {
  return buildSuggestions({
    messages: padMessages(createMessageUsages(4, QUICK_OPEN)),
    rules: [],
    earlierSuggestions: [],
    observedSince: subtractDays(7),
    now: NOW,
    ...overrides,
  });
}

describe('buildSuggestions', () => {
  it('proposes a rule for the sender after 7 days and 100 messages', () => {
    expect(buildWith({})).toMatchObject([{proposedRule: SENDER_RULE}]);
  });

  it('waits for 7 days', () => {
    expect(buildWith({observedSince: subtractDays(6.9)})).toEqual([]);
  });

  it('waits for 100 messages', () => {
    expect(
      buildWith({
        messages: padMessages(createMessageUsages(4, QUICK_OPEN), 99),
      }),
    ).toEqual([]);
  });

  it.each([
    [
      'You opened 5 recent emails from Dana Okafor within 5 minutes.',
      QUICK_OPEN.events,
    ],
    [
      'You moved 5 emails from Dana Okafor to Weekly.',
      createMovedEvent('weekly'),
    ],
    [
      'You archived 5 of 5 emails from Dana Okafor without opening them.',
      ARCHIVED_UNREAD_EVENT,
    ],
  ])('gives the reason "%s"', (expectedReason, events) => {
    expect(
      buildWith({messages: padMessages(createMessageUsages(5, {events}))}),
    ).toMatchObject([{reason: expectedReason}]);
  });

  it('counts imported mail and other spellings of the address as matches', () => {
    const messages = padMessages([
      ...createMessageUsages(4, QUICK_OPEN),
      ...createMessageUsages(5, {
        fromAddress: 'Dana@Team.test',
        imported: true,
      }),
    ]);

    expect(buildWith({messages})).toMatchObject([{matchCount: 9}]);
  });

  it.each<[string, Partial<RuleDraft>]>([
    ['the same rule', {}],
    ['the same rule, disabled', {enabled: false}],
    [
      'a rule for the domain',
      {conditions: [createCondition('fromDomain', 'team.test')]},
    ],
    [
      'a rule that already sorts the evidence',
      {conditions: [createCondition('subjectContains', 'status')]},
    ],
  ])('does not duplicate %s', (_description, overrides) => {
    expect(buildWith({rules: [{...SENDER_RULE, ...overrides}]})).toEqual([]);
  });

  it.each<[string, Partial<RuleDraft>]>([
    ['has another intray', {targetIntray: 'weekly'}],
    [
      'covers only part of their mail',
      {conditions: [...SENDER_RULE.conditions, createCondition('toMeOnly')]},
    ],
  ])('still suggests when the sender’s rule %s', (_description, overrides) => {
    expect(buildWith({rules: [{...SENDER_RULE, ...overrides}]})).toHaveLength(
      1,
    );
  });

  it.each([
    [89, 0],
    [90, 1],
  ])(
    '%i days after a dismissal, returns %i suggestions',
    (dayCount, expectedCount) => {
      const earlierSuggestions = [
        {proposedRule: SENDER_RULE, resolvedAt: subtractDays(dayCount)},
      ];

      expect(buildWith({earlierSuggestions})).toHaveLength(expectedCount);
    },
  );

  it('proposes a valid rule for a very long sender name', () => {
    const [suggestion] = buildWith({
      messages: padMessages(
        createMessageUsages(4, {...QUICK_OPEN, fromName: 'Dana '.repeat(40)}),
      ),
    });

    expect(ruleDraftSchema.safeParse(suggestion?.proposedRule).success).toBe(
      true,
    );
  });

  it('ignores messages without a sender address', () => {
    expect(
      buildWith({
        messages: padMessages(
          createMessageUsages(4, {...QUICK_OPEN, fromAddress: ''}),
        ),
      }),
    ).toEqual([]);
  });
});
