import {Column, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';

import {Account} from '../accounts/account.entity.js';

/** A message that the user sent; the source of `threadIRepliedTo`. */
@Entity('sent_message')
@Index('sent_message_thread_index', ['accountId', 'threadId'])
export class SentMessage {
  @PrimaryColumn('uuid')
  @ForeignKey(() => Account, {onDelete: 'CASCADE'})
  accountId: string;

  @PrimaryColumn('text')
  id: string;

  @Column('text')
  threadId: string;

  /** Null for older mail, of which the import reads only the ids. */
  @Column('timestamptz', {nullable: true})
  sentAt: Date | null;
}
