import {Column, Entity, ForeignKey, PrimaryColumn} from 'typeorm';

import {Account} from '../accounts/account.entity.js';

/** A message behind the history cursor whose metadata has not been read yet. */
@Entity('pending_read')
export class PendingRead {
  @PrimaryColumn('uuid')
  @ForeignKey(() => Account, {onDelete: 'CASCADE'})
  accountId: string;

  @PrimaryColumn('text')
  messageId: string;

  /** False when the message arrived without INBOX, or the user added INBOX later. */
  @Column('boolean')
  arrivedInInbox: boolean;

  @Column('integer')
  failureCount: number;

  @Column('integer')
  notFoundCount: number;

  @Column('timestamptz')
  retryAt: Date;
}
