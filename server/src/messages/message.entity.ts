import {Column, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';

import {Account} from '../accounts/account.entity.js';
import {type MessageIntray, messageIntraySchema} from './intray.js';

/**
 * A received message. `unread`, `archived`, `heldUntil`, `intray` and
 * `labelled` are the desired state; `gmailLabelIds` is Gmail's last known state.
 */
@Entity('message')
@Index('message_list_index', ['accountId', 'intray', 'receivedAt', 'id'], {
  where: 'NOT archived AND NOT trashed',
})
@Index('message_received_at_index', ['accountId', 'receivedAt', 'id'])
@Index('message_thread_index', ['accountId', 'threadId'])
@Index('message_held_index', ['accountId', 'heldUntil'], {
  where: '"heldUntil" IS NOT NULL',
})
@Index('message_due_index', ['heldUntil'], {where: '"heldUntil" IS NOT NULL'})
@Index('message_latest_release_index', ['accountId', 'intray'], {
  where: '"inLatestRelease"',
})
@Index('message_count_index', ['accountId', 'intray', 'unread', 'heldUntil'], {
  where: 'NOT archived AND NOT trashed AND NOT unlisted',
})
@Index('message_retention_index', ['receivedAt'], {where: 'archived'})
export class Message {
  @PrimaryColumn('uuid')
  @ForeignKey(() => Account, {onDelete: 'CASCADE'})
  accountId: string;

  /** The Gmail message id. */
  @PrimaryColumn('text')
  id: string;

  @Column('text')
  threadId: string;

  @Column('text')
  fromName: string;

  @Column('text')
  fromAddress: string;

  @Column('text')
  subject: string;

  @Column('text')
  snippet: string;

  @Column('timestamptz')
  receivedAt: Date;

  /** True when the import or a Gmail search created the row, not the sync. */
  @Column('boolean')
  imported: boolean;

  // Rule inputs, as they were at the time of receipt.

  @Column('text', {array: true})
  receivedLabelIds: string[];

  @Column('boolean')
  toMeOnly: boolean;

  @Column('boolean')
  threadIRepliedTo: boolean;

  @Column('boolean')
  senderIsPriorRecipient: boolean;

  @Column('boolean')
  containsSignInCode: boolean;

  // The sorting decision. A move changes only `intray`.

  @Column('enum', {enum: messageIntraySchema.options})
  sortedIntray: MessageIntray;

  /** True when the rules were running as the message arrived. */
  @Column('boolean')
  sortedOnArrival: boolean;

  /** Not a foreign key: it outlives the rule. */
  @Column('uuid', {nullable: true})
  placedByRuleId: string | null;

  @Column('text', {nullable: true})
  placedByRuleName: string | null;

  // Current state.

  @Column('enum', {enum: messageIntraySchema.options})
  intray: MessageIntray;

  /** Whether the message should carry its intray's Triage label. */
  @Column('boolean')
  labelled: boolean;

  @Column('boolean')
  unread: boolean;

  @Column('boolean')
  archived: boolean;

  /** True while Gmail has the message in TRASH or SPAM. */
  @Column('boolean')
  trashed: boolean;

  /** True for old inbox mail that only a Gmail search found. A move lists it. */
  @Column('boolean', {default: false})
  unlisted: boolean;

  @Column('timestamptz', {nullable: true})
  heldSince: Date | null;

  @Column('timestamptz', {nullable: true})
  heldUntil: Date | null;

  @Column('boolean')
  inLatestRelease: boolean;

  @Column('text', {array: true})
  gmailLabelIds: string[];

  /** Incremented when the user adds or removes INBOX in Gmail. */
  @Column('integer')
  version: number;

  /** When the row was created, or last changed by the user. */
  @Column('timestamptz')
  updatedAt: Date;
}
