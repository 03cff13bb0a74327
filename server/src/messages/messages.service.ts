import {Injectable} from '@nestjs/common';
import {DataSource, IsNull, Not, type SelectQueryBuilder} from 'typeorm';

import {findMatchingMessages} from './find-matching-messages.js';
import {type ListCursor, formatCursor, parseCursor} from './list-cursor.js';
import {
  LISTED_MESSAGE,
  type MessageCondition,
  getSections,
} from './list-sections.js';
import type {MessageListQuery, MessagePageDto} from './message-list.dto.js';
import {
  MESSAGE_DTO_COLUMNS,
  type MessageDtoRow,
  mapMessage,
} from './message.dto.js';
import {Message} from './message.entity.js';

function createFilter(
  accountId: string,
  {query, held}: MessageListQuery,
): MessageCondition {
  return {
    accountId,
    ...(query ? {trashed: false} : LISTED_MESSAGE),
    ...(held !== undefined && {heldUntil: held ? Not(IsNull()) : IsNull()}),
  };
}

@Injectable()
export class MessagesService {
  constructor(private readonly dataSource: DataSource) {}

  /** Fills the page section by section, so that each query can follow an index. */
  async listMessages(
    accountId: string,
    request: MessageListQuery,
  ): Promise<MessagePageDto> {
    const {intray, query, limit} = request;
    const filter = createFilter(accountId, request);
    const sections = intray ? getSections(intray) : [{}];
    const cursor = request.cursor
      ? parseCursor(request.cursor, sections.length)
      : undefined;

    // One row beyond `limit` shows that another page exists.
    const rows: (MessageDtoRow & ListCursor)[] = [];
    for (const [sectionIndex, section] of sections
      .entries()
      .drop(cursor?.sectionIndex ?? 0)) {
      const sectionCursor =
        sectionIndex === cursor?.sectionIndex ? cursor : undefined;
      const candidates = this.createSectionQuery(
        filter,
        section,
        sectionCursor,
      );
      const rowCount = limit + 1 - rows.length;
      const messages = await (query
        ? findMatchingMessages(candidates, {accountId, query, rowCount})
        : candidates.limit(rowCount).getRawMany<MessageDtoRow>());
      rows.push(
        ...messages.map(message => Object.assign(message, {sectionIndex})),
      );
      if (rows.length > limit) {
        break;
      }
    }

    const lastRow = rows[limit - 1];
    return {
      items: rows.slice(0, limit).map(mapMessage),
      nextCursor: lastRow && rows.length > limit ? formatCursor(lastRow) : null,
    };
  }

  /** Selects raw `MessageDtoRow` rows, newest first. */
  private createSectionQuery(
    filter: MessageCondition,
    section: MessageCondition,
    cursor: ListCursor | undefined,
  ): SelectQueryBuilder<Message> {
    const query = this.dataSource
      .createQueryBuilder(Message, 'message')
      .select(MESSAGE_DTO_COLUMNS.map(column => `message."${column}"`))
      .where(filter)
      .andWhere(section)
      .orderBy({'message.receivedAt': 'DESC', 'message.id': 'DESC'});
    if (cursor) {
      query.andWhere(
        '(message.receivedAt, message.id) < (:receivedAt, :id)',
        cursor,
      );
    }
    return query;
  }
}
