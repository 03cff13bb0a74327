import {Injectable} from '@nestjs/common';
import {partition, sortBy} from 'es-toolkit';
import {Any, type EntityManager} from 'typeorm';

import {INBOX, SENT} from '../gmail/system-labels.js';
import {incrementAvoidedCount} from '../insights/increment-avoided-count.js';
import {findMessagesByIds} from '../messages/find-messages-by-ids.js';
import {insertMessages} from '../messages/insert-messages.js';
import {Message} from '../messages/message.entity.js';
import {PushService} from '../push/push.service.js';
import {SentMailService} from '../sent-mail/sent-mail.service.js';
import {createMessageRow} from '../sorting/create-message-row.js';
import {sortArrival} from '../sorting/sort-arrival.js';
import type {SortingContext} from '../sorting/sorting-context.js';
import {enqueueLabelChanges} from '../triage/save-messages.js';
import {recordReplies} from '../usage/record-usage-events.js';
import {type NewMessage, isUntouchedImport} from './read-new-messages.js';

@Injectable()
export class NewMailService {
  constructor(
    private readonly pushService: PushService,
    private readonly sentMailService: SentMailService,
  ) {}

  /** Records sent mail, and sorts received mail into rows, label changes and pushes. */
  async storeNewMessages(
    manager: EntityManager,
    context: SortingContext,
    newMessages: NewMessage[],
  ): Promise<void> {
    const accountId = context.account.id;
    const sentMessages = newMessages
      .map(message => message.metadata)
      .filter(metadata => metadata.labelIds.includes(SENT));
    const inboxMessages = newMessages.filter(({metadata}) =>
      metadata.labelIds.includes(INBOX),
    );

    if (sentMessages.length > 0) {
      await this.sentMailService.recordSentMessages(
        manager,
        accountId,
        sentMessages,
      );
    }
    if (inboxMessages.length > 0) {
      await this.sortMessages(
        manager,
        context,
        await this.claimMessages(manager, accountId, inboxMessages),
      );
    }
    await recordReplies(manager, accountId, sentMessages);
  }

  /** Deletes the rows that may be replaced, and returns the messages that then have none. */
  private async claimMessages(
    manager: EntityManager,
    accountId: string,
    messages: NewMessage[],
  ): Promise<NewMessage[]> {
    const storedRows = await findMessagesByIds(
      manager,
      accountId,
      messages.map(({metadata}) => metadata.id),
    );
    const [replaceableRows, keptRows] = partition(
      storedRows,
      isUntouchedImport,
    );
    if (replaceableRows.length > 0) {
      await manager.delete(Message, {
        accountId,
        id: Any(replaceableRows.map(row => row.id)),
      });
    }
    return messages.filter(
      ({metadata}) => !keptRows.some(row => row.id === metadata.id),
    );
  }

  private async sortMessages(
    manager: EntityManager,
    context: SortingContext,
    messages: NewMessage[],
  ): Promise<void> {
    const {account, settings} = context;
    const receivedMessages = sortBy(messages, [
      ({metadata}) => metadata.receivedAt,
    ]).map(({metadata, arrivedInInbox}) => ({
      ...metadata,
      fromAddress: metadata.from.address,
      arrivedInInbox,
    }));
    const getFacts = await this.sentMailService.loadFacts(
      manager,
      account.id,
      receivedMessages,
    );
    const createRow = (
      message: (typeof receivedMessages)[number],
    ): Message => ({
      ...createMessageRow(message, context, getFacts(message)),
      imported: false,
    });

    // Mail that the user put in the inbox is listed, but not labelled, held or pushed.
    const [arrivals, restoredMessages] = partition(
      receivedMessages,
      message => message.arrivedInInbox,
    );
    const sortedRows = arrivals.map(message =>
      sortArrival(createRow(message), context),
    );
    await insertMessages(manager, [
      ...sortedRows,
      ...restoredMessages.map(createRow),
    ]);
    await enqueueLabelChanges(
      manager,
      sortedRows.filter(row => row.labelled),
    );
    await incrementAvoidedCount(manager, account.id, sortedRows);
    await this.pushService.enqueueMessagePushes(
      manager,
      account,
      settings,
      sortedRows.filter(row => row.intray === 'now'),
    );
  }
}
