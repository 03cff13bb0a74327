import {
  Column,
  Entity,
  ForeignKey,
  Index,
  PrimaryGeneratedColumn,
} from 'typeorm';

import {Account} from '../accounts/account.entity.js';
import type {PushEvent} from './push-event.js';

/**
 * A row of the push outbox. After it is sent, it counts toward bundling and
 * stays until its receipt is checked. The entries of one summary share a ticket.
 */
@Entity('push_entry')
@Index('push_entry_unsent_index', ['accountId'], {where: '"sentAt" IS NULL'})
export class PushEntry {
  @PrimaryGeneratedColumn('identity', {type: 'bigint'})
  id: string;

  @Index('push_entry_account_index')
  @Column('uuid')
  @ForeignKey(() => Account, {onDelete: 'CASCADE'})
  accountId: string;

  @Column('jsonb')
  event: PushEvent;

  @Column('timestamptz')
  createdAt: Date;

  /** True once quiet hours have postponed the entry. */
  @Column('boolean', {default: false})
  deferred: boolean;

  @Column('timestamptz', {nullable: true})
  sentAt: Date | null;

  @Column('text', {nullable: true})
  ticketId: string | null;

  /** The token that `ticketId` was issued for. */
  @Column('text', {nullable: true})
  pushToken: string | null;
}
