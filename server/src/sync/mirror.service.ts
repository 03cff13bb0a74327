import {Injectable} from '@nestjs/common';
import {partition, uniq} from 'es-toolkit';
import {Any, type EntityManager} from 'typeorm';

import type {MailboxChange} from '../gmail/gmail.types.js';
import {findMessagesByIds} from '../messages/find-messages-by-ids.js';
import {isScheduledIntray} from '../messages/intray.js';
import {Message} from '../messages/message.entity.js';
import {PushService} from '../push/push.service.js';
import type {SortingContext} from '../sorting/sorting-context.js';
import {computeLabelModification} from '../triage/compute-label-modification.js';
import type {MessageUpdate} from '../triage/message-transitions.js';
import {
  enqueueLabelChanges,
  hasStateChanged,
  saveMessageStates,
} from '../triage/save-messages.js';
import {recordUsageEvents} from '../usage/record-usage-events.js';
import type {FetchedHistory} from './fetch-history.js';
import {LabelWrite} from './label-write.entity.js';
import {type LabelEvent, mirrorLabelEvents} from './mirror-label-events.js';
import {listLabelWrites} from './outbox-queries.js';

/** More threads than this, read between two syncs, were marked as read in bulk. */
const MAX_OPENED_THREAD_COUNT = 3;

function toLabelEvents({kind, labelIds}: MailboxChange): LabelEvent[] {
  const isLabelChange = kind === 'labelsAdded' || kind === 'labelsRemoved';
  return isLabelChange
    ? labelIds.map(labelId => ({labelId, isAdded: kind === 'labelsAdded'}))
    : [];
}

function isUnreadInNow({intray, unread, archived, trashed}: Message): boolean {
  return !isScheduledIntray(intray) && unread && !archived && !trashed;
}

function isBulkRead(updates: MessageUpdate[]): boolean {
  const readUpdates = updates.filter(
    ({before, after}) => before.unread && !after.unread,
  );
  return (
    uniq(readUpdates.map(({after}) => after.threadId)).length >
    MAX_OPENED_THREAD_COUNT
  );
}

/** Copies what the user did in Gmail onto the stored messages. */
@Injectable()
export class MirrorService {
  constructor(private readonly pushService: PushService) {}

  async mirrorChanges(
    manager: EntityManager,
    context: SortingContext,
    history: FetchedHistory,
    historyReadAt: Date,
  ): Promise<void> {
    const accountId = context.account.id;
    if (history.isReconstructed) {
      // The known labels already include confirmed writes, so those produce no difference.
      await manager.delete(LabelWrite, {accountId, confirmed: true});
    }
    const writes = await listLabelWrites(manager, accountId);
    const updates = await this.computeUpdates(
      manager,
      context,
      history.changes,
      writes,
    );
    await this.saveUpdates(manager, context, updates);
    await this.saveWrites(manager, writes, historyReadAt);
    const deletedMessages = await this.deleteMessages(
      manager,
      accountId,
      history.changes,
    );

    const clearedMessages = [
      ...updates
        .filter(({after}) => !isUnreadInNow(after))
        .map(({before}) => before),
      ...deletedMessages,
    ];
    await this.pushService.enqueueBadgeUpdate(
      manager,
      accountId,
      clearedMessages.filter(isUnreadInNow).map(message => message.id),
    );
  }

  private async computeUpdates(
    manager: EntityManager,
    context: SortingContext,
    changes: MailboxChange[],
    writes: LabelWrite[],
  ): Promise<MessageUpdate[]> {
    const labelChanges = changes.filter(
      change => toLabelEvents(change).length > 0,
    );
    if (labelChanges.length === 0) {
      return [];
    }
    const changesByMessageId = Map.groupBy(
      labelChanges,
      change => change.messageId,
    );
    const writesByMessageId = Map.groupBy(writes, write => write.messageId);
    const messages = await findMessagesByIds(manager, context.account.id, [
      ...changesByMessageId.keys(),
    ]);
    return messages.map(before => {
      const events =
        changesByMessageId.get(before.id)?.flatMap(toLabelEvents) ?? [];
      return {
        before,
        after: mirrorLabelEvents(
          before,
          events,
          writesByMessageId.get(before.id) ?? [],
          context,
        ),
      };
    });
  }

  private async saveUpdates(
    manager: EntityManager,
    {account, now}: SortingContext,
    updates: MessageUpdate[],
  ): Promise<void> {
    const messages = updates.map(update => update.after);
    // Most updates are our own writes, which are stored already.
    await saveMessageStates(
      manager,
      updates.filter(hasStateChanged).map(update => update.after),
    );
    await recordUsageEvents(manager, updates, {
      now,
      isBulkRead: isBulkRead(updates),
    });
    // Covers the old label of a move, and untrashed mail whose release was skipped.
    await enqueueLabelChanges(
      manager,
      messages.filter(message =>
        computeLabelModification(message, account.triageLabelIds),
      ),
    );
  }

  private async saveWrites(
    manager: EntityManager,
    writes: LabelWrite[],
    historyReadAt: Date,
  ): Promise<void> {
    const [finishedWrites, openWrites] = partition(
      writes,
      ({confirmed, addLabelIds, removeLabelIds, expiresAt}) =>
        expiresAt <= historyReadAt ||
        (confirmed && addLabelIds.length + removeLabelIds.length === 0),
    );
    if (finishedWrites.length > 0) {
      await manager.delete(LabelWrite, {
        id: Any(finishedWrites.map(write => write.id)),
      });
    }
    await manager.save(openWrites);
  }

  private async deleteMessages(
    manager: EntityManager,
    accountId: string,
    changes: MailboxChange[],
  ): Promise<Message[]> {
    const deletedIds = changes
      .filter(change => change.kind === 'messageDeleted')
      .map(change => change.messageId);
    if (deletedIds.length === 0) {
      return [];
    }
    const where = {accountId, id: Any(deletedIds)};
    const messages = await manager.findBy(Message, where);
    await manager.delete(Message, where);
    return messages;
  }
}
