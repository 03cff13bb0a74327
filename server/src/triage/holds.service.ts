import {Injectable} from '@nestjs/common';
import {uniq} from 'es-toolkit';
import {
  Any,
  type EntityManager,
  type FindOptionsWhere,
  In,
  IsNull,
  MoreThanOrEqual,
  Not,
} from 'typeorm';

import type {Account} from '../accounts/account.entity.js';
import {JobQueue} from '../jobs/job-queue.service.js';
import {
  type ScheduledIntray,
  scheduledIntraySchema,
} from '../messages/intray.js';
import {Message} from '../messages/message.entity.js';
import type {Settings} from '../settings/settings.entity.js';
import {decideIntray} from '../sorting/decide-intray.js';
import {SortingService} from '../sorting/sorting.service.js';
import {enqueueSync} from '../sync/sync.queue.js';
import {
  type ReleaseSchedule,
  computeNextRelease,
} from './compute-next-release.js';
import {moveMessage} from './message-transitions.js';
import {enqueueLabelChanges, saveMessageStates} from './save-messages.js';

const IS_HELD = {heldUntil: Not(IsNull())};

/** Methods that take a `manager` expect its transaction to hold the account lock. */
@Injectable()
export class HoldsService {
  constructor(
    private readonly jobQueue: JobQueue,
    private readonly sortingService: SortingService,
  ) {}

  /** Ends the holds that match `filter`. The caller runs or enqueues the sync that restores INBOX. */
  async releaseMessages(
    manager: EntityManager,
    accountId: string,
    filter: FindOptionsWhere<Message> = {},
  ): Promise<Pick<Message, 'id' | 'intray'>[]> {
    const messages = await manager.find(Message, {
      select: {accountId: true, id: true, intray: true},
      where: {accountId, ...IS_HELD, ...filter},
    });
    if (messages.length === 0) {
      return [];
    }
    const intrays = uniq(messages.map(message => message.intray));
    await manager.update(
      Message,
      {accountId, intray: In(intrays), inLatestRelease: true},
      {inLatestRelease: false},
    );
    await manager.update(
      Message,
      {accountId, id: Any(messages.map(message => message.id))},
      {heldSince: null, heldUntil: null, inLatestRelease: true},
    );
    await enqueueLabelChanges(manager, messages);
    return messages;
  }

  /** Recomputes each hold from its start. The sync then releases what is overdue. */
  async rescheduleHolds(
    manager: EntityManager,
    account: Account,
    settings: Settings,
  ): Promise<void> {
    for (const intray of scheduledIntraySchema.options) {
      await this.rescheduleIntray(manager, account.id, intray, {
        ...settings,
        timezone: account.timezone,
      });
    }
    await enqueueSync(this.jobQueue, account.id, manager);
  }

  /** Applies a saved rule to the mail that is held now. */
  async resortHeldMessages(
    manager: EntityManager,
    account: Account,
    ruleId: string,
  ): Promise<void> {
    const messages = await this.computeResortedMessages(
      manager,
      account,
      ruleId,
    );
    await saveMessageStates(manager, messages);
    await enqueueLabelChanges(manager, messages);
    await enqueueSync(this.jobQueue, account.id, manager);
  }

  async countResortableMessages(
    manager: EntityManager,
    account: Account,
    ruleId: string,
  ): Promise<number> {
    return (await this.computeResortedMessages(manager, account, ruleId))
      .length;
  }

  /** Selects the held mail that `ruleId` now sends elsewhere. Mail that the user moved stays. */
  private async computeResortedMessages(
    manager: EntityManager,
    account: Account,
    ruleId: string,
  ): Promise<Message[]> {
    const context = await this.sortingService.loadContext(manager, account);
    if (context.sortingState !== 'active') {
      return [];
    }
    const heldMessages = await manager.findBy(Message, {
      accountId: account.id,
      archived: false,
      trashed: false,
      ...IS_HELD,
    });
    return heldMessages
      .filter(message => message.intray === message.sortedIntray)
      .map(message => ({...message, ...decideIntray(message, context)}))
      .filter(
        message =>
          message.placedByRuleId === ruleId &&
          message.sortedIntray !== message.intray,
      )
      .map(message => moveMessage(message, message.sortedIntray, context));
  }

  /** Iterates over release times, not messages: all holds that began before a release share it. */
  private async rescheduleIntray(
    manager: EntityManager,
    accountId: string,
    intray: ScheduledIntray,
    schedule: ReleaseSchedule,
  ): Promise<void> {
    let heldUntil = new Date(0);
    for (;;) {
      const where = {
        accountId,
        intray,
        ...IS_HELD,
        heldSince: MoreThanOrEqual(heldUntil),
      };
      const oldestMessage = await manager.findOne(Message, {
        where,
        order: {heldSince: 'ASC'},
      });
      if (!oldestMessage?.heldSince) {
        return;
      }
      heldUntil = computeNextRelease(intray, oldestMessage.heldSince, schedule);
      await manager.update(Message, where, {heldUntil});
    }
  }
}
