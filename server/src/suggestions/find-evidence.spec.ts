import {describe, expect, it} from 'vitest';

import {
  ARCHIVED_UNREAD_EVENT,
  REPLIED_EVENT,
  createMessageUsages,
  createMovedEvent,
  createOpenedEvent,
} from '../../test/support/create-message-usage.js';
import {findEvidence} from './find-evidence.js';

const createOpened = (...minuteCounts: number[]) =>
  minuteCounts.flatMap(minuteCount =>
    createMessageUsages(1, {events: createOpenedEvent(minuteCount * 60)}),
  );
const createArchived = (count: number) =>
  createMessageUsages(count, {events: ARCHIVED_UNREAD_EVENT});
const createMoved = (count: number, intray: 'now' | 'daily') =>
  createMessageUsages(count, {events: createMovedEvent(intray)});

describe('findEvidence', () => {
  it.each([
    ['a median open time of 15 minutes', 'now', createOpened(1, 15, 600)],
    [
      'quick opens in 4 of the last 7 messages',
      'now',
      [...createOpened(1, 1, 1, 1), ...createMessageUsages(50)],
    ],
    [
      'quick opens among imported mail',
      'now',
      [...createOpened(1, 1, 1), ...createMessageUsages(4, {imported: true})],
    ],
    [
      'quick opens among mail that was read before the sync',
      'now',
      [
        ...createMessageUsages(4, {receivedLabelIds: []}),
        ...createOpened(1, 1, 1),
      ],
    ],
    [
      '4 of 5 messages archived unread',
      'weekly',
      [...createArchived(4), ...createOpened(60)],
    ],
    ['3 identical corrections', 'daily', createMoved(3, 'daily')],
    [
      'corrections that contradict quick opens',
      'daily',
      [...createOpened(1, 1, 1, 1), ...createMoved(3, 'daily')],
    ],
    [
      'quick opens that follow many unread archives',
      'now',
      [...createOpened(1, 1, 1, 1), ...createArchived(30)],
    ],
  ])('given %s, targets %s', (_description, expectedIntray, messages) => {
    expect(findEvidence(messages)?.targetIntray).toBe(expectedIntray);
  });

  it.each([
    ['a median open time of 16 minutes', createOpened(1, 16, 600)],
    ['2 quick opens', createOpened(1, 1)],
    [
      '3 quick opens among 50 unopened messages',
      [...createOpened(1, 1, 1), ...createMessageUsages(50)],
    ],
    ['4 messages, all archived unread', createArchived(4)],
    [
      '7 of 9 messages archived unread',
      [...createArchived(7), ...createOpened(60, 60)],
    ],
    [
      'unread archives of a sender who got a reply',
      [
        ...createArchived(9),
        ...createMessageUsages(1, {events: REPLIED_EVENT}),
      ],
    ],
    [
      'unread archives of a prior recipient',
      createMessageUsages(9, {
        events: ARCHIVED_UNREAD_EVENT,
        senderIsPriorRecipient: true,
      }),
    ],
    ['2 identical corrections', createMoved(2, 'now')],
    [
      'corrections that a newer move contradicts',
      [...createMoved(1, 'daily'), ...createMoved(3, 'now')],
    ],
  ])('finds nothing in %s', (_description, messages) => {
    expect(findEvidence(messages)).toBeUndefined();
  });

  it('counts only the quick opens as evidence', () => {
    expect(findEvidence(createOpened(1, 2, 3, 90, 90))?.messages).toHaveLength(
      3,
    );
  });
});
