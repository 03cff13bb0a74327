import {isEqual, pick} from 'es-toolkit';
import {randomUUID} from 'node:crypto';
import type {EntityManager} from 'typeorm';

import type {Message} from '../messages/message.entity.js';
import type {MessageUpdate} from './message-transitions.js';

const STATE_COLUMNS = [
  'threadIRepliedTo',
  'senderIsPriorRecipient',
  'sortedIntray',
  'placedByRuleId',
  'placedByRuleName',
  'intray',
  'labelled',
  'unread',
  'archived',
  'trashed',
  'unlisted',
  'heldSince',
  'heldUntil',
  'inLatestRelease',
  'gmailLabelIds',
  'version',
  'updatedAt',
] as const satisfies (keyof Message)[];

const UPDATE_STATES_SQL = `
  UPDATE message SET ${STATE_COLUMNS.map(column => `"${column}" = state."${column}"`).join(', ')}
  FROM jsonb_populate_recordset(NULL::message, $1) AS state
  WHERE message."accountId" = state."accountId" AND message.id = state.id`;

export function hasStateChanged({before, after}: MessageUpdate): boolean {
  return STATE_COLUMNS.some(column => !isEqual(before[column], after[column]));
}

/** Stores the mutable columns of `messages` in one statement. The caller holds the account lock. */
export async function saveMessageStates(
  manager: EntityManager,
  messages: Message[],
): Promise<void> {
  if (messages.length > 0) {
    const states = messages.map(message =>
      pick(message, ['accountId', 'id', ...STATE_COLUMNS]),
    );
    await manager.query(UPDATE_STATES_SQL, [JSON.stringify(states)]);
  }
}

/** Adds `messages` to the outbox as one group, which the next sync writes to Gmail. */
export async function enqueueLabelChanges(
  manager: EntityManager,
  messages: Pick<Message, 'accountId' | 'id'>[],
): Promise<void> {
  if (messages.length > 0) {
    await manager.query(
      `INSERT INTO label_change ("accountId", "messageId", "groupId")
       SELECT unnest($1::uuid[]), unnest($2::text[]), $3`,
      [
        messages.map(message => message.accountId),
        messages.map(message => message.id),
        randomUUID(),
      ],
    );
  }
}
