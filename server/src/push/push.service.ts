import {Injectable} from '@nestjs/common';
import type {EntityManager} from 'typeorm';

import type {Account} from '../accounts/account.entity.js';
import {Clock} from '../config/clock.js';
import {JobQueue} from '../jobs/job-queue.service.js';
import type {Message} from '../messages/message.entity.js';
import type {Settings} from '../settings/settings.entity.js';
import {PushEntry} from './push-entry.entity.js';
import type {
  ExpiryWarning,
  PushEvent,
  ReleaseAnnouncement,
} from './push-event.js';
import {MESSAGE_PUSH_PRIORITY, PUSH_QUEUE} from './push.queue.js';

/** Adds events to the push outbox in the transaction of `manager`, which holds the account lock. */
@Injectable()
export class PushService {
  constructor(
    private readonly clock: Clock,
    private readonly jobQueue: JobQueue,
  ) {}

  /** `messages` were just sorted into Now, and are ordered oldest first. */
  async enqueueMessagePushes(
    manager: EntityManager,
    account: Account,
    settings: Settings,
    messages: Message[],
  ): Promise<void> {
    const events = messages
      .filter(message => message.unread)
      .map((message): PushEvent => ({kind: 'message', messageId: message.id}));
    if (settings.pushEnabled && settings.pushToken && events.length > 0) {
      await this.enqueueEvents(
        manager,
        account.id,
        events,
        MESSAGE_PUSH_PRIORITY,
      );
    }
  }

  async enqueueReleasePush(
    manager: EntityManager,
    accountId: string,
    release: ReleaseAnnouncement,
  ): Promise<void> {
    if (release.unreadCount > 0) {
      await this.enqueueEvents(manager, accountId, [
        {kind: 'release', ...release},
      ]);
    }
  }

  async enqueueReconnectPush(
    manager: EntityManager,
    accountId: string,
  ): Promise<void> {
    await this.enqueueEvents(manager, accountId, [{kind: 'reconnect'}]);
  }

  /** `clearedMessageIds` were unread in Now until a change in Gmail. */
  async enqueueBadgeUpdate(
    manager: EntityManager,
    accountId: string,
    clearedMessageIds: string[],
  ): Promise<void> {
    if (clearedMessageIds.length > 0) {
      await this.enqueueEvents(manager, accountId, [
        {kind: 'badge', clearedMessageIds},
      ]);
    }
  }

  async enqueueExpiryWarning(
    manager: EntityManager,
    accountId: string,
    warning: ExpiryWarning,
  ): Promise<void> {
    await this.enqueueEvents(manager, accountId, [
      {kind: 'expiryWarning', ...warning},
    ]);
  }

  private async enqueueEvents(
    manager: EntityManager,
    accountId: string,
    events: PushEvent[],
    priority?: number,
  ): Promise<void> {
    const createdAt = this.clock.now();
    await manager.insert(
      PushEntry,
      events.map(event => ({accountId, event, createdAt})),
    );
    await this.jobQueue.enqueue(PUSH_QUEUE, {accountId}, {manager, priority});
  }
}
