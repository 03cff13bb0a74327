import {SECOND_MS} from '../../../src/common/durations.js';
import {isScheduledIntray} from '../../../src/messages/intray.js';
import type {Evidence, InboxWrite} from './evidence.js';
import type {ExemptionKind} from './finding.js';
import type {MessageAction, MessageRecord} from './user-record.js';

/** In real time. An older history read does not excuse a write. */
const MAX_READ_AGE_MS = 10 * SECOND_MS;
/** In real time, from the start of a sync to its history read. */
const MAX_SYNC_STARTUP_MS = 250;
/** How long after its failure the server must assume that a write can take effect. */
const UNCONFIRMED_WRITE_LIFETIME_MS = 60 * SECOND_MS;

/** Whether `action` came after the history read on which the write at `writeTimeMs` was based. */
export function followsReadOfWrite(
  {historyReads, timeline}: Evidence,
  action: MessageAction,
  writeTimeMs: number,
): boolean {
  return (
    action.endMs >=
    Math.max(
      historyReads.findPreviousReadTime(writeTimeMs) ?? writeTimeMs,
      timeline.subtractRealTime(writeTimeMs, MAX_READ_AGE_MS),
    )
  );
}

/** A write is open until the server commits a history read that must contain it. */
function isOpenDuring(
  evidence: Evidence,
  write: InboxWrite,
  action: MessageAction,
): boolean {
  const readTimeMs =
    evidence.historyReads.findLastReadTimeWithout(action.historyId) ?? 0;
  const isClosed = write.isConfirmed
    ? readTimeMs > write.timeMs
    : evidence.timeline.subtractRealTime(readTimeMs, MAX_SYNC_STARTUP_MS) >
      evidence.getSyncEndTime(write.timeMs) + UNCONFIRMED_WRITE_LIFETIME_MS;
  return !isClosed && followsReadOfWrite(evidence, action, write.timeMs);
}

/** A sync that is interrupted while a removal is due may have recorded it without sending it. */
function listUnsentRemovals(
  evidence: Evidence,
  message: MessageRecord,
  sentRemovals: InboxWrite[],
): InboxWrite[] {
  const requestTimesMs = [
    ...(isScheduledIntray(message.intray) ? [message.receivedMs] : []),
    ...message.actions
      .filter(({kind, source, intray}) =>
        intray
          ? isScheduledIntray(intray)
          : kind === 'archive' && source === 'app',
      )
      .map(action => action.startMs),
  ];
  return evidence.timeline.interruptions
    .filter(({endMs}) => {
      const requestTimeMs = requestTimesMs.findLast(timeMs => timeMs <= endMs);
      const lastRemoval = sentRemovals.findLast(
        write => write.isConfirmed && write.timeMs <= endMs,
      );
      return (requestTimeMs ?? 0) > (lastRemoval?.timeMs ?? 0);
    })
    .map(({endMs}) => ({timeMs: endMs, isConfirmed: false}));
}

/** History names no actor, so the user's change looks like the effect of an open write. */
function matchesOpenWrite(
  evidence: Evidence,
  message: MessageRecord,
  action: MessageAction,
): boolean {
  const removals = evidence.listInboxWrites(message.id, 'removeLabelIds');
  const writes =
    action.kind === 'archive'
      ? [...removals, ...listUnsentRemovals(evidence, message, removals)]
      : evidence.listInboxWrites(message.id, 'addLabelIds');
  return writes.some(write => isOpenDuring(evidence, write, action));
}

/** A resync compares labels, so it cannot see an action that reverts a change unknown to the server. */
function revertsExpiredChange(
  evidence: Evidence,
  message: MessageRecord,
  action: MessageAction,
): boolean {
  const {historyReads} = evidence;
  const isArchive = action.kind === 'archive';
  const revertedChange = evidence
    .listInboxChanges(message.id)
    .findLast(
      change =>
        change.isAddition === isArchive && change.timeMs <= action.endMs,
    );
  if (!revertedChange || !historyReads.hasExpiredUnread(action.historyId)) {
    return false;
  }
  const write = evidence
    .listInboxWrites(message.id, isArchive ? 'addLabelIds' : 'removeLabelIds')
    .findLast(({timeMs}) => timeMs <= revertedChange.timeMs);
  const isConfirmed = revertedChange.actor === 'client' && write?.isConfirmed;
  const lastReadTimeMs =
    historyReads.findLastReadTimeWithout(action.historyId) ?? 0;
  return !isConfirmed && lastReadTimeMs <= revertedChange.timeMs;
}

/** Returns why the server could not recognise an archive or a restore as the user's, if it could not. */
export function explainUnseenAction(
  evidence: Evidence,
  message: MessageRecord,
  action: MessageAction,
): ExemptionKind | undefined {
  if (action.source === 'app') {
    return undefined;
  }
  if (matchesOpenWrite(evidence, message, action)) {
    return 'unknownActor';
  }
  return revertsExpiredChange(evidence, message, action)
    ? 'expiredHistory'
    : undefined;
}

/**
 * History has no timestamps: an unread change in Gmail may be newer than an archive
 * in the app, and a new label followed by an archive looks like Gmail's "Move to".
 */
export function followsUnreadChange(
  evidence: Evidence,
  {actions}: MessageRecord,
  archive: MessageAction,
): boolean {
  return actions
    .slice(0, actions.indexOf(archive))
    .some(
      ({source, kind, historyId}) =>
        source === 'gmail' &&
        (kind === 'move' || (kind === 'restore' && archive.source === 'app')) &&
        evidence.getCommitTime(historyId) >= archive.startMs,
    );
}
