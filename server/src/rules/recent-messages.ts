import type {EntityManager, SelectQueryBuilder} from 'typeorm';

import {Message} from '../messages/message.entity.js';
import {MESSAGE_FACT_COLUMNS} from './evaluate-rules.js';

const RECENT_MESSAGE_COUNT = 500;
const COLUMNS = [
  'id',
  'fromName',
  'receivedAt',
  'placedByRuleId',
  ...MESSAGE_FACT_COLUMNS,
] as const;

export type RecentMessage = Pick<Message, (typeof COLUMNS)[number]>;

/** Selects the label ids as JSON, which the driver parses several times faster than an array literal. */
export function formatSelection(column: keyof RecentMessage): string {
  return column === 'receivedLabelIds'
    ? `to_json("${column}") AS "${column}"`
    : `"${column}"`;
}

/** Selects `RecentMessage` rows, newest first. Read them raw: entity hydration would dominate a preview. */
export function createRecentMessageQuery(
  manager: EntityManager,
  accountId: string,
): SelectQueryBuilder<Message> {
  return manager
    .createQueryBuilder(Message, 'message')
    .select(COLUMNS.map(formatSelection))
    .where({accountId})
    .orderBy({'message.receivedAt': 'DESC', 'message.id': 'DESC'});
}

export function loadRecentMessages(
  manager: EntityManager,
  accountId: string,
): Promise<RecentMessage[]> {
  return createRecentMessageQuery(manager, accountId)
    .limit(RECENT_MESSAGE_COUNT)
    .getRawMany<RecentMessage>();
}

export async function loadCorrectedMessage(
  manager: EntityManager,
  accountId: string,
  id: string | undefined,
): Promise<RecentMessage | undefined> {
  return id === undefined
    ? undefined
    : createRecentMessageQuery(manager, accountId)
        .andWhere({id})
        .getRawOne<RecentMessage>();
}
