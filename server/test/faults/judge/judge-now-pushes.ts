import type {Evidence} from './evidence.js';
import type {Finding} from './finding.js';
import {type MessageRecord, findOverlap} from './user-record.js';

/** The latest time at which a stop of sorting can have prevented the push. */
function getLatestSortingTime(
  evidence: Evidence,
  message: MessageRecord,
): number {
  if (evidence.user.isDeleted) {
    return evidence.nowMs;
  }
  const metadataRead = evidence
    .listCalls(message.id)
    .findLast(call => call.query.format === 'metadata' && call.status === 200);
  return metadataRead
    ? evidence.getSyncEndTime(metadataRead.at.getTime())
    : message.receivedMs;
}

function judgeUnpushedMessage(
  evidence: Evidence,
  message: MessageRecord,
): Finding[] {
  const isLabelled = evidence.mailbox.labelChanges.some(
    change => change.messageId === message.id && change.actor === 'client',
  );
  if (isLabelled && !evidence.user.isDeleted) {
    return [{kind: 'missingNowPush', target: message.id}];
  }
  const isSuspendedBy = (timeMs: number) =>
    findOverlap(evidence.user.suspensions, message.receivedMs, timeMs);
  if (isSuspendedBy(message.receivedMs)) {
    return [];
  }
  const kind = isSuspendedBy(getLatestSortingTime(evidence, message))
    ? 'racedSuspension'
    : 'missingNowPush';
  return [{kind, target: message.id}];
}

/** Every Now message that the user has not acted on must be named in a push or a summary. */
export function judgeNowPushes(evidence: Evidence): Finding[] {
  const pushedIds = new Set(
    evidence.pushes.flatMap(({data}) => data?.messageIds ?? data?.messageId),
  );
  return evidence.user.messages
    .filter(
      ({id, intray, arrivedInInbox, actions}) =>
        intray === 'now' &&
        arrivedInInbox &&
        actions.length === 0 &&
        !pushedIds.has(id),
    )
    .flatMap(message => judgeUnpushedMessage(evidence, message));
}
