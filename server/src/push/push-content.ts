import {capitalize, uniq} from 'es-toolkit';
import type {ExpoPushMessage} from 'expo-server-sdk';

import {DAY_MS, SECOND_MS} from '../common/durations.js';
import type {Message} from '../messages/message.entity.js';
import type {ExpiryWarning, ReleaseAnnouncement} from './push-event.js';

/** The app registers the channel and category ids used here, and parses `data`. */
export type PushContent = Omit<ExpoPushMessage, 'to' | 'badge'>;

// These limits keep a push under Expo's 4,096 bytes.
const MAX_SENDER_LENGTH = 60;
const MAX_LINE_LENGTH = 140;
const MAX_MESSAGE_ID_COUNT = 100;
const MAX_SUMMARY_SENDER_COUNT = 3;

const TTL_SECONDS = (7 * DAY_MS) / SECOND_MS;

function truncateText(text: string, maxLength: number): string {
  const codePoints = Array.from(text);
  return codePoints.length > maxLength
    ? `${codePoints.slice(0, maxLength - 1).join('')}…`
    : text;
}

function formatSender({fromName, fromAddress}: Message): string {
  return truncateText(
    fromName || fromAddress || 'Unknown sender',
    MAX_SENDER_LENGTH,
  );
}

function formatSenderList(messages: Message[]): string {
  const senders = uniq(messages.map(formatSender).reverse());
  const listedSenders = senders.slice(0, MAX_SUMMARY_SENDER_COUNT).join(', ');
  const omittedCount = senders.length - MAX_SUMMARY_SENDER_COUNT;
  return omittedCount > 0
    ? `From ${listedSenders} and ${omittedCount} more`
    : `From ${listedSenders}`;
}

function formatNewMailTitle(intray: string, messageCount: number): string {
  return `${capitalize(intray)}: ${messageCount} new ${messageCount === 1 ? 'email' : 'emails'}`;
}

function formatMessageText(
  message: Message,
  isContentHidden: boolean,
): {title: string; body: string} {
  if (message.containsSignInCode) {
    return {
      title: isContentHidden
        ? 'Sign-in code'
        : `Sign-in code from ${formatSender(message)}`,
      body: 'Open Stillpost to see it.',
    };
  }
  if (isContentHidden) {
    return {title: 'New email in Now', body: 'Open Stillpost to read it.'};
  }
  const lines = [message.subject || '(no subject)', message.snippet].filter(
    Boolean,
  );
  return {
    title: formatSender(message),
    body: lines.map(line => truncateText(line, MAX_LINE_LENGTH)).join('\n'),
  };
}

/** A second push with the same `collapseKey` replaces the first: iOS reads `collapseId`, Android `tag`. */
function buildAlert(collapseKey: string, content: PushContent): PushContent {
  return {
    collapseId: collapseKey,
    tag: collapseKey,
    priority: 'high',
    sound: 'default',
    ttl: TTL_SECONDS,
    ...content,
  };
}

export function buildMessagePush(
  message: Message,
  isContentHidden: boolean,
): PushContent {
  return buildAlert(`message-${message.id}`, {
    ...formatMessageText(message, isContentHidden),
    channelId: 'now',
    categoryId: 'message',
    interruptionLevel: message.containsSignInCode ? 'time-sensitive' : 'active',
    data: {kind: 'message', messageId: message.id},
  });
}

export function buildSummaryPush(
  collapseKey: string,
  messages: Message[],
  isContentHidden: boolean,
): PushContent {
  return buildAlert(collapseKey, {
    title: formatNewMailTitle('now', messages.length),
    body: isContentHidden
      ? 'Open Stillpost to catch up.'
      : formatSenderList(messages),
    channelId: 'now',
    data: {
      kind: 'summary',
      messageIds: messages
        .slice(-MAX_MESSAGE_ID_COUNT)
        .map(message => message.id),
    },
  });
}

/** Makes a push update the notification with its collapse key without a sound or banner. */
export function mutePush(content: PushContent): PushContent {
  return {
    ...content,
    sound: null,
    interruptionLevel: 'passive',
    channelId: 'summary-updates',
  };
}

export function buildReleasePush({
  releaseId,
  intray,
  unreadCount,
}: ReleaseAnnouncement): PushContent {
  return buildAlert(`release-${releaseId}`, {
    title: formatNewMailTitle(intray, unreadCount),
    body: 'Ready when you are.',
    channelId: 'releases',
    data: {kind: 'release', intray},
  });
}

export function buildReconnectPush(): PushContent {
  return buildAlert('reconnect', {
    title: 'Reconnect Gmail',
    body: 'Stillpost lost access, so sorting has stopped. Reconnect, or turn Gmail’s notifications back on.',
    channelId: 'account',
    data: {kind: 'reconnect'},
  });
}

export function buildExpiryWarningPush(
  {isTrial, endsAt}: ExpiryWarning,
  now: Date,
): PushContent {
  const remainingMs = Date.parse(endsAt) - now.getTime();
  const dayCount = Math.ceil(remainingMs / DAY_MS);
  return buildAlert('expiry-warning', {
    title: `Your ${isTrial ? 'trial' : 'subscription'} ends in ${dayCount} ${dayCount === 1 ? 'day' : 'days'}`,
    body: 'Your rules and notifications pause then. Subscribe, or turn Gmail’s notifications back on.',
    channelId: 'account',
    ttl: Math.floor(remainingMs / SECOND_MS),
    data: {kind: 'expiryWarning'},
  });
}

/** Shows nothing. The system applies its badge and wakes the app, which dismisses notifications. */
export function buildBadgePush(clearedMessageIds: string[]): PushContent {
  return {
    contentAvailable: true,
    priority: 'normal',
    ttl: TTL_SECONDS,
    data: {
      kind: 'badge',
      clearedMessageIds: clearedMessageIds.slice(-MAX_MESSAGE_ID_COUNT),
    },
  };
}
