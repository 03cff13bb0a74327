import {range} from 'es-toolkit';
import {describe, expect, it} from 'vitest';

import {DAY_MS} from '../../src/common/durations.js';
import type {MailRecord} from './read-mailboxes.js';
import {replayMailbox} from './replay-mailbox.js';

const OWNER_ADDRESS = 'sam@corp.test';

/** Mail to a list, which no preset matches until the owner replies in its thread. */
function createReceivedRecord(
  dayIndex: number,
  overrides: Partial<MailRecord> = {},
): MailRecord {
  return {
    id: `message-${dayIndex}`,
    threadId: `thread-${dayIndex}`,
    direction: 'received',
    at: new Date(dayIndex * DAY_MS),
    fromAddress: 'dana@team.test',
    to: ['list@team.test'],
    cc: [],
    subject: 'Status',
    ...overrides,
  };
}

function createAnsweredRecords(dayIndex: number): MailRecord[] {
  const received = createReceivedRecord(dayIndex);
  return [
    received,
    {
      ...received,
      direction: 'sent',
      fromAddress: OWNER_ADDRESS,
      to: [received.fromAddress],
    },
  ];
}

const replayIntrays = (records: MailRecord[]) =>
  replayMailbox({ownerAddresses: [OWNER_ADDRESS], records}).map(
    decision => decision.intray,
  );

describe('replayMailbox', () => {
  it('applies a reply only to later messages', () => {
    const records = [
      ...createAnsweredRecords(0),
      createReceivedRecord(1, {threadId: 'thread-0'}),
    ];

    expect(replayIntrays(records)).toEqual(['daily', 'now']);
  });

  it('sorts by a suggestion from the night after its evidence', () => {
    const records = [
      ...range(100).map(() =>
        createReceivedRecord(0, {fromAddress: 'news@shop.test'}),
      ),
      ...[40, 41, 42].flatMap(createAnsweredRecords),
      createReceivedRecord(43),
    ];

    expect(replayIntrays(records).slice(-2)).toEqual(['daily', 'now']);
  });
});
