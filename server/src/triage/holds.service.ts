import {Injectable} from '@nestjs/common';
import {uniq} from 'es-toolkit';
import {
  Any,
  DataSource,
  type EntityManager,
  type FindOptionsWhere,
  In,
  IsNull,
  MoreThanOrEqual,
  Not,
} from 'typeorm';

import type {Account} from '../accounts/account.entity.js';
import {assertConnected} from '../accounts/assert-connected.js';
import {lockAccount} from '../accounts/lock-account.js';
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
    private readonly dataSource: DataSource,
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

  /** "Release now": no push follows. */
  releaseIntray(accountId: string, intray: ScheduledIntray): Promise<void> {
    return this.dataSource.transaction(async manager => {
      assertConnected(await lockAccount(manager, accountId));
      await this.releaseMessages(manager, accountId, {intray});
      await enqueueSync(this.jobQueue, accountId, manager);
    });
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

  /** Moves the held mail for which `ruleId` is now the first match. Mail that the user moved stays. */
  async resortHeldMessages(
    manager: EntityManager,
    account: Account,
    ruleId: string,
  ): Promise<void> {
    const context = await this.sortingService.loadContext(manager, account);
    const heldMessages = await manager.findBy(Message, {
      accountId: account.id,
      archived: false,
      trashed: false,
      ...IS_HELD,
    });
    const resortedMessages = heldMessages
      .filter(message => message.intray === message.sortedIntray)
      .map(message => ({...message, ...decideIntray(message, context)}))
      .filter(message => message.placedByRuleId === ruleId)
      .map(message => moveMessage(message, message.sortedIntray, context));
    await saveMessageStates(manager, resortedMessages);
    await enqueueLabelChanges(manager, resortedMessages);
    await enqueueSync(this.jobQueue, account.id, manager);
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
