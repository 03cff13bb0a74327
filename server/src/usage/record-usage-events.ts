import {clamp} from 'es-toolkit';
import {Any, type EntityManager, LessThan} from 'typeorm';

import {SECOND_MS} from '../common/durations.js';
import {insertIgnoringConflicts} from '../database/insert-ignoring-conflicts.js';
import type {MessageMetadata} from '../gmail/gmail.types.js';
import {Message} from '../messages/message.entity.js';
import type {MessageUpdate} from '../triage/message-transitions.js';
import {UsageEvent, type UsageEventKind} from './usage-event.entity.js';

const MAX_INTEGER = 2 ** 31 - 1;

function createEvent(
  kind: UsageEventKind,
  {before, after}: MessageUpdate,
  at: Date,
): Omit<UsageEvent, 'id'> {
  const elapsedSeconds = Math.round(
    (at.getTime() - before.receivedAt.getTime()) / SECOND_MS,
  );
  return {
    accountId: before.accountId,
    messageId: before.id,
    kind,
    fromIntray: kind === 'moved' ? before.sortedIntray : null,
    toIntray: kind === 'moved' ? after.intray : null,
    whileHeld: before.heldUntil !== null,
    at,
    secondsAfterReceive: clamp(elapsedSeconds, 0, MAX_INTEGER),
  };
}

async function deleteEvents(
  manager: EntityManager,
  kind: UsageEventKind,
  updates: MessageUpdate[],
): Promise<void> {
  const accountId = updates[0]?.before.accountId;
  if (accountId) {
    await manager.delete(UsageEvent, {
      accountId,
      kind,
      messageId: Any(updates.map(({before}) => before.id)),
    });
  }
}

/** Records what the user did to one account's messages. An undone move or archive leaves no event. */
export async function recordUsageEvents(
  manager: EntityManager,
  updates: MessageUpdate[],
  {now, isBulkRead}: {now: Date; isBulkRead: boolean},
): Promise<void> {
  const opened = updates.filter(
    ({before, after}) => !isBulkRead && before.unread && !after.unread,
  );
  const moved = updates.filter(
    ({before, after}) => before.intray !== after.intray,
  );
  const corrected = moved.filter(
    ({after}) => after.intray !== after.sortedIntray,
  );
  const unarchived = updates.filter(
    ({before, after}) => before.archived && !after.archived,
  );
  const archivedUnread = updates.filter(
    ({before, after}) =>
      !before.archived && after.archived && after.unread && !after.trashed,
  );

  await deleteEvents(manager, 'moved', moved);
  await deleteEvents(manager, 'archivedUnread', unarchived);
  await insertIgnoringConflicts(manager, UsageEvent, [
    ...opened.map(update => createEvent('opened', update, now)),
    ...corrected.map(update => createEvent('moved', update, now)),
    ...archivedUnread.map(update => createEvent('archivedUnread', update, now)),
  ]);
}

/** Attributes each sent message to the last message that its thread had received. */
export async function recordReplies(
  manager: EntityManager,
  accountId: string,
  sentMessages: MessageMetadata[],
): Promise<void> {
  for (const {threadId, receivedAt: sentAt} of sentMessages) {
    const parent = await manager.findOne(Message, {
      where: {accountId, threadId, receivedAt: LessThan(sentAt)},
      order: {receivedAt: 'DESC'},
    });
    if (parent) {
      await insertIgnoringConflicts(manager, UsageEvent, [
        createEvent('replied', {before: parent, after: parent}, sentAt),
      ]);
    }
  }
}
