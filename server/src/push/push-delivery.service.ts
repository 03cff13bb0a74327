import {Injectable, Logger, type OnModuleInit} from '@nestjs/common';
import {zip} from 'es-toolkit';
import {DataSource} from 'typeorm';

import {MINUTE_MS, SECOND_MS, addMilliseconds} from '../common/durations.js';
import {Clock} from '../config/clock.js';
import {JobQueue} from '../jobs/job-queue.service.js';
import {Scheduler} from '../jobs/scheduler.service.js';
import {clearPushToken} from './clear-push-token.js';
import {ExpoClient} from './expo-client.js';
import {BUNDLING_WINDOW_MS} from './plan-message-pushes.js';
import {planPushes} from './plan-pushes.js';
import {PushOutbox} from './push-outbox.js';
import {type PlannedPush, getUnsentIds} from './push-plan.js';
import {PUSH_QUEUE} from './push.queue.js';
import {isQuietTime} from './quiet-hours.js';

const QUIET_HOURS_CHECK_INTERVAL_MS = 5 * SECOND_MS;
const RETRY_INTERVAL_MS = MINUTE_MS;

/** Sends the outbox to Expo. An entry is marked as sent only after Expo accepts it. */
@Injectable()
export class PushDeliveryService implements OnModuleInit {
  private readonly logger = new Logger(PushDeliveryService.name);

  constructor(
    private readonly clock: Clock,
    private readonly dataSource: DataSource,
    private readonly jobQueue: JobQueue,
    private readonly scheduler: Scheduler,
    private readonly outbox: PushOutbox,
    private readonly expoClient: ExpoClient,
  ) {}

  async onModuleInit(): Promise<void> {
    await this.jobQueue.registerWorker(PUSH_QUEUE, ({accountId}) =>
      this.deliverEntries(accountId),
    );
    this.scheduler.registerTask({
      name: 'enqueue-deferred-pushes',
      intervalMs: QUIET_HOURS_CHECK_INTERVAL_MS,
      run: now => this.enqueueDeferredEntries(now),
    });
    this.scheduler.registerTask({
      name: 'enqueue-overdue-pushes',
      intervalMs: RETRY_INTERVAL_MS,
      run: now => this.enqueueOverdueEntries(now),
    });
  }

  private async enqueueDeferredEntries(now: Date): Promise<void> {
    const accounts = await this.outbox.listDeferredAccounts();
    const accountIds = accounts
      .filter(account => !isQuietTime(account, account.timezone, now))
      .map(account => account.accountId);
    await this.jobQueue.enqueueForAccounts(PUSH_QUEUE, accountIds);
  }

  /** Covers an Expo outage that outlasts the job's own retries, and entries that a receipt reset. */
  private async enqueueOverdueEntries(now: Date): Promise<void> {
    const accountIds = await this.outbox.listOverdueAccountIds(
      addMilliseconds(now, -RETRY_INTERVAL_MS),
    );
    await this.jobQueue.enqueueForAccounts(PUSH_QUEUE, accountIds);
  }

  private async deliverEntries(accountId: string): Promise<void> {
    const now = this.clock.now();
    const entries = await this.outbox.listEntries(
      accountId,
      addMilliseconds(now, -BUNDLING_WINDOW_MS),
    );
    // Read second, so that it reflects the transaction of every entry.
    const recipient = await this.outbox.findRecipient(accountId);
    if (!recipient?.pushEnabled || !recipient.pushToken) {
      await this.outbox.deleteEntries(getUnsentIds(entries));
      return;
    }
    const {pushes, deferredIds, obsoleteIds} = planPushes(
      entries,
      recipient,
      now,
    );
    await this.outbox.updateEntries(deferredIds, {deferred: true});
    await this.outbox.deleteEntries(obsoleteIds);
    await this.sendPushes(
      accountId,
      recipient.pushToken,
      recipient.unreadCount,
      pushes,
    );
  }

  private async sendPushes(
    accountId: string,
    pushToken: string,
    badge: number,
    pushes: PlannedPush[],
  ): Promise<void> {
    const tickets = await this.expoClient.sendPushes(
      pushes.map(({content}) => ({...content, to: pushToken, badge})),
    );
    const sentAt = this.clock.now();
    const retryableErrorCodes: string[] = [];
    for (const [{entryIds}, ticket] of zip(pushes, tickets)) {
      if (ticket.status === 'ok') {
        await this.outbox.updateEntries(entryIds, {
          sentAt,
          ticketId: ticket.id,
          pushToken,
        });
      } else if (ticket.details?.error === 'DeviceNotRegistered') {
        await clearPushToken(this.dataSource, accountId, pushToken, sentAt);
      } else if (ticket.details?.error === 'MessageTooBig') {
        this.logger.error(
          {accountId},
          'Expo rejected a push with MessageTooBig',
        );
        await this.outbox.deleteEntries(entryIds);
      } else {
        retryableErrorCodes.push(ticket.details?.error ?? 'no error code');
      }
    }
    if (retryableErrorCodes.length > 0) {
      throw new Error(
        `Expo rejected pushes with ${retryableErrorCodes.join(', ')}`,
      );
    }
  }
}
