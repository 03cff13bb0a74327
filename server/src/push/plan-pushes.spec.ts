import {range} from 'es-toolkit';
import {describe, expect, it} from 'vitest';

import {Message} from '../messages/message.entity.js';
import {planPushes} from './plan-pushes.js';
import type {PushEvent} from './push-event.js';
import type {JoinedEntry, Recipient} from './push-plan.js';

const NOW = new Date('2027-01-11T10:00:00Z');
const TWO_HOURS_AGO = new Date('2027-01-11T08:00:00Z');

const RECIPIENT: Recipient = {
  pushEnabled: true,
  pushToken: 'ExponentPushToken[phone]',
  hidePushContent: false,
  reconnectRequired: false,
  unreadCount: 1,
  timezone: 'UTC',
  quietHoursEnabled: false,
  quietHoursStart: '22:00',
  quietHoursEnd: '07:00',
};

function createEntry(id: string, event: PushEvent): JoinedEntry {
  return {id, event, deferred: false, sentAt: null};
}

function createMessageEntry(
  index: number,
  overrides: Partial<Message> = {},
): JoinedEntry {
  const messageId = String(index).padStart(16, '0');
  const values: Partial<Message> = {
    id: messageId,
    fromName: `Sender ${index}`,
    subject: 'Hello',
    intray: 'now',
    unread: true,
    receivedAt: NOW,
  };
  return {
    ...createEntry(String(index), {kind: 'message', messageId}),
    message: Object.assign(new Message(), values, overrides),
  };
}

function createSentEntries(entryCount: number): JoinedEntry[] {
  return range(entryCount).map(index => ({
    ...createMessageEntry(index),
    sentAt: NOW,
  }));
}

function planContents(entries: JoinedEntry[]) {
  return planPushes(entries, RECIPIENT, NOW).pushes.map(push => push.content);
}

describe('planPushes', () => {
  it('assigns each message of a burst to exactly one push', () => {
    const {pushes} = planPushes(
      range(8).map(index => createMessageEntry(index)),
      RECIPIENT,
      NOW,
    );

    expect(pushes.map(push => push.entryIds)).toEqual([
      ['0'],
      ['1'],
      ['2'],
      ['3'],
      ['4'],
      ['5', '6', '7'],
    ]);
  });

  it('names the newest senders in a summary', () => {
    expect(
      planContents([...createSentEntries(5), createMessageEntry(5)]),
    ).toMatchObject([{body: 'From Sender 5, Sender 4, Sender 3 and 3 more'}]);
  });

  it('replaces a summary without a second sound', () => {
    const [first] = planContents([
      ...createSentEntries(5),
      createMessageEntry(5),
    ]);
    const [second] = planContents([
      ...createSentEntries(6),
      createMessageEntry(6),
    ]);

    expect(first).toMatchObject({
      collapseId: 'bundle',
      tag: 'bundle',
      sound: 'default',
    });
    expect(second).toMatchObject({
      collapseId: 'bundle',
      tag: 'bundle',
      sound: null,
    });
  });

  it('does not bundle a sign-in code', () => {
    const contents = planContents([
      ...createSentEntries(6),
      createMessageEntry(6, {containsSignInCode: true}),
    ]);

    expect(contents).toMatchObject([{title: 'Sign-in code from Sender 6'}]);
  });

  it('pushes recent mail individually beside the summary of late mail', () => {
    const lateEntries = range(6).map(index =>
      createMessageEntry(index, {receivedAt: TWO_HOURS_AGO}),
    );

    expect(planContents([...lateEntries, createMessageEntry(6)])).toMatchObject(
      [{title: 'Now: 6 new emails'}, {title: 'Sender 6'}],
    );
  });

  it('keeps a summary of 1,000 messages under 4,096 bytes', () => {
    const entries = range(1000).map(index =>
      createMessageEntry(index, {
        fromName: `${index}${'📬'.repeat(99)}`,
        receivedAt: TWO_HOURS_AGO,
      }),
    );

    expect(
      Buffer.byteLength(JSON.stringify(planContents(entries))),
    ).toBeLessThan(4096);
  });

  it.each<Partial<Message>>([
    {unread: false},
    {archived: true},
    {trashed: true},
    {intray: 'daily'},
  ])('drops a message that has changed to %o', changes => {
    expect(
      planPushes([createMessageEntry(0, changes)], RECIPIENT, NOW),
    ).toMatchObject({pushes: [], obsoleteIds: ['0']});
  });

  it.each<PushEvent>([
    {kind: 'message', messageId: 'deleted'},
    {kind: 'reconnect'},
    {kind: 'expiryWarning', isTrial: true, endsAt: TWO_HOURS_AGO.toISOString()},
  ])('drops an event of kind $kind that is no longer true', event => {
    expect(planPushes([createEntry('0', event)], RECIPIENT, NOW)).toMatchObject(
      {pushes: [], obsoleteIds: ['0']},
    );
  });

  it('merges badge updates', () => {
    const entries = ['a', 'b'].map(id =>
      createEntry(id, {kind: 'badge', clearedMessageIds: [id]}),
    );

    expect(planContents(entries)).toMatchObject([
      {data: {clearedMessageIds: ['a', 'b']}},
    ]);
  });
});
