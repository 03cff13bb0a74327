import type {Evidence} from './evidence.js';
import {
  explainUnseenAction,
  followsReadOfWrite,
  followsUnreadChange,
} from './exemptions.js';
import type {ExemptionKind, Finding} from './finding.js';
import {
  type MessageAction,
  type MessageRecord,
  findInboxIntent,
} from './user-record.js';

function explainReturn(
  evidence: Evidence,
  message: MessageRecord,
  action: MessageAction,
  returnTimeMs: number,
): ExemptionKind | undefined {
  const write = evidence
    .listInboxWrites(message.id, 'addLabelIds')
    .findLast(({timeMs}) => timeMs <= returnTimeMs);
  if (write && followsReadOfWrite(evidence, action, write.timeMs)) {
    return 'racedWrite';
  }
  if (action.kind === 'trash') {
    return undefined;
  }
  return followsUnreadChange(evidence, message, action)
    ? 'unknownOrder'
    : explainUnseenAction(evidence, message, action);
}

function judgeReturn(
  evidence: Evidence,
  message: MessageRecord,
  returnTimeMs: number,
): Finding[] {
  const intent = findInboxIntent(message, returnTimeMs);
  if (!intent && !message.arrivedInInbox) {
    return [{kind: 'returnedMessage', target: message.id}];
  }
  const trashAction = message.actions.findLast(
    ({kind, endMs}) =>
      (kind === 'trash' || kind === 'untrash') && endMs <= returnTimeMs,
  );
  return [intent, trashAction].flatMap(action =>
    action?.kind === 'archive' || action?.kind === 'trash'
      ? {
          kind:
            explainReturn(evidence, message, action, returnTimeMs) ??
            'returnedMessage',
          target: message.id,
        }
      : [],
  );
}

/** Finds the times that the server added INBOX to `message` while it was archived or trashed. */
export function judgeReturns(
  evidence: Evidence,
  message: MessageRecord,
): Finding[] {
  return evidence
    .listReturnTimes(message.id)
    .flatMap(timeMs => judgeReturn(evidence, message, timeMs));
}
