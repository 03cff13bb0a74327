import {Injectable} from '@nestjs/common';
import {Any, type EntityManager, LessThanOrEqual} from 'typeorm';

import {Clock} from '../config/clock.js';
import {isScheduledIntray} from '../messages/intray.js';
import {Message} from '../messages/message.entity.js';
import {PushService} from '../push/push.service.js';
import {HoldsService} from '../triage/holds.service.js';
import {LabelChange} from '../triage/label-change.entity.js';
import {PendingRelease} from '../triage/pending-release.entity.js';
import type {SyncRun} from './sync-run.js';

@Injectable()
export class ReleasesService {
  constructor(
    private readonly clock: Clock,
    private readonly holdsService: HoldsService,
    private readonly pushService: PushService,
  ) {}

  async releaseDueMessages(run: SyncRun): Promise<void> {
    if (!run.pendingWork.hasRelease) {
      return;
    }
    const accountId = run.account.id;
    const isDue = {heldUntil: LessThanOrEqual(this.clock.now())};
    await run.runTransaction(async manager => {
      const messages = await this.holdsService.releaseMessages(
        manager,
        accountId,
        isDue,
      );
      for (const [intray, intrayMessages] of Map.groupBy(
        messages,
        message => message.intray,
      )) {
        if (isScheduledIntray(intray)) {
          await manager.insert(PendingRelease, {
            accountId,
            intray,
            messageIds: intrayMessages.map(message => message.id),
          });
        }
      }
    });
  }

  /** Pushes each release whose messages have all been written to Gmail. */
  async announceReleases(run: SyncRun): Promise<void> {
    if (!run.pendingWork.hasRelease) {
      return;
    }
    for (const release of await run.reader.findBy(PendingRelease, {
      accountId: run.account.id,
    })) {
      await run.runTransaction(manager =>
        this.announceIfWritten(manager, release),
      );
    }
  }

  private async announceIfWritten(
    manager: EntityManager,
    {id, accountId, intray, messageIds}: PendingRelease,
  ): Promise<void> {
    if (
      await manager.existsBy(LabelChange, {
        accountId,
        messageId: Any(messageIds),
      })
    ) {
      return;
    }
    const unreadCount = await manager.countBy(Message, {
      accountId,
      id: Any(messageIds),
      intray,
      unread: true,
      archived: false,
      trashed: false,
    });
    await this.pushService.enqueueReleasePush(manager, accountId, {
      releaseId: id,
      intray,
      unreadCount,
    });
    await manager.delete(PendingRelease, id);
  }
}
