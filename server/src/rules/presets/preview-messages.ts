import {type EntityManager, MoreThanOrEqual} from 'typeorm';

import {DAY_MS, addMilliseconds} from '../../common/durations.js';
import {
  type RecentMessage,
  createRecentMessageQuery,
} from '../recent-messages.js';

const PREVIEW_PERIOD_MS = 30 * DAY_MS;

const IS_ANSWERED_SQL = `EXISTS (
  SELECT FROM sent_message AS sent
  WHERE sent."accountId" = message."accountId"
    AND sent."threadId" = message."threadId"
    AND sent."sentAt" > message."receivedAt"
)`;

export type PreviewMessage = RecentMessage & {isAnswered: boolean};

/** The messages on which presets are previewed, newest first. */
export function loadPreviewMessages(
  manager: EntityManager,
  accountId: string,
  now: Date,
): Promise<PreviewMessage[]> {
  return createRecentMessageQuery(manager, accountId)
    .addSelect(IS_ANSWERED_SQL, 'isAnswered')
    .andWhere({
      receivedAt: MoreThanOrEqual(addMilliseconds(now, -PREVIEW_PERIOD_MS)),
    })
    .getRawMany<PreviewMessage>();
}
