import {
  Column,
  Entity,
  ForeignKey,
  Index,
  PrimaryGeneratedColumn,
} from 'typeorm';

import {Message} from '../messages/message.entity.js';

/**
 * The outbox. A row names only the message: its change is computed at write
 * time, so a retry never applies an outdated intent.
 */
@Entity('label_change')
@ForeignKey(() => Message, ['accountId', 'messageId'], ['accountId', 'id'], {
  onDelete: 'CASCADE',
})
@Index('label_change_message_index', ['accountId', 'messageId'])
export class LabelChange {
  @PrimaryGeneratedColumn('increment', {type: 'bigint'})
  sequence: string;

  @Column('uuid')
  accountId: string;

  @Column('text')
  messageId: string;

  /** Shared by the rows of one sync, release or user action. Groups are written in order. */
  @Column('uuid')
  groupId: string;
}
