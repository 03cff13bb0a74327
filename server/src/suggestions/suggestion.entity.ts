import {
  Column,
  Entity,
  ForeignKey,
  Index,
  PrimaryGeneratedColumn,
} from 'typeorm';

import {Account} from '../accounts/account.entity.js';
import type {RuleDraft} from '../rules/rule.dto.js';

export const SUGGESTION_STATUSES = [
  'pending',
  'accepted',
  'dismissed',
] as const;
export type SuggestionStatus = (typeof SUGGESTION_STATUSES)[number];

@Entity('suggestion')
@Index('suggestion_status_index', ['accountId', 'status'])
export class Suggestion {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Column('uuid')
  @ForeignKey(() => Account, {onDelete: 'CASCADE'})
  accountId: string;

  @Column('text')
  senderAddress: string;

  @Column('text')
  senderName: string;

  @Column('jsonb')
  proposedRule: RuleDraft;

  @Column('text')
  reason: string;

  /** The number of messages that support `reason`. */
  @Column('integer')
  evidenceCount: number;

  /** The number of past messages that `proposedRule` matches. */
  @Column('integer')
  matchCount: number;

  @Column('enum', {enum: SUGGESTION_STATUSES})
  status: SuggestionStatus;

  @Column('timestamptz')
  createdAt: Date;

  /** When the user accepted or dismissed it. */
  @Column('timestamptz', {nullable: true})
  resolvedAt: Date | null;
}
