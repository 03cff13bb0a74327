import {sortBy} from 'es-toolkit';

import type {Evidence} from './judge/evidence.js';
import type {MessageRecord} from './judge/user-record.js';
import type {AccountFinding} from './run-checkpoint.js';

interface TraceEvent {
  time: Date;
  name: string;
  details: object;
}

function createEvent(time: Date | number, name: string, details = {}) {
  return {time: new Date(time), name, details};
}

function listMessageEvents(
  {mailbox, timeline}: Evidence,
  message: MessageRecord,
): TraceEvent[] {
  const calls = mailbox.calls.filter(
    call =>
      call.method === 'history.list' || call.messageIds.includes(message.id),
  );
  return [
    createEvent(message.receivedMs, 'arrival', {intray: message.intray}),
    ...message.actions.map(({endMs, source, kind, intray, historyId}) =>
      createEvent(endMs, `${kind} in ${source}`, {intray, historyId}),
    ),
    ...mailbox.labelChanges
      .filter(change => change.messageId === message.id)
      .map(({at, actor, addedLabelIds, removedLabelIds}) =>
        createEvent(at, `change by ${actor}`, {addedLabelIds, removedLabelIds}),
      ),
    ...calls.map(({at, method, status, query, body}) =>
      createEvent(at, method, {status, cursor: query.startHistoryId, body}),
    ),
    ...timeline.interruptions.map(({endMs}) =>
      createEvent(endMs, 'interruption'),
    ),
  ].filter(event => event.time.getTime() >= message.receivedMs);
}

function listReleaseEvents({pushes, user, timeline}: Evidence): TraceEvent[] {
  return [
    ...pushes
      .filter(({data}) => data?.kind === 'release')
      .map(({receivedAt, title, collapseId}) =>
        createEvent(receivedAt, 'push', {title, collapseId}),
      ),
    ...user.scheduleChanges.map(({endMs, schedule}) =>
      createEvent(endMs, 'schedule change', schedule),
    ),
    ...timeline.checkpointTimesMs.map(timeMs =>
      createEvent(timeMs, 'checkpoint'),
    ),
  ];
}

/** Lists the related events, without the history reads that are next to no other event. */
export function formatFinding({
  kind,
  target,
  evidence,
}: AccountFinding): string {
  const message = evidence.user.messages.find(({id}) => id === target);
  const events = sortBy(
    message
      ? listMessageEvents(evidence, message)
      : listReleaseEvents(evidence),
    ['time'],
  );
  const lines = events
    .filter((_event, index) =>
      events
        .slice(Math.max(0, index - 1), index + 2)
        .some(({name}) => name !== 'history.list'),
    )
    .map(
      ({time, name, details}) =>
        `  ${time.toISOString()} ${name} ${JSON.stringify(details)}`,
    );
  return [
    `${kind}: ${target} of ${evidence.mailbox.emailAddress}`,
    ...lines,
  ].join('\n');
}
