import {capitalize} from 'es-toolkit';

import {getSecondsUntilOpened} from '../usage/message-usage.js';
import type {Evidence} from './find-evidence.js';

function formatSlowestOpenTime({messages}: Evidence): string {
  const minuteCount = Math.ceil(
    Math.max(...messages.map(getSecondsUntilOpened)) / 60,
  );
  return minuteCount <= 1 ? 'a minute' : `${minuteCount} minutes`;
}

export function formatReason(evidence: Evidence, senderName: string): string {
  const messageCount = evidence.messages.length;
  switch (evidence.kind) {
    case 'moved':
      return `You moved ${messageCount} emails from ${senderName} to ${capitalize(evidence.targetIntray)}.`;
    case 'openedQuickly':
      return `You opened ${messageCount} recent emails from ${senderName} within ${formatSlowestOpenTime(evidence)}.`;
    case 'archivedUnread':
      return `You archived ${messageCount} of ${evidence.sampleSize} emails from ${senderName} without opening them.`;
  }
}
