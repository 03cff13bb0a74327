import {chunk, partition} from 'es-toolkit';
import pMap from 'p-map';
import {Any, type EntityManager, LessThanOrEqual} from 'typeorm';

import {MINUTE_MS, SECOND_MS, addMilliseconds} from '../common/durations.js';
import {insertIgnoringConflicts} from '../database/insert-ignoring-conflicts.js';
import {isGmailError} from '../gmail/gmail-error.js';
import type {MailboxChange, MessageMetadata} from '../gmail/gmail.types.js';
import {INBOX, SENT} from '../gmail/system-labels.js';
import {findMessagesByIds} from '../messages/find-messages-by-ids.js';
import type {Message} from '../messages/message.entity.js';
import {PendingRead} from './pending-read.entity.js';
import type {SyncRun} from './sync-run.js';

const READ_CONCURRENCY = 10;
/** 4,000 of the 6,000 units that Gmail allows per minute. */
const MAX_READS_PER_MINUTE = 200;
const MAX_NOT_FOUND_COUNT = 6;
const IMPORT_STATE_COLUMNS = [
  'id',
  'imported',
  'labelled',
  'archived',
  'gmailLabelIds',
] as const satisfies (keyof Message)[];

export interface NewMessage {
  metadata: MessageMetadata;
  arrivedInInbox: boolean;
}

export interface ReadResults {
  newMessages: NewMessage[];
  /** The stored pending reads that this run took over. */
  claimedMessageIds: string[];
  remainingReads: PendingRead[];
}

/** Reads the metadata of unknown messages. A failed read is postponed and blocks no other. */
export async function readNewMessages(
  run: SyncRun,
  changes: MailboxChange[],
): Promise<ReadResults> {
  const dueReads = run.pendingWork.hasPendingReads
    ? await run.reader.findBy(PendingRead, {
        accountId: run.account.id,
        retryAt: LessThanOrEqual(run.startedAt),
      })
    : [];
  const reads = await excludeKnownMessages(
    run,
    collectReads(run, dueReads, changes),
  );
  const newestArrivalsFirst = partition(
    reads.toReversed(),
    read => read.arrivedInInbox,
  ).flat();
  const [currentReads = [], ...laterChunks] = chunk(
    newestArrivalsFirst,
    MAX_READS_PER_MINUTE,
  );

  const results: ReadResults = {
    newMessages: [],
    claimedMessageIds: dueReads.map(read => read.messageId),
    remainingReads: laterChunks.flatMap((laterReads, index) =>
      laterReads.map(read => ({
        ...read,
        retryAt: addMilliseconds(run.startedAt, (index + 1) * MINUTE_MS),
      })),
    ),
  };
  await pMap(currentReads, read => readMessage(run, read, results), {
    concurrency: READ_CONCURRENCY,
  });
  return results;
}

/** Must share the transaction that advances the cursor. */
export async function savePendingReads(
  manager: EntityManager,
  accountId: string,
  {claimedMessageIds, remainingReads}: ReadResults,
): Promise<void> {
  if (claimedMessageIds.length > 0) {
    await manager.delete(PendingRead, {
      accountId,
      messageId: Any(claimedMessageIds),
    });
  }
  await insertIgnoringConflicts(manager, PendingRead, remainingReads);
}

/** Selects the messages that have or gained INBOX or SENT, oldest first. */
function collectReads(
  run: SyncRun,
  dueReads: PendingRead[],
  changes: MailboxChange[],
): PendingRead[] {
  const reads = new Map(dueReads.map(read => [read.messageId, read]));
  for (const {kind, messageId, labelIds} of changes) {
    // A `messageAdded` record sometimes omits its labels; the metadata then decides.
    const arrivedInInbox =
      kind === 'messageAdded' &&
      (labelIds.length === 0 || labelIds.includes(INBOX));
    const gainedLabel =
      kind !== 'labelsRemoved' &&
      (labelIds.includes(INBOX) || labelIds.includes(SENT));
    if (kind === 'messageDeleted') {
      reads.delete(messageId);
    } else if (arrivedInInbox || (gainedLabel && !reads.has(messageId))) {
      reads.set(messageId, {
        accountId: run.account.id,
        messageId,
        arrivedInInbox,
        failureCount: 0,
        notFoundCount: 0,
        retryAt: run.startedAt,
      });
    }
  }
  return [...reads.values()];
}

async function excludeKnownMessages(
  run: SyncRun,
  reads: PendingRead[],
): Promise<PendingRead[]> {
  if (reads.length === 0) {
    return [];
  }
  const knownMessages = await findMessagesByIds(
    run.reader,
    run.account.id,
    reads.map(read => read.messageId),
    IMPORT_STATE_COLUMNS,
  );
  const knownMessagesById = new Map(
    knownMessages.map(message => [message.id, message]),
  );
  return reads.filter(({messageId, arrivedInInbox}) => {
    const knownMessage = knownMessagesById.get(messageId);
    return !knownMessage || (arrivedInInbox && isUntouchedImport(knownMessage));
  });
}

/** The import or a Gmail search can store a new message first; the sync still sorts it. */
export function isUntouchedImport(
  message: Pick<Message, (typeof IMPORT_STATE_COLUMNS)[number]>,
): boolean {
  return (
    message.imported &&
    !message.labelled &&
    !message.archived &&
    message.gmailLabelIds.includes(INBOX)
  );
}

async function readMessage(
  run: SyncRun,
  read: PendingRead,
  results: ReadResults,
): Promise<void> {
  try {
    const metadata = await run.gmail.getMessageMetadata(read.messageId);
    results.newMessages.push({metadata, arrivedInInbox: read.arrivedInInbox});
  } catch (error) {
    if (isGmailError(error, 'grantRevoked')) {
      throw error;
    }
    const notFoundCount =
      read.notFoundCount + (isGmailError(error, 'notFound') ? 1 : 0);
    if (notFoundCount < MAX_NOT_FOUND_COUNT) {
      const retryDelayMs = Math.min(
        2 ** read.failureCount * SECOND_MS,
        MINUTE_MS,
      );
      results.remainingReads.push({
        ...read,
        notFoundCount,
        failureCount: read.failureCount + 1,
        retryAt: addMilliseconds(run.startedAt, retryDelayMs),
      });
    }
  }
}
