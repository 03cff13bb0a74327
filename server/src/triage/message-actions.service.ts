import {Injectable} from '@nestjs/common';
import {Any, DataSource, type EntityManager} from 'typeorm';

import {assertConnected} from '../accounts/assert-connected.js';
import {lockAccount} from '../accounts/lock-account.js';
import {ApiError} from '../common/api-error.js';
import {JobQueue} from '../jobs/job-queue.service.js';
import {type MessageDto, mapMessage} from '../messages/message.dto.js';
import {Message} from '../messages/message.entity.js';
import type {SortingContext} from '../sorting/sorting-context.js';
import {SortingService} from '../sorting/sorting.service.js';
import {enqueueSync} from '../sync/sync.queue.js';
import {recordUsageEvents} from '../usage/record-usage-events.js';
import {applyMessageChanges} from './message-transitions.js';
import {ProcessedAction} from './processed-action.entity.js';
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
    private readonly dataSource: DataSource,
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
      throw new ApiError(
        404,
        'message_not_found',
        `Message ${id} does not exist`,
      );
    }
    return items[0];
  }

  /** Returns the current state of the requested messages. Unknown ids are skipped. */
  updateMessages(
    accountId: string,
    request: UpdateMessagesDto,
    idempotencyKey: string | undefined,
  ): Promise<UpdatedMessagesDto> {
    const expectedVersions = new Map(
      request.messages.map(({id, version}) => [id, version]),
    );
    const hasExpectedVersion = ({id, version}: Message) =>
      (expectedVersions.get(id) ?? version) === version;

    return this.dataSource.transaction(async manager => {
      const account = await lockAccount(manager, accountId);
      assertConnected(account);
      const context = await this.sortingService.loadContext(manager, account);
      const findMessages = () =>
        manager.findBy(Message, {
          accountId,
          id: Any([...expectedVersions.keys()]),
        });

      if (
        !idempotencyKey ||
        (await this.claimKey(manager, context, idempotencyKey))
      ) {
        const messages = (await findMessages()).filter(hasExpectedVersion);
        await this.applyChanges(manager, context, messages, request.changes);
      }
      return {items: (await findMessages()).map(mapMessage)};
    });
  }

  /** Returns false when the key has been used before. */
  private async claimKey(
    manager: EntityManager,
    {account, now}: SortingContext,
    idempotencyKey: string,
  ): Promise<boolean> {
    const action = {accountId: account.id, idempotencyKey};
    if (await manager.existsBy(ProcessedAction, action)) {
      return false;
    }
    await manager.insert(ProcessedAction, {...action, processedAt: now});
    return true;
  }

  private async applyChanges(
    manager: EntityManager,
    context: SortingContext,
    messages: Message[],
    changes: MessageChanges,
  ): Promise<void> {
    const {account, now} = context;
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
    await enqueueSync(this.jobQueue, account.id, manager);
  }
}
