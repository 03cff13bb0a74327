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
import {JobDataSource} from '../database/job-data-source.js';
import {
  NOTIFICATION_CHANNEL,
  analyzeJobTable,
  executeSql,
  notifyWorkers,
  updateWaitingJob,
} from './job-statements.js';
import {HEARTBEAT_TIMEOUT_SECONDS, QueueWorker} from './queue-worker.js';
import type {JobHandler, JobPayload, Queue} from './queue.js';

/** An insert of this many jobs outdates the planner's statistics. */
const BULK_JOB_COUNT = 1000;
/** pg-boss's own pool serves heartbeats, failures and other infrequent statements. */
const MAINTENANCE_POOL_SIZE = 2;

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

  constructor(
    private readonly config: Config,
    private readonly jobDataSource: JobDataSource,
  ) {
    this.boss = new PgBoss({
      connectionString: config.databaseUrl,
      max: MAINTENANCE_POOL_SIZE,
      options: '-c jit=off',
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
      new QueueWorker(
        this.boss,
        this.createSqlExecutor(),
        queue.name,
        concurrency,
        handler,
      ),
    );
  }

  /** Guarantees a run that starts after the caller's transaction commits. */
  async enqueue(
    queue: Queue,
    payload: JobPayload,
    {manager, priority}: EnqueueOptions = {},
  ): Promise<void> {
    const db = this.createSqlExecutor(manager);
    const {accountId} = payload;
    // Neither statement takes effect when another request inserts the job between them.
    let isEnqueued = false;
    while (!isEnqueued) {
      isEnqueued =
        (await updateWaitingJob(db, queue, accountId, priority)) ||
        (await this.boss.send(queue.name, payload, {
          db,
          priority: priority ?? 0,
          singletonKey: accountId,
        })) !== null;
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
    const db = this.createSqlExecutor(manager);
    await this.boss.insert(queue.name, jobs, {db});
    if (jobs.length >= BULK_JOB_COUNT) {
      await analyzeJobTable(db);
    }
    await notifyWorkers(db, queue);
  }

  async deleteAccountJobs(
    manager: EntityManager,
    accountId: string,
  ): Promise<void> {
    const db = this.createSqlExecutor(manager);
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

  /** Runs pg-boss's statements in the transaction of `manager`, or else each on a pooled connection. */
  private createSqlExecutor(manager?: EntityManager): Db {
    return {
      executeSql: async (text, values) => {
        if (manager?.queryRunner) {
          return executeSql(manager.queryRunner, text, values);
        }
        await using queryRunner = this.jobDataSource.createQueryRunner();
        return await executeSql(queryRunner, text, values);
      },
    };
  }
}
