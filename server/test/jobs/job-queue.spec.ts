import {randomUUID} from 'node:crypto';
import {
  afterAll,
  beforeAll,
  describe,
  expect,
  it,
  onTestFinished,
} from 'vitest';

import {JobQueue} from '../../src/jobs/job-queue.service.js';
import type {Queue} from '../../src/jobs/queue.js';
import {type TestServer, startTestServer, waitUntil} from '../support/index.js';

interface JobRun extends PromiseWithResolvers<void> {
  accountId: string;
}

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

/** Starts a queue whose jobs run until the test settles them. */
async function startQueue(maxConcurrency?: number) {
  const queue: Queue = {name: `test-${randomUUID()}`, maxConcurrency};
  const runs: JobRun[] = [];
  const jobQueue = new JobQueue(server.stack.config);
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
    enqueueAll: (accountIds: string[]) =>
      jobQueue.enqueueForAccounts(queue, accountIds),
    waitForRun: (index: number) => waitUntil(() => runs[index]),
    listJobs: () =>
      server.dataSource.query<{state: string; hasHeartbeat: boolean}[]>(
        `SELECT state, heartbeat_on > started_on AS "hasHeartbeat" FROM pgboss.job WHERE name = $1 ORDER BY state`,
        [queue.name],
      ),
  };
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
