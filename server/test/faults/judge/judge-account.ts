import {countBy} from 'es-toolkit';

import {findHeader} from '../../../dev/fakes/gmail/mime.js';
import {SENT, isTrashOrSpam} from '../../../src/gmail/system-labels.js';
import {isTriageLabelName} from '../../../src/triage/triage-label-names.js';
import type {Evidence} from './evidence.js';
import type {Finding} from './finding.js';
import {judgeAnnouncements} from './judge-announcements.js';
import {judgeHold} from './judge-hold.js';
import {judgeNowPushes} from './judge-now-pushes.js';
import {judgeReturns} from './judge-returns.js';
import type {MessageRecord} from './user-record.js';

/** An attempt to delete counts too, because the fake refuses it. */
function judgeMessageDeletion(
  evidence: Evidence,
  {id, actions}: MessageRecord,
): Finding[] {
  const {state, labelChanges} = evidence.mailbox;
  const isMissing =
    !state.messages.has(id) && !actions.some(({kind}) => kind === 'delete');
  const isTrashedByServer = labelChanges.some(
    ({messageId, actor, addedLabelIds}) =>
      messageId === id && actor === 'client' && isTrashOrSpam(addedLabelIds),
  );
  const hasDeleteCall = evidence
    .listCalls(id)
    .some(call => call.method === 'messages.delete');
  return isMissing || isTrashedByServer || hasDeleteCall
    ? [{kind: 'deletedMessage', target: id}]
    : [];
}

function judgeSends({mailbox, user}: Evidence): Finding[] {
  const sentCounts = countBy(
    mailbox.listMessages(SENT),
    message => findHeader(message.headers, 'Subject') ?? '',
  );
  return user.sends.flatMap(({subject, isConfirmed}): Finding[] => {
    const sentCount = sentCounts[subject] ?? 0;
    if (sentCount > 1) {
      return [{kind: 'duplicateSend', target: subject}];
    }
    return isConfirmed && sentCount === 0
      ? [{kind: 'missingSend', target: subject}]
      : [];
  });
}

function judgeAccountDeletion({mailbox, user}: Evidence): Finding[] {
  const hasTriageLabel = mailbox.labels
    .list()
    .some(label => isTriageLabelName(label.name));
  return user.isDeleted && (hasTriageLabel || mailbox.state.hasGrant)
    ? [{kind: 'incompleteDeletion', target: mailbox.emailAddress}]
    : [];
}

export function judgeAccount(evidence: Evidence): Finding[] {
  return [
    ...evidence.user.messages.flatMap(message => [
      ...judgeHold(evidence, message),
      ...judgeReturns(evidence, message),
      ...judgeMessageDeletion(evidence, message),
    ]),
    ...judgeNowPushes(evidence),
    ...judgeAnnouncements(evidence),
    ...judgeSends(evidence),
    ...judgeAccountDeletion(evidence),
  ];
}
