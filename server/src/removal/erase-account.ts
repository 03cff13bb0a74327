import type {EntityManager} from 'typeorm';

import {Account} from '../accounts/account.entity.js';
import type {JobQueue} from '../jobs/job-queue.service.js';

/** Deletes the account's jobs and, through cascading foreign keys, all of its rows. */
export async function eraseAccount(
  manager: EntityManager,
  jobQueue: JobQueue,
  accountId: string,
): Promise<void> {
  await manager.delete(Account, accountId);
  await jobQueue.deleteAccountJobs(manager, accountId);
}
