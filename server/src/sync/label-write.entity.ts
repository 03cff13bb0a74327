import {
  Column,
  Entity,
  ForeignKey,
  Index,
  PrimaryGeneratedColumn,
} from 'typeorm';

import {Message} from '../messages/message.entity.js';

/**
 * Recorded before each label write. Gmail's history names no actor, so these
 * rows are what tells our changes from the user's.
 */
@Entity('label_write')
@ForeignKey(() => Message, ['accountId', 'messageId'], ['accountId', 'id'], {
  onDelete: 'CASCADE',
})
@Index('label_write_message_index', ['accountId', 'messageId'])
export class LabelWrite {
  @PrimaryGeneratedColumn('increment', {type: 'bigint'})
  id: string;

  @Column('uuid')
  accountId: string;

  @Column('text')
  messageId: string;

  /** The additions that have not appeared in history yet. */
  @Column('text', {array: true})
  addLabelIds: string[];

  /** The removals that have not appeared in history yet. */
  @Column('text', {array: true})
  removeLabelIds: string[];

  @Column('boolean')
  removesInbox: boolean;

  /** False until Gmail answers with success: the write may still take effect. */
  @Column('boolean')
  confirmed: boolean;

  /** A history read that starts after this time contains the write, or it never took effect. */
  @Column('timestamptz')
  expiresAt: Date;
}
