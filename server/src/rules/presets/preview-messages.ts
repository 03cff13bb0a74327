import {type EntityManager, MoreThanOrEqual} from 'typeorm';

import {DAY_MS, addMilliseconds} from '../../common/durations.js';
import {MESSAGE_FACT_COLUMNS} from '../evaluate-rules.js';
import {
  type RecentMessage,
  createRecentMessageQuery,
  formatSelection,
} from '../recent-messages.js';

const PREVIEW_PERIOD_MS = 30 * DAY_MS;
const COLUMNS = ['fromName', ...MESSAGE_FACT_COLUMNS] as const;

const IS_ANSWERED_SQL = `EXISTS (
  SELECT FROM sent_message AS sent
  WHERE sent."accountId" = message."accountId"
    AND sent."threadId" = message."threadId"
    AND sent."sentAt" > message."receivedAt"
)`;

export type PreviewMessage = Pick<RecentMessage, (typeof COLUMNS)[number]>;

/** The messages on which presets are previewed, newest first. */
export interface PreviewMessages {
  /** Thousands of rows, so they have only the columns that counting and ranking need. */
  messages: PreviewMessage[];
  /** The subset that sent mail follows, with the columns that the preview displays. */
  answeredMessages: RecentMessage[];
}

export async function loadPreviewMessages(
  manager: EntityManager,
  accountId: string,
  now: Date,
): Promise<PreviewMessages> {
  const createQuery = () =>
    createRecentMessageQuery(manager, accountId).andWhere({
      receivedAt: MoreThanOrEqual(addMilliseconds(now, -PREVIEW_PERIOD_MS)),
    });
  const [messages, answeredMessages] = await Promise.all([
    createQuery()
      .select(COLUMNS.map(formatSelection))
      .getRawMany<PreviewMessage>(),
    createQuery().andWhere(IS_ANSWERED_SQL).getRawMany<RecentMessage>(),
  ]);
  return {messages, answeredMessages};
}
