import {range} from 'es-toolkit';
import {randomUUID} from 'node:crypto';
import type {EntityManager} from 'typeorm';
import {
  afterAll,
  beforeAll,
  describe,
  expect,
  it,
  onTestFinished,
} from 'vitest';

import {JobDataSource} from '../../src/database/job-data-source.js';
import {JobQueue} from '../../src/jobs/job-queue.service.js';
import type {Queue} from '../../src/jobs/queue.js';
import {type TestServer, startTestServer, waitUntil} from '../support/index.js';

interface JobRun extends PromiseWithResolvers<void> {
  accountId: string;
}

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({environment: {JOB_CONCURRENCY: '25'}});
});
afterAll(() => server.close());

/** Starts a queue whose jobs run until the test settles them. */
async function startQueue(maxConcurrency?: number) {
  const queue: Queue = {name: `test-${randomUUID()}`, maxConcurrency};
  const runs: JobRun[] = [];
  const jobQueue = new JobQueue(
    server.stack.config,
    server.stack.app.get(JobDataSource),
  );
  await jobQueue.onModuleInit();
  await jobQueue.registerWorker(queue, ({accountId}) => {
    const run = {accountId, ...Promise.withResolvers<void>()};
    runs.push(run);
    return run.promise;
  });
  await jobQueue.onApplicationBootstrap();
  onTestFinished(async () => {
    const workersStopped = jobQueue.beforeApplicationShutdown();
    runs.forEach(run => run.resolve());
    await workersStopped;
    await jobQueue.onApplicationShutdown();
  });

  return {
    enqueue: (accountId: string, priority?: number) =>
      jobQueue.enqueue(queue, {accountId}, {priority}),
    enqueueInTransaction: (manager: EntityManager, accountId: string) =>
      jobQueue.enqueue(queue, {accountId}, {manager}),
    enqueueAll: (accountIds: string[]) =>
      jobQueue.enqueueForAccounts(queue, accountIds),
    stopWorkers: () => void jobQueue.beforeApplicationShutdown(),
    waitForRun: (index: number) => waitUntil(() => runs[index]),
    listJobs: () =>
      server.dataSource.query<{state: string; hasHeartbeat: boolean}[]>(
        `SELECT state, heartbeat_on > started_on AS "hasHeartbeat" FROM pgboss.job WHERE name = $1 ORDER BY state`,
        [queue.name],
      ),
  };
}

async function countJobRowsRead(manager: EntityManager) {
  const [{rowCount}] = await manager.query(
    `SELECT sum(seq_tup_read + idx_tup_fetch)::int AS "rowCount"
     FROM pg_stat_xact_user_tables WHERE schemaname = 'pgboss'`,
  );
  return rowCount;
}

describe('a queue', () => {
  it('runs at most maxConcurrency jobs at once', async () => {
    const queue = await startQueue(2);

    await queue.enqueueAll(['first', 'second', 'third']);
    await queue.waitForRun(1);

    expect(await queue.listJobs()).toMatchObject([
      {state: 'created'},
      {state: 'active'},
      {state: 'active'},
    ]);
  });

  it("starts an account's next job only after its running one", async () => {
    const queue = await startQueue();
    await queue.enqueue('busy');
    const firstRun = await queue.waitForRun(0);

    await queue.enqueue('busy');
    await queue.enqueue('other');
    expect(await queue.waitForRun(1)).toMatchObject({accountId: 'other'});
    firstRun.resolve();

    expect(await queue.waitForRun(2)).toMatchObject({accountId: 'busy'});
  });

  it('gives a free slot to the highest priority', async () => {
    const queue = await startQueue(1);
    await queue.enqueue('running');
    const firstRun = await queue.waitForRun(0);
    await queue.enqueue('low', 0);
    await queue.enqueue('high', 1);

    firstRun.resolve();

    expect(await queue.waitForRun(1)).toMatchObject({accountId: 'high'});
  });

  it("keeps a waiting job's priority when a later request names none", async () => {
    const queue = await startQueue(1);
    await queue.enqueue('running');
    const firstRun = await queue.waitForRun(0);
    await queue.enqueue('low');
    await queue.enqueue('high', 1);

    await queue.enqueue('high');
    firstRun.resolve();

    expect(await queue.waitForRun(1)).toMatchObject({accountId: 'high'});
  });

  it('runs more jobs at once than one fetch returns', async () => {
    const queue = await startQueue(25);

    await queue.enqueueAll(range(25).map(String));

    expect(await queue.waitForRun(24)).toBeDefined();
  });

  it('does not start a waiting job while a transaction that requested it is open', async () => {
    const queue = await startQueue(1);
    await queue.enqueue('running');
    const firstRun = await queue.waitForRun(0);
    await queue.enqueue('locked');
    await queue.enqueue('later');

    const secondRun = await server.dataSource.transaction(async manager => {
      await queue.enqueueInTransaction(manager, 'locked');
      firstRun.resolve();
      return queue.waitForRun(1);
    });

    expect(secondRun).toMatchObject({accountId: 'later'});
  });

  it('reads a backlog at most once per enqueue when the statistics predate it', async () => {
    const backlogSize = 500;
    const otherQueue = await startQueue(1);
    await otherQueue.enqueueAll(range(30).map(String));
    await server.dataSource.query('ANALYZE pgboss.job');
    const queue = await startQueue(1);
    await queue.enqueueAll(range(backlogSize).map(String));

    const rowCount = await server.dataSource.transaction(async manager => {
      const initialCount = await countJobRowsRead(manager);
      await queue.enqueueInTransaction(manager, 'new');
      return (await countJobRowsRead(manager)) - initialCount;
    });

    expect(rowCount).toBeLessThan(2 * backlogSize);
  });

  it('deletes a completed job during shutdown without waiting for slower ones', async () => {
    const queue = await startQueue();
    await queue.enqueueAll(['first', 'second']);
    const secondRun = await queue.waitForRun(1);

    queue.stopWorkers();
    secondRun.resolve();

    await expect.poll(queue.listJobs, {timeout: 5000}).toHaveLength(1);
  });

  it('retries a failed job', async () => {
    const queue = await startQueue();
    await queue.enqueue('failing');

    (await queue.waitForRun(0)).reject(new Error('Handler failed'));

    expect(await queue.waitForRun(1)).toMatchObject({accountId: 'failing'});
  });

  it('sends heartbeats for a running job', async () => {
    const queue = await startQueue();

    await queue.enqueue('slow');

    await expect
      .poll(queue.listJobs, {timeout: 20_000})
      .toEqual([{state: 'active', hasHeartbeat: true}]);
  });
});
