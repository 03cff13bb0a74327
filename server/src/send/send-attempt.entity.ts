import {Column, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';

import {Account} from '../accounts/account.entity.js';

/** Committed before the Gmail call, so that one idempotency key causes at most one send. */
@Entity('send_attempt')
export class SendAttempt {
  @PrimaryColumn('uuid')
  @ForeignKey(() => Account, {onDelete: 'CASCADE'})
  accountId: string;

  @PrimaryColumn('text')
  idempotencyKey: string;

  /** Sent in a header, because Gmail replaces the Message-ID. */
  @Column('uuid')
  sendId: string;

  /** Detects a key that is reused for different content. */
  @Column('text')
  requestHash: string;

  @Index('send_attempt_started_at_index')
  @Column('timestamptz')
  startedAt: Date;

  /** Null while the outcome is unknown. */
  @Column('jsonb', {nullable: true})
  sentMessage: {id: string; threadId: string} | null;

  /** Messages in SENT that are known to have another `sendId`. */
  @Column('text', {array: true})
  checkedMessageIds: string[];
}
