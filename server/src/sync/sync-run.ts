import type {DataSource, EntityManager} from 'typeorm';

import {Account} from '../accounts/account.entity.js';
import {lockAccount} from '../accounts/lock-account.js';
import type {GmailClient} from '../gmail/gmail-client.js';
import type {PendingWork} from './pending-work.js';

export class SupersededRunError extends Error {
  constructor(accountId: string) {
    super(`A newer sync run has started for account ${accountId}`);
  }
}

/** One execution of the sync job. All of its writes check the account's fencing token. */
export class SyncRun {
  constructor(
    private readonly dataSource: DataSource,
    /** The account as it was at the start of the run. */
    readonly account: Account,
    readonly pendingWork: PendingWork,
    readonly gmail: GmailClient,
    readonly startedAt: Date,
  ) {}

  /** For reads outside a transaction. */
  get reader(): EntityManager {
    return this.dataSource.manager;
  }

  /** Runs `work` with the account locked and freshly read. */
  runTransaction<Result>(
    work: (manager: EntityManager, account: Account) => Promise<Result>,
  ): Promise<Result> {
    return this.dataSource.transaction(async manager => {
      const account = await lockAccount(manager, this.account.id);
      if (account.syncFencingToken !== this.account.syncFencingToken) {
        throw new SupersededRunError(account.id);
      }
      return work(manager, account);
    });
  }

  /** Continues under the same fencing token, with the current cursor and a new start time. */
  restart(startedAt: Date): Promise<SyncRun> {
    return this.runTransaction(
      async (_manager, account) =>
        new SyncRun(
          this.dataSource,
          account,
          // This run may have recorded writes since it read `pendingWork`.
          {...this.pendingWork, hasLabelWrites: true},
          this.gmail,
          startedAt,
        ),
    );
  }

  async updateAccount(changes: Partial<Account>): Promise<void> {
    const {id, syncFencingToken} = this.account;
    const {affected} = await this.dataSource.manager.update(
      Account,
      {id, syncFencingToken},
      changes,
    );
    if (affected === 0) {
      throw new SupersededRunError(id);
    }
  }
}
