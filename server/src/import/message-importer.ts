import {Injectable} from '@nestjs/common';
import {difference, invariant, partition} from 'es-toolkit';
import pMap from 'p-map';
import {DataSource, type EntityManager, In} from 'typeorm';

import {Account} from '../accounts/account.entity.js';
import {lockAccount} from '../accounts/lock-account.js';
import {GmailClientFactory} from '../gmail/gmail-client.factory.js';
import type {GmailClient} from '../gmail/gmail-client.js';
import {isGmailError} from '../gmail/gmail-error.js';
import type {MessageMetadata} from '../gmail/gmail.types.js';
import {DRAFT, INBOX, SENT, SPAM, TRASH} from '../gmail/system-labels.js';
import {JobQueue} from '../jobs/job-queue.service.js';
import {insertMessages} from '../messages/insert-messages.js';
import {Message} from '../messages/message.entity.js';
import {SentMailService} from '../sent-mail/sent-mail.service.js';
import {createMessageRow} from '../sorting/create-message-row.js';
import {SortingService} from '../sorting/sorting.service.js';
import {enqueueSync} from '../sync/sync.queue.js';
import {getImportPeriodStart} from './import-period.js';

/** Together with the sync's reads, below the 30 at which Gmail starts to throttle. */
const READ_CONCURRENCY = 14;
const SKIPPED_LABEL_IDS = [SPAM, TRASH, DRAFT, 'CHAT'];

function isReceivedMail({labelIds}: MessageMetadata): boolean {
  const isOnlySent = labelIds.includes(SENT) && !labelIds.includes(INBOX);
  return (
    !isOnlySent &&
    !labelIds.some(labelId => SKIPPED_LABEL_IDS.includes(labelId))
  );
}

/** Stores messages that predate the history cursor, without a label, hold or push. */
@Injectable()
export class MessageImporter {
  constructor(
    private readonly dataSource: DataSource,
    private readonly jobQueue: JobQueue,
    private readonly gmailClientFactory: GmailClientFactory,
    private readonly sortingService: SortingService,
    private readonly sentMailService: SentMailService,
  ) {}

  /** Returns the ids that could not be imported yet. */
  async importMessages(
    accountId: string,
    messageIds: string[],
  ): Promise<{failedIds: string[]; unsyncedIds: string[]}> {
    const account = await this.dataSource.manager.findOneByOrFail(Account, {
      id: accountId,
    });
    const gmail = this.gmailClientFactory.createClient(account);
    const {messages, failedIds} = await readMessages(
      gmail,
      await this.findMissingIds(accountId, messageIds),
    );
    if (messages.length === 0) {
      return {failedIds, unsyncedIds: []};
    }

    const unsyncedIds = await this.fetchUnsyncedIds(gmail, account);
    const [unsyncedMessages, syncedMessages] = partition(messages, ({id}) =>
      unsyncedIds.has(id),
    );
    await this.dataSource.transaction(manager =>
      this.storeMessages(manager, accountId, syncedMessages),
    );
    if (unsyncedMessages.length > 0) {
      await enqueueSync(this.jobQueue, accountId);
    }
    return {failedIds, unsyncedIds: unsyncedMessages.map(({id}) => id)};
  }

  private async findMissingIds(
    accountId: string,
    messageIds: string[],
  ): Promise<string[]> {
    const storedMessages = await this.dataSource.manager.find(Message, {
      select: {id: true},
      where: {accountId, id: In(messageIds)},
    });
    return difference(
      messageIds,
      storedMessages.map(({id}) => id),
    );
  }

  /**
   * A message that changed after the cursor is read again later: its labels may be
   * outdated, and the sync ignores the change while the message has no row.
   */
  private async fetchUnsyncedIds(
    gmail: GmailClient,
    {id, gmailHistoryId}: Account,
  ): Promise<Set<string>> {
    invariant(gmailHistoryId, `Account ${id} has no history cursor`);
    const {changes} = await gmail.listHistory(gmailHistoryId);
    return new Set(changes.map(change => change.messageId));
  }

  private async storeMessages(
    manager: EntityManager,
    accountId: string,
    messages: MessageMetadata[],
  ): Promise<void> {
    const account = await lockAccount(manager, accountId);
    await this.sentMailService.recordSentMessages(
      manager,
      accountId,
      messages.filter(({labelIds}) => labelIds.includes(SENT)),
    );

    const receivedMessages = messages
      .filter(isReceivedMail)
      .map(message => ({...message, fromAddress: message.from.address}));
    const context = await this.sortingService.loadContext(manager, account);
    const getFacts = await this.sentMailService.loadFacts(
      manager,
      accountId,
      receivedMessages,
    );
    const rows = receivedMessages.map(message => {
      const row = createMessageRow(message, context, getFacts(message));
      row.unlisted =
        !row.archived && row.receivedAt < getImportPeriodStart(account);
      return row;
    });
    await insertMessages(manager, rows);
  }
}

/** Skips a deleted message, and rejects only on a failure that affects the whole mailbox. */
async function readMessages(
  gmail: GmailClient,
  messageIds: string[],
): Promise<{messages: MessageMetadata[]; failedIds: string[]}> {
  const messages: MessageMetadata[] = [];
  const failedIds: string[] = [];
  const readMessage = async (id: string) => {
    try {
      messages.push(await gmail.getMessageMetadata(id));
    } catch (error) {
      if (isGmailError(error, 'unavailable', 'rejected')) {
        failedIds.push(id);
      } else if (!isGmailError(error, 'notFound')) {
        throw error;
      }
    }
  };
  await pMap(messageIds, readMessage, {concurrency: READ_CONCURRENCY});
  return {messages, failedIds};
}
