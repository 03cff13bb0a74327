import {Injectable} from '@nestjs/common';
import {DataSource} from 'typeorm';

import {Account} from '../accounts/account.entity.js';
import {SECOND_MS} from '../common/durations.js';
import {pollUntil} from '../common/poll-until.js';
import {Clock} from '../config/clock.js';
import {JobQueue} from '../jobs/job-queue.service.js';
import {enqueueSync} from './sync.queue.js';

const SYNC_WAIT_TIMEOUT_MS = 3 * SECOND_MS;

@Injectable()
export class SyncRequestsService {
  constructor(
    private readonly clock: Clock,
    private readonly dataSource: DataSource,
    private readonly jobQueue: JobQueue,
  ) {}

  /** Waits briefly for new mail to be stored. A slower sync continues in the background. */
  async syncAndWait(accountId: string): Promise<void> {
    const requestedAt = this.clock.now();
    await enqueueSync(this.jobQueue, accountId);
    await pollUntil(async () => {
      const account = await this.dataSource.manager.findOneBy(Account, {
        id: accountId,
      });
      if (!account?.gmailHistoryId || account.reconnectRequiredAt) {
        return true;
      }
      return (
        account.lastSyncedAt !== null && account.lastSyncedAt >= requestedAt
      );
    }, SYNC_WAIT_TIMEOUT_MS);
  }
}
