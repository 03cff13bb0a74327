import {Injectable, type OnModuleInit} from '@nestjs/common';
import {DataSource, IsNull, LessThanOrEqual, Not, Or} from 'typeorm';

import {Account} from '../accounts/account.entity.js';
import {MINUTE_MS} from '../common/durations.js';
import {Clock} from '../config/clock.js';
import {JobQueue} from '../jobs/job-queue.service.js';
import type {Queue} from '../jobs/queue.js';
import {Scheduler} from '../jobs/scheduler.service.js';
import {computeNextSuggestionRun} from './compute-next-suggestion-run.js';
import {SuggestionRefreshService} from './suggestion-refresh.service.js';

const SUGGESTIONS_QUEUE: Queue = {
  name: 'refresh-suggestions',
  maxConcurrency: 2,
};

/** Refreshes each account's suggestions once a night, in the account's timezone. */
@Injectable()
export class NightlySuggestionsService implements OnModuleInit {
  constructor(
    private readonly refreshService: SuggestionRefreshService,
    private readonly scheduler: Scheduler,
    private readonly jobQueue: JobQueue,
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  async onModuleInit(): Promise<void> {
    await this.jobQueue.registerWorker(SUGGESTIONS_QUEUE, ({accountId}) =>
      this.runForAccount(accountId),
    );
    this.scheduler.registerTask({
      name: 'enqueue-due-suggestions',
      intervalMs: MINUTE_MS,
      run: now => this.enqueueDueAccounts(now),
    });
  }

  private async enqueueDueAccounts(now: Date): Promise<void> {
    const accounts = await this.dataSource.manager.find(Account, {
      select: {id: true},
      where: {
        nextSuggestionsAt: Or(IsNull(), LessThanOrEqual(now)),
        setupCompletedAt: Not(IsNull()),
        deletionRequestedAt: IsNull(),
      },
    });
    await this.jobQueue.enqueueForAccounts(
      SUGGESTIONS_QUEUE,
      accounts.map(account => account.id),
    );
  }

  private async runForAccount(id: string): Promise<void> {
    const {manager} = this.dataSource;
    const account = await manager.findOneBy(Account, {id});
    if (!account) {
      return;
    }
    const now = this.clock.now();
    await this.refreshService.refreshSuggestions(account, now);
    await manager.update(
      Account,
      {id},
      {nextSuggestionsAt: computeNextSuggestionRun(now, account.timezone)},
    );
  }
}
