import {Injectable, type OnModuleInit} from '@nestjs/common';

import {Account} from '../accounts/account.entity.js';
import {SECOND_MS, addMilliseconds} from '../common/durations.js';
import {Clock} from '../config/clock.js';
import {JobDataSource} from '../database/job-data-source.js';
import {GmailClientFactory} from '../gmail/gmail-client.factory.js';
import {isGmailError} from '../gmail/gmail-error.js';
import {JobQueue} from '../jobs/job-queue.service.js';
import {SortingService} from '../sorting/sorting.service.js';
import {fetchHistory} from './fetch-history.js';
import {LabelWriterService} from './label-writer.service.js';
import {MirrorService} from './mirror.service.js';
import {NewMailService} from './new-mail.service.js';
import {PENDING_WORK_SQL, type PendingWork} from './pending-work.js';
import {readNewMessages, savePendingReads} from './read-new-messages.js';
import {ReleasesService} from './releases.service.js';
import {SupersededRunError, SyncRun} from './sync-run.js';
import {SYNC_QUEUE} from './sync.queue.js';
import {TeardownService} from './teardown.service.js';

const MAX_HISTORY_AGE_MS = 5 * SECOND_MS;

/** The job behind every notification, poll, user action and release. */
@Injectable()
export class SyncService implements OnModuleInit {
  constructor(
    private readonly clock: Clock,
    private readonly jobDataSource: JobDataSource,
    private readonly gmailClientFactory: GmailClientFactory,
    private readonly jobQueue: JobQueue,
    private readonly labelWriterService: LabelWriterService,
    private readonly mirrorService: MirrorService,
    private readonly newMailService: NewMailService,
    private readonly releasesService: ReleasesService,
    private readonly sortingService: SortingService,
    private readonly teardownService: TeardownService,
  ) {}

  onModuleInit(): Promise<void> {
    return this.jobQueue.registerWorker(SYNC_QUEUE, ({accountId}) =>
      this.syncMailbox(accountId),
    );
  }

  async syncMailbox(accountId: string): Promise<void> {
    const run = await this.startRun(accountId);
    if (!run) {
      return;
    }
    if (run.account.reconnectRequiredAt) {
      return this.teardownService.handleRevokedGrant(run);
    }
    try {
      await this.processHistory(run);
      await this.releasesService.releaseDueMessages(run);
      await this.applyLabelChanges(run);
      await this.releasesService.announceReleases(run);
      await this.teardownService.completeRemoval(run);
    } catch (error) {
      if (isGmailError(error, 'grantRevoked')) {
        await this.teardownService.handleRevokedGrant(run);
      } else if (!(error instanceof SupersededRunError)) {
        throw error;
      }
    }
  }

  /** Returns undefined when the account has been erased. */
  private async startRun(accountId: string): Promise<SyncRun | undefined> {
    const startedAt = this.clock.now();
    const [[row]] = await this.jobDataSource.query<
      [(Account & {pendingWork: PendingWork})[]]
    >(
      `UPDATE account SET "syncFencingToken" = "syncFencingToken" + 1 WHERE id = $1
       RETURNING *, ${PENDING_WORK_SQL} AS "pendingWork"`,
      [accountId, startedAt],
    );
    if (!row) {
      return undefined;
    }
    const {pendingWork, ...account} = row;
    const gmail = this.gmailClientFactory.createClient(account);
    return new SyncRun(
      this.jobDataSource,
      account,
      pendingWork,
      gmail,
      startedAt,
    );
  }

  /** A slow run reads history again, or it would return mail that the user has trashed meanwhile. */
  private async applyLabelChanges(initialRun: SyncRun): Promise<void> {
    let run = initialRun;
    for (const group of await this.labelWriterService.prepareGroups(run)) {
      const now = this.clock.now();
      if (now > addMilliseconds(run.startedAt, MAX_HISTORY_AGE_MS)) {
        run = await run.restart(now);
        await this.processHistory(run);
      }
      await this.labelWriterService.applyGroup(run, group);
    }
  }

  /** Commits Gmail's changes, new mail, its label changes and pushes, and the cursor together. */
  private async processHistory(run: SyncRun): Promise<void> {
    const {id: accountId, gmailHistoryId} = run.account;
    if (!gmailHistoryId) {
      return;
    }
    const history = await fetchHistory(run, gmailHistoryId);
    const readResults = await readNewMessages(run, history.changes);
    const cursor = {
      gmailHistoryId: history.historyId,
      lastSyncedAt: run.startedAt,
    };

    const isUnchanged =
      history.changes.length === 0 &&
      readResults.claimedMessageIds.length === 0;
    if (isUnchanged && !run.pendingWork.hasLabelWrites) {
      return run.updateAccount(cursor);
    }
    await run.runTransaction(async (manager, account) => {
      const context = await this.sortingService.loadContext(manager, account);
      await this.mirrorService.mirrorChanges(
        manager,
        context,
        history,
        run.startedAt,
      );
      await this.newMailService.storeNewMessages(
        manager,
        context,
        readResults.newMessages,
      );
      await savePendingReads(manager, accountId, readResults);
      await manager.update(Account, accountId, cursor);
    });
  }
}
