import {Column, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';

import {Message} from './message.entity.js';

/**
 * A message's searchable text, which never changes. As a column of `Message`,
 * it would be indexed again at every hold, release and archive.
 */
@Entity('search_entry')
@ForeignKey(() => Message, ['accountId', 'messageId'], ['accountId', 'id'], {
  onDelete: 'CASCADE',
})
@Index('search_entry_trigram_index', {synchronize: false})
@Index('search_entry_short_substring_index', {synchronize: false})
export class SearchEntry {
  @PrimaryColumn('uuid')
  accountId: string;

  @PrimaryColumn('text')
  messageId: string;

  @Column('timestamptz')
  receivedAt: Date;

  /** Sender, subject and snippet after `normalizeSearchText`. */
  @Column('text')
  text: string;

  /** `hashShortSubstrings` of `text`, for queries that are too short for the trigram index. */
  @Column('smallint', {array: true})
  shortSubstringHashes: number[];
}
