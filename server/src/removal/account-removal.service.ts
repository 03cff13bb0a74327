import {Injectable} from '@nestjs/common';
import {DataSource, IsNull, Not} from 'typeorm';

import {Account} from '../accounts/account.entity.js';
import {lockAccount} from '../accounts/lock-account.js';
import {SECOND_MS} from '../common/durations.js';
import {pollUntil} from '../common/poll-until.js';
import {Clock} from '../config/clock.js';
import {JobQueue} from '../jobs/job-queue.service.js';
import {enqueueSync} from '../sync/sync.queue.js';
import {HoldsService} from '../triage/holds.service.js';

const REMOVAL_WAIT_TIMEOUT_MS = 5 * SECOND_MS;

type RemovalRequest = Partial<
  Pick<Account, 'labelRemovalRequestedAt' | 'deletionRequestedAt'>
>;

/**
 * Records requests to stop sorting. The sync carries them out, so they cannot
 * race a hold and they resume after a crash.
 */
@Injectable()
export class AccountRemovalService {
  constructor(
    private readonly clock: Clock,
    private readonly dataSource: DataSource,
    private readonly holdsService: HoldsService,
    private readonly jobQueue: JobQueue,
  ) {}

  /** Turns sorting off and releases all held mail. */
  stopSorting(accountId: string, request: RemovalRequest = {}): Promise<void> {
    return this.dataSource.transaction(async manager => {
      await lockAccount(manager, accountId);
      await manager.update(Account, accountId, {
        ...request,
        sortingStoppedAt: this.clock.now(),
      });
      await this.holdsService.releaseMessages(manager, accountId);
      await enqueueSync(this.jobQueue, accountId, manager);
    });
  }

  resumeSorting(accountId: string): Promise<void> {
    return this.dataSource.transaction(async manager => {
      await manager.update(
        Account,
        {id: accountId, deletionRequestedAt: IsNull()},
        {sortingStoppedAt: null, labelRemovalRequestedAt: null},
      );
      await enqueueSync(this.jobQueue, accountId, manager);
    });
  }

  async removeLabels(accountId: string): Promise<void> {
    await this.stopSorting(accountId, {
      labelRemovalRequestedAt: this.clock.now(),
    });
    await this.waitForRequest(accountId, 'labelRemovalRequestedAt');
  }

  async deleteAccount(accountId: string): Promise<void> {
    const now = this.clock.now();
    await this.stopSorting(accountId, {
      labelRemovalRequestedAt: now,
      deletionRequestedAt: now,
    });
    await this.waitForRequest(accountId, 'deletionRequestedAt');
  }

  private waitForRequest(
    accountId: string,
    column: keyof RemovalRequest,
  ): Promise<void> {
    const isPending = () =>
      this.dataSource.manager.existsBy(Account, {
        id: accountId,
        [column]: Not(IsNull()),
      });
    return pollUntil(async () => !(await isPending()), REMOVAL_WAIT_TIMEOUT_MS);
  }
}
