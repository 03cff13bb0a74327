import {Injectable} from '@nestjs/common';
import {chunk} from 'es-toolkit';
import {Any, type EntityManager} from 'typeorm';

import {Account} from '../accounts/account.entity.js';
import {SECOND_MS, addMilliseconds} from '../common/durations.js';
import {Clock} from '../config/clock.js';
import {ignoreGmailErrors, isGmailError} from '../gmail/gmail-error.js';
import {INBOX} from '../gmail/system-labels.js';
import {findMessagesByIds} from '../messages/find-messages-by-ids.js';
import {Message} from '../messages/message.entity.js';
import {
  LABEL_STATE_COLUMNS,
  computeLabelModification,
} from '../triage/compute-label-modification.js';
import {LabelChange} from '../triage/label-change.entity.js';
import {LabelWrite} from './label-write.entity.js';
import {
  confirmLabelWrites,
  insertLabelWrites,
  listLabelChanges,
} from './outbox-queries.js';
import {type WriteResult, sendLabelWrites} from './send-label-writes.js';
import type {SyncRun} from './sync-run.js';
import {ensureTriageLabels} from './triage-labels.js';

/** How long after a call its write can still take effect. */
const WRITE_LIFETIME_MS = 60 * SECOND_MS;
/** A process that stalls longer than this after recording a write does not send it. */
const SEND_DEADLINE_MS = 20 * SECOND_MS;
const MAX_GROUP_SIZE = 1000;

/** Drains the outbox. It is the only code that changes a message's labels in Gmail. */
@Injectable()
export class LabelWriterService {
  constructor(private readonly clock: Clock) {}

  /** Resolves the Triage labels, and returns the outbox as the groups to apply, in order. */
  async prepareGroups(run: SyncRun): Promise<LabelChange[][]> {
    const changes = await listLabelChanges(run.reader, run.account.id);
    await this.resolveLabels(run);
    const groups = [...Map.groupBy(changes, change => change.groupId).values()];
    return groups.flatMap(rows => chunk(rows, MAX_GROUP_SIZE));
  }

  async applyGroup(run: SyncRun, changes: LabelChange[]): Promise<void> {
    const recordedAt = this.clock.now();
    const writes = await run.runTransaction((manager, account) =>
      this.recordWrites(manager, account, changes, recordedAt),
    );
    if (writes.length === 0) {
      return;
    }
    const assertWithinDeadline = () => {
      if (this.clock.now() > addMilliseconds(recordedAt, SEND_DEADLINE_MS)) {
        throw new Error(
          `Label write not sent within ${SEND_DEADLINE_MS} ms of its record`,
        );
      }
    };
    const results = await sendLabelWrites(
      {gmail: run.gmail, assertWithinDeadline},
      writes,
    );
    await run.runTransaction((manager, account) =>
      this.saveResults(manager, account.id, changes, results),
    );

    const failure = results.find(result => result.error);
    if (failure) {
      throw failure.error;
    }
  }

  private async resolveLabels(run: SyncRun): Promise<void> {
    const {
      id: accountId,
      triageLabelIds,
      sortingStoppedAt,
      trialStartedAt,
    } = run.account;
    if (triageLabelIds || sortingStoppedAt) {
      return;
    }
    if (
      trialStartedAt ||
      (await run.reader.existsBy(Message, {accountId, labelled: true}))
    ) {
      // A mailbox that refuses new labels must still get its releases.
      const labelIds = await ensureTriageLabels(run.gmail).catch(
        ignoreGmailErrors('conflict', 'rejected'),
      );
      await run.updateAccount({triageLabelIds: labelIds ?? null});
    }
  }

  /** Skips messages with an unconfirmed write, and ends the rows that have nothing to write. */
  private async recordWrites(
    manager: EntityManager,
    account: Account,
    changes: LabelChange[],
    now: Date,
  ): Promise<LabelWrite[]> {
    const accountId = account.id;
    const unconfirmedWrites = await manager.findBy(LabelWrite, {
      accountId,
      confirmed: false,
    });
    const writableIds = new Set(
      changes.map(change => change.messageId),
    ).difference(new Set(unconfirmedWrites.map(write => write.messageId)));

    const writes: Omit<LabelWrite, 'id'>[] = [];
    const upToDateIds = new Set<string>();
    for (const message of await findMessagesByIds(
      manager,
      accountId,
      [...writableIds],
      LABEL_STATE_COLUMNS,
    )) {
      const modification = computeLabelModification(
        message,
        account.triageLabelIds,
      );
      if (modification) {
        writes.push({
          ...modification,
          accountId,
          messageId: message.id,
          removesInbox: modification.removeLabelIds.includes(INBOX),
          confirmed: false,
          expiresAt: addMilliseconds(now, WRITE_LIFETIME_MS),
        });
      } else {
        upToDateIds.add(message.id);
      }
    }
    await this.deleteChanges(manager, changes, upToDateIds);
    return insertLabelWrites(manager, writes);
  }

  private async saveResults(
    manager: EntityManager,
    accountId: string,
    changes: LabelChange[],
    results: WriteResult[],
  ): Promise<void> {
    for (const [outcome, outcomeResults] of Map.groupBy(
      results,
      result => result.outcome,
    )) {
      const writeIds = outcomeResults.map(({write}) => write.id);
      const messageIds = outcomeResults.map(({write}) => write.messageId);
      switch (outcome) {
        case 'confirmed':
          await confirmLabelWrites(manager, writeIds);
          await this.deleteChanges(manager, changes, new Set(messageIds));
          break;
        case 'messageDeleted':
          await manager.delete(Message, {accountId, id: Any(messageIds)});
          break;
        case 'refused':
          await manager.delete(LabelWrite, {id: Any(writeIds)});
          break;
        case 'unconfirmed':
          await manager.update(
            LabelWrite,
            {id: Any(writeIds)},
            {expiresAt: addMilliseconds(this.clock.now(), WRITE_LIFETIME_MS)},
          );
      }
    }
    if (results.some(({error}) => isGmailError(error, 'invalidLabel'))) {
      // A Triage label was deleted in Gmail; the retry resolves the ids again.
      await manager.update(Account, accountId, {triageLabelIds: null});
    }
  }

  private async deleteChanges(
    manager: EntityManager,
    changes: LabelChange[],
    messageIds: Set<string>,
  ): Promise<void> {
    const sequences = changes
      .filter(change => messageIds.has(change.messageId))
      .map(change => change.sequence);
    if (sequences.length > 0) {
      await manager.delete(LabelChange, {sequence: Any(sequences)});
    }
  }
}
