import {Scheduler} from '../src/jobs/scheduler.service.js';
import type {DevStack} from './dev-stack.js';
import {waitUntil} from './wait-until.js';

export interface IdleOptions {
  /** Defaults to all accounts. */
  accountId?: string;
  /** Counts a failed job that waits for its retry as idle. */
  ignoreRetries?: boolean;
  timeoutMs?: number;
}

async function hasPendingJobs(
  {dataSource}: Pick<DevStack, 'dataSource'>,
  {accountId, ignoreRetries}: IdleOptions,
): Promise<boolean> {
  const states = ignoreRetries
    ? ['created', 'active']
    : ['created', 'active', 'retry'];
  const jobs = await dataSource.query<unknown[]>(
    `SELECT id FROM pgboss.job
     WHERE state::text = ANY($1) AND ($2::text IS NULL OR data->>'accountId' = $2) LIMIT 1`,
    [states, accountId ?? null],
  );
  return jobs.length > 0;
}

/** Waits until no notification is being delivered and no job is queued or running. */
export async function waitUntilIdle(
  stack: Pick<DevStack, 'dataSource' | 'fakes'>,
  options: IdleOptions = {},
): Promise<void> {
  const {pubSub} = stack.fakes;
  await waitUntil(
    async () => {
      // A notification that is delivered during the query can enqueue a job that the query misses.
      const {isIdle, requestCount} = pubSub;
      return (
        isIdle &&
        !(await hasPendingJobs(stack, options)) &&
        pubSub.requestCount === requestCount
      );
    },
    {
      timeoutMs: options.timeoutMs,
      description: 'all jobs are finished (LOG_LEVEL=warn logs failing jobs)',
    },
  );
}

const tickCounters = new WeakMap<Scheduler, {count: number}>();

function getTickCounter(scheduler: Scheduler): {count: number} {
  const existingCounter = tickCounters.get(scheduler);
  if (existingCounter) {
    return existingCounter;
  }
  const counter = {count: 0};
  scheduler.registerTask({
    name: 'count-ticks',
    intervalMs: 0,
    run: async () => {
      counter.count += 1;
    },
  });
  tickCounters.set(scheduler, counter);
  return counter;
}

/** Waits until every scheduled task that is due has run, and the resulting jobs have had their first attempt. */
export async function waitForDueWork(stack: DevStack): Promise<void> {
  const counter = getTickCounter(stack.app.get(Scheduler));
  // The first tick may have started before this call.
  const expectedCount = counter.count + 2;
  await waitUntil(() => counter.count >= expectedCount);
  await waitUntilIdle(stack, {ignoreRetries: true});
}
