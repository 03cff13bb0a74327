import type {DataSource} from 'typeorm';

import {isGmailError} from '../gmail/gmail-error.js';
import type {JobQueue} from '../jobs/job-queue.service.js';
import type {JobHandler} from '../jobs/queue.js';
import {enqueueSync} from '../sync/sync.queue.js';
import {Account} from './account.entity.js';
import {CONNECTED_ACCOUNT} from './connected-account.js';

/**
 * Wraps a job that reads a mailbox. It skips an account that is not connected,
 * and leaves a revoked grant to the sync, which sets the reconnect state.
 */
export function createMailboxJobHandler(
  dataSource: DataSource,
  jobQueue: JobQueue,
  runJob: (account: Account) => Promise<void>,
): JobHandler {
  return async ({accountId}) => {
    const account = await dataSource.manager.findOneBy(Account, {
      id: accountId,
      ...CONNECTED_ACCOUNT,
    });
    if (!account) {
      return;
    }
    try {
      await runJob(account);
    } catch (error) {
      if (!isGmailError(error, 'grantRevoked')) {
        throw error;
      }
      await enqueueSync(jobQueue, accountId);
    }
  };
}
