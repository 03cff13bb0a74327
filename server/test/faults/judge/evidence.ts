import {z} from 'zod';

import type {ReceivedPush} from '../../../dev/fakes/expo/fake-expo.js';
import type {FakeMailbox} from '../../../dev/fakes/gmail/fake-mailbox.js';
import type {GmailCall} from '../../../dev/fakes/gmail/gmail-call.js';
import type {Actor} from '../../../dev/fakes/gmail/mailbox-state.js';
import {INBOX} from '../../../src/gmail/system-labels.js';
import {HistoryReads} from './history-reads.js';
import type {Timeline} from './timeline.js';
import {type UserRecord, findOverlap} from './user-record.js';

export interface InboxChange {
  timeMs: number;
  actor: Actor;
  isAddition: boolean;
}

/** A call that asked Gmail to change INBOX, whether or not it had an effect. */
export interface InboxWrite {
  timeMs: number;
  /** Gmail answered with success, and nothing interrupted the sync that had to store the answer. */
  isConfirmed: boolean;
}

const REFUSAL_STATUSES = [400, 401, 403, 429];

const labelIdsSchema = z.array(z.string()).default([]);
const modifyBodySchema = z.object({
  addLabelIds: labelIdsSchema,
  removeLabelIds: labelIdsSchema,
});

/** Everything that the judge may read about one account. */
export class Evidence {
  readonly historyReads: HistoryReads;

  constructor(
    readonly mailbox: FakeMailbox,
    readonly pushes: ReceivedPush[],
    readonly user: UserRecord,
    readonly timeline: Timeline,
    readonly nowMs: number,
  ) {
    this.historyReads = new HistoryReads(mailbox.calls);
  }

  listCalls(messageId: string): GmailCall[] {
    return this.mailbox.calls.filter(call =>
      call.messageIds.includes(messageId),
    );
  }

  listInboxChanges(messageId: string): InboxChange[] {
    return this.mailbox.labelChanges
      .filter(
        change =>
          change.messageId === messageId &&
          [...change.addedLabelIds, ...change.removedLabelIds].includes(INBOX),
      )
      .map(({at, actor, addedLabelIds}) => ({
        timeMs: at.getTime(),
        actor,
        isAddition: addedLabelIds.includes(INBOX),
      }));
  }

  /** When the server returned the message to INBOX. */
  listReturnTimes(messageId: string): number[] {
    return this.listInboxChanges(messageId)
      .filter(change => change.isAddition && change.actor === 'client')
      .map(change => change.timeMs);
  }

  /** Omits the calls that Gmail refused. */
  listInboxWrites(
    messageId: string,
    field: 'addLabelIds' | 'removeLabelIds',
  ): InboxWrite[] {
    return this.listCalls(messageId)
      .filter(
        ({body, status}) =>
          modifyBodySchema.safeParse(body).data?.[field].includes(INBOX) &&
          !REFUSAL_STATUSES.some(refusalStatus => refusalStatus === status),
      )
      .map(call => ({
        timeMs: call.at.getTime(),
        isConfirmed: this.isConfirmed(call),
      }));
  }

  /** The sync that was running at `timeMs` has ended by the returned time, or is still running. */
  getSyncEndTime(timeMs: number): number {
    return this.historyReads.findNextReadTime(timeMs) ?? this.nowMs;
  }

  /** The server has committed the record `historyId` by the returned time, or not yet. */
  getCommitTime(historyId: number): number {
    return this.historyReads.findCommitTime(historyId) ?? this.nowMs;
  }

  private isConfirmed({at, status}: GmailCall): boolean {
    const timeMs = at.getTime();
    return (
      status !== null &&
      status < 300 &&
      !findOverlap(
        this.timeline.interruptions,
        timeMs,
        this.getSyncEndTime(timeMs),
      )
    );
  }
}
