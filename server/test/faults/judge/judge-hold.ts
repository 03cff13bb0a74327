import {isTrashOrSpam} from '../../../src/gmail/system-labels.js';
import {intraySchema, isScheduledIntray} from '../../../src/messages/intray.js';
import {computeNextRelease} from '../../../src/triage/compute-next-release.js';
import {TRIAGE_LABEL_NAMES} from '../../../src/triage/triage-label-names.js';
import type {Evidence} from './evidence.js';
import {explainUnseenAction} from './exemptions.js';
import type {ExemptionKind, Finding} from './finding.js';
import {
  type MessageRecord,
  findInboxIntent,
  isArchived,
} from './user-record.js';

/** The latest time at which the release of the message can be due, given its Triage label. */
function computeReleaseDeadline(
  evidence: Evidence,
  message: MessageRecord,
  removalTimeMs: number,
): number {
  const schedule = evidence.user.scheduleChanges.at(-1)?.schedule;
  if (!schedule || evidence.user.isDeleted) {
    return removalTimeMs;
  }
  const moveTimesMs = message.actions
    .filter(action => action.kind === 'move')
    .map(({source, endMs, historyId}) =>
      source === 'app' ? endMs : evidence.getCommitTime(historyId),
    );
  const heldSince = new Date(Math.max(removalTimeMs, ...moveTimesMs));
  const labelNames = evidence.mailbox.getLabelNames(message.id);
  const intrays = intraySchema.options.filter(intray =>
    labelNames.includes(TRIAGE_LABEL_NAMES[intray]),
  );
  const releaseTimesMs = (intrays.length > 0 ? intrays : intraySchema.options)
    .filter(isScheduledIntray)
    .map(intray => computeNextRelease(intray, heldSince, schedule).getTime());
  return Math.max(removalTimeMs, ...releaseTimesMs);
}

/** An archive in the app stays in force when the server cannot see the restore that followed it in Gmail. */
function explainLastingArchive(
  evidence: Evidence,
  message: MessageRecord,
): ExemptionKind | undefined {
  const intent = findInboxIntent(message);
  const appIntent = findInboxIntent({
    ...message,
    actions: message.actions.filter(action => action.source === 'app'),
  });
  return intent?.kind === 'restore' && appIntent?.kind === 'archive'
    ? explainUnseenAction(evidence, message, intent)
    : undefined;
}

/** The hold invariant. A release counts as scheduled only until its time has passed. */
export function judgeHold(
  evidence: Evidence,
  message: MessageRecord,
): Finding[] {
  const labelIds = evidence.mailbox.state.messages.get(message.id)?.labelIds;
  const lastChange = evidence.listInboxChanges(message.id).at(-1);
  if (
    !labelIds ||
    lastChange?.actor !== 'client' ||
    lastChange.isAddition ||
    isTrashOrSpam(labelIds) ||
    isArchived(message) ||
    evidence.nowMs <
      computeReleaseDeadline(evidence, message, lastChange.timeMs)
  ) {
    return [];
  }
  const kind = explainLastingArchive(evidence, message) ?? 'hiddenMessage';
  return [{kind, target: message.id}];
}
