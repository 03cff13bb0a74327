import {Injectable} from '@nestjs/common';

import {Account} from '../accounts/account.entity.js';
import {Clock} from '../config/clock.js';
import {JobQueue} from '../jobs/job-queue.service.js';
import {Message} from '../messages/message.entity.js';
import {PushService} from '../push/push.service.js';
import {eraseAccount} from '../removal/erase-account.js';
import {LabelChange} from '../triage/label-change.entity.js';
import type {SyncRun} from './sync-run.js';
import {deleteTriageLabels} from './triage-labels.js';

/** The steps of a sync that end Stillpost's use of a mailbox. */
@Injectable()
export class TeardownService {
  constructor(
    private readonly clock: Clock,
    private readonly jobQueue: JobQueue,
    private readonly pushService: PushService,
  ) {}

  /** Completes a label removal or a deletion once all held mail is back in INBOX. */
  async completeRemoval(run: SyncRun): Promise<void> {
    const {
      id: accountId,
      labelRemovalRequestedAt,
      deletionRequestedAt,
    } = run.account;
    if (
      !labelRemovalRequestedAt ||
      (await run.reader.existsBy(LabelChange, {accountId}))
    ) {
      return;
    }
    await deleteTriageLabels(run.gmail);
    await (deletionRequestedAt
      ? this.deleteAccount(run)
      : this.forgetLabels(run));
  }

  /** Requires reconnecting, or erases an account that was being deleted. */
  handleRevokedGrant(run: SyncRun): Promise<void> {
    return run.runTransaction(async (manager, account) => {
      const hasReconnected =
        account.encryptedRefreshToken !== run.account.encryptedRefreshToken;
      if (hasReconnected) {
        return;
      }
      if (account.deletionRequestedAt) {
        await eraseAccount(manager, this.jobQueue, account.id);
      } else if (!account.reconnectRequiredAt) {
        await manager.update(Account, account.id, {
          reconnectRequiredAt: this.clock.now(),
        });
        await this.pushService.enqueueReconnectPush(manager, account.id);
      }
    });
  }

  private async deleteAccount(run: SyncRun): Promise<void> {
    await run.gmail.stopWatch();
    await run.gmail.revokeGrant();
    await run.runTransaction((manager, account) =>
      eraseAccount(manager, this.jobQueue, account.id),
    );
  }

  private forgetLabels(run: SyncRun): Promise<void> {
    return run.runTransaction(async (manager, account) => {
      await manager.update(
        Message,
        {accountId: account.id, labelled: true},
        {labelled: false},
      );
      // A deletion requested during this run keeps the request open for the next one.
      await manager.update(Account, account.id, {
        triageLabelIds: null,
        labelRemovalRequestedAt: account.deletionRequestedAt,
      });
    });
  }
}
