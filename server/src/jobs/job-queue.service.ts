import {
  type BeforeApplicationShutdown,
  Injectable,
  Logger,
  type OnApplicationBootstrap,
  type OnModuleInit,
} from '@nestjs/common';
import {type Db, PgBoss} from 'pg-boss';
import type {EntityManager} from 'typeorm';

import {Config} from '../config/config.js';
import type {JobHandler, JobPayload, Queue} from './queue.js';

/** Ten retries, doubling from 1 s to a cap of 60 s, span about five minutes. */
const QUEUE_OPTIONS = {
  notify: true,
  heartbeatSeconds: 10,
  retryLimit: 10,
  retryDelay: 1,
  retryBackoff: true,
  retryDelayMax: 60,
  deleteAfterSeconds: 60,
};

export interface EnqueueOptions {
  /** Commits the job with this manager's transaction. */
  manager?: EntityManager;
  priority?: number;
}

function adaptTransaction(manager: EntityManager | undefined): Db | undefined {
  const queryRunner = manager?.queryRunner;
  return (
    queryRunner && {
      executeSql: async (text, values) => ({
        rows: (await queryRunner.query(text, values, true)).records,
      }),
    }
  );
}

@Injectable()
export class JobQueue
  implements OnModuleInit, OnApplicationBootstrap, BeforeApplicationShutdown
{
  private readonly logger = new Logger(JobQueue.name);
  private readonly boss: PgBoss;
  private readonly workerStarters: (() => Promise<unknown>)[] = [];

  constructor(private readonly config: Config) {
    this.boss = new PgBoss({
      connectionString: config.databaseUrl,
      max: config.databasePoolSize,
      useListenNotify: true,
      schedule: false,
      superviseIntervalSeconds: 5,
      monitorIntervalSeconds: 5,
      maintenanceIntervalSeconds: 60,
    });
    this.boss.on('error', error =>
      this.logger.error({err: error}, 'Job queue error'),
    );
  }

  async onModuleInit(): Promise<void> {
    await this.boss.start();
  }

  /** Workers start only once every queue exists, because a job may enqueue to any of them. */
  async onApplicationBootstrap(): Promise<void> {
    if (this.config.processRole !== 'api') {
      await Promise.all(this.workerStarters.map(startWorker => startWorker()));
    }
  }

  async beforeApplicationShutdown(): Promise<void> {
    await this.boss.stop({graceful: true});
  }

  /** Creates the queue and names its handler. Call it from `onModuleInit`. */
  async registerWorker<Payload extends JobPayload>(
    queue: Queue<Payload>,
    handler: JobHandler<Payload>,
  ): Promise<void> {
    await this.boss.createQueue(queue.name, {
      ...QUEUE_OPTIONS,
      policy: queue.isCoalesced ? 'stately' : 'standard',
    });
    this.workerStarters.push(() => this.startWorker(queue, handler));
  }

  /** Guarantees a run that starts after the caller's transaction commits. */
  async enqueue<Payload extends JobPayload>(
    queue: Queue<Payload>,
    payload: Payload,
    {manager, priority = 0}: EnqueueOptions = {},
  ): Promise<void> {
    const options = {db: adaptTransaction(manager), priority};
    if (!queue.isCoalesced) {
      await this.boss.send(queue.name, payload, options);
      return;
    }
    // `upsert` locks the waiting job until the commit. It returns no job when a
    // worker took that job first, and that run would not see this transaction.
    let jobIds: string[] = [];
    while (jobIds.length === 0) {
      ({jobs: jobIds} = await this.boss.upsert(queue.name, payload, {
        ...options,
        singletonKey: payload.accountId,
      }));
    }
  }

  /** Adds a job for each account that has none waiting; a waiting job keeps its priority. */
  async enqueueForAccounts(
    queue: Queue,
    accountIds: string[],
    {manager, priority = 0}: EnqueueOptions = {},
  ): Promise<void> {
    if (accountIds.length === 0) {
      return;
    }
    const jobs = accountIds.map(accountId => ({
      data: {accountId},
      singletonKey: accountId,
      priority,
    }));
    await this.boss.insert(queue.name, jobs, {db: adaptTransaction(manager)});
  }

  async deleteAccountJobs(
    manager: EntityManager,
    accountId: string,
  ): Promise<void> {
    const db = adaptTransaction(manager);
    for (const {name} of await this.boss.getQueues()) {
      const jobs = await this.boss.findJobs(name, {data: {accountId}, db});
      if (jobs.length > 0) {
        await this.boss.deleteJob(
          name,
          jobs.map(job => job.id),
          {db},
        );
      }
    }
  }

  private startWorker<Payload extends JobPayload>(
    queue: Queue<Payload>,
    handler: JobHandler<Payload>,
  ): Promise<string> {
    const options = {
      localConcurrency: Math.min(
        queue.maxConcurrency ?? Infinity,
        this.config.jobConcurrency,
      ),
      pollingIntervalSeconds: 1,
      notifyPollingIntervalSeconds: 1,
      burstWhenBatchFull: true,
    };
    return this.boss.work<Payload>(queue.name, options, async jobs => {
      for (const {data} of jobs) {
        await handler(data).catch((error: unknown) => {
          this.logger.warn(
            {err: error, queueName: queue.name, accountId: data.accountId},
            'Job failed',
          );
          // pg-boss stores the thrown error, whose properties can hold mail text.
          throw new Error(`Job in queue ${queue.name} failed`);
        });
      }
    });
  }
}
