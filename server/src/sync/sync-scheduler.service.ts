import {Injectable, type OnModuleInit} from '@nestjs/common';
import {DataSource} from 'typeorm';

import {SECOND_MS} from '../common/durations.js';
import {Config} from '../config/config.js';
import {JobQueue} from '../jobs/job-queue.service.js';
import {Scheduler} from '../jobs/scheduler.service.js';
import {SYNC_PRIORITY, SYNC_QUEUE} from './sync.queue.js';

const IS_CONNECTED =
  '"gmailHistoryId" IS NOT NULL AND "reconnectRequiredAt" IS NULL';

/**
 * Each due time enqueues once, because a job per tick would bypass the queue's
 * backoff while Gmail is failing. Retries and the poll take over from there.
 */
const ACCOUNTS_WITH_DUE_WORK = `
  SELECT id FROM account
  JOIN (
    SELECT "accountId", max("dueAt") AS "dueAt" FROM (
      SELECT "accountId", "heldUntil" AS "dueAt" FROM message
      UNION ALL SELECT "accountId", "retryAt" FROM pending_read
      UNION ALL SELECT "accountId", "expiresAt" FROM label_write WHERE NOT confirmed
    ) AS work
    WHERE "dueAt" <= $1 GROUP BY "accountId"
  ) AS due_work ON "accountId" = id
  WHERE ${IS_CONNECTED} AND "dueAt" > coalesce("lastScheduledAt", '-infinity')`;

/** A sync that a notification or a user action caused counts as a poll. */
const ACCOUNTS_TO_POLL = `
  SELECT id FROM account
  WHERE (${IS_CONNECTED} OR "deletionRequestedAt" IS NOT NULL)
    AND greatest("lastScheduledAt", "lastSyncedAt", '-infinity') <= $1::timestamptz - make_interval(secs => $2::integer)
  ORDER BY "lastScheduledAt" NULLS FIRST
  -- Spreads the polls that are all due at once after downtime.
  LIMIT (SELECT greatest(100, 1.25 * count(*) / $2::integer) FROM account)`;

@Injectable()
export class SyncSchedulerService implements OnModuleInit {
  constructor(
    private readonly config: Config,
    private readonly dataSource: DataSource,
    private readonly jobQueue: JobQueue,
    private readonly scheduler: Scheduler,
  ) {}

  onModuleInit(): void {
    this.scheduler.registerTask({
      name: 'enqueue-syncs',
      intervalMs: SECOND_MS,
      run: async now => {
        await this.enqueueSyncs(
          ACCOUNTS_WITH_DUE_WORK,
          [now],
          SYNC_PRIORITY.release,
        );
        await this.enqueueSyncs(
          ACCOUNTS_TO_POLL,
          [now, this.config.pollIntervalSeconds],
          SYNC_PRIORITY.poll,
        );
      },
    });
  }

  /** `parameters` starts with the current time. A locked account is picked up by a later tick. */
  private enqueueSyncs(
    accountsQuery: string,
    parameters: [Date, ...unknown[]],
    priority: number,
  ): Promise<void> {
    return this.dataSource.transaction(async manager => {
      const [accounts] = await manager.query<[{id: string}[]]>(
        `UPDATE account SET "lastScheduledAt" = $1
         WHERE id IN (${accountsQuery} FOR NO KEY UPDATE OF account SKIP LOCKED)
         RETURNING id`,
        parameters,
      );
      await this.jobQueue.enqueueForAccounts(
        SYNC_QUEUE,
        accounts.map(account => account.id),
        {manager, priority},
      );
    });
  }
}
