import {Injectable, type OnModuleInit} from '@nestjs/common';
import {DataSource, type EntityManager, LessThanOrEqual} from 'typeorm';

import {Account} from '../accounts/account.entity.js';
import {CONNECTED_ACCOUNT} from '../accounts/connected-account.js';
import {createMailboxJobHandler} from '../accounts/create-mailbox-job-handler.js';
import {fetchAliasAddresses} from '../accounts/fetch-alias-addresses.js';
import {
  DAY_MS,
  HOUR_MS,
  SECOND_MS,
  addMilliseconds,
} from '../common/durations.js';
import {Clock} from '../config/clock.js';
import {Config} from '../config/config.js';
import {GmailClientFactory} from '../gmail/gmail-client.factory.js';
import {JobQueue} from '../jobs/job-queue.service.js';
import type {Queue} from '../jobs/queue.js';
import {Scheduler} from '../jobs/scheduler.service.js';
import {enqueueSync} from '../sync/sync.queue.js';

const RENEWAL_QUEUE: Queue = {
  name: 'renew-watch',
  maxConcurrency: 5,
};
const RENEWAL_INTERVAL_MS = DAY_MS;
/** A renewal that has not succeeded by then is enqueued again. */
const RENEWAL_TIMEOUT_MS = HOUR_MS;

/** Keeps each account's Gmail watch and aliases current, and reacts to its notifications. */
@Injectable()
export class WatchService implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly config: Config,
    private readonly clock: Clock,
    private readonly jobQueue: JobQueue,
    private readonly scheduler: Scheduler,
    private readonly gmailClientFactory: GmailClientFactory,
  ) {}

  async onModuleInit(): Promise<void> {
    await this.jobQueue.registerWorker(
      RENEWAL_QUEUE,
      createMailboxJobHandler(this.dataSource, this.jobQueue, account =>
        this.renewWatch(account),
      ),
    );
    this.scheduler.registerTask({
      name: 'enqueue-watch-renewals',
      intervalMs: 10 * SECOND_MS,
      run: now => this.enqueueDueRenewals(now),
    });
  }

  async enqueueRenewal(
    manager: EntityManager,
    accountId: string,
  ): Promise<void> {
    await manager.update(Account, accountId, {
      nextWatchRenewalAt: addMilliseconds(this.clock.now(), RENEWAL_TIMEOUT_MS),
    });
    await this.jobQueue.enqueue(RENEWAL_QUEUE, {accountId}, {manager});
  }

  async handleNotification(emailAddress: string): Promise<void> {
    const accounts = await this.dataSource.manager.find(Account, {
      select: {id: true},
      where: {emailAddress, ...CONNECTED_ACCOUNT},
    });
    for (const {id} of accounts) {
      await enqueueSync(this.jobQueue, id);
    }
  }

  private async enqueueDueRenewals(now: Date): Promise<void> {
    const result = await this.dataSource.manager.update(
      Account,
      {nextWatchRenewalAt: LessThanOrEqual(now), ...CONNECTED_ACCOUNT},
      {nextWatchRenewalAt: addMilliseconds(now, RENEWAL_TIMEOUT_MS)},
      {returning: ['id']},
    );
    const accounts: Pick<Account, 'id'>[] = result.raw;
    await this.jobQueue.enqueueForAccounts(
      RENEWAL_QUEUE,
      accounts.map(({id}) => id),
    );
  }

  private async renewWatch(account: Account): Promise<void> {
    const {gmailPubsubTopic} = this.config;
    const gmail = this.gmailClientFactory.createClient(account);
    const aliasAddresses = await fetchAliasAddresses(gmail, account);
    const watch = gmailPubsubTopic
      ? await gmail.startWatch(gmailPubsubTopic)
      : null;
    const now = this.clock.now();
    await this.dataSource.manager.update(Account, account.id, {
      aliasAddresses,
      watchExpiresAt: watch?.expiresAt ?? null,
      nextWatchRenewalAt: addMilliseconds(now, RENEWAL_INTERVAL_MS),
    });

    const wasWatched =
      account.watchExpiresAt !== null && account.watchExpiresAt > now;
    if (watch && !wasWatched) {
      // Mail that arrived before the watch started caused no notification.
      await enqueueSync(this.jobQueue, account.id);
    }
  }
}
