import type {EntityManager, SelectQueryBuilder} from 'typeorm';

import {UNREAD} from '../gmail/system-labels.js';
import type {Message} from '../messages/message.entity.js';
import {conditionInputSchema, createCondition} from '../rules/condition.js';
import {normalizeText} from '../rules/normalize-text.js';
import {
  type RecentMessage,
  createRecentMessageQuery,
} from '../rules/recent-messages.js';
import type {UsageEvent, UsageEventKind} from './usage-event.entity.js';

type EventDetails = Pick<
  UsageEvent,
  'secondsAfterReceive' | 'toIntray' | 'whileHeld'
>;

/** A received message with what the user did to it. */
export type MessageUsage = RecentMessage &
  Pick<Message, 'imported' | 'sortedIntray'> & {
    events: Partial<Record<UsageEventKind, EventDetails>>;
  };

export interface SenderUsage {
  address: string;
  /** The address when no message has a display name. */
  name: string;
  /** Newest first. */
  messages: MessageUsage[];
}

const EVENTS_SUBQUERY = `(
  SELECT COALESCE(jsonb_object_agg(event.kind, event), '{}')
  FROM usage_event event
  WHERE event."accountId" = message."accountId" AND event."messageId" = message.id
)`;

/** Selects raw `MessageUsage` rows, newest first. */
export function createMessageUsageQuery(
  manager: EntityManager,
  accountId: string,
): SelectQueryBuilder<Message> {
  return createRecentMessageQuery(manager, accountId)
    .addSelect(['"imported"', '"sortedIntray"'])
    .addSelect(EVENTS_SUBQUERY, 'events');
}

/** Groups `messages` (newest first) by sender, and omits senders whose address a rule cannot hold. */
export function groupBySender(
  messages: readonly MessageUsage[],
): SenderUsage[] {
  const messagesByAddress = Map.groupBy(messages, message =>
    normalizeText(message.fromAddress),
  );
  return Array.from(messagesByAddress, ([address, senderMessages]) => ({
    address,
    name:
      senderMessages.find(message => normalizeText(message.fromName))
        ?.fromName ?? address,
    messages: senderMessages,
  })).filter(
    ({address}) =>
      conditionInputSchema.safeParse(createCondition('fromAddress', address))
        .success,
  );
}

/** A reply proves that the message was opened by then. Infinity for an unopened message. */
export function getSecondsUntilOpened({events}: MessageUsage): number {
  return Math.min(
    events.opened?.secondsAfterReceive ?? Infinity,
    events.replied?.secondsAfterReceive ?? Infinity,
  );
}

/** False for mail that was read before the sync saw it, which therefore has no `opened` event. */
export function wasUnreadOnArrival(message: MessageUsage): boolean {
  return message.receivedLabelIds.includes(UNREAD);
}
