import {Injectable, type OnModuleInit} from '@nestjs/common';
import {DataSource, IsNull, LessThanOrEqual} from 'typeorm';

import {Account} from '../accounts/account.entity.js';
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  addMilliseconds,
} from '../common/durations.js';
import {JobQueue} from '../jobs/job-queue.service.js';
import {Scheduler} from '../jobs/scheduler.service.js';
import {ProcessedAction} from '../triage/processed-action.entity.js';
import {UsageEvent} from '../usage/usage-event.entity.js';
import {AccountRemovalService} from './account-removal.service.js';
import {eraseAccount} from './erase-account.js';

const ABANDONMENT_MS = 3 * DAY_MS;
const RETENTION_MS = 90 * DAY_MS;

@Injectable()
export class RetentionService implements OnModuleInit {
  constructor(
    private readonly accountRemovalService: AccountRemovalService,
    private readonly dataSource: DataSource,
    private readonly jobQueue: JobQueue,
    private readonly scheduler: Scheduler,
  ) {}

  onModuleInit(): void {
    this.scheduler.registerTask({
      name: 'stop-abandoned-accounts',
      intervalMs: MINUTE_MS,
      run: now => this.stopAbandonedAccounts(now),
    });
    this.scheduler.registerTask({
      name: 'erase-unreachable-accounts',
      intervalMs: HOUR_MS,
      run: now => this.eraseUnreachableAccounts(now),
    });
    this.scheduler.registerTask({
      name: 'delete-expired-records',
      intervalMs: HOUR_MS,
      run: now => this.deleteExpiredRecords(now),
    });
  }

  /** A user who no longer has the app would not know that mail is being held. */
  private async stopAbandonedAccounts(now: Date): Promise<void> {
    const accounts = await this.dataSource.manager.findBy(Account, {
      deviceLostAt: LessThanOrEqual(addMilliseconds(now, -ABANDONMENT_MS)),
      sortingStoppedAt: IsNull(),
    });
    for (const account of accounts) {
      await this.accountRemovalService.stopSorting(account.id);
    }
  }

  /** Also ends a deletion whose Gmail steps have been refused for the whole period. */
  private async eraseUnreachableAccounts(now: Date): Promise<void> {
    const isExpired = LessThanOrEqual(addMilliseconds(now, -RETENTION_MS));
    const accounts = await this.dataSource.manager.findBy(Account, [
      {reconnectRequiredAt: isExpired},
      {deletionRequestedAt: isExpired},
    ]);
    for (const account of accounts) {
      await this.dataSource.transaction(manager =>
        eraseAccount(manager, this.jobQueue, account.id),
      );
    }
  }

  private async deleteExpiredRecords(now: Date): Promise<void> {
    const {manager} = this.dataSource;
    const cutoff = addMilliseconds(now, -RETENTION_MS);
    await manager.delete(UsageEvent, {at: LessThanOrEqual(cutoff)});
    await manager.delete(ProcessedAction, {
      processedAt: LessThanOrEqual(cutoff),
    });
    // The day after `updatedAt` keeps old mail available to Undo and to Gmail search results.
    await manager.query(
      `DELETE FROM message
       WHERE archived AND "receivedAt" <= $1 AND "updatedAt" <= $2
         AND NOT EXISTS (
           SELECT FROM label_change WHERE "accountId" = message."accountId" AND "messageId" = message.id
         )`,
      [cutoff, addMilliseconds(now, -DAY_MS)],
    );
  }
}
