import {Logger} from '@nestjs/common';
import {withTimeout} from 'es-toolkit';
import {setTimeout} from 'node:timers/promises';
import type {Db, Job, PgBoss} from 'pg-boss';

import {SECOND_MS} from '../common/durations.js';
import type {JobHandler, JobPayload} from './queue.js';

/** pg-boss retries an active job that has had no heartbeat for this long. */
export const HEARTBEAT_TIMEOUT_SECONDS = 10;
const HEARTBEAT_INTERVAL_MS = (HEARTBEAT_TIMEOUT_SECONDS * SECOND_MS) / 4;
/** Finds the retries that are due and the jobs whose notification was lost. */
const POLL_INTERVAL_MS = SECOND_MS / 2;
/** Under load, the jobs that end or arrive within this time share one delete and one fetch. */
const MIN_FETCH_INTERVAL_MS = 10;
/** pg-boss writes the batch size into the statement, so each size is prepared separately. */
const MAX_BATCH_SIZE = 10;
const SHUTDOWN_TIMEOUT_MS = 30 * SECOND_MS;

/**
 * Runs one queue's jobs, which a single loop fetches and deletes in batches.
 * `boss.work` queries once per slot on every notification.
 */
export class QueueWorker {
  private readonly logger = new Logger(QueueWorker.name);
  private readonly runningJobs = new Set<Job<JobPayload>>();
  /** Completed jobs block their accounts' next jobs until they are deleted. */
  private readonly completedJobs = new Set<Job<JobPayload>>();
  private fetchRequest = Promise.withResolvers<void>();
  private fetchLoop?: Promise<void>;
  private timers: NodeJS.Timeout[] = [];
  private isStopping = false;

  constructor(
    private readonly boss: PgBoss,
    private readonly db: Db,
    private readonly queueName: string,
    private readonly concurrency: number,
    private readonly handler: JobHandler,
  ) {}

  start(): void {
    this.fetchLoop = this.runFetchLoop();
    this.requestFetch();
    this.timers = [
      setInterval(() => this.requestFetch(), POLL_INTERVAL_MS),
      setInterval(() => this.sendHeartbeats(), HEARTBEAT_INTERVAL_MS),
    ];
  }

  /** Lets the active jobs finish. One that outlasts the timeout is retried once its heartbeat is missed. */
  async stop(): Promise<void> {
    this.isStopping = true;
    this.requestFetch();
    await withTimeout(async () => this.fetchLoop, SHUTDOWN_TIMEOUT_MS).catch(
      this.logQueueError,
    );
    this.timers.forEach(timer => clearInterval(timer));
  }

  /** Requests that arrive during a fetch share the next one. */
  requestFetch(): void {
    this.fetchRequest.resolve();
  }

  private async runFetchLoop(): Promise<void> {
    while (
      !this.isStopping ||
      this.runningJobs.size + this.completedJobs.size > 0
    ) {
      await this.fetchRequest.promise;
      this.fetchRequest = Promise.withResolvers();
      const minInterval = setTimeout(MIN_FETCH_INTERVAL_MS);
      await this.deleteCompletedJobs().catch(this.logQueueError);
      await this.fillFreeSlots().catch(this.logQueueError);
      await minInterval;
    }
  }

  private async deleteCompletedJobs(): Promise<void> {
    const jobs = [...this.completedJobs];
    if (jobs.length > 0) {
      await this.boss.deleteJob(this.queueName, jobs, {db: this.db});
      jobs.forEach(job => this.completedJobs.delete(job));
    }
  }

  private async fillFreeSlots(): Promise<void> {
    const batchSize = Math.min(
      this.concurrency - this.runningJobs.size,
      MAX_BATCH_SIZE,
    );
    if (batchSize === 0 || this.isStopping) {
      return;
    }
    const jobs = await this.boss.fetch<JobPayload>(this.queueName, {
      batchSize,
      db: this.db,
    });
    if (jobs.length === batchSize) {
      this.requestFetch();
    }
    for (const job of jobs) {
      this.runningJobs.add(job);
      void this.runJob(job)
        .catch(this.logQueueError)
        .finally(() => {
          this.runningJobs.delete(job);
          // Also starts the job of the same account that waited for this one.
          this.requestFetch();
        });
    }
  }

  private async runJob(job: Job<JobPayload>): Promise<void> {
    const {queueName} = this;
    try {
      await this.handler(job.data);
      this.completedJobs.add(job);
    } catch (error) {
      this.logger.warn(
        {err: error, queueName, accountId: job.data.accountId},
        'Job failed',
      );
      // The error is not stored with the job, because its properties can hold mail text.
      await this.boss.fail(queueName, job);
    }
  }

  private sendHeartbeats(): void {
    if (this.runningJobs.size > 0) {
      this.boss
        .touch(this.queueName, [...this.runningJobs])
        .catch(this.logQueueError);
    }
  }

  private readonly logQueueError = (error: unknown): void => {
    this.logger.error(
      {err: error, queueName: this.queueName},
      'Job queue error',
    );
  };
}
