import {uniq} from 'es-toolkit';
import {And, Like, type SelectQueryBuilder} from 'typeorm';

import type {Message} from './message.entity.js';
import {normalizeSearchText} from './normalize-search-text.js';
import {SearchEntry} from './search-entry.entity.js';

type MessageQuery = SelectQueryBuilder<Message>;

const RECENT_MESSAGE_COUNT = 500;

function createLikePatterns(query: string): string[] {
  return uniq(normalizeSearchText(query).split(' ')).map(
    word => `%${word.replace(/[\\%_]/g, '\\$&')}%`,
  );
}

/** Tests the newest candidates one by one, which is quickest for a frequent word. */
function createRecentMatchQuery(
  candidates: MessageQuery,
  patterns: string[],
): MessageQuery {
  const recentTimes = candidates
    .clone()
    .select('message.receivedAt', 'time')
    .limit(RECENT_MESSAGE_COUNT);
  return candidates
    .clone()
    .andWhere(
      `message.receivedAt >= (SELECT min(time) FROM (${recentTimes.getQuery()}) AS recent)`,
    )
    .andWhere(
      `(SELECT text FROM search_entry WHERE "accountId" = message.accountId AND "messageId" = message.id)
       LIKE ALL (:patterns)`,
      {patterns},
    );
}

/** Sorts all matches. The subquery keeps the planner from testing every message in date order instead. */
function createIndexedMatchQuery(
  candidates: MessageQuery,
  accountId: string,
  patterns: string[],
): MessageQuery {
  return candidates
    .clone()
    .innerJoin(
      entries =>
        entries
          .select(['"messageId"', '"receivedAt"'])
          .from(SearchEntry, 'entry')
          .where({
            accountId,
            text: And(...patterns.map(pattern => Like(pattern))),
          })
          .orderBy({'entry.receivedAt': 'DESC', 'entry.messageId': 'DESC'}),
      'hit',
      'hit."messageId" = message.id',
    )
    .orderBy({'hit."receivedAt"': 'DESC', 'hit."messageId"': 'DESC'});
}

/** Returns the first `rowCount` of `candidates`, which are ordered newest first, that contain every word of `query`. */
export async function findMatchingMessages(
  candidates: MessageQuery,
  {
    accountId,
    query,
    rowCount,
  }: {accountId: string; query: string; rowCount: number},
): Promise<Message[]> {
  const patterns = createLikePatterns(query);
  const recentMatches = await createRecentMatchQuery(candidates, patterns)
    .limit(rowCount)
    .getMany();
  return recentMatches.length === rowCount
    ? recentMatches
    : createIndexedMatchQuery(candidates, accountId, patterns)
        .limit(rowCount)
        .getMany();
}
