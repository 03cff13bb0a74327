import {uniq} from 'es-toolkit';
import {
  And,
  ArrayContains,
  type FindOptionsWhere,
  Like,
  type SelectQueryBuilder,
} from 'typeorm';

import {hashShortSubstrings} from './hash-short-substrings.js';
import type {MessageDtoRow} from './message.dto.js';
import type {Message} from './message.entity.js';
import {normalizeSearchText} from './normalize-search-text.js';
import {SearchEntry} from './search-entry.entity.js';

type MessageQuery = SelectQueryBuilder<Message>;

const TRIGRAM_PATTERN = /[\p{L}\p{N}]{3}/u;
const RECENT_MESSAGE_COUNT = 500;

function createLikePatterns(text: string): string[] {
  return uniq(text.split(' ')).map(
    word => `%${word.replace(/[\\%_]/g, '\\$&')}%`,
  );
}

function createEntryCondition(text: string): FindOptionsWhere<SearchEntry> {
  return {
    text: And(...createLikePatterns(text).map(pattern => Like(pattern))),
    ...(!TRIGRAM_PATTERN.test(text) && {
      shortSubstringHashes: ArrayContains(hashShortSubstrings(text)),
    }),
  };
}

/** Tests the newest candidates one by one, which is quickest for a frequent word. */
function createRecentMatchQuery(
  candidates: MessageQuery,
  text: string,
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
      {patterns: createLikePatterns(text)},
    );
}

/** Sorts all matches. The subquery keeps the planner from testing every message in date order instead. */
function createIndexedMatchQuery(
  candidates: MessageQuery,
  accountId: string,
  text: string,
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
            ...createEntryCondition(text),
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
): Promise<MessageDtoRow[]> {
  const text = normalizeSearchText(query);
  const recentMatches = await createRecentMatchQuery(candidates, text)
    .limit(rowCount)
    .getRawMany<MessageDtoRow>();
  return recentMatches.length === rowCount
    ? recentMatches
    : createIndexedMatchQuery(candidates, accountId, text)
        .limit(rowCount)
        .getRawMany<MessageDtoRow>();
}
