import {Injectable} from '@nestjs/common';
import {DataSource, type EntityManager} from 'typeorm';

import type {Account} from '../accounts/account.entity.js';
import {assertConnected} from '../accounts/assert-connected.js';
import {lockAccount} from '../accounts/lock-account.js';
import {Clock} from '../config/clock.js';
import {JobQueue} from '../jobs/job-queue.service.js';
import {findMessagesByIds} from '../messages/find-messages-by-ids.js';
import type {ScheduledIntray} from '../messages/intray.js';
import {createMessageNotFoundError} from '../messages/message-errors.js';
import {type MessageDto, mapMessage} from '../messages/message.dto.js';
import type {Message} from '../messages/message.entity.js';
import type {SortingContext} from '../sorting/sorting-context.js';
import {SortingService} from '../sorting/sorting.service.js';
import {enqueueSync} from '../sync/sync.queue.js';
import {recordUsageEvents} from '../usage/record-usage-events.js';
import {HoldsService} from './holds.service.js';
import {applyMessageChanges} from './message-transitions.js';
import {enqueueLabelChanges, saveMessageStates} from './save-messages.js';
import type {
  MessageChanges,
  UpdateMessageDto,
  UpdateMessagesDto,
  UpdatedMessagesDto,
} from './triage.dto.js';

/** Commits the user's intent. The sync writes it to Gmail. */
@Injectable()
export class MessageActionsService {
  constructor(
    private readonly clock: Clock,
    private readonly dataSource: DataSource,
    private readonly holdsService: HoldsService,
    private readonly jobQueue: JobQueue,
    private readonly sortingService: SortingService,
  ) {}

  async updateMessage(
    accountId: string,
    id: string,
    {version, ...changes}: UpdateMessageDto,
    idempotencyKey: string | undefined,
  ): Promise<MessageDto> {
    const {items} = await this.updateMessages(
      accountId,
      {messages: [{id, version}], changes},
      idempotencyKey,
    );
    if (!items[0]) {
      throw createMessageNotFoundError(id);
    }
    return items[0];
  }

  /** Returns the current state of the requested messages. Unknown ids are skipped. */
  async updateMessages(
    accountId: string,
    request: UpdateMessagesDto,
    idempotencyKey: string | undefined,
  ): Promise<UpdatedMessagesDto> {
    const expectedVersions = new Map(
      request.messages.map(({id, version}) => [id, version]),
    );
    const hasExpectedVersion = ({id, version}: Message) =>
      (expectedVersions.get(id) ?? version) === version;
    const messageIds = [...expectedVersions.keys()];

    await this.runAction(
      accountId,
      idempotencyKey,
      async (manager, account) => {
        const context = await this.sortingService.loadContext(manager, account);
        const messages = await findMessagesByIds(
          manager,
          accountId,
          messageIds,
        );
        await this.applyChanges(
          manager,
          context,
          messages.filter(hasExpectedVersion),
          request.changes,
        );
      },
    );
    const updatedMessages = await findMessagesByIds(
      this.dataSource.manager,
      accountId,
      messageIds,
    );
    return {items: updatedMessages.map(mapMessage)};
  }

  /** "Release now": no push follows. */
  releaseIntray(
    accountId: string,
    intray: ScheduledIntray,
    idempotencyKey: string | undefined,
  ): Promise<void> {
    return this.runAction(accountId, idempotencyKey, manager =>
      this.holdsService.releaseMessages(manager, accountId, {intray}),
    );
  }

  /** Commits `action` together with a sync request, unless `idempotencyKey` has been used before. */
  private runAction(
    accountId: string,
    idempotencyKey: string | undefined,
    action: (manager: EntityManager, account: Account) => Promise<unknown>,
  ): Promise<void> {
    return this.dataSource.transaction(async manager => {
      const account = await lockAccount(manager, accountId);
      assertConnected(account);
      if (
        idempotencyKey &&
        !(await this.recordIdempotencyKey(manager, accountId, idempotencyKey))
      ) {
        return;
      }
      await action(manager, account);
      await enqueueSync(this.jobQueue, accountId, manager);
    });
  }

  /** Returns false when `idempotencyKey` was already recorded. */
  private async recordIdempotencyKey(
    manager: EntityManager,
    accountId: string,
    idempotencyKey: string,
  ): Promise<boolean> {
    const insertedRows = await manager.query<unknown[]>(
      `INSERT INTO processed_action ("accountId", "idempotencyKey", "processedAt")
       VALUES ($1, $2, $3) ON CONFLICT DO NOTHING RETURNING 1`,
      [accountId, idempotencyKey, this.clock.now()],
    );
    return insertedRows.length > 0;
  }

  private async applyChanges(
    manager: EntityManager,
    context: SortingContext,
    messages: Message[],
    changes: MessageChanges,
  ): Promise<void> {
    const {now} = context;
    const updates = messages.map(before => ({
      before,
      after: {...applyMessageChanges(before, changes, context), updatedAt: now},
    }));
    await saveMessageStates(
      manager,
      updates.map(update => update.after),
    );
    await recordUsageEvents(manager, updates, {
      now,
      isBulkRead: messages.length > 1,
    });
    await enqueueLabelChanges(manager, messages);
  }
}
