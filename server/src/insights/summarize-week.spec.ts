import {describe, expect, it} from 'vitest';

import {
  createMessageUsages,
  createOpenedEvent,
} from '../../test/support/create-message-usage.js';
import type {Intray} from '../messages/intray.js';
import type {MessageUsage} from '../usage/message-usage.js';
import {computeWeekStart, summarizeWeek} from './summarize-week.js';

const weekStart = computeWeekStart(
  new Date('2027-01-11T10:00:00Z'),
  'Asia/Tokyo',
);
const EXPECTED_SENDER = {
  fromName: 'Dana Okafor',
  fromAddress: 'dana@team.test',
  messageCount: 2,
};

const summarizeMessages = (
  messages: MessageUsage[],
  predictedIntray: Intray = 'now',
) => summarizeWeek({messages, weekStart, predictIntray: () => predictedIntray});

describe('summarizeWeek', () => {
  const unopenedMessages = createMessageUsages(2, {sortedIntray: 'now'});
  const earlyOpenedMessages = createMessageUsages(2, {
    events: createOpenedEvent(60, {whileHeld: true}),
  });

  it('counts Daily and Weekly mail as interruptions avoided', () => {
    const messages = [
      ...unopenedMessages,
      ...createMessageUsages(3, {sortedIntray: 'daily'}),
      ...createMessageUsages(4, {sortedIntray: 'weekly'}),
    ];

    expect(summarizeMessages(messages)).toMatchObject({
      messageCount: 9,
      avoidedCount: 7,
      totals: {now: 2, daily: 3, weekly: 4},
    });
  });

  it('divides days at midnight in the account’s timezone', () => {
    const messages = [
      ...createMessageUsages(2, {receivedAt: new Date('2027-01-10T15:00:00Z')}),
      ...createMessageUsages(1, {receivedAt: new Date('2027-01-10T14:59:59Z')}),
    ];

    expect(summarizeMessages(messages).days.slice(5)).toMatchObject([
      {date: '2027-01-10', totals: {daily: 1}},
      {date: '2027-01-11', totals: {daily: 2}},
    ]);
  });

  it('lists a sender whose Now mail was never opened', () => {
    expect(summarizeMessages(unopenedMessages).unopenedSenders).toEqual([
      EXPECTED_SENDER,
    ]);
  });

  it.each([
    [
      'one message was opened',
      [
        ...unopenedMessages,
        ...createMessageUsages(1, {events: createOpenedEvent(60)}),
      ],
    ],
    [
      'the messages were read before the sync',
      createMessageUsages(2, {sortedIntray: 'now', receivedLabelIds: []}),
    ],
    [
      'the messages are sign-in codes',
      createMessageUsages(2, {sortedIntray: 'now', containsSignInCode: true}),
    ],
    ['there is only one message', unopenedMessages.slice(1)],
  ])('does not list a sender as unopened when %s', (_description, messages) => {
    expect(summarizeMessages(messages).unopenedSenders).toEqual([]);
  });

  it('omits an unopened sender whose mail no longer goes to Now', () => {
    expect(
      summarizeMessages(unopenedMessages, 'daily').unopenedSenders,
    ).toEqual([]);
  });

  it('counts only the opens that preceded the release', () => {
    const messages = [
      ...earlyOpenedMessages,
      ...createMessageUsages(3, {events: createOpenedEvent(60)}),
    ];

    expect(summarizeMessages(messages, 'daily').earlyOpenedSenders).toEqual([
      EXPECTED_SENDER,
    ]);
  });

  it('omits an early-opened sender whose mail already goes to Now', () => {
    expect(
      summarizeMessages(earlyOpenedMessages, 'now').earlyOpenedSenders,
    ).toEqual([]);
  });
});
