import {
  type BeforeApplicationShutdown,
  Injectable,
  Logger,
  type OnApplicationBootstrap,
  type OnApplicationShutdown,
  type OnModuleInit,
} from '@nestjs/common';
import {type Db, PgBoss} from 'pg-boss';
import type {EntityManager} from 'typeorm';

import {Config} from '../config/config.js';
import {HEARTBEAT_TIMEOUT_SECONDS, QueueWorker} from './queue-worker.js';
import type {JobHandler, JobPayload, Queue} from './queue.js';

/** The payload names the queue that has a new job. */
const NOTIFICATION_CHANNEL = 'job_enqueued';

/** Ten retries, doubling from 1 s to a cap of 60 s, span about five minutes. */
const QUEUE_OPTIONS = {
  policy: 'stately',
  heartbeatSeconds: HEARTBEAT_TIMEOUT_SECONDS,
  retryLimit: 10,
  retryDelay: 1,
  retryBackoff: true,
  retryDelayMax: 60,
  deleteAfterSeconds: 60,
};

export interface EnqueueOptions {
  /** Commits the job with this manager's transaction. */
  manager?: EntityManager;
  /** Without one, a new job has priority 0 and a waiting job keeps its own. */
  priority?: number;
}

/** In a transaction, PostgreSQL delivers the notification at the commit. */
async function notifyWorkers(db: Db, queue: Queue): Promise<void> {
  await db.executeSql('SELECT pg_notify($1, $2)', [
    NOTIFICATION_CHANNEL,
    queue.name,
  ]);
}

@Injectable()
export class JobQueue
  implements
    OnModuleInit,
    OnApplicationBootstrap,
    BeforeApplicationShutdown,
    OnApplicationShutdown
{
  private readonly logger = new Logger(JobQueue.name);
  private readonly boss: PgBoss;
  private readonly workersByQueueName = new Map<string, QueueWorker>();
  private listener?: {close(): Promise<void>};

  constructor(private readonly config: Config) {
    this.boss = new PgBoss({
      connectionString: config.databaseUrl,
      max: config.databasePoolSize,
      // A database crash can then repeat a job, or lose one that a scheduled task
      // enqueues again. Jobs that are enqueued in a transaction stay durable.
      options: '-c synchronous_commit=off -c jit=off',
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
    if (this.config.processRole === 'api') {
      return;
    }
    const workers = this.workersByQueueName;
    this.listener = await this.boss.getDb().listen?.(
      NOTIFICATION_CHANNEL,
      queueName => workers.get(queueName)?.requestFetch(),
      () => workers.forEach(worker => worker.requestFetch()),
    );
    workers.forEach(worker => worker.start());
  }

  async beforeApplicationShutdown(): Promise<void> {
    await Promise.all(
      this.workersByQueueName.values().map(worker => worker.stop()),
    );
  }

  /** Runs after the HTTP server has closed, because a request in flight may still enqueue. */
  async onApplicationShutdown(): Promise<void> {
    await this.listener?.close();
    await this.boss.stop();
  }

  /** Creates the queue and names its handler. Call it from `onModuleInit`. */
  async registerWorker(queue: Queue, handler: JobHandler): Promise<void> {
    await this.boss.createQueue(queue.name, QUEUE_OPTIONS);
    const concurrency = Math.min(
      queue.maxConcurrency ?? Infinity,
      this.config.jobConcurrency,
    );
    this.workersByQueueName.set(
      queue.name,
      new QueueWorker(this.boss, queue.name, concurrency, handler),
    );
  }

  /** Guarantees a run that starts after the caller's transaction commits. */
  async enqueue(
    queue: Queue,
    payload: JobPayload,
    {manager, priority}: EnqueueOptions = {},
  ): Promise<void> {
    const db = this.getConnection(manager);
    // `upsert` locks the waiting job until the commit. It returns no job when a
    // worker took that job first, and that run would not see this transaction.
    let jobIds: string[] = [];
    while (jobIds.length === 0) {
      ({jobs: jobIds} = await this.boss.upsert(queue.name, payload, {
        db,
        ...(priority !== undefined && {priority}),
        singletonKey: payload.accountId,
      }));
    }
    await notifyWorkers(db, queue);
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
    const db = this.getConnection(manager);
    await this.boss.insert(queue.name, jobs, {db});
    await notifyWorkers(db, queue);
  }

  async deleteAccountJobs(
    manager: EntityManager,
    accountId: string,
  ): Promise<void> {
    const db = this.getConnection(manager);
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

  /** Outside a transaction, the explicit connection keeps pg-boss from opening one for each call. */
  private getConnection(manager: EntityManager | undefined): Db {
    const queryRunner = manager?.queryRunner;
    return {
      executeSql: async (text, values) =>
        queryRunner
          ? {rows: (await queryRunner.query(text, values, true)).records}
          : this.boss.getDb().executeSql(text, values),
    };
  }
}
