import {randomUUID} from 'node:crypto';

import {INBOX, UNREAD} from '../../src/gmail/system-labels.js';
import type {Intray} from '../../src/messages/intray.js';
import type {MessageUsage} from '../../src/usage/message-usage.js';

const DEFAULT_EVENT = {
  secondsAfterReceive: 7200,
  toIntray: null,
  whileHeld: false,
};

export function createMessageUsages(
  count: number,
  overrides: Partial<MessageUsage> = {},
): MessageUsage[] {
  return Array.from({length: count}, () => ({
    id: randomUUID(),
    fromName: 'Dana Okafor',
    fromAddress: 'dana@team.test',
    subject: 'Status',
    receivedAt: new Date('2027-01-10T12:00:00Z'),
    receivedLabelIds: [INBOX, UNREAD],
    toMeOnly: false,
    threadIRepliedTo: false,
    senderIsPriorRecipient: false,
    containsSignInCode: false,
    imported: false,
    sortedIntray: 'daily',
    placedByRuleId: null,
    events: {},
    ...overrides,
  }));
}

export function createOpenedEvent(
  secondsAfterReceive: number,
  {whileHeld = false} = {},
): MessageUsage['events'] {
  return {opened: {...DEFAULT_EVENT, secondsAfterReceive, whileHeld}};
}

export function createMovedEvent(toIntray: Intray): MessageUsage['events'] {
  return {moved: {...DEFAULT_EVENT, toIntray}};
}

export const ARCHIVED_UNREAD_EVENT = {archivedUnread: DEFAULT_EVENT};
export const REPLIED_EVENT = {replied: DEFAULT_EVENT};
