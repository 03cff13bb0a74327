import {
  Column,
  Entity,
  ForeignKey,
  Index,
  PrimaryGeneratedColumn,
} from 'typeorm';

import {Account} from '../accounts/account.entity.js';
import {
  type ScheduledIntray,
  scheduledIntraySchema,
} from '../messages/intray.js';

/** A release whose push waits until its messages are back in INBOX. */
@Entity('pending_release')
export class PendingRelease {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Index('pending_release_account_index')
  @Column('uuid')
  @ForeignKey(() => Account, {onDelete: 'CASCADE'})
  accountId: string;

  @Column('enum', {enum: scheduledIntraySchema.options})
  intray: ScheduledIntray;

  @Column('text', {array: true})
  messageIds: string[];
}
