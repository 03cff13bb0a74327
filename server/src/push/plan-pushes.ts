import {difference, partition, uniq} from 'es-toolkit';

import {isLate, planMessagePushes} from './plan-message-pushes.js';
import {
  type PushContent,
  buildBadgePush,
  buildExpiryWarningPush,
  buildReconnectPush,
  buildReleasePush,
} from './push-content.js';
import type {PushEvent} from './push-event.js';
import {
  type JoinedEntry,
  type PlannedPush,
  type PushPlan,
  type Recipient,
  getUnsentIds,
} from './push-plan.js';
import {isQuietTime} from './quiet-hours.js';

function ignoresQuietHours({event, message}: JoinedEntry, now: Date): boolean {
  return message
    ? message.containsSignInCode && !isLate(message, now)
    : event.kind === 'badge';
}

/** Returns nothing for an event that is merged with others or is no longer true. */
function buildStandalonePush(
  event: PushEvent,
  recipient: Recipient,
  now: Date,
): PushContent | undefined {
  switch (event.kind) {
    case 'release':
      return buildReleasePush(event);
    case 'reconnect':
      return recipient.reconnectRequired ? buildReconnectPush() : undefined;
    case 'expiryWarning':
      return new Date(event.endsAt) > now
        ? buildExpiryWarningPush(event, now)
        : undefined;
    case 'message':
    case 'badge':
      return undefined;
  }
}

function planStandalonePushes(
  unsentEntries: JoinedEntry[],
  recipient: Recipient,
  now: Date,
): PlannedPush[] {
  return unsentEntries.flatMap(({id, event}) => {
    const content = buildStandalonePush(event, recipient, now);
    return content ? [{entryIds: [id], content}] : [];
  });
}

function planBadgePush(unsentEntries: JoinedEntry[]): PlannedPush[] {
  const updates = unsentEntries.flatMap(({id, event}) =>
    event.kind === 'badge' ? [{id, ...event}] : [],
  );
  if (updates.length === 0) {
    return [];
  }
  const clearedMessageIds = uniq(
    updates.flatMap(update => update.clearedMessageIds),
  );
  return [
    {
      entryIds: updates.map(update => update.id),
      content: buildBadgePush(clearedMessageIds),
    },
  ];
}

/** `entries` are an account's unsent entries and those created in the bundling window, oldest first. */
export function planPushes(
  entries: JoinedEntry[],
  recipient: Recipient,
  now: Date,
): PushPlan {
  const isQuiet = isQuietTime(recipient, recipient.timezone, now);
  const [deferredEntries, dueEntries] = partition(
    entries,
    entry => isQuiet && !ignoresQuietHours(entry, now),
  );
  const unsentEntries = dueEntries.filter(entry => !entry.sentAt);
  const pushes = [
    ...planMessagePushes(dueEntries, recipient.hidePushContent, now),
    ...planStandalonePushes(unsentEntries, recipient, now),
    ...planBadgePush(unsentEntries),
  ];
  const plannedIds = pushes.flatMap(push => push.entryIds);
  return {
    pushes,
    deferredIds: getUnsentIds(deferredEntries),
    obsoleteIds: difference(getUnsentIds(dueEntries), plannedIds),
  };
}
