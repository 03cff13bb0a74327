import type {EntityManager} from 'typeorm';

import type {JobQueue} from '../jobs/job-queue.service.js';
import type {Queue} from '../jobs/queue.js';

export const SYNC_QUEUE: Queue = {name: 'sync-mailbox'};

/** Keeps a mass release or the poll from delaying Now pushes. */
export const SYNC_PRIORITY = {poll: 0, release: 1, immediate: 2};

/** Requests a sync for a notification or a user action, in `manager`'s transaction if given. */
export function enqueueSync(
  jobQueue: JobQueue,
  accountId: string,
  manager?: EntityManager,
): Promise<void> {
  return jobQueue.enqueue(
    SYNC_QUEUE,
    {accountId},
    {manager, priority: SYNC_PRIORITY.immediate},
  );
}
