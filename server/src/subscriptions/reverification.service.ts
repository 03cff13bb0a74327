import {Injectable, Logger, type OnModuleInit} from '@nestjs/common';
import {DataSource, LessThanOrEqual} from 'typeorm';

import {SECOND_MS, addMilliseconds} from '../common/durations.js';
import {Clock} from '../config/clock.js';
import {JobQueue} from '../jobs/job-queue.service.js';
import type {Queue} from '../jobs/queue.js';
import {Scheduler} from '../jobs/scheduler.service.js';
import {VERIFICATION_RETRY_DELAY_MS} from './compute-next-verification.js';
import {StoreUnavailableError} from './subscription-errors.js';
import {Subscription} from './subscription.entity.js';
import {SubscriptionsService} from './subscriptions.service.js';

const VERIFICATION_QUEUE: Queue = {
  name: 'verify-subscription',
  maxConcurrency: 2,
};
const CHECK_INTERVAL_MS = 5 * SECOND_MS;

@Injectable()
export class ReverificationService implements OnModuleInit {
  private readonly logger = new Logger(ReverificationService.name);

  constructor(
    private readonly clock: Clock,
    private readonly dataSource: DataSource,
    private readonly jobQueue: JobQueue,
    private readonly scheduler: Scheduler,
    private readonly subscriptionsService: SubscriptionsService,
  ) {}

  async onModuleInit(): Promise<void> {
    await this.jobQueue.registerWorker(
      VERIFICATION_QUEUE,
      async ({accountId}) => {
        try {
          await this.verifySubscription(accountId);
        } catch (error) {
          if (!(error instanceof StoreUnavailableError)) {
            throw error;
          }
          this.logger.warn(
            {err: error, accountId},
            'Keeping the last known subscription status',
          );
        }
      },
    );
    this.scheduler.registerTask({
      name: 'enqueue-subscription-verifications',
      intervalMs: CHECK_INTERVAL_MS,
      run: now => this.enqueueDueVerifications(now),
    });
  }

  /** Schedules the retry in advance; a successful verification overwrites it. */
  private enqueueDueVerifications(now: Date): Promise<void> {
    return this.dataSource.transaction(async manager => {
      const [rows] = await manager.query<[{accountId: string}[], number]>(
        `UPDATE subscription SET "nextVerificationAt" = $2
          WHERE "nextVerificationAt" <= $1 RETURNING "accountId"`,
        [now, addMilliseconds(now, VERIFICATION_RETRY_DELAY_MS)],
      );
      const accountIds = rows.map(row => row.accountId);
      await this.jobQueue.enqueueForAccounts(VERIFICATION_QUEUE, accountIds, {
        manager,
      });
    });
  }

  private async verifySubscription(accountId: string): Promise<void> {
    const {manager} = this.dataSource;
    const subscription = await manager.findOneBy(Subscription, {accountId});
    if (!subscription) {
      return;
    }
    const {store, purchaseId, sandbox} = subscription;
    const result = await this.subscriptionsService.refreshPurchase({
      store,
      purchaseId,
      sandbox,
    });
    if (result === 'refused') {
      // The store no longer knows the purchase. The period that was paid for still counts.
      const now = this.clock.now();
      await manager.update(
        Subscription,
        {accountId, purchaseId, expiresAt: LessThanOrEqual(now)},
        {
          status: 'expired',
          renewalState: 'cancelled',
          lastVerifiedAt: now,
          nextVerificationAt: null,
        },
      );
    }
  }
}
